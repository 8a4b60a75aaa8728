import { addDays, correctedAmong, coversBands, identityOf, isWithdrawn, lastDayAmong, overlapsBands, predecessorsAmong } from '@credit/rules'
import type { Day, RateTable } from '@credit/types'
import type { SheetEntry, SheetField, SheetTerms } from '@credit/types/back-office'
import type { Fault } from './grid'
import type { SheetRow } from './readSheet'
import { FIELDS } from './vocabulary'

export interface PlannedEntry extends SheetEntry {
  /** The stored table that the entry is about. */
  stored?: RateTable
  /** Its last day before any later table cut it short. */
  statedValidTo: Day | null
}

export interface Plan {
  entries: PlannedEntry[]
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

/** A sheet with no column for the duty on interest does not say that the duty is gone. */
export const INHERITED_FIELDS = ['interestDutyPercent', 'commissionPercent'] as const

const compare = (stored: RateTable, stated: SheetTerms, validTo: Day | null, row: number | null): PlannedEntry => {
  const terms = { ...stated, validTo }
  const changed = FIELDS.filter((field) => stored[field] !== terms[field])
  const previous = Object.fromEntries(changed.map((field) => [field, stored[field] ?? null]))
  const isOnlyShortened = changed.join() === 'validTo' && terms.validTo !== null && (stored.validTo === null || terms.validTo < stored.validTo)
  return { outcome: changed.length === 0 ? 'unchanged' : isOnlyShortened ? 'ended' : 'changed', row, terms, previous, stored, statedValidTo: stated.validTo }
}

/**
 * What a sheet does to the stored tables of its financiers: an entry for each row, and for each table that it ends.
 * With any fault, there are no entries.
 */
export const planImport = (rows: SheetRow[], storedTables: RateTable[]): Plan => {
  const storedByIdentity = new Map(storedTables.map((table) => [identityOf(table), table]))
  const predecessorsOf = predecessorsAmong(storedTables)
  const listed = rows.map(({ sheet, number, terms: given }) => {
    const stored = storedByIdentity.get(identityOf(given))
    const isNew = !stored || isWithdrawn(stored)
    const { terms, unclear } = isNew ? filledIn(given, INHERITED_FIELDS, predecessorsOf) : filledIn(given, FIELDS, () => [stored])
    return { sheet, number, stored, isNew, terms, unclear }
  })
  const faults = listed.flatMap(({ sheet, number, unclear }) => unclear.map((field): Fault => ({ cause: 'predecessorsDiffer', field, sheet, row: number })))
  if (faults.length > 0) {
    return { entries: [], faults }
  }
  const newTables = listed.filter(({ isNew }) => isNew).map(({ terms }) => terms)

  const lastDayUnderStored = lastDayAmong(storedTables, overlapsBands)
  const lastDayUnderNew = lastDayAmong(newTables, overlapsBands)
  // A listed table is ended only by one that covers it whole, so a sheet can hold a standing rate and a campaign on top.
  const lastDayOfNew = lastDayAmong([...storedTables, ...newTables], coversBands)
  const lastDayUnderCovering = lastDayAmong(newTables, coversBands)
  const isCorrected = correctedAmong(newTables)

  const lastDayOfListed = (terms: SheetTerms, { validTo }: RateTable) => {
    // An old sheet, sent again, must not reopen a table whose successor starts the day after its end.
    const wasReplaced = validTo !== null && lastDayUnderStored({ ...terms, validFrom: validTo }) === validTo
    return lastDayUnderCovering(wasReplaced ? { ...terms, validTo } : terms)
  }
  const lastDayOfUnlisted = (table: RateTable) => isCorrected(table) ? addDays(table.validFrom, -1) : lastDayUnderNew(table)

  const entries = listed.map(({ number, stored, isNew, terms }): PlannedEntry => {
    const validTo = stored && !isNew ? lastDayOfListed(terms, stored) : lastDayOfNew(terms)
    return stored
      ? compare(stored, terms, validTo, number)
      : { outcome: 'added', row: number, terms: { ...terms, validTo }, previous: {}, statedValidTo: terms.validTo }
  })

  const inSheet = new Set(listed.map(({ stored }) => stored))
  const ended = storedTables.filter((table) => !inSheet.has(table)).flatMap((table) => {
    const validTo = lastDayOfUnlisted(table)
    return validTo === table.validTo ? [] : [compare(table, termsOf(table), validTo, null)]
  })
  return { entries: [...entries, ...ended], faults }
}
