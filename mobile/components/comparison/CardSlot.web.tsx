import type { CardSlotProps } from './CardSlot'

const LAZY = { contentVisibility: 'auto', containIntrinsicHeight: 'auto 440px' } as const

/**
 * The browser lays out and paints a card only while it is near the screen. It does not slide as on a phone, since on the
 * web that measures and restyles the page for every card on every keystroke.
 */
const CardSlot = ({ children }: CardSlotProps) => <div style={LAZY}>{children}</div>

export default CardSlot
