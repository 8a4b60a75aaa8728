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
  /** Every access token of this session, to tell its refusals from an earlier session's. */
  issued: Set<string>
  renewal?: Promise<string>
}

let held: Tokens | null = null

export const heldTokens = () => held

export const dropTokens = () => {
  held = null
}

/** Takes up the session that an earlier launch left. */
export const resumeTokens = ({ refreshToken, lease }: StoredSession) => {
  held = { refreshToken, lease, issued: new Set() }
}

/** Lifetimes count from `askedAt`, so that a slow answer shortens them instead of stretching them. */
const readGrant = (grant: SessionGrant, askedAt: Moment) => ({
  refreshToken: grant.refreshToken,
  lease: { from: askedAt, seconds: grant.sessionExpiresIn },
  access: { token: grant.accessToken, lease: { from: askedAt, seconds: grant.accessExpiresIn } },
})

/** Takes up a new session, in place of any other. */
export const startTokens = (grant: SessionGrant, askedAt: Moment) => {
  held = { ...readGrant(grant, askedAt), issued: new Set([grant.accessToken]) }
  return writeSession({ user: grant.user, refreshToken: held.refreshToken, lease: held.lease })
}

/** Stores the new refresh token before it can be used, since using it retires the one that a restart would find. */
export const renewTokens = async (tokens: Tokens, grant: SessionGrant, askedAt: Moment) => {
  const renewed = readGrant(grant, askedAt)
  await writeSession({ user: grant.user, refreshToken: renewed.refreshToken, lease: renewed.lease })
  Object.assign(tokens, renewed)
  tokens.issued.add(grant.accessToken)
  if (tokens === held) {
    useSessionStore.setState({ user: grant.user })
  }
}

export const hasExpired = (tokens: Tokens) => secondsLeft(tokens.lease) <= MARGIN_SECONDS

/** The access token, unless it is due for renewal. */
export const freshAccessToken = ({ access }: Tokens) =>
  access && secondsLeft(access.lease) > Math.min(MARGIN_SECONDS, access.lease.seconds / 2) ? access.token : undefined
