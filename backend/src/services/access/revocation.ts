import type { ClientSession } from 'mongoose'
import DeviceCredentials from '../../models/DeviceCredential'
import Sessions from '../../models/Session'
import Users from '../../models/User'
import type { Actor } from '../actor'
import { audit } from '../audit'

/** An account on one phone or, without `device`, on all of them. */
export interface Holder {
  userId: string
  device?: string
  /** Spares what came of a sign-in after this moment. */
  upTo?: Date
}

const heldBy = ({ upTo, ...holder }: Holder) => ({ ...holder, ...upTo && { signedInAt: { $not: { $gt: upTo } } } })

/**
 * Reads an account and writes to it. Every transaction that grants or revokes access starts so, and MongoDB then runs
 * them one after another: a sign-in under way cannot slip past a revocation.
 */
export const lockAccount = (userId: string, transaction: ClientSession) =>
  Users.findByIdAndUpdate(userId, { $inc: { accessChanges: 1 } }, { session: transaction }).lean()

export const revokeDeviceCredentials = async (holder: Holder, event: { actor: Actor | null, subject: string }, transaction: ClientSession) => {
  const { modifiedCount } = await DeviceCredentials.updateMany({ ...heldBy(holder), revoked: false }, { revoked: true }, { session: transaction })
  if (modifiedCount > 0) {
    await audit({ action: 'deviceCredentialRevoked', ...event, count: modifiedCount }, transaction)
  }
}

/** Ends the holder's sessions and revokes its device credentials. */
export const revokeAccess = async (holder: Holder, event: { actor: Actor | null, subject: string }, transaction: ClientSession) => {
  await Sessions.updateMany({ ...heldBy(holder), ended: false }, { ended: true }, { session: transaction })
  await revokeDeviceCredentials(holder, event, transaction)
}
