import { proposalRow, searchableText, searchWords, simulationRow } from '@credit/rules'
import { ApiError, type HistoryRow as Row, type Proposal, type Simulation } from '@credit/types'
import { mongo, type ClientSession } from 'mongoose'
import HistoryRow, { type HistoryRowRecord } from '../../models/HistoryRow'

type Owned = Pick<HistoryRowRecord, 'ownerId' | 'companyId'>

/** The stored form of a row. `names` are the people that its record is about. */
export const historyRowRecord = (row: Row, { ownerId, companyId }: Owned, names = row.customerName ?? ''): HistoryRowRecord => {
  const { id, createdAt, ...columns } = row
  const nameWords = searchWords(names)
  return {
    _id: id,
    ownerId,
    companyId,
    ...columns,
    createdAt: new Date(createdAt),
    searchText: ['', ...searchWords(searchableText(row))].join(' '),
    ...(nameWords.length > 0 && { nameWords }),
  }
}

const rows = () => HistoryRow.collection as unknown as mongo.Collection<HistoryRowRecord>

const writeRow = async (row: HistoryRowRecord, session: ClientSession) => {
  try {
    await rows().replaceOne({ _id: row._id, type: row.type }, row, { upsert: true, session })
  } catch (error) {
    // Clients choose ids, and a simulation must not take over a proposal's row, nor the reverse.
    throw error instanceof mongo.MongoServerError && error.code === 11000 ? new ApiError('alreadyExists', 'That id is taken.') : error
  }
}

/** Adds or replaces the row, in the transaction that writes the simulation. */
export const writeSimulationRow = (simulation: Simulation, session: ClientSession) =>
  writeRow(historyRowRecord(simulationRow(simulation), simulation), session)

/** Adds or replaces the row, in the transaction that writes the proposal. */
export const writeProposalRow = (proposal: Proposal, session: ClientSession) => {
  const { fullName, representativeName } = proposal.customer
  return writeRow(historyRowRecord(proposalRow(proposal), proposal, `${fullName} ${representativeName}`), session)
}

/** Removes the row, in the transaction that removes its record. */
export const removeHistoryRow = async (id: string, session: ClientSession) => {
  await rows().deleteOne({ _id: id }, { session })
}
