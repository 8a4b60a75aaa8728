import { z } from 'zod'
import { idSchema, TYPED_PROBLEMS } from '../primitives'
import { rateTableSchema } from '../rateBook'
import { rateTableQuerySchema } from './catalogue'

export const MAX_SHEET_BYTES = 5 * 1024 * 1024
export const MAX_SHEET_ROWS = 20_000
export const MAX_LISTED_SHEET_PROBLEMS = 200

/** A table without its id and version: one row of a sheet. */
export const sheetTermsSchema = rateTableSchema.omit({ id: true, version: true })
export type SheetTerms = z.infer<typeof sheetTermsSchema>
export type SheetField = keyof SheetTerms

export const SHEET_CAUSES = [
  // The file
  'unreadableFile',
  'oldExcelFormat',
  'unknownEncoding',
  'tooManyRows',
  'tooManyMerges',
  'noHeader',
  'noRows',
  // The header
  'missingColumn',
  'duplicateColumn',
  'unknownColumn',
  // A row
  'brokenQuotes',
  'extraCells',
  'duplicateTable',
  'predecessorsDiffer',
  // A cell
  ...TYPED_PROBLEMS,
  'notWholeMonths',
  'ambiguousPercent',
  'unknownChoice',
  'unknownFinancier',
  'otherFinancier',
  'outOfRange',
  'belowRangeStart',
] as const
export type SheetCause = typeof SHEET_CAUSES[number]

export const sheetProblemSchema = z.object({
  cause: z.enum(SHEET_CAUSES),
  /** The cause and its cure, in the language asked for. */
  message: z.string(),
  /** The worksheet's name, in a workbook. */
  sheet: z.string().nullable(),
  /** As a spreadsheet numbers it. Null for a problem of the whole file. */
  row: z.int().nullable(),
  /** The header as the sheet spells it. */
  column: z.string().nullable(),
  value: z.string().nullable(),
})
export type SheetProblem = z.infer<typeof sheetProblemSchema>

export const SHEET_OUTCOMES = ['added', 'changed', 'ended', 'unchanged'] as const
export type SheetOutcome = typeof SHEET_OUTCOMES[number]

export const sheetEntrySchema = z.object({
  outcome: z.enum(SHEET_OUTCOMES),
  /** Null for a table that is not in the sheet and is ended or reopened by it. */
  row: z.int().nullable(),
  /** The table as it stands after the import. */
  terms: sheetTermsSchema,
  /** The earlier value of each field that changes. Null where it had none. */
  previous: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
})
export type SheetEntry = z.infer<typeof sheetEntrySchema>

/** With any problem, `entries` is empty and nothing can be imported. */
export const sheetReportSchema = z.object({
  /** The book that the sheet was compared with. The import sends it back. */
  rateBookVersion: z.int(),
  entries: z.array(sheetEntrySchema),
  /** The first `MAX_LISTED_SHEET_PROBLEMS` of `problemCount`. */
  problems: z.array(sheetProblemSchema),
  problemCount: z.int(),
  /** Headers, worksheets and lone notes that hold no rates and were passed over. */
  ignored: z.array(z.string()),
})
export type SheetReport = z.infer<typeof sheetReportSchema>

const languageSchema = z.enum(['pt', 'en']).default('en')

/** The multipart fields beside `file`. */
export const sheetPreviewSchema = z.object({
  /** Whose sheet it is. With it, the sheet needs no financier column. */
  financierId: idSchema.optional(),
  language: languageSchema,
})
export type SheetPreviewOptions = z.input<typeof sheetPreviewSchema>

export const sheetImportSchema = sheetPreviewSchema.extend({
  /** From the preview. If the rates have changed since, the answer is `staleRevision`. */
  rateBookVersion: z.coerce.number<number>().int().min(0).optional(),
})
export type SheetImportOptions = z.input<typeof sheetImportSchema>

export const sheetExportSchema = rateTableQuerySchema.extend({
  format: z.enum(['csv', 'xlsx']),
  language: languageSchema,
})
export type SheetExportOptions = z.input<typeof sheetExportSchema>
