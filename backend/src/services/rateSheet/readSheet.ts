import { identityOf } from '@credit/rules'
import type { Financier } from '@credit/types'
import { MAX_SHEET_ROWS, RATE_TABLE_RANGES, type SheetField, type SheetTerms } from '@credit/types/back-office'
import { fileTypeFromBuffer } from 'file-type'
import { createCellReader, type CellValue } from './cells'
import { readCsvGrid } from './csvGrid'
import { cellText, SheetFault, type Fault, type Grid, type GridRow } from './grid'
import { isHeader, MAX_ROWS_ABOVE_HEADER, readHeader, type Header } from './header'
import { FIELDS } from './vocabulary'
import { readWorkbookGrids } from './workbookGrids'

export interface SheetRow {
  sheet: Grid['name']
  number: number
  /** An optional field whose column is absent is left out, and not set to nothing. */
  terms: Omit<SheetTerms, 'validTo'> & Partial<Pick<SheetTerms, 'validTo'>>
}

export interface SheetContent {
  rows: SheetRow[]
  faults: Fault[]
  ignored: string[]
}

const readGrids = async (bytes: Buffer) => {
  const type = (await fileTypeFromBuffer(bytes))?.ext
  if (type === 'xlsx' || type === 'xlsm' || type === 'zip') {
    return readWorkbookGrids(bytes)
  }
  if (type === 'cfb' || type === 'ods') {
    throw new SheetFault({ cause: 'oldExcelFormat' })
  }
  return [readCsvGrid(bytes)]
}

/** A title, subheading or footnote: one text, however many cells it was merged across. */
const noteIn = ({ cells }: GridRow) => {
  const text = cellText(cells.find(Boolean))
  return cells.every((cell) => !cell || cellText(cell) === text) ? text : undefined
}

/** A sheet in sections has a header over each. Only a row with no figure is worth the closer look. */
const repeatsHeader = ({ cells }: GridRow) => !cells.some((cell) => /^\d/.test(cellText(cell))) && isHeader(cells)

const createRowReader = (financiers: Financier[], financierId?: string) => {
  const readCell = createCellReader(financiers, financierId)
  const firstByIdentity = new Map<string, SheetRow>()

  /** The row's table, or its faults. Neither, for a row that only repeats an earlier one. */
  return ({ number, cells }: GridRow, { titles, positions }: Header, sheet: Grid['name']): { row?: SheetRow, faults: Fault[] } => {
    const at = (field: SheetField) => {
      const position = positions.get(field) ?? -1
      return { field, column: titles[position], value: cellText(cells[position]) }
    }
    const stray = cells.find((cell, position) => cell && !titles[position])
    if (stray) {
      return { faults: [{ cause: 'extraCells', value: cellText(stray) }] }
    }

    const values: Partial<Record<SheetField, CellValue>> = { financierId }
    const faults: Fault[] = []
    for (const [field, position] of positions) {
      const reading = readCell(cells[position] ?? '', field)
      if ('fault' in reading) {
        faults.push({ ...reading.fault, ...at(field) })
      } else {
        values[field] = reading.value
      }
    }
    for (const [low, high] of RATE_TABLE_RANGES) {
      if ((values[high] ?? Number.NaN) < (values[low] ?? Number.NaN)) {
        faults.push({ cause: 'belowRangeStart', ...at(high), limit: at(low).column })
      }
    }
    if (faults.length > 0) {
      return { faults }
    }

    const row = { sheet, number, terms: values as SheetRow['terms'] }
    const identity = identityOf(row.terms)
    const first = firstByIdentity.get(identity)
    if (first) {
      const differs = FIELDS.some((field) => first.terms[field] !== row.terms[field])
      return { faults: differs ? [{ cause: 'duplicateTable', limit: first.number }] : [] }
    }
    firstByIdentity.set(identity, row)
    return { row, faults }
  }
}

const readContent = (grids: Grid[], financiers: Financier[], financierId?: string) => {
  const content: SheetContent = { rows: [], faults: [], ignored: [] }
  const readRow = createRowReader(financiers, financierId)
  let hasHeader = false
  let rowCount = 0

  for (const { name, rows } of grids) {
    const start = rows.slice(0, MAX_ROWS_ABOVE_HEADER + 1).findIndex(({ cells }) => isHeader(cells))
    if (start < 0) {
      content.ignored.push(...name && rows.length > 0 ? [name] : [])
      continue
    }
    hasHeader = true
    const report = (row: GridRow, faults: Fault[]) => content.faults.push(...faults.map((fault) => ({ ...fault, sheet: name, row: row.number })))
    let header: Header | undefined

    for (const row of rows.slice(start)) {
      const note = noteIn(row)
      if (!header || repeatsHeader(row)) {
        header = readHeader(row.cells, financierId !== undefined)
        content.ignored.push(...header.ignored)
        report(row, header.faults)
      } else if (note) {
        content.ignored.push(note)
      } else if ((rowCount += 1) > MAX_SHEET_ROWS) {
        throw new SheetFault({ cause: 'tooManyRows' })
      } else if (header.faults.length === 0) {
        const reading = readRow(row, header, name)
        content.rows.push(...reading.row ? [reading.row] : [])
        report(row, reading.faults)
      }
    }
  }
  if (rowCount === 0) {
    throw new SheetFault({ cause: hasHeader ? 'noRows' : 'noHeader' })
  }
  return content
}

/** The tables in a CSV or XLSX file, or everything that is wrong with it. `financierId` says whose sheet it is. */
export const readSheet = async (bytes: Buffer, financiers: Financier[], financierId?: string): Promise<SheetContent> => {
  try {
    return readContent(await readGrids(bytes), financiers, financierId)
  } catch (error) {
    if (error instanceof SheetFault) {
      return { rows: [], faults: [error.fault], ignored: [] }
    }
    throw error
  }
}
