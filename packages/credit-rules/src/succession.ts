import type { Day } from '@credit/types'
import type { SheetTerms } from '@credit/types/back-office'
import { addDays } from './calendar'

type Scope = Pick<SheetTerms, 'financierId' | 'productType' | 'customerType' | 'minTermMonths' | 'maxTermMonths' | 'minAmount' | 'maxAmount' | 'validFrom'>

/** Tables can replace one another only within one of these. */
const shelfOf = (table: Scope) => `${table.financierId} ${table.productType} ${table.customerType}`

/** What makes two rows the same table. Next month's rates have another `validFrom`, and so are new tables. */
export const identityOf = (table: Scope) =>
  `${shelfOf(table)} ${table.minTermMonths} ${table.maxTermMonths} ${table.minAmount} ${table.maxAmount} ${table.validFrom}`

/** Ended before it began, and so never in force. */
export const isWithdrawn = ({ validFrom, validTo }: SheetTerms) => validTo !== null && validTo < validFrom

/** A large sheet compares many pairs, which is many times faster when both sides always have one shape. */
const reachOf = <Table extends Scope & { validTo?: Day | null }>(table: Table) => {
  const { minTermMonths, maxTermMonths, minAmount, maxAmount, validTo = null } = table
  return { minTermMonths, maxTermMonths, minAmount, maxAmount, validTo, table }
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
const shelve = <Table extends SheetTerms>(tables: Table[]) => {
  const byDay = (shelf: Table[]) => groupBy(shelf, (table) => table.validFrom)
    .map(([day, starting]) => ({ day, ...byAmount(starting) }))
    .sort((a, b) => a.day.localeCompare(b.day))
  const shelves = new Map(groupBy(tables.filter((one) => !isWithdrawn(one)), shelfOf).map(([name, shelf]) => [name, byDay(shelf)]))
  return (table: Scope) => shelves.get(shelfOf(table)) ?? []
}

/** Indexes the tables that may replace others. The result gives a table's last day: the eve of its first replacement. */
export const lastDayAmong = (successors: SheetTerms[], replaces: Replaces) => {
  const beside = shelve(successors)

  return (table: SheetTerms): Day | null => {
    const reach = reachOf(table)
    const replacedOn = beside(table).find(({ day, some }) =>
      day > table.validFrom && day <= (table.validTo ?? day) && some(reach, (later) => replaces(later, reach)))?.day
    return replacedOn ? addDays(replacedOn, -1) : table.validTo
  }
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
    const eve = addDays(table.validFrom, -1)
    const lastSeen = ({ validTo }: Stored) => validTo !== null && validTo < eve ? validTo : eve
    const lastDay = overlapped.map(lastSeen).sort().at(-1)
    const last = overlapped.filter((earlier) => lastSeen(earlier) === lastDay)
    const twin = last.filter((earlier) => coversBands(reach, reachOf(earlier)) && coversBands(reachOf(earlier), reach)).at(-1)
    return twin ? [twin] : last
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

/** A table with the last day that was asked for it, which is later than `validTo` where another table cut it short. */
export type WithStatedEnd<Table> = Table & { statedValidTo: Day | null }

const earliest = (...days: (Day | null)[]) => days.filter((day) => day !== null).sort()[0] ?? null

/**
 * What withdrawing a table, putting it off or moving it to other bands does to those that it had ended: each runs on to
 * its own last day, or until another table takes over. Gives the ones that change. `others` is without the table.
 */
export const reopenAfter = <Stored extends SheetTerms>(was: WithStatedEnd<SheetTerms>, now: SheetTerms, others: WithStatedEnd<Stored>[]) => {
  const lastDayUnderWas = lastDayAmong([was], overlapsBands)
  const lastDayUnderNow = lastDayAmong([now], overlapsBands)
  const lastDayUnderOthers = lastDayAmong(others, coversBands)
  // Whatever ended the table would have ended these in its place.
  const inherited = was.validTo === was.statedValidTo ? null : was.validTo

  return others.filter((table) => !isWithdrawn(table) && table.validTo === addDays(was.validFrom, -1)).flatMap((table) => {
    const uncut = { ...table, validTo: table.statedValidTo }
    const validTo = earliest(lastDayUnderNow(uncut), lastDayUnderOthers(uncut), inherited)
    return lastDayUnderWas(uncut) === table.validTo && (validTo === null || validTo >= was.validFrom) ? [{ ...table, validTo }] : []
  })
}
