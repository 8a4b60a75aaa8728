import type { EligibleOffer, Offer } from '@credit/types'
import { subtractEuros } from '../pricing/money'

/** New less old: above 0 is dearer. */
export interface OfferDifference {
  monthlyPayment: number
  totalDue: number
  /** In percentage points. */
  taegPercent: number
}

export interface OfferChange {
  financierId: string
  financierName: string
  /** `gained` and `lost` are offers that became eligible, or stopped being so. */
  change: 'same' | 'repriced' | 'gained' | 'lost'
  before: EligibleOffer | null
  after: EligibleOffer | null
  /** Null unless there is an offer on both sides. */
  difference: OfferDifference | null
}

const diffOffer = (before: EligibleOffer, after: EligibleOffer): OfferDifference => ({
  monthlyPayment: subtractEuros(after.monthlyPayment, before.monthlyPayment),
  totalDue: subtractEuros(after.totalDue, before.totalDue),
  taegPercent: (Math.round(after.taegPercent * 10) - Math.round(before.taegPercent * 10)) / 10,
})

const findEligible = (offers: readonly Offer[], financierId: string) =>
  offers.find((offer): offer is EligibleOffer => offer.eligible && offer.financierId === financierId) ?? null

/** Old against new, for each financier that has an eligible offer on either side. */
export const diffOffers = (oldOffers: readonly Offer[], newOffers: readonly Offer[]): OfferChange[] => {
  const names = new Map([...oldOffers, ...newOffers].filter((offer) => offer.eligible).map((offer) => [offer.financierId, offer.financierName]))
  return [...names].map(([financierId, financierName]) => {
    const before = findEligible(oldOffers, financierId)
    const after = findEligible(newOffers, financierId)
    if (!before || !after) {
      return { financierId, financierName, change: after ? 'gained' : 'lost', before, after, difference: null }
    }
    const difference = diffOffer(before, after)
    const isSame = Object.values(difference).every((amount) => amount === 0)
    return { financierId, financierName, change: isSame ? 'same' : 'repriced', before, after, difference }
  })
}
