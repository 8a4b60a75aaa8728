import type { HistoryRow as Row } from '@credit/types'
import { model, Schema } from 'mongoose'

/** What History and Home show of a simulation or proposal, under that record's id. */
export interface HistoryRowRecord extends Omit<Row, 'id' | 'createdAt'> {
  _id: string
  ownerId: string
  companyId: string
  createdAt: Date
  /** Its type, status and financier, from `facetsOf`. */
  facets: string
  /** The words of the customer's name and the vehicle, from `joinWords`. */
  searchText: string
  /** The words of the people named, for finding a customer across sellers. Absent when nobody is. */
  nameWords?: string[]
}

const schema = new Schema<HistoryRowRecord>({
  _id: String,
  ownerId: String,
  companyId: String,
  type: String,
  status: String,
  customerName: String,
  vehicleDescription: String,
  price: Number,
  termMonths: Number,
  financierId: String,
  financierName: String,
  monthlyPayment: Number,
  createdAt: Date,
  facets: String,
  searchText: String,
  nameWords: { type: [String], default: undefined },
}, { versionKey: false })

/** Holds every filter, so that a search reads only the rows that it returns. */
export const HISTORY_INDEX = 'history'

schema.index({ ownerId: 1, companyId: 1, createdAt: -1, _id: -1, facets: 1, searchText: 1 }, { name: HISTORY_INDEX })
schema.index({ ownerId: 1, companyId: 1, status: 1 }, { partialFilterExpression: { type: 'proposal' } })
schema.index({ nameWords: 1 }, { sparse: true })

export default model('HistoryRow', schema, 'historyRows')
