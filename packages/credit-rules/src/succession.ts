import type { Day } from '@credit/types'
import type { SheetTerms } from '@credit/types/back-office'
import { addDays } from './calendar'

type Scope = Pick<SheetTerms, 'financierId' | 'productType' | 'customerType' | 'minTermMonths' | 'maxTermMonths' | 'minAmount' | 'maxAmount' | 'validFrom'>

/** Tables can replace one another only within one of these. */
export const shelfOf = (table: Scope) => `${table.financierId} ${table.productType} ${table.customerType}`

/** What makes two rows the same table. Next month's rates have another `validFrom`, and so are new tables. */
export const identityOf = (table: Scope) =>
  `${shelfOf(table)} ${table.minTermMonths} ${table.maxTermMonths} ${table.minAmount} ${table.maxAmount} ${table.validFrom}`

/** Ended before it began, and so never in force. */
export const isWithdrawn = ({ validFrom, validTo }: SheetTerms) => validTo !== null && validTo < validFrom

/** A large sheet compares millions of pairs, which is many times faster when both sides always have one shape. */
const reachOf = <Table extends SheetTerms>(table: Table) => {
  const { minTermMonths, maxTermMonths, minAmount, maxAmount, validTo } = table
  return { minTermMonths, maxTermMonths, minAmount, maxAmount, validTo, table }
}
type Reach<Table extends SheetTerms = SheetTerms> = ReturnType<typeof reachOf<Table>>

/** Whether a later table of the same shelf takes an earlier one's place. */
export type Replaces = (later: Reach, earlier: Reach) => boolean

export const coversBands: Replaces = (later, earlier) =>
  later.minTermMonths <= earlier.minTermMonths && later.maxTermMonths >= earlier.maxTermMonths
  && later.minAmount <= earlier.minAmount && later.maxAmount >= earlier.maxAmount

/** Neighbours such as 0–10,000 and 10,000–20,000 share only an edge, which does not count. */
const rangesOverlap = (low: number, high: number, otherLow: number, otherHigh: number) => {
  const shared = Math.min(high, otherHigh) - Math.max(low, otherLow)
  return shared > 0 || (shared === 0 && (low === high || otherLow === otherHigh))
}

export const overlapsBands: Replaces = (later, earlier) =>
  rangesOverlap(later.minTermMonths, later.maxTermMonths, earlier.minTermMonths, earlier.maxTermMonths)
  && rangesOverlap(later.minAmount, later.maxAmount, earlier.minAmount, earlier.maxAmount)

/** The tables of each shelf by their first day, earliest first, so that a search compares each day once. */
const shelve = <Table extends SheetTerms>(tables: Table[]) => {
  const shelves = new Map<string, Map<Day, Reach<Table>[]>>()
  for (const table of tables.filter((one) => !isWithdrawn(one)).sort((a, b) => a.validFrom.localeCompare(b.validFrom))) {
    const shelf = shelves.get(shelfOf(table)) ?? new Map<Day, Reach<Table>[]>()
    const starting = shelf.get(table.validFrom) ?? []
    shelves.set(shelfOf(table), shelf.set(table.validFrom, starting))
    starting.push(reachOf(table))
  }
  return (table: Scope) => [...shelves.get(shelfOf(table)) ?? []]
}

/** Indexes the tables that may replace others. The result gives a table's last day: the eve of its first replacement. */
export const lastDayAmong = (successors: SheetTerms[], replaces: Replaces) => {
  const beside = shelve(successors)

  return (table: SheetTerms): Day | null => {
    const reach = reachOf(table)
    const [replacedOn] = beside(table).find(([day, starting]) =>
      day > table.validFrom && day <= (table.validTo ?? day) && starting.some((later) => replaces(later, reach))) ?? []
    return replacedOn ? addDays(replacedOn, -1) : table.validTo
  }
}

/** Indexes stored tables. The result gives the latest one, begun by a new table's first day, whose bands that table overlaps. */
export const predecessorAmong = <Stored extends SheetTerms>(stored: Stored[]) => {
  const beside = shelve(stored)

  return (table: SheetTerms) => {
    const reach = reachOf(table)
    for (const [day, starting] of beside(table).reverse()) {
      const predecessor = day <= table.validFrom && starting.find((earlier) => overlapsBands(reach, earlier))
      if (predecessor) {
        return predecessor.table
      }
    }
  }
}

/** One that stops sooner is a campaign on top, and no correction. */
const lastsAsLong: Replaces = (later, earlier) => later.validTo === null || (earlier.validTo !== null && later.validTo >= earlier.validTo)

/** Indexes new tables. The result says whether one takes a table's place from its very first day, under other bands. */
export const correctedAmong = (newTables: SheetTerms[]) => {
  const lastDay = lastDayAmong(newTables, (later, earlier) => overlapsBands(later, earlier) && lastsAsLong(later, earlier))

  return (table: SheetTerms) => {
    const eve = addDays(table.validFrom, -1)
    return lastDay({ ...table, validFrom: eve }) === eve
  }
}

/**
 * What adding one table by hand does: it ends the earlier ones whose bands it covers whole, and a later one that covers
 * it ends it. Gives the table and those that it ends, each with its new last day.
 */
export const placeNewTable = <Added extends SheetTerms, Stored extends SheetTerms>(added: Added, stored: Stored[]) => {
  const lastDay = lastDayAmong([added], coversBands)
  return {
    table: { ...added, validTo: lastDayAmong(stored, coversBands)(added) },
    ended: stored.filter((table) => lastDay(table) !== table.validTo).map((table) => ({ ...table, validTo: lastDay(table) })),
  }
}
