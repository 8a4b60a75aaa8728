import { addDays, identityOf, isWithdrawn, predecessorsAmong, type PlacedTable } from '@credit/rules'
import type { Day } from '@credit/types'
import type { ClientSession } from 'mongoose'
import { NEWEST_TABLES_FIRST } from '../../models/RateBookEntry'
import { currentTables } from '../rateBook/catalogue'
import { reachingDay, toPlacedTable } from '../rateBook/entries'
import { INHERITED_FIELDS, lastOfEachKind } from './inheritance'
import type { SheetRow } from './readSheet'

const ENDED_AT_ONCE = 1000

type Terms = SheetRow['terms']

const distinct = <Field extends keyof Terms>(tables: Terms[], field: Field) => [...new Set(tables.map((table) => table[field]))]

/** The part of a filter that asks for those tables' financiers, products and customer types. */
const beside = (tables: Terms[]) =>
  Object.fromEntries((['financierId', 'productType', 'customerType'] as const).map((field) => [`value.${field}`, { $in: distinct(tables, field) }]))

/** The same for their financiers alone, by the field that is indexed with the last day. */
const ofFinanciers = (tables: Terms[]) => ({ financierId: { $in: distinct(tables, 'financierId') } })

const startingOn = (days: Day[], tables: Terms[], session?: ClientSession) =>
  currentTables({ ...beside(tables), 'value.validFrom': { $in: days } }, session).hint(NEWEST_TABLES_FIRST).map(toPlacedTable).toArray()

/** After a pause, a new table follows ones that have ended. This reads back in time only as far as the last of the new tables needs. */
const findEndedPredecessors = async (newTables: Terms[], reaching: PlacedTable[], endedBefore: Day, session?: ClientSession) => {
  const knownPredecessorsOf = predecessorsAmong(reaching)
  let waiting = newTables.filter((table) => knownPredecessorsOf(table).length === 0).map((table) => ({ table, pausedAfter: '' }))
  if (waiting.length === 0) {
    return []
  }
  const ofProducts = { 'value.productType': { $in: distinct(newTables, 'productType') } }
  const ended = currentTables({ ...ofFinanciers(newTables), ...ofProducts, 'value.validTo': { $lt: endedBefore } }, session)
    .sort({ 'value.validTo': -1 }).batchSize(ENDED_AT_ONCE)
  const found = new Set<PlacedTable>()
  while (waiting.length > 0 && await ended.hasNext()) {
    const batch = ended.readBufferedDocuments().map(toPlacedTable)
    const predecessorsOf = predecessorsAmong(batch)
    // For a new table that turns out to follow none.
    lastOfEachKind(batch).forEach((table) => found.add(table))
    for (const waiter of waiting) {
      for (const predecessor of predecessorsOf(waiter.table)) {
        found.add(predecessor)
        waiter.pausedAfter ||= predecessor.validTo ?? ''
      }
    }
    // The next batch may hold more that ended on the day that this one reached.
    const reached = batch.at(-1)?.validTo ?? ''
    waiting = waiting.filter(({ pausedAfter }) => pausedAfter <= reached)
  }
  await ended.close()
  return [...found]
}

const inherits = (terms: Terms) => INHERITED_FIELDS.some((field) => !(field in terms))

const eveOfFirst = (days: Day[]) => addDays(days.reduce((first, day) => day < first ? day : first), -1)

/** The stored tables that bear on a sheet. Those that ended long before it, which are most of them after a year, stay unread. */
export const findStoredTables = async (rows: SheetRow[], today: Day, session?: ClientSession) => {
  const tables = rows.map(({ terms }) => terms)
  const sameDay = await startingOn(distinct(tables, 'validFrom'), tables, session)
  const live = new Map(sameDay.filter((table) => !isWithdrawn(table)).map((table) => [identityOf(table), table]))

  // Only a new row, or one with another last day, can end or reopen a table.
  const moving = tables.map((terms) => ({ terms, stored: live.get(identityOf(terms)) }))
    .filter(({ terms, stored }) => !stored || ('validTo' in terms && (terms.validTo ?? null) !== stored.validTo))
  if (moving.length === 0) {
    return sameDay
  }
  const daysAfterListed = distinct(moving.flatMap(({ stored }) => stored ?? []), 'validTo').flatMap((day) => day ? addDays(day, 1) : [])
  const successors = daysAfterListed.length > 0 ? await startingOn(daysAfterListed, tables, session) : []

  const restated = moving.flatMap(({ terms, stored }) => (terms.validTo ?? null) === stored?.statedValidTo ? [] : terms)
  const eve = eveOfFirst([today, ...distinct(restated, 'validFrom')])
  const reaching = await currentTables({ ...ofFinanciers(tables), ...reachingDay(eve) }, session).map(toPlacedTable).toArray()

  const heirs = moving.flatMap(({ terms, stored }) => !stored && inherits(terms) ? terms : [])
  const ended = await findEndedPredecessors(heirs, reaching, eve, session)
  return [...new Map([...sameDay, ...successors, ...reaching, ...ended].map((table) => [table.id, table])).values()]
}
