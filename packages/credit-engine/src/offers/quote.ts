import { type Day, type Deal, type EligibleOffer, invalidInput, type Offer, type RateBook, type Simulation } from '@credit/types'
import { describeDealProblems } from '../dealLimits'
import { toCents } from '../pricing/money'
import { addOnPrice } from '../pricing/priceOffer'
import { compareOffers } from './compareOffers'
import { isEligible } from './ranking'
import { type CompareOptions, isInForce } from './shelves'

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

const hasCurrentAddOns = (offer: EligibleOffer, book: RateBook) =>
  offer.addOns.filter(({ id }) => offer.addOnIds.includes(id)).every(({ id, monthlyPrice }) =>
    book.addOns.some((addOn) => addOn.id === id && addOnPrice(addOn, toCents(offer.financedAmount)) === toCents(monthlyPrice)))

/**
 * Whether a saved offer still stands: its financier is active, its table is unchanged and in force, and its chosen
 * add-ons cost the same. An ineligible offer promised nothing, so it always does.
 */
export const isOfferCurrent = (offer: Offer, book: RateBook, on: Day) => !offer.eligible || (
  book.financiers.some((financier) => financier.id === offer.financierId && financier.active)
  && book.rateTables.some((table) => table.id === offer.tableId && table.version === offer.tableVersion && isInForce(table, on))
  && hasCurrentAddOns(offer, book)
)
