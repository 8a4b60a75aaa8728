import type { ManagedAddOn, ManagedFinancier, RateTableVersion } from '@credit/types/back-office'
import type { ClientSession, mongo } from 'mongoose'
import Entries, { CURRENT_TABLES, type StoredEntry } from '../../models/RateBookEntry'
import { rawCollection } from '../../utils/database'
import { asOf, byName, currentVersion, findEntries, toRateTable } from './entries'

/** Every financier of the group as it stands, inactive ones too, with its add-ons. By name. */
export const listFinanciers = async (session?: ClientSession): Promise<ManagedFinancier[]> => {
  const filter = asOf(await currentVersion(session))
  const financiers = await findEntries('financier', filter, session)
  const addOns = (await findEntries('addOn', filter, session))
    .map(({ value, revision }): ManagedAddOn => ({ ...value, revision }))
    .sort(byName)
  return financiers
    .map(({ value, revision }) => ({ ...value, revision, addOns: addOns.filter((addOn) => addOn.financierId === value.id) }))
    .sort(byName)
}

/** A cursor over the latest version of each table that `filter` picks. */
export const currentTables = (filter: mongo.Filter<StoredEntry>, session?: ClientSession) =>
  rawCollection(Entries).find<StoredEntry<'rateTable'>>({ ...CURRENT_TABLES, ...filter }, { session })

/** The latest version of a table, if there is such a table. */
export const findRateTable = async (id: string, session?: ClientSession) => {
  const [entry] = await currentTables({ key: id }, session).toArray()
  return entry && toRateTable(entry)
}

/** Newest first. Empty for an unknown table. */
export const listRateTableVersions = async (id: string): Promise<RateTableVersion[]> =>
  (await findEntries('rateTable', { key: id }))
    .map((entry) => ({ ...toRateTable(entry), savedBy: entry.savedBy, savedAt: entry.savedAt.toISOString() }))
    .sort((a, b) => b.version - a.version)
