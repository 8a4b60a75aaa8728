import { changesPricing, dealOf } from '@credit/rules'
import type { Simulation } from '@credit/types'
import { create } from 'zustand'
import { newId } from '../ids'
import { onSessionEnd } from '../session/sessionEnd'
import { priceSimulation, todaysRates, type QuoteInput, type Rates } from './pricing'
import { changedFields, saveSimulation } from './simulations'

/** A simulation that the seller is working on. It lives in memory until it is saved. */
export interface Quote {
  /** What the screen shows, in the shape of a saved simulation. Its id is the quote's. */
  simulation: Simulation
  /** What the seller asked for. A selection stays here while its offer is not eligible, and returns with it. */
  input: QuoteInput
  /** The rates behind the figures. A refresh of the cache does not move them. */
  rates: Rates
  /** The state that was last saved, or null before the first save. */
  saved: Simulation | null
}

export const useQuotes = create<Record<string, Quote | undefined>>(() => ({}))

export interface Prefill {
  input: Partial<QuoteInput>
  /** The saved simulation that the quote is to replace. */
  editing?: Simulation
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

/** Prices a deal that is within the limits, and gives the quote's id. */
export const startQuote = (input: QuoteInput, owner: Pick<Simulation, 'ownerId' | 'companyId'>, rates: Rates, editing?: Simulation) => {
  const id = editing?.id ?? newId()
  const createdAt = new Date().toISOString()
  const simulation = priceSimulation({ revision: 0, createdAt, updatedAt: createdAt, ...editing, ...tidy(input), ...owner, id }, rates)
  putQuote({ simulation, input, rates, saved: editing ?? null })
  return id
}

/**
 * Applies an edit, which must leave the deal within the limits. A new deal is a new calculation, and takes today's rates.
 * Anything else keeps the rates on screen.
 */
export const changeQuote = (id: string, change: Partial<QuoteInput>) => {
  const quote = getQuote(id)
  const { simulation } = quote
  const input = { ...quote.input, ...change }
  const isNewDeal = changesPricing(simulation, dealOf(input))
  const rates = (isNewDeal ? todaysRates(simulation.companyId) : undefined) ?? quote.rates
  const keepsOffers = !isNewDeal && change.addOnIds === undefined && change.selectedFinancierId === undefined
  const { customerName, sellerNotes, vehicleDescription } = tidy(input)

  putQuote({
    ...quote,
    input,
    rates,
    simulation: keepsOffers ? { ...simulation, customerName, sellerNotes, vehicleDescription } : priceSimulation({ ...simulation, ...tidy(input) }, rates),
  })
}

export const toggleAddOn = (id: string, addOnId: string) => {
  const { addOnIds } = getQuote(id).input
  changeQuote(id, { addOnIds: addOnIds.includes(addOnId) ? addOnIds.filter((other) => other !== addOnId) : [...addOnIds, addOnId] })
}

/** Moves the quote to other rates, once the seller has seen the difference. */
export const requoteQuote = (id: string, rates: Rates) => {
  const quote = getQuote(id)
  putQuote({ ...quote, rates, simulation: priceSimulation({ ...quote.simulation, ...tidy(quote.input) }, rates) })
}

export const isUnsaved = ({ saved, simulation }: Quote) => saved === null || Object.keys(changedFields(saved, simulation)).length > 0

/** Saves the quote, or queues it, as `saveSimulation` does. Saving again updates the same simulation. */
export const saveQuote = async (id: string) => {
  const { simulation, saved } = getQuote(id)
  const result = await saveSimulation(simulation, saved)
  const quote = useQuotes.getState()[id]
  if (quote) {
    putQuote({ ...quote, saved: { ...simulation, revision: result.revision } })
  }
  return result
}

export const closeQuote = (id: string) => useQuotes.setState(({ [id]: _closed, ...others }) => others, true)

onSessionEnd(() => {
  useQuotes.setState({}, true)
  prefills.clear()
})
