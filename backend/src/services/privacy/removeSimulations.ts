import type { ClientSession, mongo } from 'mongoose'
import Simulations, { type StoredSimulation } from '../../models/Simulation'
import { rawCollection } from '../../utils/database'
import { removeHistoryRows } from '../history/historyRows'

/** Removes any seller's simulations with their history rows, and gives how many. */
export const removeSimulations = async (filter: mongo.Filter<StoredSimulation>, { session, limit }: { session: ClientSession, limit?: number }) => {
  const ids = await rawCollection(Simulations).find(filter, { projection: { _id: 1 }, session, limit }).map(({ _id }) => _id).toArray()
  await rawCollection(Simulations).deleteMany({ _id: { $in: ids } }, { session })
  await removeHistoryRows(ids, session)
  return ids.length
}
