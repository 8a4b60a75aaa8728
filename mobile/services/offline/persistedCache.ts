import type { HistoryRow, HistorySearch, HomeSummary } from '@credit/types'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { Query, QueryKey } from '@tanstack/react-query'
import { persistQueryClientRestore, persistQueryClientSave, type PersistedClient } from '@tanstack/react-query-persist-client'
import { companiesQuery, forgetCompanyId } from '../companies'
import { KEPT_HISTORY_PAGES, keptPages, type HistoryPages } from '../history'
import { queryClient } from '../queryClient'
import { onSessionEnd } from '../session/sessionEnd'
import { useSessionStore } from '../session/sessionStore'
import { partedStorage } from './partedStorage'

const STORAGE_KEY = 'queryCache'

/** Raise it when the shape of a kept query changes, and older caches are dropped. */
const FORMAT = 1

const withoutNames = (rows: HistoryRow[]) => rows.map((row) => ({ ...row, customerName: null }))

const asItIs = (data: unknown) => data

const keepHome = (data: unknown): HomeSummary => {
  const { recent, counts } = data as HomeSummary
  return { recent: withoutNames(recent), counts }
}

const keepHistory = (data: unknown): HistoryPages => {
  const { pages, pageParams } = keptPages(data as HistoryPages)
  return { pages: pages.map(({ items, nextCursor }) => ({ items: withoutNames(items), nextCursor })), pageParams }
}

/** A search may hold a customer's name, in its key and by what it finds. */
const isUnfiltered = (search: unknown) => Object.entries(search as object).every(([filter, value]) => filter === 'companyId' || !value)

/** The whole list of what may reach the device, each as the function that cuts it down. Any other query stays in memory. */
const keeperOf = ([subject, list, search]: QueryKey) => {
  if (subject === 'companies' || subject === 'rateBook' || subject === 'privacyNotice') {
    return asItIs
  }
  if (subject === 'list' && list === 'home') {
    return keepHome
  }
  return subject === 'list' && list === 'history' && isUnfiltered(search) ? keepHistory : undefined
}

const companyOf = ([subject, name, search]: QueryKey) => {
  if (subject === 'list') {
    return name === 'history' ? (search as HistorySearch).companyId : search
  }
  return subject === 'rateBook' ? name : undefined
}

/** Losing a company signs nobody out, so nothing else would take its rates and rows off the device. */
const isOfLostCompany = (queryKey: QueryKey) => {
  const companyId = companyOf(queryKey)
  return companyId !== undefined && queryClient.getQueryData(companiesQuery.queryKey)?.every(({ id }) => id !== companyId)
}

// By default a query is dropped when its last refresh failed, which is just when it is needed.
const isKept = ({ state, queryKey }: Query) => state.data !== undefined && keeperOf(queryKey) !== undefined && !isOfLostCompany(queryKey)

/** A save writes the rate book too, so scrolling past the kept pages must not cause one. */
const isUnkeptPage = ({ state }: Query) =>
  state.fetchMeta?.fetchMore !== undefined && (state.data as HistoryPages).pages.length > KEPT_HISTORY_PAGES

/** Each query is stored as a success that is due for a refresh, which is what the next launch should find. */
const serialize = ({ clientState, ...client }: PersistedClient) => JSON.stringify({
  ...client,
  clientState: {
    mutations: [],
    queries: clientState.queries.map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: keeperOf(query.queryKey)?.(state.data),
        status: 'success',
        fetchStatus: 'idle',
        isInvalidated: true,
        error: null,
        fetchFailureReason: null,
        fetchMeta: null,
      },
    })),
  },
} satisfies PersistedClient)

let stopPersisting: (() => void) | undefined

/** Fills the query cache with what this seller's last launch kept, and keeps it on the device from then on. */
export const openPersistedCache = async (userId: string) => {
  stopPersisting?.()
  let stopped = false
  // The persister defers its writes, and one that lands after a sign-out would bring the cache back.
  const isOpen = () => !stopped && useSessionStore.getState().user?.id === userId
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    throttleTime: 0,
    serialize,
    storage: {
      getItem: (key) => partedStorage.getItem(key).then((text) => isOpen() ? text : null),
      setItem: (key, text) => isOpen() && partedStorage.setItem(key, text),
      removeItem: partedStorage.removeItem,
    },
  })
  const options = { queryClient, persister, buster: `${FORMAT}:${userId}` }
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && isKept(event.query) && !isUnkeptPage(event.query)) {
      void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery: isKept } })
    }
  })
  stopPersisting = () => {
    stopped = true
    unsubscribe()
  }
  await persistQueryClientRestore({ ...options, maxAge: Infinity })
}

onSessionEnd(({ userId }) => {
  // A browser ends the session at every reload, before anything is opened. The chosen company outlives that.
  const wasOpen = stopPersisting !== undefined
  stopPersisting?.()
  stopPersisting = undefined
  queryClient.clear()
  return Promise.all([partedStorage.removeItem(STORAGE_KEY), wasOpen && forgetCompanyId(userId)])
})
