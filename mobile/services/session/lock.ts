import { AppState } from 'react-native'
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

/**
 * Locks after time away and at the session's end, until the returned function is called.
 * System dialogs only make the app inactive; a picker or share sheet counts as time away like any other app.
 */
export const startAutoLock = () => {
  let leftAt: Moment | undefined

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      leftAt ??= now()
    } else if (appState === 'active') {
      if (leftAt && millisSince(leftAt) >= AWAY_LIMIT_MILLIS && useSessionStore.getState().status === 'active') {
        useSessionStore.setState({ status: 'locked' })
      }
      leftAt = undefined
      lockIfExpired()
    }
  })
  const timer = setInterval(lockIfExpired, EXPIRY_CHECK_MILLIS)

  return () => {
    subscription.remove()
    clearInterval(timer)
  }
}
