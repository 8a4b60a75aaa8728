import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

const subscribe = (onChange: () => void) => {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

const useAppState = () => useSyncExternalStore(subscribe, () => AppState.currentState)

export default useAppState
