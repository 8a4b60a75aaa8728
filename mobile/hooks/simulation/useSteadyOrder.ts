import type { RankedOffer } from '@credit/engine'
import { useDeferredValue, useState } from 'react'
import { useTyping } from '@/services/simulation/typing'

const financierOf = ({ offer }: RankedOffer) => offer.financierId

/**
 * The offers in the order to show them. While an amount is typed they keep their places, and a newly eligible one joins
 * at the end, so that the rows do not jump about on the way from "8" to "8500".
 */
export const useSteadyOrder = <Offer extends RankedOffer>(ranked: Offer[]) => {
  const isTyping = useTyping()
  const [beforeTyping, setBeforeTyping] = useState(ranked)
  // A new row takes far longer to draw than new figures, so it waits for them.
  const drawn = useDeferredValue(ranked).map(financierOf)

  if (!isTyping) {
    if (beforeTyping !== ranked) {
      setBeforeTyping(ranked)
    }
    return ranked
  }
  const places = new Set([...beforeTyping.map(financierOf).filter((financierId) => drawn.includes(financierId)), ...drawn])
  return [...places].flatMap((financierId) => ranked.filter((row) => financierOf(row) === financierId))
}
