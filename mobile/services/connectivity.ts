import NetInfo from '@react-native-community/netinfo'
import { onlineManager } from '@tanstack/react-query'
import { API_URL } from '@/config/env'

// Left alone, NetInfo asks Google. What matters here is whether our own server answers.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: (response) => Promise.resolve(response.ok),
  useNativeReachability: false,
})

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => setOnline(isConnected !== false && isInternetReachable !== false)))

/** False once the phone has no network or the server is known to be out of reach. */
export const isOnline = () => onlineManager.isOnline()

/** Returns the function that stops listening. */
export const onConnectivityChange = (listener: (online: boolean) => void) => onlineManager.subscribe(listener)

/** Returns the function that stops listening. */
export const onReconnect = (listener: () => void) => onConnectivityChange((online) => {
  if (online) {
    listener()
  }
})
