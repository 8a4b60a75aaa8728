import type { ProposalStatus } from '@credit/types'
import { RETENTION_KINDS, type Retention, type RetentionKind, type RetentionPreview } from '@credit/types/back-office'
import AuditEntries from '../../models/AuditEntry'
import Proposals from '../../models/Proposal'
import Simulations from '../../models/Simulation'
import { inTransaction, rawCollection } from '../../utils/database'
import { audit } from '../audit'
import { discardFiles } from '../documents/fileStore'
import { findProposals, removeProposals } from '../proposals/proposalStore'
import { getGroupSettings } from './groupSettings'
import { removeSimulations } from './removeSimulations'

const DAY_MS = 86_400_000
const BATCH_SIZE = 100

/** A backlog is cleared over several runs, so that a server that is told to stop does not wait for it. */
const RUN_MS = 20_000

/** Both take the moment before which a record must have last changed. */
interface Expiry {
  count: (before: Date, options: { limit?: number }) => Promise<number>
  removeBatch: (before: Date) => Promise<number>
}

const proposalExpiry = (...statuses: ProposalStatus[]): Expiry => {
  const expired = (before: Date) => ({ status: { $in: statuses }, updatedAt: { $lt: before } })
  return {
    count: (before, options) => rawCollection(Proposals).countDocuments(expired(before), options),
    removeBatch: async (before) => {
      const { removed, released } = await inTransaction(async (session) => {
        const proposals = await findProposals(expired(before), { session, limit: BATCH_SIZE })
        return { removed: proposals.length, released: await removeProposals(proposals, session) }
      })
      await discardFiles(released)
      return removed
    },
  }
}

const EXPIRIES: Record<RetentionKind, Expiry> = {
  drafts: proposalExpiry('draft'),
  closedProposals: proposalExpiry('approved', 'rejected', 'cancelled'),
  simulations: {
    count: (before, options) => rawCollection(Simulations).countDocuments({ updatedAt: { $lt: before } }, options),
    removeBatch: (before) => inTransaction((session) => removeSimulations({ updatedAt: { $lt: before } }, { session, limit: BATCH_SIZE })),
  },
  auditEntries: {
    count: (before, options) => rawCollection(AuditEntries).countDocuments({ at: { $lt: before } }, options),
    removeBatch: (before) => inTransaction(async (session) => {
      const entries = rawCollection(AuditEntries)
      const expired = await entries.find({ at: { $lt: before } }, { projection: { _id: 1 }, limit: BATCH_SIZE, session }).toArray()
      return (await entries.deleteMany({ _id: { $in: expired.map(({ _id }) => _id) } }, { session })).deletedCount
    }),
  },
}

const daysBefore = (now: Date, days: number) => new Date(now.getTime() - days * DAY_MS)

/** How many records those periods would remove now, counted to `upTo` of each kind at most. It removes nothing. */
export const previewRetention = async (retention: Retention, upTo?: number, now = new Date()): Promise<RetentionPreview> =>
  Object.fromEntries(await Promise.all(RETENTION_KINDS.filter((kind) => kind in retention).map(async (kind) => {
    const days = retention[kind]
    return [kind, days ? await EXPIRIES[kind].count(daysBefore(now, days), { limit: upTo }) : 0]
  })))

/** Removes what is past the saved periods, and gives how many records. A record that is edited meanwhile stays. */
export const applyRetention = async (now = new Date()) => {
  const deadline = Date.now() + RUN_MS
  let count = 0
  try {
    for (const kind of RETENTION_KINDS) {
      let removed = BATCH_SIZE
      while (removed === BATCH_SIZE && Date.now() < deadline) {
        // Read for each batch, so that correcting a mistaken period stops the removal at once.
        const days = (await getGroupSettings()).retention[kind]
        removed = days ? await EXPIRIES[kind].removeBatch(daysBefore(now, days)) : 0
        count += removed
      }
    }
  } finally {
    if (count > 0) {
      await audit({ action: 'retentionApplied', actor: null, count })
    }
  }
  return count
}
