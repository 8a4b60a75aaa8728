import { matchesFilters, simulationRow, type HistoryFilters } from '@credit/rules'
import type { HistoryRow } from '@credit/types'
import { useMemo } from 'react'
import { useOutbox } from '@/services/offline/outboxStore'
import { useCompany } from './useCompany'

/** The queue's entry for a simulation, while it has one. */
export const useUnsent = (id: string) => useOutbox(({ unsent }) => unsent[id])

/** The server's rows with this company's unsent simulations among them, newest first and each once. */
export const useRowsWithUnsent = (rows: HistoryRow[] | undefined, filters?: HistoryFilters) => {
  const companyId = useCompany().id
  const unsent = useOutbox((outbox) => outbox.unsent)

  return useMemo(() => {
    const waiting = Object.values(unsent)
      .filter(({ simulation }) => simulation.companyId === companyId)
      .map(({ simulation }) => simulationRow(simulation))
      .filter((row) => matchesFilters(row, filters ?? {}))
    const sent = rows?.filter((row) => !waiting.some(({ id }) => id === row.id)) ?? []
    return [...waiting, ...sent].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
  }, [rows, filters, unsent, companyId])
}
