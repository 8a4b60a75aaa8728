import { queryOptions } from '@tanstack/react-query'
import { api } from './api'
import { preferences } from './preferences'
import { queryKeys } from './queryKeys'
import { useSessionStore } from './session/sessionStore'

const lastCompanyKey = (userId = useSessionStore.getState().user?.id) => `lastCompanyId:${userId}`

/** Spares a call as one screen follows another. Launch, foreground and reconnect always ask again. */
const FRESH_MS = 60_000

const REFRESHED = { staleTime: FRESH_MS, refetchOnWindowFocus: 'always' } as const

export const companiesQuery = queryOptions({ ...REFRESHED, queryKey: queryKeys.companies(), queryFn: () => api.getCompanies() })

export const rateBookQuery = (companyId: string) =>
  queryOptions({ ...REFRESHED, queryKey: queryKeys.rateBook(companyId), queryFn: () => api.getRateBook(companyId) })

export const privacyNoticeQuery = queryOptions({ ...REFRESHED, queryKey: queryKeys.privacyNotice(), queryFn: () => api.getPrivacyNotice() })

export const readLastCompanyId = () => preferences.get(lastCompanyKey())

export const rememberCompanyId = (companyId: string) => preferences.set(lastCompanyKey(), companyId)

export const forgetCompanyId = (userId: string) => preferences.remove(lastCompanyKey(userId))
