import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { ApiError, type Api } from '@credit/types'
import { PASSWORD } from '../backend/__tests__/support/factories'
import { createHttpApi } from '../mobile/services/api/httpApi'

const RETRY_DELAY_MS = 500
const GIVE_UP_MS = 120_000

/** Far more often than the app, so that renewals are under way when something is killed. */
const RENEW_EVERY_MS = 1000

/**
 * A signed-in phone with the app's own `Api`. Like the app's queues, `call` repeats a call unchanged while it fails for
 * a passing reason. It rejects with anything else, which for a 401 or 403 means that the seller was signed out.
 */
export const signInPhone = async (url: string, email: string) => {
  const tally = { retries: 0, internalErrors: 0, longestWaitMs: 0 }

  const call = async <Answer>(attempt: (api: Api) => Promise<Answer>) => {
    const startedAt = Date.now()
    for (;;) {
      try {
        const answer = await attempt(api)
        tally.longestWaitMs = Math.max(tally.longestWaitMs, Date.now() - startedAt)
        return answer
      } catch (error) {
        if (!(error instanceof ApiError && error.isTransient) || Date.now() - startedAt > GIVE_UP_MS) {
          throw error
        }
        tally.retries++
        tally.internalErrors += Number(error.code === 'internal')
        await sleep(RETRY_DELAY_MS)
      }
    }
  }

  let renewedAt = Date.now()
  let renewal: Promise<void> | undefined
  const renew = async () => {
    grant = await api.refresh(grant.refreshToken)
    renewedAt = Date.now()
  }
  const getAccessToken = async () => {
    if (Date.now() - renewedAt > RENEW_EVERY_MS) {
      await (renewal ??= renew().finally(() => renewal = undefined))
    }
    return grant.accessToken
  }

  const api = createHttpApi(url, { getAccessToken, onRefused: () => {} })
  const deviceId = randomUUID()
  let grant = await call(() => api.signIn({ email, password: PASSWORD, deviceId }))
  return { call, tally }
}

export type Phone = Awaited<ReturnType<typeof signInPhone>>
