import type { Simulation } from '@credit/types'
import { model, Schema } from 'mongoose'
import { AS_WRITTEN } from '../utils/wordSearch'

export interface StoredSimulation extends Omit<Simulation, 'id' | 'createdAt' | 'updatedAt'> {
  _id: string
  /** The latest edits, so that a retried one is recognised. */
  mutationIds: string[]
  createdAt: Date
  updatedAt: Date
}

const schema = new Schema<StoredSimulation>({
  _id: String,
  ownerId: String,
  companyId: String,
  customerName: String,
  vehicleDescription: String,
  price: Number,
  downPayment: Number,
  termMonths: Number,
  balloon: Number,
  customerType: String,
  productType: String,
  addOnIds: [String],
  offers: Schema.Types.Mixed,
  selectedFinancierId: String,
  sellerNotes: String,
  tableVersions: Schema.Types.Mixed,
  rateBookVersion: Number,
  quotedOn: String,
  revision: Number,
  mutationIds: [String],
  createdAt: Date,
  updatedAt: Date,
}, { versionKey: false, minimize: false })

schema.index({ ownerId: 1, companyId: 1, createdAt: -1, _id: -1 })
schema.index({ updatedAt: 1 })
schema.index({ vehicleDescription: 'text', sellerNotes: 'text' }, AS_WRITTEN)

export default model('Simulation', schema, 'simulations')
