import { model, Schema } from 'mongoose'
import type { StoredUser } from './User'

export interface StoredSession extends Pick<StoredUser, 'role' | 'email' | 'name' | 'companyIds' | 'active' | 'mustChangePassword'> {
  _id: string
  userId: string
  /** A digest of the phone's own id. Signing out reaches all that the seller holds on that phone. */
  device: string
  /** Digests of its refresh tokens, oldest first. */
  refreshDigests: string[]
  ended: boolean
  signedInAt: Date
  expiresAt: Date
}

const schema = new Schema<StoredSession>({
  _id: String,
  userId: { type: String, required: true },
  role: String,
  email: String,
  name: String,
  companyIds: [String],
  active: Boolean,
  mustChangePassword: Boolean,
  device: { type: String, required: true },
  refreshDigests: [String],
  ended: Boolean,
  signedInAt: Date,
  expiresAt: { type: Date, required: true },
}, { versionKey: false })

schema.index({ refreshDigests: 1 })
schema.index({ userId: 1 })
schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0 })

/** Carries a copy of its account, written in the transaction that changes the account, so that a request needs one lookup. */
export default model('Session', schema, 'sessions')
