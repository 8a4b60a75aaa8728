import { proposalRow, type HistoryFilters } from '@credit/rules'
import type { HistoryRow, HomeSummary, Page, Proposal } from '@credit/types'
import { type InfiniteData, infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import { api } from './api'
import { queryClient, refreshLists } from './queryClient'
import { queryKeys } from './queryKeys'

export const hasFilters = (filters: HistoryFilters) => Object.values(filters).some(Boolean)

export const homeQuery = (companyId: string) => queryOptions({ queryKey: queryKeys.home(companyId), queryFn: () => api.getHomeSummary(companyId) })

/** A search is forgotten as soon as it leaves the screen. The unfiltered list stays, for use offline. */
export const historyQuery = (companyId: string, filters: HistoryFilters = {}) => infiniteQueryOptions({
  queryKey: queryKeys.history({ companyId, ...filters }),
  queryFn: ({ pageParam }) => api.searchHistory({ companyId, ...filters, cursor: pageParam ?? undefined }),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  gcTime: hasFilters(filters) ? 0 : Infinity,
})

/** How much of the list is held while History is closed, in memory and on the device. */
export const KEPT_HISTORY_PAGES = 5

export type HistoryPages = InfiniteData<Page<HistoryRow>>

export const keptPages = ({ pages, pageParams }: HistoryPages): HistoryPages =>
  ({ pages: pages.slice(0, KEPT_HISTORY_PAGES), pageParams: pageParams.slice(0, KEPT_HISTORY_PAGES) })

/** So that History is right offline, even if it is never opened. It asks only after a launch or a write. */
export const keepHistoryAtHand = (companyId: string) => {
  const options = historyQuery(companyId)
  const held = queryClient.getQueryCache().find<HistoryPages>({ queryKey: options.queryKey })
  // A refresh asks again for every page that is held, one after another.
  if (held?.state.data && held.state.data.pages.length > KEPT_HISTORY_PAGES) {
    held.setState({ data: keptPages(held.state.data) })
  }
  void queryClient.prefetchInfiniteQuery({ ...options, staleTime: Infinity })
}

/** The latest proposals that were made from a simulation, as rows. */
export const proposalsOfQuery = (companyId: string, simulationId: string) => queryOptions({
  queryKey: queryKeys.proposalsOf(simulationId),
  queryFn: async () => (await api.listProposals({ companyId, simulationId })).items.map(proposalRow),
})

type List = HistoryRow[] | HomeSummary | InfiniteData<{ items: HistoryRow[] }>

const rowsOf = (list: List = []) => {
  if (Array.isArray(list)) {
    return list
  }
  return 'recent' in list ? list.recent : list.pages.flatMap((page) => page.items)
}

/** The desk moves a proposal with no word to the phone, so the lists that lead to it may not know yet. */
export const refreshListsBehind = ({ id, status }: Proposal) => {
  const rows = queryClient.getQueriesData<List>({ queryKey: queryKeys.lists() }).flatMap(([, list]) => rowsOf(list))
  if (rows.some((row) => row.type === 'proposal' && row.id === id && row.status !== status)) {
    refreshLists()
  }
}
