import type { ClientSession, mongo } from 'mongoose'
import Proposals, { type StoredProposal } from '../../models/Proposal'
import { inTransaction, rawCollection } from '../../utils/database'
import { orNotFound } from '../../utils/notFound'
import { withUnique } from '../../utils/uniqueness'
import { ownedBy, type Seller } from '../actor'
import { discardFiles, holdFiles, releaseFiles } from '../documents/fileStore'
import { removeHistoryRows, writeProposalRow } from '../history/historyRows'
import { openProposal, sealProposal, toProposal, type HeldProposal } from './sealedProposal'

export type ProposalFilter = mongo.Filter<StoredProposal>

export const ownProposal = (seller: Seller, id: string) => ({ _id: id, ...ownedBy(seller) })

export const findProposals = (filter: ProposalFilter, options?: mongo.FindOptions) =>
  rawCollection(Proposals).find(filter, options).map(openProposal).toArray()

export const findProposal = async (filter: ProposalFilter, session?: ClientSession) => {
  const stored = await rawCollection(Proposals).findOne(filter, { session })
  return stored && openProposal(stored)
}

/** Throws `notFound` where `findProposal` gives null. */
export const requireProposal = async (filter: ProposalFilter, session?: ClientSession) =>
  orNotFound(await findProposal(filter, session), filter.documentIds ? 'document' : 'proposal')

const fileIds = ({ documents }: HeldProposal) => documents.flatMap(({ file }) => file ? [file.id] : [])

const filesOnlyIn = (proposal: HeldProposal, other: HeldProposal) => {
  const otherIds = fileIds(other)
  return fileIds(proposal).filter((id) => !otherIds.includes(id))
}

/** Writes a new proposal, its history row and its hold on any files that it shares. */
export const insertProposal = async (proposal: HeldProposal, session: ClientSession) => {
  await withUnique('id', rawCollection(Proposals).insertOne(sealProposal(proposal), { session }))
  await writeProposalRow(toProposal(proposal), session)
  await holdFiles(fileIds(proposal), proposal.id, session)
}

/** Gives the proposal as it should be, or the same object to change nothing. It may be called again after a conflict. */
type Decision = (proposal: HeldProposal, session: ClientSession) => HeldProposal | Promise<HeldProposal>

/**
 * The one way to change a proposal. Of two changes at once, one starts again on the other's result, so a rule that
 * `decide` checks still holds when the change is written. The history row and the files follow the proposal.
 */
export const changeProposal = async (filter: ProposalFilter, decide: Decision, now = new Date()) => {
  const { proposal, released } = await inTransaction(async (session) => {
    const before = await requireProposal(filter, session)
    const decided = await decide(before, session)
    if (decided === before) {
      return { proposal: before, released: [] }
    }
    const after = { ...decided, updatedAt: now.toISOString() }
    const dropped = filesOnlyIn(before, after)
    await withUnique('id', rawCollection(Proposals).replaceOne({ _id: before.id }, sealProposal(after), { session }))
    await writeProposalRow(toProposal(after), session)
    await holdFiles(filesOnlyIn(after, before), before.id, session)
    await releaseFiles(dropped, [before.id], session)
    return { proposal: after, released: dropped }
  })
  await discardFiles(released)
  return proposal
}

/** Removes proposals and their rows. Gives the ids to pass to `discardFiles` once the transaction has committed. */
export const removeProposals = async (proposals: HeldProposal[], session: ClientSession) => {
  const ids = proposals.map(({ id }) => id)
  const released = [...new Set(proposals.flatMap(fileIds))]
  await rawCollection(Proposals).deleteMany({ _id: { $in: ids } }, { session })
  await removeHistoryRows(ids, session)
  await releaseFiles(released, ids, session)
  return released
}
