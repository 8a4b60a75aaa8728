import type { HistorySearch } from '@credit/types'

/** Every key of the query cache. Only what `offline/persistedCache` lists is ever written to the device. */
export const queryKeys = {
  companies: () => ['companies'] as const,
  rateBook: (companyId: string) => ['rateBook', companyId] as const,
  privacyNotice: () => ['privacyNotice'] as const,
  simulation: (id: string) => ['simulation', id] as const,
  proposal: (id: string) => ['proposal', id] as const,
  thumbnail: (documentId: string) => ['thumbnail', documentId] as const,
  lists: () => ['list'] as const,
  home: (companyId: string) => ['list', 'home', companyId] as const,
  history: (search: Omit<HistorySearch, 'cursor'>) => ['list', 'history', search] as const,
  proposalsOf: (simulationId: string) => ['list', 'proposals', simulationId] as const,
}
