import type { PlacedTable } from '@credit/rules'
import type { Day, RateTable } from '@credit/types'
import type { ClientSession, mongo } from 'mongoose'
import Markers from '../../models/Marker'
import Entries, { type EntryKind, type StoredEntry } from '../../models/RateBookEntry'
import { rawCollection } from '../../utils/database'

/** The version of the latest publication. It is one number for the whole group, and 0 before the first. */
export const currentVersion = async (session?: ClientSession) =>
  (await rawCollection(Markers).findOne({ _id: 'rateBook' }, { session }))?.version ?? 0

/** The part of a filter that picks the entries of that version. */
export const asOf = (version: number) => ({ since: { $lte: version }, until: { $gt: version } })

/** The part of a filter that leaves out the tables that ended before that day, which are most of them after a year. */
export const reachingDay = (day: Day) => ({ 'value.validTo': { $not: { $lt: day } } })

export const findEntries = <Kind extends EntryKind>(kind: Kind, filter: mongo.Filter<StoredEntry>, session?: ClientSession) =>
  rawCollection(Entries).find<StoredEntry<Kind>>({ kind, ...filter }, { session }).toArray()

export const toRateTable = ({ value, revision }: StoredEntry<'rateTable'>): RateTable => ({ ...value, version: revision })

export const toPlacedTable = ({ value, statedValidTo, sheetId, leftOutOf }: StoredEntry<'rateTable'>): PlacedTable =>
  ({ statedValidTo, sheetId, leftOutOf, ...value })

const collator = new Intl.Collator('pt')

export const byName = (a: { name: string }, b: { name: string }) => collator.compare(a.name, b.name)
