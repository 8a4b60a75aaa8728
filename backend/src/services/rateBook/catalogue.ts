import type { Day } from '@credit/types'
import type { ManagedAddOn, ManagedFinancier, RateTableVersion } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import { STILL_CURRENT } from '../../models/RateBookEntry'
import { asOf, byName, currentVersion, findEntries, reachingDay, toRateTable } from './entries'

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

/** The latest version of each table: of those financiers or of all, and ended ones too unless they must reach a day. */
export const listRateTables = async ({ financierIds, reaching }: { financierIds?: string[], reaching?: Day }, session?: ClientSession) => {
  const filter = {
    ...asOf(await currentVersion(session)),
    ...financierIds && { financierId: { $in: financierIds } },
    ...reaching && reachingDay(reaching),
  }
  return (await findEntries('rateTable', filter, session)).map(toRateTable)
}

/** The latest version of a table, if there is such a table. */
export const findRateTable = async (id: string, session?: ClientSession) => {
  const [entry] = await findEntries('rateTable', { key: id, until: STILL_CURRENT }, session)
  return entry && toRateTable(entry)
}

/** Newest first. Empty for an unknown table. */
export const listRateTableVersions = async (id: string): Promise<RateTableVersion[]> =>
  (await findEntries('rateTable', { key: id }))
    .map((entry) => ({ ...toRateTable(entry), savedBy: entry.savedBy, savedAt: entry.savedAt.toISOString() }))
    .sort((a, b) => b.version - a.version)
