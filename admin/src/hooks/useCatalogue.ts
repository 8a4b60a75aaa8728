import type { RateTableQuery } from '@credit/types/back-office'
import { useQuery } from '@tanstack/react-query'
import { api } from '@/services/api'

export const useCompanies = () => useQuery({ queryKey: ['companies'], queryFn: api.listCompanies })

export const useFinanciers = () => useQuery({ queryKey: ['financiers'], queryFn: api.listFinanciers })

export const useRateTables = (query: RateTableQuery) => useQuery({ queryKey: ['rateTables', query], queryFn: () => api.listRateTables(query) })

/** Gives a financier's name by its id, and an empty text while the names load. */
export const useFinancierName = () => {
  const { data: financiers } = useFinanciers()
  return (id: string) => financiers?.find((financier) => financier.id === id)?.name ?? ''
}
