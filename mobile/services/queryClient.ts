import { ApiError } from '@credit/types'
import { focusManager, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { create } from 'zustand'
import { isOnline } from './connectivity'
import { queryKeys } from './queryKeys'

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'))
  return () => subscription.remove()
})

const isUnanswered = (error: unknown) => error instanceof ApiError && (error.status === 0 || error.code === 'unavailable')

/** True from a read that got no answer until one that does, whatever the phone says of its network. */
export const useServerSilent = create(() => false)

/**
 * Calls are tried even when the phone seems offline, so that they fail with a cause instead of waiting.
 * A failed read keeps the data that it had, which is how screens fall back to the cache.
 */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onSettled: (_data, error) => useServerSilent.setState(isUnanswered(error)) }),
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})

/** Asks again for what is on screen and got no answer. The companies stand in when nothing is, to see if the server is back. */
export const retryFailedReads = () => {
  if (isOnline()) {
    const probeKey = useServerSilent.getState() ? queryKeys.companies()[0] : undefined
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state, queryKey }) => isUnanswered(state.error) || queryKey[0] === probeKey },
      { cancelRefetch: false },
    )
  }
}

/** Caches the result of a write. A read that set out before it would undo it on arrival, so that starts again. */
export const cacheWritten = <Data>(queryKey: QueryKey, next: (cached?: Data) => Data | undefined) => {
  if (queryClient.isFetching({ queryKey })) {
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }))
  }
  queryClient.setQueryData<Data>(queryKey, next)
}

/** Call after any write, so that Home and History show it. */
export const refreshLists = () => {
  void queryClient.invalidateQueries({ queryKey: queryKeys.lists() })
}
