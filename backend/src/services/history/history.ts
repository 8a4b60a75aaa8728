import { HOME_RECENT_COUNT, PROPOSAL_STATUSES, type HistoryRow, type HistorySearch, type HomeSummary, type ProposalStatus } from '@credit/types'
import HistoryRows, { HISTORY_INDEX, STATUS_INDEX, type HistoryRowRecord } from '../../models/HistoryRow'
import { rawCollection } from '../../utils/database'
import { withinDays } from '../../utils/dayRange'
import { findPage } from '../../utils/paging'
import { hasJoinedWords } from '../../utils/wordSearch'
import type { Seller } from '../actor'
import { assertCompany } from '../companies'

const toRow = ({ _id, ownerId, companyId, searchText, nameWords, createdAt, ...columns }: HistoryRowRecord): HistoryRow =>
  ({ id: _id, ...columns, createdAt: createdAt.toISOString() })

/** One query, which walks only this seller's part of one index and reads only the rows that it returns. */
export const searchHistory = (seller: Seller, { companyId, type, status, financierId, from, to, text, cursor }: HistorySearch) => {
  assertCompany(seller, companyId)
  return findPage(HistoryRows, {
    filter: {
      ownerId: seller.id,
      companyId,
      ...withinDays('createdAt', from, to),
      ...type && { type },
      ...status && { status },
      ...financierId && { financierId },
      ...hasJoinedWords('searchText', text),
    },
    cursor,
    hint: HISTORY_INDEX,
    toItem: toRow,
  })
}

export const getHomeSummary = async (seller: Seller, companyId: string): Promise<HomeSummary> => {
  assertCompany(seller, companyId)
  const own = { ownerId: seller.id, companyId }
  const [recent, groups] = await Promise.all([
    rawCollection(HistoryRows).find(own, { sort: { createdAt: -1, _id: -1 }, limit: HOME_RECENT_COUNT, hint: HISTORY_INDEX }).toArray(),
    rawCollection(HistoryRows).aggregate<{ _id: ProposalStatus, count: number }>(
      [{ $match: { ...own, type: 'proposal' } }, { $group: { _id: '$status', count: { $sum: 1 } } }],
      { hint: STATUS_INDEX },
    ).toArray(),
  ])
  const counts = PROPOSAL_STATUSES.map((status) => [status, groups.find(({ _id }) => _id === status)?.count ?? 0])
  return { recent: recent.map(toRow), counts: Object.fromEntries(counts) }
}
