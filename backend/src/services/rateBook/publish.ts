import { isDeepStrictEqual } from 'node:util'
import { hasSameLineage, isCutShort, type Lineage, type PlacedTable } from '@credit/rules'
import { addOnSchema, financierSchema, invalidInput, rateTableSchema } from '@credit/types'
import type { ClientSession } from 'mongoose'
import Markers from '../../models/Marker'
import Entries, { STILL_CURRENT, type EntryKind, type EntryValues, type StoredEntry } from '../../models/RateBookEntry'
import { inTransaction, rawCollection } from '../../utils/database'
import type { Actor } from '../actor'
import { findEntries, toPlacedTable } from './entries'

/** Room for the largest import, inside MongoDB's own minute for a transaction. */
const PUBLICATION_MS = 55_000

/** Each item is whole, and is added or replaces the one with its id. Revisions and table versions are counted here. */
export interface CatalogueChanges {
  financiers?: EntryValues['financier'][]
  addOns?: EntryValues['addOn'][]
  removedAddOnIds?: string[]
  /** A table is never removed: it is ended through `validTo`. */
  rateTables?: PlacedTable[]
  lineUps?: EntryValues['lineUp'][]
}

type Stamp = Pick<StoredEntry, 'since' | 'savedBy' | 'savedAt'>

const FIELDS: Record<EntryKind, string[]> = {
  financier: Object.keys(financierSchema.shape),
  addOn: Object.keys(addOnSchema.shape),
  rateTable: Object.keys(rateTableSchema.omit({ version: true }).shape),
  lineUp: ['id', 'financierIds'],
}

/** Without `revision` and the like, and without the undefined fields that MongoDB would store as null. */
const ownFields = <Value extends object>(kind: EntryKind, value: Value) => {
  const own: Partial<Value> = {}
  for (const field of FIELDS[kind] as (keyof Value)[]) {
    if (value[field] !== undefined) {
      own[field] = value[field]
    }
  }
  return own as Value
}

/** Only the parts that say something. */
const lineageOf = (table: PlacedTable): Lineage => ({
  ...isCutShort(table) && { statedValidTo: table.statedValidTo },
  ...table.sheetId && { sheetId: table.sheetId },
  ...table.leftOutOf?.length && { leftOutOf: table.leftOutOf },
})

const financierOf = (value: EntryValues[EntryKind]) => {
  if ('financierIds' in value) {
    return null
  }
  return 'financierId' in value ? value.financierId : value.id
}

const retire = async (kind: EntryKind, keys: string[], version: number, session: ClientSession) => {
  if (keys.length === 0) {
    return 0
  }
  const filter = { kind, key: { $in: keys }, until: STILL_CURRENT }
  return (await rawCollection(Entries).updateMany(filter, { $set: { until: version } }, { session })).modifiedCount
}

/** Writes the values that differ from the current ones, and says how many did. A new lineage alone is no change to the book. */
const revise = async (kind: EntryKind, values: EntryValues[EntryKind][], stamp: Stamp, session: ClientSession) => {
  if (values.length === 0) {
    return 0
  }
  const found = await findEntries(kind, { key: { $in: values.map((value) => value.id) }, until: STILL_CURRENT }, session)
  const current = new Map(found.map((entry) => [entry.key, entry]))
  const added: StoredEntry[] = []
  const amended: StoredEntry[] = []
  for (const written of values) {
    const value = ownFields(kind, written)
    const toEntry = (revision: number, { since, savedBy, savedAt }: Stamp): StoredEntry => ({
      _id: `${kind} ${value.id} ${since}`,
      kind,
      key: value.id,
      financierId: financierOf(value),
      revision,
      value,
      until: STILL_CURRENT,
      since,
      savedBy,
      savedAt,
      ...'validTo' in written && lineageOf(written),
    })
    const stored = current.get(value.id)
    if (!stored || !isDeepStrictEqual(value, stored.value)) {
      added.push(toEntry((stored?.revision ?? 0) + 1, stamp))
    } else if ('validTo' in written && !hasSameLineage(written, toPlacedTable(stored as StoredEntry<'rateTable'>))) {
      amended.push(toEntry(stored.revision, stored))
    }
  }
  if (added.length > 0) {
    await retire(kind, added.map((entry) => entry.key).filter((key) => current.has(key)), stamp.since, session)
    await rawCollection(Entries).insertMany(added, { session })
  }
  if (amended.length > 0) {
    await rawCollection(Entries).bulkWrite(amended.map((entry) => ({ replaceOne: { filter: { _id: entry._id }, replacement: entry } })), { session })
  }
  return added.length
}

const assertFinanciersExist = async ({ financiers = [], addOns = [], rateTables = [], lineUps = [] }: CatalogueChanges, session: ClientSession) => {
  const stored = await findEntries('financier', { until: STILL_CURRENT }, session)
  const known = new Set([...stored.map((entry) => entry.key), ...financiers.map((financier) => financier.id)])
  if ([...addOns, ...rateTables].some((item) => !known.has(item.financierId))) {
    throw invalidInput({ financierId: 'No such financier' })
  }
  if (lineUps.some((lineUp) => lineUp.financierIds.some((id) => !known.has(id)))) {
    throw invalidInput({ financierIds: 'No such financier' })
  }
}

/**
 * Applies a batch of changes as one new version of the rate book, or not at all, and gives back what `decide` returned.
 * Publications take turns, so what `decide` reads through `session` still holds when its changes land. It may write
 * through `session` too, and may be run again. A batch that changes nothing leaves the version as it was.
 */
export const publish = <Decision extends CatalogueChanges>(author: Actor | null, decide: (session: ClientSession) => Decision | Promise<Decision>) =>
  inTransaction(async (session) => {
    const markers = rawCollection(Markers)
    const before = await markers.findOneAndUpdate({ _id: 'rateBook' }, { $inc: { version: 1 } }, { upsert: true, session })
    const stamp = { since: (before?.version ?? 0) + 1, savedBy: author?.email ?? null, savedAt: new Date() }

    const changes = await decide(session)
    await assertFinanciersExist(changes, session)
    const changed = await revise('financier', changes.financiers ?? [], stamp, session)
      + await revise('addOn', changes.addOns ?? [], stamp, session)
      + await retire('addOn', changes.removedAddOnIds ?? [], stamp.since, session)
      + await revise('rateTable', changes.rateTables ?? [], stamp, session)
      + await revise('lineUp', changes.lineUps ?? [], stamp, session)

    if (changed === 0) {
      await markers.updateOne({ _id: 'rateBook' }, { $inc: { version: -1 } }, { session })
    }
    return changes
  }, PUBLICATION_MS)
