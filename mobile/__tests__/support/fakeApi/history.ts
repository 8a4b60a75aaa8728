import { matchesFilters, proposalRow, simulationRow } from '@credit/rules'
import { historySearchSchema, HOME_RECENT_COUNT, parseInput, PROPOSAL_STATUSES, type HistorySearch, type HomeSummary, type User } from '@credit/types'
import { fakeBackend } from './backend'
import { inCompany, newestFirst, pageOf } from './records'

const rowsOf = (user: User, companyId: string) => [
  ...inCompany(user, fakeBackend.simulations, companyId).map(simulationRow),
  ...inCompany(user, fakeBackend.proposals, companyId).map(proposalRow),
]

export const searchHistory = (user: User, body: HistorySearch) => {
  const search = parseInput(historySearchSchema, body)
  return pageOf(rowsOf(user, search.companyId).filter((row) => matchesFilters(row, search)), search.cursor)
}

export const getHomeSummary = (user: User, companyId: string) => {
  const rows = rowsOf(user, companyId)
  const counts = PROPOSAL_STATUSES.map((status) => [status, rows.filter((row) => row.status === status).length])
  return { recent: newestFirst(rows).slice(0, HOME_RECENT_COUNT), counts: Object.fromEntries(counts) } as HomeSummary
}
