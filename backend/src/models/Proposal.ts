import type { Proposal } from '@credit/types'
import { model, Schema } from 'mongoose'
import { AS_WRITTEN } from '../utils/wordSearch'

type OpenFields = Omit<Proposal, 'id' | 'customer' | 'documents' | 'statusHistory' | 'createdAt' | 'updatedAt' | 'submittedAt'>

export interface StoredProposal extends OpenFields {
  _id: string
  /** The customer, the timeline, and each document's name and file key, encrypted with the key that `keyId` names. */
  sealed: string
  keyId: string
  /** A keyed hash, to search by. */
  taxIdHash?: string
  /** The words of the customer's name and the vehicle, once the desk can see it. */
  deskWords?: string[]
  documentIds?: string[]
  /** The latest removals, so that an upload that arrives late does not bring its document back. */
  removedDocumentIds: string[]
  mutationIds: string[]
  createdAt: Date
  updatedAt: Date
  submittedAt?: Date
}

const optionalStrings = { type: [String], default: undefined }

const schema = new Schema<StoredProposal>({
  _id: String,
  ownerId: String,
  companyId: String,
  simulationId: String,
  status: String,
  vehicleDescription: String,
  deal: Schema.Types.Mixed,
  offer: Schema.Types.Mixed,
  rateBookVersion: Number,
  quotedOn: String,
  quoteOutOfDate: Boolean,
  sealed: String,
  keyId: String,
  taxIdHash: String,
  deskWords: optionalStrings,
  documentIds: optionalStrings,
  removedDocumentIds: [String],
  revision: Number,
  mutationIds: [String],
  createdAt: Date,
  updatedAt: Date,
  submittedAt: Date,
}, { versionKey: false })

/** What the desk sees: never a draft, nor one that was cancelled as a draft. */
export const ON_DESK = { submittedAt: { $exists: true } }

schema.index({ ownerId: 1, companyId: 1, createdAt: -1, _id: -1, simulationId: 1 })
schema.index({ submittedAt: -1, _id: -1 }, { partialFilterExpression: ON_DESK })
for (const filter of ['status', 'companyId', 'offer.financierId']) {
  schema.index({ [filter]: 1, submittedAt: -1, _id: -1 }, { partialFilterExpression: ON_DESK })
}
schema.index({ deskWords: 1 }, { sparse: true })
schema.index({ documentIds: 1 }, { unique: true, sparse: true })
schema.index({ taxIdHash: 1 }, { sparse: true })
schema.index({ status: 1, updatedAt: 1 })
schema.index({ keyId: 1 })
schema.index({ vehicleDescription: 'text' }, AS_WRITTEN)

export default model('Proposal', schema, 'proposals')
