import { model, Schema } from 'mongoose'

export interface StoredGuessCount {
  /** A digest of what is counted: an account, an address, or the two together. */
  _id: string
  failures: number
  expiresAt: Date
}

const schema = new Schema<StoredGuessCount>({ _id: String, failures: Number, expiresAt: Date }, { versionKey: false })

schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0 })

export default model('GuessCount', schema, 'guessCounts')
