import type { Day } from '@credit/types'
import type { SheetTerms } from '@credit/types/back-office'
import { addDays } from './calendar'
import { coversBands, overlapsBands, reachOf, type Replaces, shelve } from './tableBands'
import { endsLater, isWithdrawn, lineageAfter, type PlacedTable, type Scope, statedEndOf } from './tableLineage'

/** A sheet's row ends the tables under it that the sheet left out. */
const displaces: Replaces = (later, earlier) =>
  later.sheetId !== undefined && earlier.leftOutOf !== undefined && overlapsBands(later, earlier) && earlier.leftOutOf.includes(later.sheetId)

/** However soon the later one stops: dates cannot tell a campaign from a month's rates, and old rates must not come back unasked. */
const supersedes: Replaces = (later, earlier) => (coversBands(later, earlier) && later.validFrom > earlier.validFrom) || displaces(later, earlier)

/** Indexes the tables that may replace others. The result gives a table's last day: the eve of its first replacement. */
const lastDayAmong = (successors: PlacedTable[], replaces: Replaces) => {
  const beside = shelve(successors)

  return (table: PlacedTable): Day | null => {
    const reach = reachOf(table)
    const mayEndOn = (day: Day) => (table.leftOutOf ? day >= table.validFrom : day > table.validFrom) && !endsLater(day, reach.statedEnd)
    const replacedOn = beside(table).find(({ day, some }) => mayEndOn(day) && some(reach, (later) => replaces(later, reach)))?.day
    return replacedOn ? addDays(replacedOn, -1) : reach.statedEnd
  }
}

/**
 * Indexes tables. The result says whether those that one import added would end a table that it left out. From its very
 * first day, only a row that lasts as long corrects it.
 */
export const displacedAmong = (successors: PlacedTable[]) => {
  const lastDay = lastDayAmong(successors, (later, earlier) =>
    displaces(later, earlier) && (later.validFrom > earlier.validFrom || !endsLater(earlier.statedEnd, later.statedEnd)))
  return (table: PlacedTable, sheetId: string) => lastDay({ ...table, leftOutOf: [sheetId] }) !== statedEndOf(table)
}

/** Indexes tables. The result says whether one of them starts over a table's bands on the day after its last. */
export const followedAmong = (successors: SheetTerms[]) => {
  const beside = shelve(successors)

  return (table: SheetTerms) => {
    const reach = reachOf(table)
    const morrow = table.validTo && addDays(table.validTo, 1)
    return beside(table).some(({ day, some }) => day === morrow && some(reach, (later) => overlapsBands(later, reach)))
  }
}

/** Those that last until the eve of that day, or else the last to have ended. */
export const lastInForce = <Table extends SheetTerms>(tables: Table[], day: Day) => {
  if (tables.length < 2) {
    return tables
  }
  const eve = addDays(day, -1)
  const lastSeen = ({ validTo }: Table) => validTo !== null && validTo < eve ? validTo : eve
  const lastDay = tables.map(lastSeen).sort().at(-1)
  return tables.filter((table) => lastSeen(table) === lastDay)
}

/**
 * Indexes stored tables. The result gives those that a new table follows: of the ones whose bands it overlaps, all that
 * are in force as it starts, or else the last to have been. One with its very bands is followed alone.
 */
export const predecessorsAmong = <Stored extends SheetTerms>(stored: Stored[]) => {
  const beside = shelve(stored)

  return (table: Scope) => {
    const reach = reachOf(table)
    const overlapped = beside(table).flatMap(({ day, filter }) => day <= table.validFrom ? filter(reach, (earlier) => overlapsBands(reach, earlier)) : [])
    if (overlapped.length < 2) {
      return overlapped
    }
    const last = lastInForce(overlapped, table.validFrom)
    const twin = last.filter((earlier) => coversBands(reach, reachOf(earlier)) && coversBands(reachOf(earlier), reach)).at(-1)
    return twin ? [twin] : last
  }
}

/**
 * Gives the written tables, then the other stored ones, each with its last day: its own, or the eve of the first table
 * that supersedes it. Every write goes through this, so undoing one also undoes what it did to the others.
 */
export const settleLastDays = <Table extends PlacedTable>(written: Table[], stored: Table[], today: Day) => {
  const storedById = new Map(stored.map((table) => [table.id, table]))
  const writtenIds = new Set(written.map(({ id }) => id))
  const tables = [...written, ...stored.filter(({ id }) => !writtenIds.has(id))]
  const lastDayBefore = lastDayAmong(stored, supersedes)
  const lastDayAmongAdded = lastDayAmong(written.filter(({ id }) => !storedById.has(id)), supersedes)
  const yesterday = addDays(today, -1)

  const lastDayOf = (table: Table, due: Day | null) => {
    const was = storedById.get(table.id)
    if (!was || due === table.validTo) {
      return due
    }
    const dueBefore = lastDayBefore(was)
    // Release 1.0.0 let an edit leave a table open under its successor. It is in use, so only a new table ends it.
    if (due === dueBefore && endsLater(was.validTo, due)) {
      const dueByAdded = lastDayAmongAdded(table)
      return endsLater(table.validTo, dueByAdded) ? dueByAdded : table.validTo
    }
    // A last day that these tables do not explain is not theirs to undo, and rates that are over may be long out of date.
    const reopens = was.validTo === table.validTo && endsLater(due, was.validTo)
    return reopens && (dueBefore !== was.validTo || endsLater(yesterday, was.validTo)) ? table.validTo : due
  }

  const settleAmong = (successors: Table[]): Table[] => {
    const lastDay = lastDayAmong(successors, supersedes)
    const settled = tables.map((table) => {
      const validTo = lastDayOf(table, lastDay(table))
      return validTo === table.validTo ? table : { ...table, statedValidTo: statedEndOf(table), validTo }
    })
    // A withdrawn table ends no other. Only a later import withdraws one, so this comes to rest.
    return settled.every((table, index) => isWithdrawn(table) === isWithdrawn(successors[index] as Table)) ? settled : settleAmong(settled)
  }
  return settleAmong(tables)
}

/** What adding or editing one table by hand does. Gives it and the others that change, each with its new last day. */
export const placeTable = <Table extends PlacedTable>(typed: Table, stored: Table[], today: Day) => {
  const was = stored.find((table) => table.id === typed.id && !isWithdrawn(table))
  const lineage = was && lineageAfter(was, typed.validTo)
  // Typing a later last day overrules the sheet that ended the table, and not those that follow it.
  if (was && lineage && endsLater(typed.validTo, was.validTo)) {
    const lastDay = lastDayAmong(stored, displaces)
    lineage.leftOutOf = was.leftOutOf?.filter((sheetId) => lastDay({ ...was, leftOutOf: [sheetId] }) !== was.validTo)
  }
  const [table = typed, ...others] = settleLastDays<Table>([{ ...lineage, ...typed }], stored, today)

  const lastDays = new Map(stored.map(({ id, validTo }) => [id, validTo]))
  return {
    table,
    ended: others.filter(({ id, validTo }) => endsLater(lastDays.get(id) ?? null, validTo)),
    reopened: others.filter(({ id, validTo }) => endsLater(validTo, lastDays.get(id) ?? null)),
  }
}
