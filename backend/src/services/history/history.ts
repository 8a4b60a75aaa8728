import { HOME_RECENT_COUNT, PROPOSAL_STATUSES, type HistoryRow, type HistorySearch, type HomeSummary, type ProposalStatus } from '@credit/types'
import HistoryRows, { HISTORY_INDEX, type HistoryRowRecord } from '../../models/HistoryRow'
import { rawCollection } from '../../utils/database'
import { withinDays } from '../../utils/dayRange'
import { findPage } from '../../utils/paging'
import { hasJoinedWords } from '../../utils/wordSearch'
import type { Seller } from '../actor'
import { assertCompany } from '../companies'
import { hasFacets } from './facets'

const toRow = ({ _id, ownerId, companyId, facets, searchText, nameWords, createdAt, ...columns }: HistoryRowRecord): HistoryRow =>
  ({ id: _id, ...columns, createdAt: createdAt.toISOString() })

/** One query, which walks only this seller's part of one index and reads only the rows that it returns. */
export const searchHistory = (seller: Seller, { companyId, from, to, text, cursor, ...facets }: HistorySearch) => {
  assertCompany(seller, companyId)
  return findPage(HistoryRows, {
    filter: {
      ownerId: seller.id,
      companyId,
      ...withinDays('createdAt', from, to),
      ...hasFacets(facets),
      ...hasJoinedWords('searchText', text),
    },
    cursor,
    hint: HISTORY_INDEX,
    toItem: toRow,
  })
}

interface StatusCount {
  _id: ProposalStatus
  count: number
}

/** One query, which gives the latest rows and then a count for each status. */
export const getHomeSummary = async (seller: Seller, companyId: string): Promise<HomeSummary> => {
  assertCompany(seller, companyId)
  const own = { ownerId: seller.id, companyId }
  const countStatuses = [{ $match: { ...own, type: 'proposal' } }, { $group: { _id: '$status', count: { $sum: 1 } } }]
  const found = await rawCollection(HistoryRows).aggregate<HistoryRowRecord | StatusCount>([
    { $match: own },
    { $sort: { createdAt: -1, _id: -1 } },
    { $limit: HOME_RECENT_COUNT },
    { $unionWith: { coll: HistoryRows.collection.name, pipeline: countStatuses } },
    // A $group that may use the disk costs MongoDB 8 several times as much, however little it groups.
  ], { hint: HISTORY_INDEX, allowDiskUse: false }).toArray()

  const groups = found.filter((item) => 'count' in item)
  const counts = PROPOSAL_STATUSES.map((status) => [status, groups.find(({ _id }) => _id === status)?.count ?? 0])
  return { recent: found.filter((item) => 'ownerId' in item).map(toRow), counts: Object.fromEntries(counts) }
}
