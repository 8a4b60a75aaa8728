import type { RateTableQuery } from '@credit/types/back-office'
import { skipToken, useQuery } from '@tanstack/react-query'
import { api } from '@/services/api'

export const useCompanies = () => useQuery({ queryKey: ['companies'], queryFn: api.listCompanies })

export const useFinanciers = () => useQuery({ queryKey: ['financiers'], queryFn: api.listFinanciers })

/** Loads nothing without a query. */
export const useRateTables = (query: RateTableQuery | null) =>
  useQuery({ queryKey: ['rateTables', query], queryFn: query ? () => api.listRateTables(query) : skipToken })

/** Gives a financier's name by its id, and an empty text while the names load. */
export const useFinancierName = () => {
  const { data: financiers } = useFinanciers()
  return (id: string) => financiers?.find((financier) => financier.id === id)?.name ?? ''
}
