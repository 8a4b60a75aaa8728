import { MAX_SHEET_ROWS } from '@credit/types/back-office'
import ExcelJS from 'exceljs'
import JSZip from 'jszip'
import { SheetFault, type Cell, type Grid, type GridRow } from './grid'

/** The most rows allowed unpack to about half of this. */
const MAX_UNPACKED_BYTES = 32 * 1024 * 1024

/** More than the most rows allowed have cells. */
const MAX_MERGED_CELLS = 1_000_000

/** ExcelJS compares each merged range with every earlier one. */
const MAX_MERGED_RANGES = 5000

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

const countFullRows = (xml: string) => xml.split('</row>').filter((row) => row.split('</c>').length > MIN_VALUES_IN_ROW).length

const columnNumber = (letters: string) => [...letters].reduce((sum, letter) => sum * 26 + Number.parseInt(letter, 36) - 9, 0)

const countMergedRanges = (xml: string) => xml.match(/<mergeCell\b/g)?.length ?? 0

const countMergedCells = (xml: string) => [...xml.matchAll(/<mergeCell\b[^<>]*?["']\$?([A-Z]+)\$?(\d+):\$?([A-Z]+)\$?(\d+)/g)]
  .reduce((sum, [, left = '', top, right = '', bottom]) =>
    sum + (Math.abs(columnNumber(right) - columnNumber(left)) + 1) * (Math.abs(Number(bottom) - Number(top)) + 1), 0)

/** ExcelJS takes a formula whose result is empty text for one with no result. A space is read, and then trimmed. */
const keepEmptyResults = (xml: string) => xml.replace(/( t="str"[^<>]*><f[^<>]*(?:\/>|>[^<]*<\/f>))<v(?:\/>|><\/v>)/g, '$1<v> </v>')

/** A filter or a named range often spans whole columns, which ExcelJS expands cell by cell. No saved value depends on one. */
const dropDefinedNames = (xml: string) => xml.replace(/<definedName\b[^<]*<\/definedName>/g, '')

/**
 * The workbook as ExcelJS is to load it. A small file can unpack to far more rows or merged cells than are allowed, and
 * ExcelJS would build them all first.
 */
const checkedCopy = async (bytes: Buffer) => {
  const copy = new JSZip()
  let [size, rows, mergedRanges, mergedCells] = [0, 0, 0, 0]
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files).filter(({ dir }) => !dir)) {
    let content = await unpack(entry, MAX_UNPACKED_BYTES - size)
    size += content.length
    if (/xl\/worksheets\/[^/]+\.xml/.test(entry.name)) {
      const xml = content.toString('latin1')
      // One full row of each worksheet is its header.
      rows += Math.max(0, countFullRows(xml) - 1)
      mergedRanges += countMergedRanges(xml)
      mergedCells += countMergedCells(xml)
      content = Buffer.from(keepEmptyResults(xml), 'latin1')
    } else if (entry.name.endsWith('xl/workbook.xml')) {
      content = Buffer.from(dropDefinedNames(content.toString('latin1')), 'latin1')
    }
    copy.file(entry.name, content)
  }
  if (rows > MAX_SHEET_ROWS) {
    throw new SheetFault({ cause: 'tooManyRows' })
  }
  if (mergedRanges > MAX_MERGED_RANGES || mergedCells > MAX_MERGED_CELLS) {
    throw new SheetFault({ cause: 'tooManyMerges' })
  }
  return copy.generateAsync({ type: 'arraybuffer' })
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
    // Validations and formats often span whole columns or rows, which ExcelJS expands cell by cell.
    await workbook.xlsx.load(await checkedCopy(bytes), { ignoreNodes: ['cols', 'dataValidations', 'conditionalFormatting', 'drawing'] })
  } catch (error) {
    throw error instanceof SheetFault ? error : new SheetFault({ cause: 'unreadableFile' })
  }
  return workbook.worksheets.filter(({ state }) => state !== 'hidden' && state !== 'veryHidden').map(readWorksheet)
}
