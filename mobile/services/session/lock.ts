import { AppState, type AppStateStatus, type NativeEventSubscription } from 'react-native'
import { millisSince, type Moment, now } from './clock'
import { useSessionStore } from './sessionStore'
import { hasExpired, heldTokens } from './tokens'

const AWAY_LIMIT_MILLIS = 5 * 60_000
const EXPIRY_CHECK_MILLIS = 15_000

/** Locks, without a call, if the 12 hours are over, and says whether they are. */
export const lockIfExpired = () => {
  const tokens = heldTokens()
  const { user, expired: wasExpired } = useSessionStore.getState()
  const expired = tokens !== null && user !== null && hasExpired(tokens)
  if (expired !== wasExpired) {
    // A clock that was wrong for a while can also give the hours back, but never unlocks.
    useSessionStore.setState(expired ? { expired, status: 'locked' } : { expired })
  }
  return expired
}

/** For a seller who has just proved who they are. A session that is over stays locked. */
export const unlock = () => {
  if (!lockIfExpired() && useSessionStore.getState().status === 'locked') {
    useSessionStore.setState({ status: 'active', opened: true })
  }
}

let leftAt: Moment | undefined
let appStateSubscription: NativeEventSubscription | undefined

/** System dialogs only make the app inactive; a picker or share sheet counts as time away like any other app. */
const lockAfterTimeAway = (appState: AppStateStatus) => {
  if (appState === 'background') {
    leftAt ??= now()
  } else if (appState === 'active') {
    if (leftAt && millisSince(leftAt) >= AWAY_LIMIT_MILLIS && useSessionStore.getState().status === 'active') {
      useSessionStore.setState({ status: 'locked' })
    }
    leftAt = undefined
    lockIfExpired()
  }
}

/**
 * Locks at the session's end until the returned function is called, and after time away for good:
 * the session outlives the screens when they crash, or when Android recreates its activity.
 */
export const startAutoLock = () => {
  appStateSubscription ??= AppState.addEventListener('change', lockAfterTimeAway)
  const timer = setInterval(lockIfExpired, EXPIRY_CHECK_MILLIS)
  return () => clearInterval(timer)
}
