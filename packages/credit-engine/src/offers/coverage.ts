import { addDays, type Day, type RateTable } from '@credit/types'
import { TERMS } from '../dealLimits'
import { toCents } from '../pricing/money'
import { isInForce } from './shelves'

/** Two tables that both accept some deal, or between which some deal has no table. */
export interface CoverageProblem {
  kind: 'overlap' | 'termGap' | 'amountGap' | 'dateGap'
  tables: [RateTable, RateTable]
}

type Report = (kind: CoverageProblem['kind'], first: RateTable, second: RateTable) => void

/** Walks tables by their least amount, with the one so far that reaches highest. */
const walkAmounts = (tables: RateTable[], visit: (reach: RateTable, next: RateTable, centsBetween: number) => void) => {
  let reach = tables[0]
  for (const next of tables.slice(1)) {
    if (reach) {
      visit(reach, next, toCents(next.minAmount) - toCents(reach.maxAmount))
      reach = next.maxAmount > reach.maxAmount ? next : reach
    }
  }
}

const checkDay = (inForce: RateTable[], report: Report) => {
  let lastCovering: RateTable | undefined
  let hasSkippedTerm = false
  for (const term of TERMS) {
    const tables = inForce.filter((table) => table.minTermMonths <= term && term <= table.maxTermMonths)
    if (lastCovering && hasSkippedTerm && tables[0]) {
      report('termGap', lastCovering, tables[0])
    }
    hasSkippedTerm = !tables[0]
    lastCovering = tables[0] ?? lastCovering

    walkAmounts(tables, (reach, next, cents) => cents > 1 && report('amountGap', reach, next))
    // A table for one customer type over one for `any` is how an exception is written, and no overlap.
    for (const isForAny of [true, false]) {
      const alike = tables.filter((table) => (table.customerType === 'any') === isForAny)
      walkAmounts(alike, (reach, next, cents) => cents <= 0 && report('overlap', reach, next))
    }
  }
}

/** `tables` are one financier's for a product and a customer, by their least amount. */
const checkShelf = (tables: RateTable[], from: Day, report: Report) => {
  const turningDays = tables.flatMap(({ validFrom, validTo }) => validTo ? [validFrom, addDays(validTo, 1)] : [validFrom])
  let lastInForce: RateTable | undefined
  let hasSkippedDay = false
  for (const day of [...new Set([from, ...turningDays.filter((turning) => turning > from)])].sort()) {
    const inForce = tables.filter((table) => isInForce(table, day))
    if (lastInForce && hasSkippedDay && inForce[0]) {
      report('dateGap', lastInForce, inForce[0])
    }
    hasSkippedDay = !inForce[0]
    lastInForce = inForce[0] ?? lastInForce
    checkDay(inForce, report)
  }
}

/** The overlaps and gaps among tables, on `from` or any later day. Only terms that a deal can have count. */
export const findCoverageProblems = (tables: readonly RateTable[], from: Day) => {
  const shelves = new Map<string, RateTable[]>()
  for (const table of [...tables].sort((a, b) => a.minAmount - b.minAmount)) {
    for (const customerType of table.customerType === 'any' ? ['private', 'company'] : [table.customerType]) {
      const key = `${table.financierId} ${table.productType} ${customerType}`
      const shelf = shelves.get(key) ?? []
      shelves.set(key, shelf)
      shelf.push(table)
    }
  }
  const problems = new Map<string, CoverageProblem>()
  shelves.forEach((shelf) => checkShelf(shelf, from, (kind, first, second) => {
    problems.set(`${kind} ${first.id} ${second.id}`, { kind, tables: [first, second] })
  }))
  return [...problems.values()]
}
