import { model, Schema } from 'mongoose'

export interface StoredDeviceCredential {
  /** The credential's digest. */
  _id: string
  userId: string
  device: string
  /** When the session that obtained it began. */
  signedInAt: Date
  /** It is kept until it expires, so that a later use can be audited and told why it fails. */
  revoked: boolean
  expiresAt: Date
}

const schema = new Schema<StoredDeviceCredential>({
  _id: String,
  userId: { type: String, required: true },
  device: { type: String, required: true },
  signedInAt: Date,
  revoked: Boolean,
  expiresAt: { type: Date, required: true },
}, { versionKey: false })

schema.index({ userId: 1 })
schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0 })

export default model('DeviceCredential', schema, 'deviceCredentials')
