import { searchWords } from '@credit/rules'
import type { RecordType } from '@credit/types'
import { MAX_CUSTOMER_RECORDS, type CustomerMatches, type CustomerRecord, type CustomerSelection, type Erasure } from '@credit/types/back-office'
import HistoryRows, { type HistoryRowRecord } from '../../models/HistoryRow'
import Proposals from '../../models/Proposal'
import { inTransaction, rawCollection } from '../../utils/database'
import { hasWords } from '../../utils/wordSearch'
import type { Actor } from '../actor'
import { audit } from '../audit'
import { loadDisplayNames } from '../displayNames'
import { discardFiles } from '../documents/fileStore'
import { findProposals, removeProposals } from '../proposals/proposalStore'
import { taxIdHashes } from '../proposals/sealedProposal'
import { findMentions } from './mentions'
import { removeSimulations } from './removeSimulations'

const ONE_TOO_MANY = MAX_CUSTOMER_RECORDS + 1

/** Text with a digit may be a tax ID, a half-typed one on a draft included, or a company's name. */
const findMatchingIds = async (text: string) => {
  const onlyIds = { projection: { _id: 1 }, limit: ONE_TOO_MANY }
  const [byName, byTaxId] = await Promise.all([
    searchWords(text).length > 0 ? rawCollection(HistoryRows).find(hasWords('nameWords', text), onlyIds).toArray() : [],
    /\d/.test(text) ? rawCollection(Proposals).find({ taxIdHash: { $in: taxIdHashes(text) } }, onlyIds).toArray() : [],
  ])
  return [...byName, ...byTaxId].map(({ _id }) => _id)
}

/** The rows of those records and of the simulations that they came from, newest first, and the proposals among them. */
const loadRecords = async (ids: string[]) => {
  const proposals = await findProposals({ _id: { $in: ids } })
  const rows = await rawCollection(HistoryRows)
    .find({ _id: { $in: [...ids, ...proposals.map(({ simulationId }) => simulationId)] } }, { sort: { createdAt: -1, _id: -1 } })
    .toArray()
  return { rows, proposals }
}

/**
 * Every seller's records that name the customer, drafts too, and the simulation that each proposal came from. Newest first,
 * but those that only mention the words come last: a customer called Mercedes must not be crowded out by cars.
 */
export const searchCustomer = async (admin: Actor, text: string): Promise<CustomerMatches> => {
  const [namedIds, mentions] = await Promise.all([findMatchingIds(text), findMentions(text, ONE_TOO_MANY)])
  const named = await loadRecords(namedIds)
  const isUnnamed = ({ _id }: { _id: string }) => !named.rows.some((row) => row._id === _id)
  const mentioned = await loadRecords(mentions.filter(isUnnamed).map(({ _id }) => _id))
  const rows = [...named.rows, ...mentioned.rows.filter(isUnnamed)]
  const proposals = [...named.proposals, ...mentioned.proposals]
  const namesOf = await loadDisplayNames(rows)
  await audit({ action: 'customerSearched', actor: admin, count: Math.min(rows.length, MAX_CUSTOMER_RECORDS) })

  const toRecord = (row: HistoryRowRecord): CustomerRecord => {
    const { _id: id, type, status, customerName, vehicleDescription, createdAt } = row
    const proposal = proposals.find((candidate) => candidate.id === id)
    return {
      id,
      type,
      status,
      customerName,
      taxId: proposal?.customer.taxId || null,
      vehicleDescription,
      onlyMentioned: isUnnamed(row),
      matchingNotes: mentions.find(({ _id }) => _id === id)?.sellerNotes ?? null,
      ...namesOf(row),
      documentCount: proposal?.documents.length ?? 0,
      createdAt: createdAt.toISOString(),
    }
  }
  return { records: rows.slice(0, MAX_CUSTOMER_RECORDS).map(toRecord), truncated: rows.length > MAX_CUSTOMER_RECORDS }
}

/** The filter for the chosen records of one type. */
export const selected = ({ records }: CustomerSelection, type: RecordType) =>
  ({ _id: { $in: records.filter((record) => record.type === type).map(({ id }) => id) } })

/** Removes the chosen records in any status, all or none, with their rows and files. One that is already gone is skipped. */
export const eraseCustomer = async (admin: Actor, selection: CustomerSelection): Promise<Erasure> => {
  const { released, ...erased } = await inTransaction(async (session) => {
    const proposals = await findProposals(selected(selection, 'proposal'), { session })
    const fileIds = await removeProposals(proposals, session)
    const simulations = await removeSimulations(selected(selection, 'simulation'), { session })
    await audit({ action: 'customerErased', actor: admin, count: proposals.length + simulations }, session)
    return { released: fileIds, simulations, proposals: proposals.length, documents: proposals.flatMap(({ documents }) => documents).length }
  })
  await discardFiles(released)
  return erased
}
