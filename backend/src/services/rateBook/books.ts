import { addDays, isWithdrawn, lisbonDay } from '@credit/rules'
import { invalidInput, MAX_QUOTE_AGE_DAYS, type Day, type RateBook } from '@credit/types'
import { LRUCache } from 'lru-cache'
import { database } from '../../utils/database'
import { asOf, byName, currentVersion, findEntries, reachingDay, toRateTable } from './entries'

const CACHED_TABLES = 200_000
const CACHED_BOOKS = 1000

export interface VersionedBook extends RateBook {
  version: number
}

interface BookKey {
  companyId: string
  version: number
  today: Day
}

const rebuild = async ({ companyId, version, today }: BookKey): Promise<VersionedBook> => {
  const [lineUp] = await findEntries('lineUp', { key: companyId, ...asOf(version) })
  const filter = { financierId: { $in: lineUp?.value.financierIds ?? [] }, ...asOf(version) }
  const [financiers, rateTables, addOns] = await Promise.all([
    findEntries('financier', filter),
    findEntries('rateTable', { ...filter, ...reachingDay(addDays(today, -MAX_QUOTE_AGE_DAYS)) }),
    findEntries('addOn', filter),
  ])
  return {
    version,
    financiers: financiers.map((entry) => entry.value).sort(byName),
    rateTables: rateTables.map(toRateTable).filter((table) => !isWithdrawn(table)),
    addOns: addOns.map((entry) => entry.value).sort(byName),
  }
}

/** A published version never changes, so no server's copy can go stale. */
const books = new LRUCache<string, VersionedBook, BookKey>({
  max: CACHED_BOOKS,
  maxSize: CACHED_TABLES,
  sizeCalculation: (book) => Math.min(book.rateTables.length + 1, CACHED_TABLES),
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context }) => rebuild(context),
})

/**
 * A company's rate book as it stood at `version`, by default the current one, without the tables that no quote
 * saved `today` can use. It is shared: do not change it.
 * Throws `invalidInput` for a version that has not been published.
 */
export const getRateBook = async (companyId: string, version?: number, today = lisbonDay(new Date())): Promise<VersionedBook> => {
  const keyOf = (wanted: number) => `${database().databaseName} ${companyId} ${wanted} ${today}`
  const cached = version === undefined ? undefined : books.get(keyOf(version))
  if (cached) {
    return cached
  }
  const latest = await currentVersion()
  const wanted = version ?? latest
  if (wanted > latest) {
    throw invalidInput({ rateBookVersion: `The latest version is ${latest}` })
  }
  return books.forceFetch(keyOf(wanted), { context: { companyId, version: wanted, today } })
}
