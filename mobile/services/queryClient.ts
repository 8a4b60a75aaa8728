import { focusManager, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'
import './connectivity'
import { queryKeys } from './queryKeys'

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'))
  return () => subscription.remove()
})

/**
 * Calls are tried even when the phone seems offline, so that they fail with a cause instead of waiting.
 * A failed read keeps the data that it had, which is how screens fall back to the cache.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})

/** Call after any write, so that Home and History show it. */
export const refreshLists = () => {
  void queryClient.invalidateQueries({ queryKey: queryKeys.lists() })
}
