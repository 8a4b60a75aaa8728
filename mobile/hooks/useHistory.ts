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
  const { data, isError, isFetchNextPageError } = query

  const known = useMemo(() => {
    if (data && (!isError || isFetchNextPageError)) {
      return data.pages.flatMap((page) => page.items)
    }
    // Home is refreshed after every save, so its rows may be newer than the list's.
    const held = [...(data ?? all)?.pages.flatMap((page) => page.items) ?? [], ...home?.recent ?? []]
    return [...new Map(held.map((row) => [`${row.type}:${row.id}`, row])).values()].filter((row) => matchesFilters(row, filters))
  }, [data, isError, isFetchNextPageError, all, home, filters])

  return { rows: useRowsWithUnsent(known, filters), query }
}
