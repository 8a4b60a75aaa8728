import { proposalRow, searchableText, searchWords, simulationRow } from '@credit/rules'
import type { HistoryRow as Row, Proposal, Simulation } from '@credit/types'
import type { ClientSession } from 'mongoose'
import HistoryRows, { type HistoryRowRecord } from '../../models/HistoryRow'
import { rawCollection } from '../../utils/database'
import { withUnique } from '../../utils/uniqueness'
import { joinWords } from '../../utils/wordSearch'
import { facetsOf } from './facets'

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
    facets: facetsOf(row),
    searchText: joinWords(searchableText(row)),
    ...(nameWords.length > 0 && { nameWords }),
  }
}

/** Clients choose ids, and a simulation must not take over a proposal's row, nor the reverse. */
const writeRow = (row: HistoryRowRecord, session: ClientSession) =>
  withUnique('id', rawCollection(HistoryRows).replaceOne({ _id: row._id, type: row.type }, row, { upsert: true, session }))

/** Adds or replaces the row, in the transaction that writes the simulation. */
export const writeSimulationRow = (simulation: Simulation, session: ClientSession) =>
  writeRow(historyRowRecord(simulationRow(simulation), simulation), session)

/** Adds or replaces the row, in the transaction that writes the proposal. */
export const writeProposalRow = (proposal: Proposal, session: ClientSession) => {
  const { fullName, representativeName } = proposal.customer
  return writeRow(historyRowRecord(proposalRow(proposal), proposal, `${fullName} ${representativeName}`), session)
}

/** Removes the rows, in the transaction that removes their records. */
export const removeHistoryRows = async (ids: string[], session: ClientSession) => {
  await rawCollection(HistoryRows).deleteMany({ _id: { $in: ids } }, { session })
}
