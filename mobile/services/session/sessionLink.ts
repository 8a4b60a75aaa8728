import { ApiError, type SessionGrant, type SessionLink } from '@credit/types'
import { now, secondsLeft } from './clock'
import { lockIfExpired } from './lock'
import { forgetDeviceCredential } from './quickAccess'
import { endRefusedSession } from './sessionEnd'
import { useSessionStore } from './sessionStore'
import { freshAccessToken, heldTokens, renewTokens, type Tokens } from './tokens'

/** The server counts a token's life in whole seconds. */
const ROUNDING_SECONDS = 1

let replacement: Promise<unknown> | undefined

/**
 * Runs something that ends this session on the server and starts another. Calls under way are refused meanwhile,
 * and those refusals are judged only afterwards, when they belong to a session that the app no longer holds.
 */
export const whileReplacingSession = async (replace: () => Promise<void>) => {
  const replacing = replace()
  replacement = Promise.allSettled([replacing])
  try {
    await replacing
  } finally {
    replacement = undefined
  }
}

const handleRefusal = async (tokens: Tokens, error: ApiError) => {
  if (replacement) {
    await replacement
  }
  if (tokens !== heldTokens()) {
    return
  }
  if (error.status === 401 && tokens.inDoubt) {
    // The seller's own password change ended it, along with the device credential. That locks, as the 12 hours do.
    void forgetDeviceCredential()
    tokens.lease = { from: now(), seconds: 0 }
  }
  // An answer that arrives after the 12 hours, as it can when the phone slept, only confirms the lock.
  if (!(error.status === 401 && lockIfExpired())) {
    await endRefusedSession(error)
  }
}

const nextSessionChange = () => new Promise<void>((resolve) => {
  const unsubscribe = useSessionStore.subscribe(() => {
    unsubscribe()
    resolve()
  })
})

/** Connects an `Api` to the session: one renewal at a time, ahead of expiry, and a sign-out at any refusal. */
export const createSessionLink = (refresh: (refreshToken: string) => Promise<SessionGrant>): SessionLink => {
  const renew = async (tokens: Tokens) => {
    const askedAt = now()
    try {
      const grant = await refresh(tokens.refreshToken)
      if (tokens === heldTokens()) {
        await renewTokens(tokens, grant, askedAt)
      }
      return grant.accessToken
    } catch (error) {
      if (error instanceof ApiError && error.isRefusal) {
        void handleRefusal(tokens, error)
      }
      throw error
    } finally {
      tokens.renewal = undefined
    }
  }

  const getAccessToken = async (): Promise<string> => {
    // Work that outlasts the 12 hours waits for the seller to sign in again, instead of failing.
    while (lockIfExpired()) {
      await nextSessionChange()
    }
    const tokens = heldTokens()
    if (!tokens) {
      throw new ApiError('notSignedIn', 'Nobody is signed in')
    }
    const token = freshAccessToken(tokens) ?? await (tokens.renewal ??= renew(tokens))
    return tokens === heldTokens() ? token : getAccessToken()
  }

  const onRefused = (error: ApiError, accessToken: string) => {
    const tokens = heldTokens()
    const lease = tokens?.issued.get(accessToken)
    if (!tokens || !lease) {
      return
    }
    if (error.status === 401 && secondsLeft(lease) <= ROUNDING_SECONDS && !lockIfExpired()) {
      // The token ran out on its way, as it can when the phone slept. A renewal tells whether the session lives.
      getAccessToken().catch(() => {})
    } else {
      void handleRefusal(tokens, error)
    }
  }

  return { getAccessToken, onRefused }
}
