import { MAX_SHEET_ROWS } from '@credit/types/back-office'
import ExcelJS from 'exceljs'
import JSZip from 'jszip'
import { SheetFault, type Cell, type Grid, type GridRow } from './grid'

/** The most rows allowed unpack to about half of this. */
const MAX_UNPACKED_BYTES = 32 * 1024 * 1024

/** Fewer than any table has, and more than a title or a note. */
const MIN_VALUES_IN_ROW = 10

const unpack = (entry: JSZip.JSZipObject, maxBytes: number) => new Promise<Buffer>((resolve, reject) => {
  const chunks: Buffer[] = []
  let size = 0
  const stream = entry.nodeStream()
  stream.on('end', () => resolve(Buffer.concat(chunks))).on('error', reject).on('data', (chunk: Buffer) => {
    chunks.push(chunk)
    size += chunk.length
    if (size > maxBytes) {
      stream.pause()
      reject(new SheetFault({ cause: 'tooManyRows' }))
    }
  })
})

const countFullRows = (xml: Buffer) => xml.toString('latin1').split('</row>').filter((row) => row.split('</c>').length > MIN_VALUES_IN_ROW).length

/** A small file can unpack to far more rows than are allowed, and ExcelJS would take seconds to read them all first. */
const assertWithinLimits = async (bytes: Buffer) => {
  let size = 0
  let rows = 0
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    const content = await unpack(entry, MAX_UNPACKED_BYTES - size)
    size += content.length
    // One full row of each worksheet is its header.
    rows += entry.name.startsWith('xl/worksheets/') ? Math.max(0, countFullRows(content) - 1) : 0
  }
  if (rows > MAX_SHEET_ROWS) {
    throw new SheetFault({ cause: 'tooManyRows' })
  }
}

/** A `%` in a number format multiplies by 100, unless it is quoted or escaped. */
const showsPercent = (format = '') => format.replace(/"[^"]*"|\\./g, '').includes('%')

/** Fewer than a double holds, which drops the noise of 0.0625 × 100 and of formulas. */
const SIGNIFICANT_DIGITS = 13

const readCell = (cell: ExcelJS.Cell): Cell => {
  const { master } = cell
  const isFormula = master.type === ExcelJS.ValueType.Formula
  // A formula that was never calculated must not pass for an empty cell.
  const value: unknown = isFormula ? master.result ?? `=${master.formula}` : master.value
  if (typeof value === 'number') {
    const isPercent = showsPercent(master.numFmt)
    return { number: Number((isPercent ? value * 100 : value).toPrecision(SIGNIFICANT_DIGITS)), isPercent }
  }
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? String(value)
  }
  if (value && typeof value === 'object' && 'error' in value) {
    return String(value.error)
  }
  return String(isFormula ? value : master.text).trim()
}

const readWorksheet = (worksheet: ExcelJS.Worksheet): Grid => {
  const rows: GridRow[] = []
  worksheet.eachRow((row, number) => {
    const sparse: Cell[] = []
    row.eachCell((cell, column) => {
      sparse[column - 1] = readCell(cell)
    })
    if (sparse.some(Boolean)) {
      rows.push({ number, cells: Array.from(sparse, (cell = '') => cell) })
    }
  })
  return { name: worksheet.name, rows }
}

/** One grid for each worksheet that is not hidden. */
export const readWorkbookGrids = async (bytes: Buffer) => {
  const workbook = new ExcelJS.Workbook()
  try {
    await assertWithinLimits(bytes)
    // Validations and conditional formats often span whole columns, which ExcelJS expands cell by cell.
    await workbook.xlsx.load(bytes as unknown as ExcelJS.Buffer, { ignoreNodes: ['dataValidations', 'conditionalFormatting', 'drawing'] })
  } catch (error) {
    throw error instanceof SheetFault ? error : new SheetFault({ cause: 'unreadableFile' })
  }
  return workbook.worksheets.filter(({ state }) => state !== 'hidden' && state !== 'veryHidden').map(readWorksheet)
}
