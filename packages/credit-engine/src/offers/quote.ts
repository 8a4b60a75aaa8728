import { type Day, type Deal, type EligibleOffer, invalidInput, type Offer, type RateBook, type Simulation } from '@credit/types'
import { describeDealProblems } from '../dealLimits'
import { compareOffers } from './compareOffers'
import { isEligible } from './ranking'
import type { CompareOptions } from './shelves'

export interface QuoteOptions extends CompareOptions {
  selectedFinancierId?: string | null
}

/** What a simulation stores beside its deal. */
export type Quote = Pick<Simulation, 'offers' | 'tableVersions' | 'addOnIds' | 'selectedFinancierId'>

/** Like `quoteDeal`, but an add-on that is no longer sold and a selection that is no longer eligible are dropped. */
export const requoteDeal = (deal: Deal, book: RateBook, options: QuoteOptions): Quote => {
  const offers = compareOffers(deal, book, options)
  const eligible = offers.filter(isEligible)
  return {
    offers,
    tableVersions: Object.fromEntries(eligible.map((offer) => [offer.tableId, offer.tableVersion])),
    addOnIds: [...new Set(options.addOnIds)].filter((id) => book.addOns.some((addOn) => addOn.id === id)),
    selectedFinancierId: eligible.find((offer) => offer.financierId === options.selectedFinancierId)?.financierId ?? null,
  }
}

/**
 * Prices a deal for saving.
 * @throws ApiError `invalidInput` for a deal outside the limits, an unknown add-on or a selection that is not eligible.
 */
export const quoteDeal = (deal: Deal, book: RateBook, options: QuoteOptions): Quote => {
  const causes = describeDealProblems(deal)
  if (Object.keys(causes).length > 0) {
    throw invalidInput(causes)
  }
  const quote = requoteDeal(deal, book, options)
  if (options.addOnIds?.some((id) => !quote.addOnIds.includes(id))) {
    throw invalidInput({ addOnIds: 'Not an add-on of this rate book' })
  }
  if (quote.selectedFinancierId !== (options.selectedFinancierId ?? null)) {
    throw invalidInput({ selectedFinancierId: 'This financier has no eligible offer' })
  }
  return quote
}

const OFFER_TERMS = [
  'financedAmount', 'instalment', 'monthlyPayment', 'tanPercent', 'taegPercent', 'totalDue',
  'openingFee', 'monthlyFee', 'stampDuty', 'interestDutyPercent', 'commission',
] as const satisfies (keyof EligibleOffer)[]

/** The add-ons that are in an offer's monthly payment. */
export const chosenAddOns = ({ addOns, addOnIds }: EligibleOffer) => addOns.filter(({ id }) => addOnIds.includes(id))

const chosenPrices = (offer: EligibleOffer) => chosenAddOns(offer).map(({ id, monthlyPrice }) => `${id} ${monthlyPrice}`).sort().join()

/**
 * Whether a saved offer still stands: its own table is in force and gives the deal the same terms, chosen add-ons included.
 * A new version alone is no change, since publishing next month's rates gives every table one, for its last day.
 * An ineligible offer promised nothing, so it always stands.
 */
export const isOfferCurrent = (offer: Offer, deal: Deal, book: RateBook, on: Day) => {
  if (!offer.eligible) {
    return true
  }
  const rateTables = book.rateTables.filter(({ id }) => id === offer.tableId)
  const today = compareOffers(deal, { ...book, rateTables }, { on, addOnIds: offer.addOnIds }).find(isEligible)
  return today !== undefined && OFFER_TERMS.every((term) => today[term] === offer[term]) && chosenPrices(today) === chosenPrices(offer)
}
