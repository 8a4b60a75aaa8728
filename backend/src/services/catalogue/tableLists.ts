import { lisbonDay } from '@credit/rules'
import { invalidInput, PAGE_SIZE, type Page, type RateTable } from '@credit/types'
import type { ListedRateTable, RateTableQuery, RateTableSearch } from '@credit/types/back-office'
import Entries, { NEWEST_TABLES_FIRST, type StoredEntry } from '../../models/RateBookEntry'
import { rawCollection } from '../../utils/database'
import { currentTables } from '../rateBook/catalogue'
import { asOf, currentVersion, reachingDay, toPlacedTable, toRateTable } from '../rateBook/entries'

/** The part of a filter that leaves out the tables that ended before they began. */
const NOT_WITHDRAWN = { $expr: { $gte: [{ $ifNull: ['$value.validTo', '$value.validFrom'] }, '$value.validFrom'] } }

const BY_SHELF = ['financierId', 'productType', 'customerType', 'validFrom', 'minTermMonths', 'minAmount'].map((field) => `value.${field}`)

/** The editor needs the lineage to say what saving a table would do. */
const toListedTable = (entry: StoredEntry<'rateTable'>): ListedRateTable => Object.assign(toPlacedTable(entry), { version: entry.revision })

/** All at once, from one version of the book: by financier, product and customer type, then by first day and bands. */
export const listAllTables = async ({ financierId, productType, period }: RateTableQuery) => rawCollection(Entries)
  .find<StoredEntry<'rateTable'>>({
    kind: 'rateTable',
    ...asOf(await currentVersion()),
    ...financierId && { financierId },
    ...productType && { 'value.productType': productType },
    ...period !== 'all' && { ...reachingDay(lisbonDay(new Date())), ...NOT_WITHDRAWN },
  })
  .sort(BY_SHELF).map(toListedTable).toArray()

/** A cursor names the entry that ended a page. Its value never changes, so its place in the order stays, whatever is edited. */
const after = async (cursor: string) => {
  const entry = await rawCollection(Entries).findOne<StoredEntry<'rateTable'>>({ _id: Buffer.from(cursor, 'base64url').toString(), kind: 'rateTable' })
  if (!entry) {
    throw invalidInput({ cursor: 'Not a cursor that this list gave' })
  }
  const places = Object.entries(NEWEST_TABLES_FIRST).map(([path, direction]) =>
    ({ path, past: direction === 1 ? '$gt' : '$lt', held: entry.value[path.slice('value.'.length) as keyof typeof entry.value] }))
  return places.map(({ path, past, held }, depth) =>
    ({ ...Object.fromEntries(places.slice(0, depth).map((same) => [same.path, same.held])), [path]: { [past]: held } }))
}

/** A page of every table, ended and withdrawn ones too. The latest first day comes first. */
export const searchTables = async ({ financierId, productType, cursor }: RateTableSearch): Promise<Page<RateTable>> => {
  const filter = { ...financierId && { 'value.financierId': financierId }, ...productType && { 'value.productType': productType } }
  const found = await currentTables({ ...filter, ...cursor && { $or: await after(cursor) } })
    .hint(NEWEST_TABLES_FIRST).sort(NEWEST_TABLES_FIRST).limit(PAGE_SIZE + 1).toArray()
  const last = found.length > PAGE_SIZE && found[PAGE_SIZE - 1]
  return { items: found.slice(0, PAGE_SIZE).map(toRateTable), nextCursor: last ? Buffer.from(last._id).toString('base64url') : null }
}
