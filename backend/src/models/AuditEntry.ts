import { AUDIT_ACTIONS, type AuditEntry } from '@credit/types/back-office'
import { model, Schema } from 'mongoose'

export interface StoredAuditEntry extends Omit<AuditEntry, 'id' | 'at'> {
  _id: string
  at: Date
}

const schema = new Schema<StoredAuditEntry>({
  _id: String,
  at: { type: Date, required: true },
  action: { type: String, enum: AUDIT_ACTIONS, required: true },
  actor: new Schema({ role: String, email: String }, { _id: false }),
  subject: String,
  count: Number,
  address: String,
}, { versionKey: false })

schema.index({ at: -1, _id: -1 })
schema.index({ action: 1, at: -1, _id: -1 })
schema.index({ 'actor.email': 1, at: -1, _id: -1 })

export default model('AuditEntry', schema, 'auditEntries')
