import type { RankedOffer } from '@credit/engine'
import type { Deal, EligibleOffer } from '@credit/types'
import { createContext } from 'react'

/** An offer with the deal that it prices and, among rivals, how much more it costs than the lowest. */
export interface ShownOffer extends Partial<RankedOffer> {
  offer: EligibleOffer
  deal: Pick<Deal, 'downPayment' | 'termMonths' | 'balloon' | 'productType'>
}

/** A card's figures read the offer from here, so that new figures redraw their own text and not the card around them. */
export const OfferContext = createContext<ShownOffer | null>(null)
