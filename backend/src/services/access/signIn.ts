import type { AccountRole } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import DeviceCredentials from '../../models/DeviceCredential'
import Users, { type StoredUser } from '../../models/User'
import { inTransaction } from '../../utils/database'
import type { SignedIn } from '../actor'
import { audit } from '../audit'
import { sourcesOf, tryPassword } from './guessing'
import { accountDeactivated, sessionEnded, wrongCredentials } from './refusals'
import { lockAccount, revokeAccess } from './revocation'
import { grantFor, openSession } from './sessions'
import { digest, newSecret } from './tokens'

const FAMILIAR_SOURCES = 20

interface Source {
  address: string | null
  device: string
}

const actorOf = ({ role, email }: StoredUser, { address }: Source) => ({ role, email, address })

/** Opens a session for an account that has proved itself, or gives the refusal to throw once the audit entry is in. */
const admit = async (user: StoredUser, source: Source, isProofCurrent: boolean, transaction: ClientSession) => {
  const isAdmitted = user.active && isProofCurrent
  await audit({ action: isAdmitted ? 'signedIn' : 'signInFailed', actor: actorOf(user, source) }, transaction)
  if (!isAdmitted) {
    return user.active ? sessionEnded() : accountDeactivated()
  }
  const familiarSources = [...new Set([...sourcesOf(source), ...user.familiarSources])].slice(0, FAMILIAR_SOURCES)
  await Users.updateOne({ _id: user._id }, { familiarSources }, { session: transaction })
  return openSession(user, source.device, transaction)
}

const signIn = async (userId: string, source: Source, isProofCurrent: (user: StoredUser, transaction: ClientSession) => unknown) => {
  const outcome = await inTransaction(async (transaction) => {
    const user = await lockAccount(userId, transaction)
    return user ? admit(user, source, Boolean(await isProofCurrent(user, transaction)), transaction) : sessionEnded()
  })
  if (outcome instanceof Error) {
    throw outcome
  }
  return grantFor(outcome)
}

/** Only the right password learns that an account is deactivated. Without `deviceId`, the session is a device of its own. */
export const signInWithPassword = async (
  role: AccountRole,
  { email, password, deviceId }: { email: string, password: string, deviceId?: string },
  address: string | null,
) => {
  const source = { address, device: digest(deviceId ?? newSecret()) }
  const user = await Users.findOne({ role, email }).lean()
  if (!await tryPassword({ role, email, password, ...source }, user) || !user) {
    throw wrongCredentials()
  }
  return signIn(user._id, source, (current) => current.passwordHash === user.passwordHash)
}

/** The credential cannot be guessed, so no limit on wrong passwords ever holds it up. */
export const signInWithDevice = async (deviceCredential: string, address: string | null) => {
  const credential = await DeviceCredentials.findOne({ _id: digest(deviceCredential), expiresAt: { $gt: new Date() } }).lean()
  if (!credential) {
    throw sessionEnded()
  }
  return signIn(credential.userId, { address, device: credential.device }, (_user, transaction) =>
    DeviceCredentials.exists({ _id: credential._id, revoked: false }).session(transaction))
}

/** Ends all that the account holds on this device, but for a later sign-in, which on a slow network can overtake it. */
export const signOut = (caller: SignedIn) => inTransaction(async (transaction) => {
  await lockAccount(caller.id, transaction)
  await revokeAccess({ userId: caller.id, device: caller.device, upTo: caller.signedInAt }, { actor: caller, subject: caller.email }, transaction)
  await audit({ action: 'signedOut', actor: caller }, transaction)
})
