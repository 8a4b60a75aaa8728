import { matchesFilters, type HistoryFilters } from '@credit/rules'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { historyQuery, homeQuery } from '@/services/history'
import { useCompany } from './useCompany'
import { useRowsWithUnsent } from './useUnsentSimulations'

/** The rows that match. Until the server answers, or when it cannot, they are picked from those that the phone holds. */
export const useHistory = (filters: HistoryFilters) => {
  const companyId = useCompany().id
  const query = useInfiniteQuery(historyQuery(companyId, filters))
  const { data: all } = useInfiniteQuery({ ...historyQuery(companyId), enabled: false })
  const { data: home } = useQuery({ ...homeQuery(companyId), enabled: false })
  const { data, isError, isRefetching, isFetchNextPageError } = query

  const known = useMemo(() => {
    if (data && (!isError || isFetchNextPageError)) {
      return data.pages.flatMap((page) => page.items)
    }
    // Home is refreshed after every save, so its rows may be newer than the list's.
    const held = [...(data ?? all)?.pages.flatMap((page) => page.items) ?? [], ...home?.recent ?? []]
    return [...new Map(held.map((row) => [`${row.type}:${row.id}`, row])).values()].filter((row) => matchesFilters(row, filters))
  }, [data, isError, isFetchNextPageError, all, home, filters])

  /** The list says only once that its end is near, so a refresh that is under way delays the next page and does not drop it. */
  const loadMore = async () => {
    const current = isRefetching ? await query.refetch({ cancelRefetch: false }) : query
    if (current.data?.pages.at(-1)?.nextCursor && !current.isError) {
      await query.fetchNextPage({ cancelRefetch: false })
    }
  }

  return { rows: useRowsWithUnsent(known, filters), loadMore, query }
}
