import { useSyncExternalStore } from 'react'
import { isOnline, onConnectivityChange } from '@/services/connectivity'

export const useOnline = () => useSyncExternalStore(onConnectivityChange, isOnline)
