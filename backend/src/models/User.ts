import { ACCOUNT_ROLES, type AccountRole } from '@credit/types/back-office'
import { model, Schema } from 'mongoose'

export interface StoredUser {
  _id: string
  role: AccountRole
  email: string
  name: string
  /** The start of the name in plain letters, short enough for a cursor. */
  sortName: string
  /** The words of the name and the email, as a search reads them. */
  words: string[]
  companyIds: string[]
  active: boolean
  passwordHash: string
  mustChangePassword: boolean
  /** Digests of the phones and addresses that last signed in, which strangers' guesses cannot lock out. */
  familiarSources: string[]
  /** Raised by each transaction that grants or revokes access, so that two of them conflict. */
  accessChanges: number
  revision: number
}

const schema = new Schema<StoredUser>({
  _id: String,
  role: { type: String, enum: ACCOUNT_ROLES, required: true },
  email: { type: String, required: true },
  name: { type: String, required: true },
  sortName: String,
  words: [String],
  companyIds: [String],
  active: { type: Boolean, required: true },
  passwordHash: { type: String, required: true },
  mustChangePassword: { type: Boolean, required: true },
  familiarSources: [String],
  accessChanges: Number,
  revision: { type: Number, required: true },
}, { versionKey: false })

schema.index({ role: 1, email: 1 }, { unique: true })
schema.index({ role: 1, sortName: 1, _id: 1 })
schema.index({ role: 1, active: 1, sortName: 1, _id: 1 })
schema.index({ words: 1 })

/** Sellers and administrators. The two may share an email, and neither signs in on the other's side. */
export default model('User', schema, 'users')
