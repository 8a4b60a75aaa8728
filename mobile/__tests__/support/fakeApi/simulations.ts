import { randomUUID } from 'node:crypto'
import { quoteDeal } from '@credit/engine'
import { assertQuoteDay, changesPricing, dealOf, isPricedAsShown } from '@credit/rules'
import {
  invalidInput, newSimulationSchema, parseInput, simulationChangeSchema,
  type NewSimulation, type ShownQuote, type Simulation, type SimulationChange, type User,
} from '@credit/types'
import { fakeBackend, nowInstant } from './backend'
import { findOwn, found, rateBookOf, revise, today } from './records'

const price = (user: User, input: ShownQuote | ReturnType<typeof newSimulationSchema.parse>) => {
  const { rateBookVersion = fakeBackend.rateBooks.length, quotedOn = today(), addOnIds, selectedFinancierId } = input
  assertQuoteDay(quotedOn, today())
  const book = rateBookOf(user, input.companyId, rateBookVersion)
  return { rateBookVersion, quotedOn, ...quoteDeal(dealOf(input), book, { on: quotedOn, addOnIds, selectedFinancierId }) }
}

export const getSimulation = (user: User, id: string) => found(findOwn(user, fakeBackend.simulations, id))

export const getOffersAsShown = (user: User, id: string, shown: ShownQuote) => {
  const stored = fakeBackend.simulations.some((simulation) => simulation.id === id) && getSimulation(user, id)
  return (stored && isPricedAsShown(stored, shown) ? stored : price(user, shown)).offers
}

export const createSimulation = (user: User, body: NewSimulation) => {
  const input = parseInput(newSimulationSchema, body)
  const existing = findOwn(user, fakeBackend.simulations, input.id)
  if (existing) {
    return existing
  }
  const at = nowInstant()
  const simulation: Simulation = { ...input, ...price(user, input), id: input.id ?? randomUUID(), ownerId: user.id, revision: 1, createdAt: at, updatedAt: at }
  fakeBackend.simulations.push(simulation)
  return simulation
}

export const updateSimulation = (user: User, id: string, body: SimulationChange) => {
  const { revision, mutationId, ...change } = parseInput(simulationChangeSchema, body)
  const saved = getSimulation(user, id)
  return revise(saved, { revision, mutationId }, () => {
    if (changesPricing(saved, change)) {
      return { ...change, ...price(user, { ...saved, ...change }) }
    }
    if (change.selectedFinancierId && !saved.offers.some((offer) => offer.eligible && offer.financierId === change.selectedFinancierId)) {
      throw invalidInput({ selectedFinancierId: 'Not an eligible offer' })
    }
    return change
  })
}

export const deleteSimulation = (user: User, id: string) => {
  const simulation = findOwn(user, fakeBackend.simulations, id)
  fakeBackend.simulations = fakeBackend.simulations.filter((other) => other !== simulation)
}
