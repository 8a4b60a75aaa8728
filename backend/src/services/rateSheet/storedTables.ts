import { addDays, identityOf, isWithdrawn, predecessorAmong } from '@credit/rules'
import type { Day, RateTable } from '@credit/types'
import type { ClientSession } from 'mongoose'
import { NEWEST_TABLES_FIRST } from '../../models/RateBookEntry'
import { currentTables } from '../rateBook/catalogue'
import { reachingDay, toRateTable } from '../rateBook/entries'
import { INHERITED_FIELDS } from './planImport'
import type { SheetRow } from './readSheet'

const ENDED_AT_ONCE = 1000

type Terms = SheetRow['terms']

const distinct = <Field extends keyof Terms>(tables: Terms[], field: Field) => [...new Set(tables.map((table) => table[field]))]

/** The part of a filter that asks for those tables' financiers, products and customer types. */
const beside = (tables: Terms[]) =>
  Object.fromEntries((['financierId', 'productType', 'customerType'] as const).map((field) => [`value.${field}`, { $in: distinct(tables, field) }]))

const startingOn = (days: Day[], tables: Terms[], session?: ClientSession) =>
  currentTables({ ...beside(tables), 'value.validFrom': { $in: days } }, session).hint(NEWEST_TABLES_FIRST).map(toRateTable).toArray()

/**
 * A new table may follow one that has ended: after a pause, or after a campaign on top of one that is still `reaching`.
 * This reads back in time only as far as the last of the new tables needs.
 */
const findEndedPredecessors = async (newTables: Terms[], reaching: RateTable[], endedBefore: Day, session?: ClientSession) => {
  const knownPredecessorOf = predecessorAmong(reaching)
  let waiting = newTables.map((table) => ({ table, after: knownPredecessorOf(table)?.validFrom ?? '' }))
  const [earliest] = [...new Set(waiting.map(({ after }) => after))].sort()
  if (earliest === undefined) {
    return []
  }
  const ended = currentTables({ ...beside(newTables), 'value.validFrom': { $gt: earliest, $lt: endedBefore }, 'value.validTo': { $lt: endedBefore } }, session)
    .hint(NEWEST_TABLES_FIRST).sort(NEWEST_TABLES_FIRST).batchSize(ENDED_AT_ONCE)
  const found: RateTable[] = []
  while (waiting.length > 0 && await ended.hasNext()) {
    const batch = ended.readBufferedDocuments().map(toRateTable)
    const predecessorOf = predecessorAmong(batch)
    const reached = batch.at(-1)?.validFrom ?? ''
    found.push(...new Set(waiting.flatMap(({ table }) => predecessorOf(table) ?? [])))
    waiting = waiting.filter(({ table, after }) => after < reached && !predecessorOf(table))
  }
  await ended.close()
  return found
}

const inherits = (terms: Terms) => INHERITED_FIELDS.some((field) => !(field in terms))

/** Those that new tables may end or be ended by, and those that they take absent columns from. */
const findNeighbours = async (newTables: Terms[], session?: ClientSession) => {
  const [firstDay] = distinct(newTables, 'validFrom').sort()
  if (!firstDay) {
    return []
  }
  const eve = addDays(firstDay, -1)
  const reaching = await currentTables({ financierId: { $in: distinct(newTables, 'financierId') }, ...reachingDay(eve) }, session).map(toRateTable).toArray()
  return reaching.concat(await findEndedPredecessors(newTables.filter(inherits), reaching, eve, session))
}

/** The stored tables that bear on a sheet. Those that ended long before it, which are most of them after a year, stay unread. */
export const findStoredTables = async (rows: SheetRow[], session?: ClientSession) => {
  const tables = rows.map(({ terms }) => terms)
  const sameDay = await startingOn(distinct(tables, 'validFrom'), tables, session)
  const live = new Map(sameDay.filter((table) => !isWithdrawn(table)).map((table) => [identityOf(table), table]))

  const listed = tables.flatMap((table) => live.get(identityOf(table)) ?? [])
  const daysAfterListed = distinct(listed, 'validTo').flatMap((day) => day ? addDays(day, 1) : [])
  const successors = daysAfterListed.length > 0 ? await startingOn(daysAfterListed, listed, session) : []
  const neighbours = await findNeighbours(tables.filter((table) => !live.has(identityOf(table))), session)
  return [...new Map([...sameDay, ...successors, ...neighbours].map((table) => [table.id, table])).values()]
}
