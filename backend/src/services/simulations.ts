import { randomUUID } from 'node:crypto'
import { quoteDeal } from '@credit/engine'
import { assertQuoteDay, changesPricing, dealOf, isPricedAsShown, lisbonDay, simulationRow } from '@credit/rules'
import {
  invalidInput, type newSimulationSchema, type ShownQuote, type Simulation, type simulationChangeSchema, type SimulationQuery,
} from '@credit/types'
import type { ClientSession } from 'mongoose'
import type { z } from 'zod'
import HistoryRows from '../models/HistoryRow'
import Simulations, { type StoredSimulation } from '../models/Simulation'
import { batched } from '../utils/batched'
import { inTransaction, isDatabaseDown, rawCollection } from '../utils/database'
import { orNotFound } from '../utils/notFound'
import { findPage } from '../utils/paging'
import { nextRevision } from '../utils/revisions'
import { withUnique } from '../utils/uniqueness'
import { ownedBy, type Seller } from './actor'
import { assertCompany } from './companies'
import { historyRowRecord, removeHistoryRows, writeSimulationRow } from './history/historyRows'
import { getRateBook } from './rateBook/books'

export type SimulationInput = z.output<typeof newSimulationSchema>
export type SimulationEdit = z.output<typeof simulationChangeSchema>

export const toSimulation = ({ _id, mutationIds, createdAt, updatedAt, ...fields }: StoredSimulation): Simulation =>
  ({ id: _id, ...fields, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() })

const findOwn = (seller: Seller, id: string, session?: ClientSession) =>
  rawCollection(Simulations).findOne({ _id: id, ...ownedBy(seller) }, { session })

const readOwn = async (seller: Seller, id: string, session?: ClientSession) => orNotFound(await findOwn(seller, id, session), 'simulation')

/** Every figure comes from here, and none from a client. */
const price = async (input: Omit<SimulationInput, 'id' | 'customerName' | 'sellerNotes'>, now: Date) => {
  const today = lisbonDay(now)
  const { quotedOn = today, addOnIds, selectedFinancierId } = input
  assertQuoteDay(quotedOn, today)
  const book = await getRateBook(input.companyId, input.rateBookVersion, today)
  return { ...quoteDeal(dealOf(input), book, { on: quotedOn, addOnIds, selectedFinancierId }), rateBookVersion: book.version, quotedOn }
}

/** A commit waits for the disks of a majority, which costs far more than pricing does. */
const store = batched(async (simulations: StoredSimulation[], session) => {
  const rows = simulations.map((stored) => historyRowRecord(simulationRow(toSimulation(stored)), stored))
  await rawCollection(Simulations).insertMany(simulations, { session })
  await rawCollection(HistoryRows).insertMany(rows, { session })
})

const insert = async (seller: Seller, { id = randomUUID(), ...input }: SimulationInput, now: Date) => {
  const stored: StoredSimulation = {
    _id: id,
    ownerId: seller.id,
    ...input,
    ...await price(input, now),
    revision: 1,
    mutationIds: [],
    createdAt: now,
    updatedAt: now,
  }
  await withUnique('id', store(stored))
  return toSimulation(stored)
}

/** Sent again with the same `id`, it gives the simulation as it stands, even if the quote is by now too old to save. */
export const createSimulation = async (seller: Seller, input: SimulationInput, now = new Date()) => {
  assertCompany(seller, input.companyId)
  try {
    return await insert(seller, input, now)
  } catch (error) {
    const existing = input.id && !isDatabaseDown(error) && await findOwn(seller, input.id)
    if (!existing) {
      throw error
    }
    return toSimulation(existing)
  }
}

export const getSimulation = async (seller: Seller, id: string, session?: ClientSession) => toSimulation(await readOwn(seller, id, session))

/** The offers that a simulation had for those inputs. They are worked out again only if it has since changed or gone. */
export const getOffersAsShown = async (seller: Seller, id: string, shown: ShownQuote, session: ClientSession) => {
  assertCompany(seller, shown.companyId)
  // Another seller's is not gone, and a proposal must not lead to it.
  const stored = await rawCollection(Simulations).findOne({ _id: id }, { projection: { _id: 1 }, session }) && await readOwn(seller, id, session)
  return (stored && isPricedAsShown(stored, shown) ? stored : await price(shown, new Date())).offers
}

export const listSimulations = (seller: Seller, { companyId, cursor }: SimulationQuery) => {
  assertCompany(seller, companyId)
  return findPage(Simulations, { filter: { ownerId: seller.id, companyId }, cursor, toItem: toSimulation })
}

const applyChange = async (stored: StoredSimulation, change: Omit<SimulationEdit, 'revision' | 'mutationId'>) => {
  const changed = { ...stored, ...change, updatedAt: new Date() }
  if (changesPricing(stored, change)) {
    return { ...changed, ...await price(changed, changed.updatedAt) }
  }
  const { selectedFinancierId, offers } = changed
  if (selectedFinancierId !== null && !offers.some((offer) => offer.eligible && offer.financierId === selectedFinancierId)) {
    throw invalidInput({ selectedFinancierId: 'This financier has no eligible offer' })
  }
  return { ...changed, addOnIds: stored.addOnIds }
}

/** A change to the deal is priced on the simulation's own rate book and day, unless it names others. */
export const updateSimulation = (seller: Seller, id: string, { revision, mutationId, ...change }: SimulationEdit) =>
  inTransaction(async (session) => {
    const stored = await readOwn(seller, id, session)
    const revised = nextRevision(stored, { revision, mutationId })
    if (!revised) {
      return toSimulation(stored)
    }
    const changed = { ...await applyChange(stored, change), ...revised }
    const simulation = toSimulation(changed)
    await rawCollection(Simulations).replaceOne({ _id: id }, changed, { session })
    await writeSimulationRow(simulation, session)
    return simulation
  })

export const deleteSimulation = (seller: Seller, id: string) => inTransaction(async (session) => {
  await readOwn(seller, id, session)
  await rawCollection(Simulations).deleteOne({ _id: id }, { session })
  await removeHistoryRows([id], session)
})
