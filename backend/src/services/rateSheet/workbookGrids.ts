import ExcelJS from 'exceljs'
import JSZip from 'jszip'
import { SheetFault, type Cell, type Grid, type GridRow } from './grid'

/** The most rows allowed unpack to about half of this. */
const MAX_UNPACKED_BYTES = 32 * 1024 * 1024

/** A small file can unpack to far more rows than are allowed, and ExcelJS would read them all first. */
const assertUnpackedSize = async (bytes: Buffer) => {
  let size = 0
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    await new Promise((resolve, reject) => {
      const stream = entry.nodeStream()
      stream.on('end', resolve).on('error', reject).on('data', (chunk: Buffer) => {
        size += chunk.length
        if (size > MAX_UNPACKED_BYTES) {
          stream.pause()
          reject(new SheetFault({ cause: 'tooManyRows' }))
        }
      })
    })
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
    await assertUnpackedSize(bytes)
    // Validations and conditional formats often span whole columns, which ExcelJS expands cell by cell.
    await workbook.xlsx.load(bytes as unknown as ExcelJS.Buffer, { ignoreNodes: ['dataValidations', 'conditionalFormatting', 'drawing'] })
  } catch (error) {
    throw error instanceof SheetFault ? error : new SheetFault({ cause: 'unreadableFile' })
  }
  return workbook.worksheets.filter(({ state }) => state !== 'hidden' && state !== 'veryHidden').map(readWorksheet)
}
