import { randomUUID } from 'node:crypto'
import {
  displacedAmong, endsLater, followedAmong, hasSameLineage, identityOf, isCutShort, isWithdrawn, lineageAfter, settleLastDays, type PlacedTable,
} from '@credit/rules'
import type { Day } from '@credit/types'
import type { SheetEntry, SheetField, SheetTerms } from '@credit/types/back-office'
import type { Fault } from './grid'
import { INHERITED_FIELDS, sourcesAmong } from './inheritance'
import type { SheetRow } from './readSheet'
import { FIELDS } from './vocabulary'

export interface Plan {
  entries: SheetEntry[]
  /** The tables to store. Some differ only in their lineage, which no entry shows. */
  writes: PlacedTable[]
  faults: Fault[]
}

/** Spelt out, because copies of objects that all have one shape cost a large sheet a fraction of the time. */
const termsOf = (table: SheetRow['terms']) => ({
  financierId: table.financierId,
  productType: table.productType,
  customerType: table.customerType,
  minTermMonths: table.minTermMonths,
  maxTermMonths: table.maxTermMonths,
  minAmount: table.minAmount,
  maxAmount: table.maxAmount,
  tanPercent: table.tanPercent,
  openingFee: table.openingFee,
  monthlyFee: table.monthlyFee,
  stampDutyPercent: table.stampDutyPercent,
  interestDutyPercent: table.interestDutyPercent,
  commissionPercent: table.commissionPercent,
  maxFinancedPercent: table.maxFinancedPercent,
  maxBalloonPercent: table.maxBalloonPercent,
  validFrom: table.validFrom,
  validTo: table.validTo ?? null,
} satisfies Record<SheetField, unknown>)

/** A row's terms, with those of `fields` that have no column taken from other tables. `unclear` has those in which they differ. */
const filledIn = (given: SheetRow['terms'], fields: readonly SheetField[], findSources: (terms: SheetTerms) => SheetTerms[]) => {
  const terms: SheetTerms = termsOf(given)
  const absent = fields.filter((field) => !(field in given))
  const [source, ...others] = absent.length > 0 ? findSources(terms) : []
  if (source) {
    Object.assign(terms, ...absent.map((field) => ({ [field]: source[field] })))
  }
  return { terms, unclear: absent.filter((field) => others.some((other) => (other[field] ?? 0) !== (terms[field] ?? 0))) }
}

const compare = (table: PlacedTable, stored: PlacedTable | undefined, row: number | null): SheetEntry => {
  const terms = termsOf(table)
  if (!stored) {
    return { outcome: 'added', row, terms, previous: {} }
  }
  const changed = FIELDS.filter((field) => stored[field] !== terms[field])
  const previous = Object.fromEntries(changed.map((field) => [field, stored[field] ?? null]))
  const isOnlyShortened = changed.join() === 'validTo' && endsLater(stored.validTo, terms.validTo)
  return { outcome: changed.length === 0 ? 'unchanged' : isOnlyShortened ? 'ended' : 'changed', row, terms, previous }
}

/** The result gives a stored table as a row writes it again. An old sheet, sent again, must not reopen what a later one ended. */
const relistAmong = (storedTables: PlacedTable[], unlisted: PlacedTable[]) => {
  const isFollowed = followedAmong(storedTables)
  const isDisplaced = displacedAmong(unlisted)

  return (terms: SheetTerms, stored: PlacedTable): PlacedTable => {
    const table = { id: stored.id, ...lineageAfter(stored, terms.validTo), ...terms }
    if (!endsLater(terms.validTo, stored.validTo) || !isFollowed(stored)) {
      return table
    }
    return {
      ...table,
      validTo: stored.validTo,
      statedValidTo: isCutShort(stored) ? terms.validTo : stored.validTo,
      // Listed beside the rows that ended it, it is no longer left out.
      leftOutOf: stored.leftOutOf?.filter((sheetId) => isDisplaced(stored, sheetId)),
    }
  }
}

/**
 * What a sheet does to the stored tables of its financiers: an entry for each row, and for each table that it ends or
 * reopens. With any fault, there are no entries.
 */
export const planImport = (rows: SheetRow[], storedTables: PlacedTable[], today: Day): Plan => {
  const storedByIdentity = new Map(storedTables.map((table) => [identityOf(table), table]))
  const sourcesOf = sourcesAmong(storedTables)
  const listed = rows.map(({ sheet, number, terms: given }) => {
    const stored = storedByIdentity.get(identityOf(given))
    const isNew = !stored || isWithdrawn(stored)
    const { terms, unclear } = isNew ? filledIn(given, INHERITED_FIELDS, sourcesOf) : filledIn(given, FIELDS, () => [stored])
    return { sheet, number, stored, isNew, terms, unclear }
  })
  const faults = listed.flatMap(({ sheet, number, unclear }) => unclear.map((field): Fault => ({ cause: 'predecessorsDiffer', field, sheet, row: number })))
  if (faults.length > 0) {
    return { entries: [], writes: [], faults }
  }
  const inSheet = new Set(listed.map(({ stored }) => stored))
  const unlisted = storedTables.filter((table) => !inSheet.has(table))
  const relist = relistAmong(storedTables, unlisted)
  const sheetId = randomUUID()
  const ofRows = listed.map(({ stored, isNew, terms }) => stored && !isNew ? relist(terms, stored) : { id: stored?.id ?? randomUUID(), sheetId, ...terms })

  // Also those that another table ends sooner, since that one may yet be withdrawn.
  const isDisplaced = displacedAmong(ofRows.filter((table) => table.sheetId === sheetId))
  const leftOut = unlisted.filter((table) => isDisplaced(table, sheetId)).map((table) => ({ ...table, leftOutOf: [...table.leftOutOf ?? [], sheetId] }))

  const storedById = new Map(storedTables.map((table) => [table.id, table]))
  const plan: Plan = { entries: [], writes: [], faults }
  for (const [index, table] of settleLastDays([...ofRows, ...leftOut], storedTables, today).entries()) {
    const stored = storedById.get(table.id)
    const entry = compare(table, stored, listed[index]?.number ?? null)
    if (entry.row !== null || entry.outcome !== 'unchanged') {
      plan.entries.push(entry)
    }
    if (entry.outcome !== 'unchanged' || (stored && !hasSameLineage(table, stored))) {
      plan.writes.push(table)
    }
  }
  return plan
}
