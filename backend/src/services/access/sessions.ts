import { randomUUID } from 'node:crypto'
import { SESSION_SECONDS, type SessionGrant, type User } from '@credit/types'
import type { AccountRole } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import Sessions, { type StoredSession } from '../../models/Session'
import type { StoredUser } from '../../models/User'
import { rawCollection } from '../../utils/database'
import type { SignedIn } from '../actor'
import { accountDeactivated, notSignedIn, sessionEnded } from './refusals'
import { digest, newSecret, readAccessToken, signAccessToken } from './tokens'

/** An administrator's token lives in a cookie that scripts cannot read, and lasts as long as the session. */
const ACCESS_SECONDS: Record<AccountRole, number> = { salesperson: 15 * 60, administrator: SESSION_SECONDS }

/** A session, and the refresh token that its holder is to use next. */
export interface HeldSession {
  session: StoredSession
  refreshToken: string
}

const accountCopy = ({ role, email, name, companyIds, active, mustChangePassword }: StoredUser) =>
  ({ role, email, name, companyIds, active, mustChangePassword })

/** `transaction` must also write the account, so that a deactivation under way cannot miss the new session. */
export const openSession = async (user: StoredUser, device: string, transaction?: ClientSession): Promise<HeldSession> => {
  const refreshToken = newSecret()
  const session: StoredSession = {
    _id: randomUUID(),
    userId: user._id,
    ...accountCopy(user),
    device,
    refreshDigests: [digest(refreshToken)],
    ended: false,
    signedInAt: new Date(),
    expiresAt: new Date(Date.now() + SESSION_SECONDS * 1000),
  }
  await Sessions.create([session], { session: transaction })
  return { session, refreshToken }
}

/** Brings an account's sessions up to date with a change to it. */
export const copyAccountToSessions = async (user: StoredUser, transaction: ClientSession) => {
  await Sessions.updateMany({ userId: user._id }, accountCopy(user), { session: transaction })
}

export const toUser = ({ id, email, name, companyIds, mustChangePassword }: Omit<User, 'role' | 'active'>): User =>
  ({ id, email, name, companyIds, role: 'salesperson', active: true, mustChangePassword })

export const grantFor = async ({ session, refreshToken }: HeldSession): Promise<SessionGrant> => {
  const sessionExpiresIn = Math.round((session.expiresAt.getTime() - Date.now()) / 1000)
  const accessExpiresIn = Math.min(ACCESS_SECONDS[session.role], sessionExpiresIn)
  return {
    accessToken: await signAccessToken(session._id, session.role, accessExpiresIn),
    refreshToken,
    accessExpiresIn,
    sessionExpiresIn,
    user: toUser({ ...session, id: session.userId }),
  }
}

/** The session, if it still lets its owner in. Throws the reason otherwise. */
export const requireLive = <Found extends Pick<StoredSession, 'active' | 'ended' | 'expiresAt'>>(session: Found | null) => {
  if (session && !session.active) {
    throw accountDeactivated()
  }
  if (!session || session.ended || session.expiresAt.getTime() <= Date.now()) {
    throw sessionEnded()
  }
  return session
}

/** Who holds that access token. Nothing is cached, so a revocation holds from the next request, on every server. */
export const authenticate = async (token: string | undefined, role: AccountRole, address: string | null): Promise<SignedIn> => {
  const sessionId = token && await readAccessToken(token, role)
  if (!sessionId) {
    throw notSignedIn()
  }
  const found = await rawCollection(Sessions).findOne({ _id: sessionId }, { projection: { refreshDigests: 0 } })
  const { userId, email, name, companyIds, mustChangePassword, signedInAt, device } = requireLive(found)
  return { id: userId, role, email, name, companyIds, mustChangePassword, sessionId, signedInAt, device, address }
}
