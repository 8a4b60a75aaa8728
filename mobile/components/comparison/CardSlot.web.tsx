import type { PropsWithChildren } from 'react'

const LAZY = { contentVisibility: 'auto', containIntrinsicHeight: 'auto 440px' } as const

/** A card is laid out only once it nears the screen. It does not slide as on a phone, since on the web that measures and restyles the page for every card. */
const CardSlot = ({ children }: PropsWithChildren) => <div style={LAZY}>{children}</div>

export default CardSlot
