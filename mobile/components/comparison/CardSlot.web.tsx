import { useCallback, useDeferredValue, useState } from 'react'
import { OfferContext } from '@/context/OfferContext'
import type { CardSlotProps } from './CardSlot'

const LAZY = { contentVisibility: 'auto', containIntrinsicHeight: 'auto 440px' } as const

/**
 * A browser lays out text on the thread that takes the keys, so a card that is out of sight gets its figures just after
 * the frame. It does not slide as on a phone, since on the web that measures and restyles the page for every card.
 */
const CardSlot = ({ shown, place, children }: CardSlotProps) => {
  const [isInView, setInView] = useState(false)
  const later = useDeferredValue(shown)
  // One that has just moved may be in view before the browser says so.
  const hasMoved = useDeferredValue(place) !== place
  const watch = useCallback((slot: HTMLDivElement) => {
    const observer = new IntersectionObserver((entries) => setInView(entries.at(-1)?.isIntersecting === true))
    observer.observe(slot)
    return () => observer.disconnect()
  }, [])

  return (
    <div ref={watch} style={LAZY}>
      <OfferContext value={isInView || hasMoved ? shown : later}>{children}</OfferContext>
    </div>
  )
}

export default CardSlot
