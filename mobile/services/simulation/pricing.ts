import { diffOffers, isOfferCurrent, requoteDeal } from '@credit/engine'
import { dealOf, lisbonDay } from '@credit/rules'
import type { Day, Deal, PublishedRateBook, Simulation } from '@credit/types'
import { rateBookQuery } from '../companies'
import { queryClient } from '../queryClient'

/** What a figure is worked out from, besides the deal. */
export interface Rates {
  book: PublishedRateBook
  on: Day
}

/** All that the seller types or chooses. */
export type QuoteInput = Deal & Pick<Simulation, 'vehicleDescription' | 'customerName' | 'sellerNotes' | 'addOnIds' | 'selectedFinancierId'>

/**
 * The company's cached rate book and today's date in Lisbon. The date counts on from the server's clock,
 * so that a phone set to the wrong day quotes on the right tables.
 */
export const todaysRates = (companyId: string): Rates | undefined => {
  const cached = queryClient.getQueryState(rateBookQuery(companyId).queryKey)
  if (!cached?.data) {
    return undefined
  }
  const age = Math.max(0, Date.now() - cached.dataUpdatedAt)
  return { book: cached.data, on: lisbonDay(new Date(Date.parse(cached.data.cachedAt) + age)) }
}

/** Today in Lisbon: by the server's clock once the company's rates have been fetched, and until then by the phone's. */
export const todayAt = (companyId: string): Day => todaysRates(companyId)?.on ?? lisbonDay(new Date())

/** `simulation` with its figures worked out on `rates`. An add-on or a selection that is no longer on offer is dropped. */
export const priceSimulation = (simulation: Omit<Simulation, 'offers' | 'tableVersions' | 'rateBookVersion' | 'quotedOn'>, { book, on }: Rates): Simulation => ({
  ...simulation,
  ...requoteDeal(dealOf(simulation), book, { on, addOnIds: simulation.addOnIds, selectedFinancierId: simulation.selectedFinancierId }),
  rateBookVersion: book.version,
  quotedOn: on,
})

/** What other rates would do to each offer of a simulation. */
export const requoteChanges = (simulation: Simulation, rates: Rates) => diffOffers(simulation.offers, priceSimulation(simulation, rates).offers)

/** Whether a table behind an offer has changed or expired since, or `rates` would give a different offer. */
export const haveRatesChanged = (simulation: Simulation, rates: Rates) => {
  const { book, on } = rates
  // A cache that is older than the simulation knows less than it does.
  const isNewer = book.version > simulation.rateBookVersion || (book.version === simulation.rateBookVersion && on > simulation.quotedOn)
  return isNewer && (
    simulation.offers.some((offer) => !isOfferCurrent(offer, simulation, book, on))
    || requoteChanges(simulation, rates).some(({ change }) => change !== 'same')
  )
}
