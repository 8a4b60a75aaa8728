import { queryOptions } from '@tanstack/react-query'
import { api } from './api'
import { preferences } from './preferences'
import { queryKeys } from './queryKeys'

const LAST_COMPANY_KEY = 'lastCompanyId'

/** Spares a call as one screen follows another. Launch, foreground and reconnect always ask again. */
const FRESH_MS = 60_000

const REFRESHED = { staleTime: FRESH_MS, refetchOnWindowFocus: 'always' } as const

export const companiesQuery = queryOptions({ ...REFRESHED, queryKey: queryKeys.companies(), queryFn: () => api.getCompanies() })

export const rateBookQuery = (companyId: string) =>
  queryOptions({ ...REFRESHED, queryKey: queryKeys.rateBook(companyId), queryFn: () => api.getRateBook(companyId) })

export const readLastCompanyId = () => preferences.get(LAST_COMPANY_KEY)

export const rememberCompanyId = (companyId: string) => preferences.set(LAST_COMPANY_KEY, companyId)

export const forgetCompanyId = () => preferences.remove(LAST_COMPANY_KEY)
