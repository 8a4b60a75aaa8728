// @react-native-community/netinfo, which tells each new listener the current state.
type Listener = (state: { isConnected: boolean, isInternetReachable: boolean }) => void

const listeners = new Set<Listener>()
let connected = true

const tell = (listener: Listener) => listener({ isConnected: connected, isInternetReachable: connected })

export const setConnected = (value: boolean) => {
  connected = value
  listeners.forEach(tell)
}

export default {
  configure: () => {},
  addEventListener: (listener: Listener) => {
    listeners.add(listener)
    tell(listener)
    return () => listeners.delete(listener)
  },
}
