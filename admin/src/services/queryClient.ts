import { ApiError } from '@credit/types'
import type { Account } from '@credit/types/back-office'
import { MutationCache, QueryCache, QueryClient, queryOptions, type Query } from '@tanstack/react-query'
import { api } from './api'

interface Session {
  administrator: Account | null
  /** Whether the server ended it in the middle of the work, which the sign-in page then explains. */
  interrupted?: boolean
}

const isRefusal = (error: unknown) => error instanceof ApiError && error.isRefusal

export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: async (): Promise<Session> => {
    try {
      return { administrator: await api.getAdministrator() }
    } catch (error) {
      if (isRefusal(error)) {
        return { administrator: null }
      }
      throw error
    }
  },
  staleTime: Infinity,
})

const isWork = ({ queryKey }: Query) => queryKey[0] !== 'session'

/** Without an administrator, nothing that was read stays in memory. */
export const setSession = (session: Session) => {
  queryClient.setQueryData(sessionQuery.queryKey, session)
  if (!session.administrator) {
    queryClient.removeQueries({ predicate: isWork })
    queryClient.getMutationCache().clear()
  }
}

const endSessionOnRefusal = (error: unknown) => {
  if (isRefusal(error) && queryClient.getQueryData(sessionQuery.queryKey)?.administrator) {
    setSession({ administrator: null, interrupted: true })
  }
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: endSessionOnRefusal }),
  mutationCache: new MutationCache({ onError: endSessionOnRefusal }),
  defaultOptions: {
    // Offline, a call fails with its message instead of waiting unseen.
    queries: { networkMode: 'always', retry: (failures, error) => failures < 1 && error instanceof ApiError && error.isTransient },
    mutations: { networkMode: 'always' },
  },
})

/** For a read that the audit trail records: it runs when asked for, and is forgotten with its page. */
export const AUDITED_READ = { staleTime: 'static', gcTime: 0 } as const

/** Reloads what is on screen, after a write. */
export const refreshWork = () => queryClient.invalidateQueries({ predicate: isWork })
