import type { SheetTerms } from '@credit/types/back-office'
import { type Ends, isWithdrawn, type Scope, shelfOf, statedEndOf } from './tableLineage'

/** A large sheet compares many pairs, which is many times faster when both sides always have one shape. */
export const reachOf = <Table extends Scope & Ends>(table: Table) => {
  const { minTermMonths, maxTermMonths, minAmount, maxAmount, validFrom, sheetId, leftOutOf } = table
  return { minTermMonths, maxTermMonths, minAmount, maxAmount, validFrom, statedEnd: statedEndOf(table), sheetId, leftOutOf, table }
}
type Reach = ReturnType<typeof reachOf>

/** Whether a later table of the same shelf takes an earlier one's place. It never does unless their amounts touch. */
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

type Test = (other: Reach) => boolean

/** Searches of those tables that try only the ones whose amounts touch a given band's. */
const byAmount = <Table extends SheetTerms>(tables: Table[]) => {
  const reaches = tables.map(reachOf).sort((a, b) => a.minAmount - b.minAmount)
  let highest = -Infinity
  const highestSoFar = reaches.map(({ maxAmount }) => highest = Math.max(highest, maxAmount))

  const filter = ({ minAmount, maxAmount }: Reach, passes: Test, limit = Infinity) => {
    let start = 0
    for (let end = reaches.length; start < end;) {
      const middle = (start + end) >> 1
      if ((highestSoFar[middle] as number) < minAmount) {
        start = middle + 1
      } else {
        end = middle
      }
    }
    const found: Table[] = []
    for (let other = reaches[start]; other && other.minAmount <= maxAmount && found.length < limit; other = reaches[++start]) {
      if (passes(other)) {
        found.push(other.table)
      }
    }
    return found
  }
  return { filter, some: (band: Reach, passes: Test) => filter(band, passes, 1).length > 0 }
}

const groupBy = <Item>(items: Item[], keyOf: (item: Item) => string) => {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const key = keyOf(item)
    const group = groups.get(key) ?? []
    groups.set(key, group)
    group.push(item)
  }
  return [...groups]
}

/** The tables of each shelf by their first day, earliest first, so that a search compares each day once. */
export const shelve = <Table extends SheetTerms>(tables: Table[]) => {
  const byDay = (shelf: Table[]) => groupBy(shelf, (table) => table.validFrom)
    .map(([day, starting]) => ({ day, ...byAmount(starting) }))
    .sort((a, b) => a.day.localeCompare(b.day))
  const shelves = new Map(groupBy(tables.filter((one) => !isWithdrawn(one)), shelfOf).map(([name, shelf]) => [name, byDay(shelf)]))
  return (table: Scope) => shelves.get(shelfOf(table)) ?? []
}
