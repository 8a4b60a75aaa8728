import Sessions, { type StoredSession } from '../../models/Session'
import { inTransaction } from '../../utils/database'
import { audit } from '../audit'
import { sessionEnded } from './refusals'
import { lockAccount, revokeAccess } from './revocation'
import { grantFor, requireLive } from './sessions'
import { digest, keyedDigest } from './tokens'

/** An honest phone spends about 50 in a session. */
const REMEMBERED_TOKENS = 500

/** Two parties hold this session's tokens, and nothing says which is the seller. */
const endStolenSession = ({ userId, device, role, email }: StoredSession, address: string | null) => inTransaction(async (transaction) => {
  await lockAccount(userId, transaction)
  await revokeAccess({ userId, device }, { actor: null, subject: email }, transaction)
  await audit({ action: 'refreshTokenReused', actor: { role, email, address } }, transaction)
})

/**
 * Trades a refresh token for new tokens, without extending the session. The successor is derived from the token, so
 * retries, in whatever order they arrive, all get the same one.
 */
export const refreshSession = async (refreshToken: string, address: string | null) => {
  const spent = digest(refreshToken)
  const session = requireLive(await Sessions.findOne({ refreshDigests: spent, role: 'salesperson' }).lean())
  if (!session.refreshDigests.slice(-2).includes(spent)) {
    await endStolenSession(session, address)
    throw sessionEnded()
  }
  const successor = keyedDigest('refreshToken', refreshToken)
  await Sessions.updateOne(
    { _id: session._id, refreshDigests: { $ne: digest(successor) } },
    { $push: { refreshDigests: { $each: [digest(successor)], $slice: -REMEMBERED_TOKENS } } },
  )
  return grantFor({ session, refreshToken: successor })
}
