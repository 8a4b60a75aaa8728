import type { SessionGrant } from '@credit/types'
import { type Lease, type Moment, secondsLeft } from './clock'
import { useSessionStore } from './sessionStore'
import { type StoredSession, writeSession } from './vault'

/** Longer than a call takes with its retries, so that no token runs out on its way to the server. */
const MARGIN_SECONDS = 90

/** One session's tokens. A renewal changes them in place; a new sign-in makes a new object. */
export interface Tokens {
  refreshToken: string
  lease: Lease
  /** Never stored, so there is none after a launch. */
  access?: { token: string, lease: Lease }
  /** Every access token of this session with its life, to tell its refusals from an earlier session's. */
  issued: Map<string, Lease>
  renewal?: Promise<string>
  /** A password change went unanswered, and may have ended this session. */
  inDoubt?: boolean
}

let held: Tokens | null = null

export const heldTokens = () => held

export const dropTokens = () => {
  held = null
}

/** Takes up the session that an earlier launch left. */
export const resumeTokens = ({ refreshToken, lease }: StoredSession) => {
  held = { refreshToken, lease, issued: new Map() }
}

/** Lifetimes count from `askedAt`, so that a slow answer shortens them instead of stretching them. */
const readGrant = (grant: SessionGrant, askedAt: Moment) => ({
  refreshToken: grant.refreshToken,
  lease: { from: askedAt, seconds: grant.sessionExpiresIn },
  access: { token: grant.accessToken, lease: { from: askedAt, seconds: grant.accessExpiresIn } },
})

/** Takes up a new session, in place of any other. */
export const startTokens = (grant: SessionGrant, askedAt: Moment) => {
  const started = readGrant(grant, askedAt)
  held = { ...started, issued: new Map([[grant.accessToken, started.access.lease]]) }
  return writeSession({ user: grant.user, refreshToken: held.refreshToken, lease: held.lease })
}

/** Stores the new refresh token before it can be used, since using it retires the one that a restart would find. */
export const renewTokens = async (tokens: Tokens, grant: SessionGrant, askedAt: Moment) => {
  const renewed = readGrant(grant, askedAt)
  await writeSession({ user: grant.user, refreshToken: renewed.refreshToken, lease: renewed.lease })
  Object.assign(tokens, renewed, { inDoubt: false })
  tokens.issued.set(grant.accessToken, renewed.access.lease)
  if (tokens === held) {
    useSessionStore.setState({ user: grant.user })
  }
}

export const hasExpired = (tokens: Tokens) => secondsLeft(tokens.lease) <= MARGIN_SECONDS

/** The access token, unless it is due for renewal. */
export const freshAccessToken = ({ access }: Tokens) =>
  access && secondsLeft(access.lease) > Math.min(MARGIN_SECONDS, access.lease.seconds / 2) ? access.token : undefined
