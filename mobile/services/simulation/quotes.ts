import { changesPricing, dealOf } from '@credit/rules'
import type { Deal, Simulation } from '@credit/types'
import { create } from 'zustand'
import { newId } from '../ids'
import { onSessionEnd } from '../session/sessionEnd'
import { priceSimulation, todaysRates, type QuoteInput, type Rates } from './pricing'
import { changedFields, findSimulation, saveSimulation } from './simulations'

export interface SavedQuote {
  simulation: Simulation
  /** Those that its deal was last shown on. The deal gets them again, so a change that is undone requotes nothing. */
  rates: Rates
}

/** A simulation that the seller is working on. It lives in memory until it is saved. */
export interface Quote {
  /** What the screen shows, in the shape of a saved simulation. Its id is the quote's. */
  simulation: Simulation
  /** What the seller asked for. A selection stays here while its offer is not eligible, and returns with it. */
  input: QuoteInput
  /** The rates behind the figures. A refresh of the cache does not move them. */
  rates: Rates
  /** The state that was last saved. */
  saved?: SavedQuote
}

export const useQuotes = create<Record<string, Quote | undefined>>(() => ({}))

export interface Prefill {
  input: Partial<QuoteInput>
  /** The saved simulation that the quote is to replace. */
  editing?: SavedQuote
}

/** What a simulation form starts from, by the id in its route. */
export const prefills = new Map<string, Prefill>()

const putQuote = (quote: Quote) => useQuotes.setState({ [quote.simulation.id]: quote })

/** @throws Error when the quote has been closed. */
export const getQuote = (id: string) => {
  const quote = useQuotes.getState()[id]
  if (!quote) {
    throw new Error('This quote is no longer open.')
  }
  return quote
}

/** Typed text as the server would store it. */
const tidy = (input: QuoteInput): QuoteInput =>
  ({ ...input, customerName: input.customerName?.trim() || null, sellerNotes: input.sellerNotes?.trim() || null })

/** The rates of the first of those states that has this very deal, if any has. */
export const ratesShownFor = (deal: Deal, ...states: (SavedQuote | undefined)[]) =>
  states.find((state) => state && !changesPricing(state.simulation, dealOf(deal)))?.rates

/** Prices a deal that is within the limits, and gives the quote's id. */
export const startQuote = (input: QuoteInput, owner: Pick<Simulation, 'ownerId' | 'companyId'>, today: Rates, saved?: SavedQuote) => {
  const id = saved?.simulation.id ?? newId()
  const createdAt = new Date().toISOString()
  const rates = ratesShownFor(input, saved) ?? today
  const simulation = priceSimulation({ revision: 0, createdAt, updatedAt: createdAt, ...saved?.simulation, ...tidy(input), ...owner, id }, rates)
  putQuote({ simulation, input, rates, saved })
  return id
}

/**
 * Applies an edit, which must leave the deal within the limits. A new deal is a new calculation, and takes today's rates.
 * Anything else keeps the rates on screen. `chosenRates` are those of an answer or a requote that the seller has seen.
 */
export const changeQuote = (id: string, change: Partial<QuoteInput>, chosenRates?: Rates) => {
  const quote = getQuote(id)
  const { simulation, saved } = quote
  const input = { ...quote.input, ...change }
  const isNewDeal = changesPricing(simulation, dealOf(input))
  const rates = chosenRates ?? ratesShownFor(input, quote, saved) ?? todaysRates(simulation.companyId) ?? quote.rates
  const keepsOffers = !isNewDeal && !chosenRates && change.addOnIds === undefined && change.selectedFinancierId === undefined
  const { customerName, sellerNotes, vehicleDescription } = tidy(input)

  putQuote({
    input,
    rates,
    saved: saved && ratesShownFor(input, saved) ? { ...saved, rates } : saved,
    simulation: keepsOffers ? { ...simulation, customerName, sellerNotes, vehicleDescription } : priceSimulation({ ...simulation, ...tidy(input) }, rates),
  })
}

export const toggleAddOn = (id: string, addOnId: string) => {
  const { addOnIds } = getQuote(id).input
  changeQuote(id, { addOnIds: addOnIds.includes(addOnId) ? addOnIds.filter((other) => other !== addOnId) : [...addOnIds, addOnId] })
}

export const isUnsaved = ({ saved, simulation }: Quote) => !saved || Object.keys(changedFields(saved.simulation, simulation)).length > 0

/** Saves the quote, or queues it, as `saveSimulation` does. Saving again updates the same simulation. */
export const saveQuote = async (id: string) => {
  const { simulation, rates, saved } = getQuote(id)
  const result = await saveSimulation(simulation, saved?.simulation)
  const quote = useQuotes.getState()[id]
  if (quote) {
    putQuote({ ...quote, saved: { simulation: { ...simulation, revision: result.revision }, rates } })
  }
  return result
}

/** Puts notes that were typed since the last save on that saved simulation, and changes nothing else of it. A failure shows in the queue. */
export const saveNotes = ({ saved, simulation: { id, sellerNotes } }: Quote) => {
  const latest = findSimulation(id)
  if (saved && latest && saved.simulation.sellerNotes !== sellerNotes) {
    void Promise.allSettled([saveSimulation({ ...latest, sellerNotes }, saved.simulation)])
  }
}

export const closeQuote = (id: string) => useQuotes.setState(({ [id]: _closed, ...others }) => others, true)

onSessionEnd(() => {
  useQuotes.setState({}, true)
  prefills.clear()
})
