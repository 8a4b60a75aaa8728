import type { EligibleOffer, Offer } from '@credit/types'
import { subtractEuros } from '../pricing/money'

export type OfferOrder = 'monthlyPayment' | 'totalDue'

type Priced = Record<OfferOrder, number>

export interface RankedOffer {
  offer: EligibleOffer
  /** Euros a month above the lowest payment: 0 marks the lowest, and offers that tie share the mark. */
  extraPayment: number
  /** Euros above the lowest total due. */
  extraTotal: number
}

export const isEligible = (offer: Offer): offer is EligibleOffer => offer.eligible

/** Negative when `a` is the cheaper. The other figure settles a tie. */
export const comparePrices = (a: Priced, b: Priced, by: OfferOrder) =>
  a[by] - b[by] || a.monthlyPayment - b.monthlyPayment || a.totalDue - b.totalDue

/** The eligible offers, cheapest first, each with how much more it costs than the cheapest. */
export const rankOffers = (offers: readonly Offer[], by: OfferOrder): RankedOffer[] => {
  const eligible = offers.filter(isEligible)
  const lowestPayment = Math.min(...eligible.map((offer) => offer.monthlyPayment))
  const lowestTotal = Math.min(...eligible.map((offer) => offer.totalDue))
  return eligible
    .sort((a, b) => comparePrices(a, b, by) || offers.indexOf(a) - offers.indexOf(b))
    .map((offer) => ({
      offer,
      extraPayment: subtractEuros(offer.monthlyPayment, lowestPayment),
      extraTotal: subtractEuros(offer.totalDue, lowestTotal),
    }))
}
