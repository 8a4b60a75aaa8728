import { isWithdrawn, lisbonDay, type Language } from '@credit/rules'
import { invalidInput } from '@credit/types'
import { MAX_LISTED_SHEET_PROBLEMS, type SheetExportOptions, type SheetProblem, type SheetReport } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import { staleRevision } from '../../utils/revisions'
import type { Actor } from '../actor'
import { audit } from '../audit'
import { listAllTables } from '../catalogue/tableLists'
import { listFinanciers } from '../rateBook/catalogue'
import { currentVersion } from '../rateBook/entries'
import { publish } from '../rateBook/publish'
import { describeFault, excerpt } from './describeFault'
import type { Fault } from './grid'
import { planImport, type Plan } from './planImport'
import { readSheet, type SheetContent } from './readSheet'
import { findStoredTables } from './storedTables'
import { writeCsv, writeWorkbook } from './writeSheet'

interface SheetOptions {
  financierId?: string
  language: Language
}

const read = async (bytes: Uint8Array, financierId?: string) => {
  const financiers = await listFinanciers()
  if (financierId && !financiers.some(({ id }) => id === financierId)) {
    throw invalidInput({ financierId: 'No such financier' })
  }
  return readSheet(Buffer.from(bytes), financiers, financierId)
}

const plan = async ({ rows, faults }: SheetContent, session?: ClientSession): Promise<Plan> => {
  const today = lisbonDay(new Date())
  return faults.length > 0 ? { entries: [], writes: [], faults } : planImport(rows, await findStoredTables(rows, today, session), today)
}

const toReport = ({ ignored }: SheetContent, { entries, faults }: Plan, rateBookVersion: number, language: Language): SheetReport => ({
  rateBookVersion,
  entries: entries.map(({ outcome, row, terms, previous }) => ({ outcome, row, terms, previous })),
  problems: faults.slice(0, MAX_LISTED_SHEET_PROBLEMS).map((fault) => describeFault(fault, language)),
  problemCount: faults.length,
  ignored: [...new Set(ignored)].slice(0, MAX_LISTED_SHEET_PROBLEMS).map(excerpt),
})

/** What an import of that file would do, or what is wrong with it. */
export const previewSheet = async (bytes: Uint8Array, { financierId, language }: SheetOptions) => {
  // Read first: a publication in between then makes the import stale, and cannot slip past the preview.
  const rateBookVersion = await currentVersion()
  const content = await read(bytes, financierId)
  return toReport(content, await plan(content), rateBookVersion, language)
}

const placeOf = ({ sheet, row, column }: SheetProblem) => [sheet, row && `row ${row}`, column].filter(Boolean).join(', ') || 'file'

const MAX_PROBLEMS_IN_ERROR = 20

const refuseAny = (faults: Fault[], language: Language) => {
  if (faults.length > 0) {
    const problems = faults.slice(0, MAX_PROBLEMS_IN_ERROR).map((fault) => describeFault(fault, language))
    throw invalidInput(Object.fromEntries(problems.map((problem) => [placeOf(problem), problem.message])))
  }
}

/** Applies a whole sheet as one version of the rate book. Throws `staleRevision` if the book is no longer the previewed one. */
export const importSheet = async (admin: Actor, bytes: Uint8Array, options: SheetOptions & { rateBookVersion?: number }) => {
  const content = await read(bytes, options.financierId)
  refuseAny(content.faults, options.language)

  const { report } = await publish(admin, async (session) => {
    // Inside a publication, the current version is the one being written.
    const before = await currentVersion(session) - 1
    const planned = await plan(content, session)
    refuseAny(planned.faults, options.language)
    const count = planned.entries.filter(({ outcome }) => outcome !== 'unchanged').length
    if (count > 0) {
      if ((options.rateBookVersion ?? before) !== before) {
        throw staleRevision()
      }
      await audit({ action: 'rateSheetImported', actor: admin, count }, session)
    }
    return { rateTables: planned.writes, report: toReport(content, planned, before, options.language) }
  })
  return report
}

export const exportSheet = async ({ format, language = 'en', ...query }: SheetExportOptions) => {
  const tables = (await listAllTables(query)).filter((table) => !isWithdrawn(table))
  return (format === 'csv' ? writeCsv : writeWorkbook)(tables, await listFinanciers(), language)
}
