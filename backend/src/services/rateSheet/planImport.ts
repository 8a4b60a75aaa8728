import type { RateTable } from '@credit/types'
import type { SheetEntry, SheetTerms } from '@credit/types/back-office'
import { coversBands, identityOf, isWithdrawn, lastDayAmong, overlapsBands } from '../catalogue/succession'
import type { SheetRow } from './readSheet'
import { FIELDS } from './vocabulary'

export interface PlannedEntry extends SheetEntry {
  /** The stored table that the entry is about. */
  stored?: RateTable
}

const termsOf = ({ id, version, ...terms }: RateTable): SheetTerms => terms

const compare = (stored: RateTable, terms: SheetTerms, row: number | null): PlannedEntry => {
  const changed = FIELDS.filter((field) => stored[field] !== terms[field])
  const previous = Object.fromEntries(changed.map((field) => [field, stored[field] ?? null]))
  const isOnlyShortened = changed.join() === 'validTo' && terms.validTo !== null && (stored.validTo === null || terms.validTo < stored.validTo)
  return { outcome: changed.length === 0 ? 'unchanged' : isOnlyShortened ? 'ended' : 'changed', row, terms, previous, stored }
}

/** What a sheet does to the stored tables of its financiers: an entry for each row, and for each table that it ends. */
export const planImport = (rows: SheetRow[], storedTables: RateTable[]): PlannedEntry[] => {
  const storedByIdentity = new Map(storedTables.map((table) => [identityOf(table), table]))
  const listed = rows.map(({ number, terms }) => {
    const stored = storedByIdentity.get(identityOf(terms))
    const isNew = !stored || isWithdrawn(stored)
    return { number, stored, isNew, terms: { validTo: null, ...!isNew && termsOf(stored), ...terms } }
  })
  const newTables = listed.filter(({ isNew }) => isNew).map(({ terms }) => terms)

  const lastDayUnderNew = lastDayAmong(newTables, overlapsBands)
  const lastDayUnderStored = lastDayAmong(storedTables, overlapsBands)
  // Only a table that covers it whole ends a new one, so a sheet can hold a standing rate and a campaign on top.
  const lastDayOfNew = lastDayAmong([...storedTables, ...newTables], coversBands)
  const lastDayUnderCovering = lastDayAmong(storedTables, coversBands)

  const lastDayOfStored = (terms: SheetTerms, stored: RateTable) => {
    // An old sheet, sent again, must not reopen a table that its successor ended.
    const wasReplaced = [lastDayUnderStored, lastDayUnderCovering].some((lastDay) => lastDay(terms) === stored.validTo)
    return lastDayUnderNew(wasReplaced ? { ...terms, validTo: stored.validTo } : terms)
  }

  const entries = listed.map(({ number, stored, isNew, terms }): PlannedEntry => {
    const validTo = stored && !isNew ? lastDayOfStored(terms, stored) : lastDayOfNew(terms)
    return stored ? compare(stored, { ...terms, validTo }, number) : { outcome: 'added', row: number, terms: { ...terms, validTo }, previous: {} }
  })

  const inSheet = new Set(listed.map(({ stored }) => stored))
  const ended = storedTables
    .filter((table) => !inSheet.has(table) && lastDayUnderNew(table) !== table.validTo)
    .map((table) => compare(table, { ...termsOf(table), validTo: lastDayUnderNew(table) }, null))
  return [...entries, ...ended]
}
