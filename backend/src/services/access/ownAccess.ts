import { DEVICE_CREDENTIAL_SECONDS, invalidInput, type DeviceGrant, type PasswordChange } from '@credit/types'
import type { ClientSession } from 'mongoose'
import DeviceCredentials from '../../models/DeviceCredential'
import Sessions from '../../models/Session'
import Users, { type StoredUser } from '../../models/User'
import { inTransaction } from '../../utils/database'
import { orNotFound } from '../../utils/notFound'
import type { SignedIn } from '../actor'
import { audit } from '../audit'
import { tryPassword } from './guessing'
import { hashNewPassword } from './passwords'
import { lockAccount, revokeAccess, revokeDeviceCredentials } from './revocation'
import { grantFor, openSession, requireLive } from './sessions'
import { digest, newSecret } from './tokens'

/** A transaction on the caller's account that goes ahead only if their session has not been revoked meanwhile. */
const whileSignedIn = <Result>(caller: SignedIn, work: (user: StoredUser, transaction: ClientSession) => Promise<Result>) =>
  inTransaction(async (transaction) => {
    const user = orNotFound(await lockAccount(caller.id, transaction), 'account')
    requireLive(await Sessions.findById(caller.sessionId, null, { session: transaction }).lean())
    return work(user, transaction)
  })

const revokeOwnCredential = (seller: SignedIn, transaction: ClientSession) =>
  revokeDeviceCredentials({ userId: seller.id, device: seller.device }, { actor: seller, subject: seller.email }, transaction)

/** Replaces the one that this device holds. */
export const issueDeviceCredential = (seller: SignedIn) => whileSignedIn(seller, async (_user, transaction): Promise<DeviceGrant> => {
  await revokeOwnCredential(seller, transaction)
  const deviceCredential = newSecret()
  await DeviceCredentials.create([{
    _id: digest(deviceCredential),
    userId: seller.id,
    device: seller.device,
    signedInAt: seller.signedInAt,
    revoked: false,
    expiresAt: new Date(Date.now() + DEVICE_CREDENTIAL_SECONDS * 1000),
  }], { session: transaction })
  await audit({ action: 'deviceCredentialIssued', actor: seller }, transaction)
  return { deviceCredential, expiresIn: DEVICE_CREDENTIAL_SECONDS }
})

export const revokeDeviceCredential = (seller: SignedIn) => whileSignedIn(seller, (_user, transaction) => revokeOwnCredential(seller, transaction))

/**
 * Ends all of the account's sessions and device credentials, and opens a new session on this device.
 * A wrong current password counts as a guess, and is a 400 because a 401 would sign the app out.
 */
export const changePassword = async (caller: SignedIn, { currentPassword, newPassword }: PasswordChange) => {
  if (!await tryPassword({ ...caller, password: currentPassword }, await Users.findById(caller.id).lean())) {
    throw invalidInput({ currentPassword: 'Not the current password' })
  }
  const change = { passwordHash: await hashNewPassword(newPassword, 'newPassword', currentPassword), mustChangePassword: false }
  return grantFor(await whileSignedIn(caller, async (user, transaction) => {
    await Users.updateOne({ _id: user._id }, change, { session: transaction })
    await revokeAccess({ userId: user._id }, { actor: caller, subject: user.email }, transaction)
    await audit({ action: 'passwordChanged', actor: caller }, transaction)
    return openSession({ ...user, ...change }, caller.device, transaction)
  }))
}
