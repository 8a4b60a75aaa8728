import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

const MINUTE_MS = 60_000

const subscribe = (onChange: () => void) => {
  const timer = setInterval(onChange, MINUTE_MS)
  const unsubscribe = focusManager.subscribe(onChange)
  return () => {
    clearInterval(timer)
    unsubscribe()
  }
}

/** Renders again each minute and on return to the foreground, for whatever depends on the time. */
export const useMinute = () => useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE_MS))
