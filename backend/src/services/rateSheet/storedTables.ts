import { addDays, identityOf, isWithdrawn, predecessorAmong } from '@credit/rules'
import type { Day, RateTable } from '@credit/types'
import type { SheetTerms } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import { NEWEST_TABLES_FIRST } from '../../models/RateBookEntry'
import { currentTables } from '../rateBook/catalogue'
import { reachingDay, toRateTable } from '../rateBook/entries'
import type { SheetRow } from './readSheet'

const ENDED_AT_ONCE = 1000

const distinct = <Field extends keyof SheetTerms>(tables: SheetTerms[], field: Field) => [...new Set(tables.map((table) => table[field]))]

/** The part of a filter that asks for those tables' financiers, products and customer types. */
const beside = (tables: SheetTerms[]) =>
  Object.fromEntries((['financierId', 'productType', 'customerType'] as const).map((field) => [`value.${field}`, { $in: distinct(tables, field) }]))

const startingOn = (days: Day[], tables: SheetTerms[], session?: ClientSession) =>
  currentTables({ ...beside(tables), 'value.validFrom': { $in: days } }, session).hint(NEWEST_TABLES_FIRST).map(toRateTable).toArray()

/** For new tables that follow a pause. It reads back in time only as far as the last of them needs. */
const findEndedPredecessors = async (newTables: SheetTerms[], endedBefore: Day, session?: ClientSession) => {
  if (newTables.length === 0) {
    return []
  }
  const ended = currentTables({ ...beside(newTables), 'value.validTo': { $lt: endedBefore } }, session)
    .hint(NEWEST_TABLES_FIRST).sort(NEWEST_TABLES_FIRST).batchSize(ENDED_AT_ONCE)
  const found: RateTable[] = []
  let waiting = newTables
  while (waiting.length > 0 && await ended.hasNext()) {
    const predecessorOf = predecessorAmong(ended.readBufferedDocuments().map(toRateTable))
    found.push(...new Set(waiting.flatMap((table) => predecessorOf(table) ?? [])))
    waiting = waiting.filter((table) => !predecessorOf(table))
  }
  await ended.close()
  return found
}

const takesFromPredecessor = (terms: SheetTerms) => !('interestDutyPercent' in terms && 'commissionPercent' in terms)

/** Those that new tables may end or be ended by, and those that they take absent columns from. */
const findNeighbours = async (newTables: SheetTerms[], session?: ClientSession) => {
  const [firstDay] = distinct(newTables, 'validFrom').sort()
  if (!firstDay) {
    return []
  }
  const eve = addDays(firstDay, -1)
  const reaching = await currentTables({ financierId: { $in: distinct(newTables, 'financierId') }, ...reachingDay(eve) }, session).map(toRateTable).toArray()
  const predecessorOf = predecessorAmong(reaching)
  return reaching.concat(await findEndedPredecessors(newTables.filter((table) => takesFromPredecessor(table) && !predecessorOf(table)), eve, session))
}

/** The stored tables that bear on a sheet. Those that ended long before it, which are most of them after a year, stay unread. */
export const findStoredTables = async (rows: SheetRow[], session?: ClientSession) => {
  const tables = rows.map(({ terms }): SheetTerms => ({ validTo: null, ...terms }))
  const sameDay = await startingOn(distinct(tables, 'validFrom'), tables, session)
  const live = new Map(sameDay.filter((table) => !isWithdrawn(table)).map((table) => [identityOf(table), table]))

  const listed = tables.flatMap((table) => live.get(identityOf(table)) ?? [])
  const daysAfterListed = distinct(listed, 'validTo').flatMap((day) => day ? addDays(day, 1) : [])
  const successors = daysAfterListed.length > 0 ? await startingOn(daysAfterListed, listed, session) : []
  const neighbours = await findNeighbours(tables.filter((table) => !live.has(identityOf(table))), session)
  return [...new Map([...sameDay, ...successors, ...neighbours].map((table) => [table.id, table])).values()]
}
