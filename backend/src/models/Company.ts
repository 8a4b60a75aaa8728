import type { ManagedCompany } from '@credit/types/back-office'
import { model, Schema } from 'mongoose'

export interface StoredCompany extends Omit<ManagedCompany, 'id'> {
  _id: string
}

/** Names sort as in Portuguese, and two that differ only in case or accents are the same. */
export const NAME_COLLATION = { locale: 'pt', strength: 1 }

const schema = new Schema<StoredCompany>({
  _id: String,
  name: { type: String, required: true },
  logoUrl: String,
  primaryColor: { type: String, required: true },
  secondaryColor: { type: String, required: true },
  financierIds: [String],
  revision: { type: Number, required: true },
}, { versionKey: false })

schema.index({ name: 1 }, { unique: true, collation: NAME_COLLATION })

export default model('Company', schema, 'companies')
