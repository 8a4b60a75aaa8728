import type { Lineage } from '@credit/rules'
import type { AddOn, Financier, RateTable } from '@credit/types'
import { model, Schema } from 'mongoose'

/** The financiers that a company works with. Its id is the company's. */
export interface LineUp {
  id: string
  financierIds: string[]
}

export interface EntryValues {
  financier: Financier
  addOn: AddOn
  rateTable: Omit<RateTable, 'version'>
  lineUp: LineUp
}

export type EntryKind = keyof EntryValues

/** The `until` of an entry that nothing has replaced. */
export const STILL_CURRENT = 2 ** 31 - 1

/**
 * One revision of one thing, which is part of every rate book from version `since` up to, but not including, `until`.
 * A table's lineage is in no rate book, and changes in place.
 */
export interface StoredEntry<Kind extends EntryKind = EntryKind> extends Lineage {
  _id: string
  kind: Kind
  /** The id of the financier, add-on, table or company. */
  key: string
  /** Null for a line-up. */
  financierId: string | null
  revision: number
  value: EntryValues[Kind]
  since: number
  until: number
  savedBy: string | null
  savedAt: Date
}

const schema = new Schema<StoredEntry>({
  _id: String,
  kind: String,
  key: String,
  financierId: String,
  revision: Number,
  value: Schema.Types.Mixed,
  statedValidTo: String,
  sheetId: String,
  leftOutOf: { type: [String], default: undefined },
  since: Number,
  until: Number,
  savedBy: String,
  savedAt: Date,
}, { versionKey: false })

schema.index({ kind: 1, key: 1, until: 1 })
schema.index({ kind: 1, until: 1, financierId: 1, 'value.validTo': 1 })

export const CURRENT_TABLES = { kind: 'rateTable', until: STILL_CURRENT } as const

/** An order of the current tables, and the index that holds it. */
export const NEWEST_TABLES_FIRST = {
  'value.validFrom': -1,
  'value.financierId': 1,
  'value.productType': 1,
  'value.customerType': 1,
  'value.minTermMonths': 1,
  'value.minAmount': 1,
  'value.id': 1,
} as const

schema.index(NEWEST_TABLES_FIRST, { name: 'newestTablesFirst', partialFilterExpression: CURRENT_TABLES })

export default model('RateBookEntry', schema, 'rateBookEntries')
