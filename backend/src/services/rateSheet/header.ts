import type { SheetField } from '@credit/types/back-office'
import { cellText, type Cell, type Fault } from './grid'
import { COLUMNS, FIELDS, findField, isRemarksHeader } from './vocabulary'

/** How many rows of titles and notes may stand above the header. */
export const MAX_ROWS_ABOVE_HEADER = 50

/** Fewer known names than this can be a title's words. */
const MIN_HEADER_FIELDS = 3

/** Whether a row names the columns. */
export const isHeader = (cells: Cell[]) => new Set(cells.flatMap((cell) => findField(cellText(cell)) ?? [])).size >= MIN_HEADER_FIELDS

export interface Header {
  titles: string[]
  /** Where each field stands. */
  positions: Map<SheetField, number>
  ignored: string[]
  faults: Fault[]
}

export const readHeader = (cells: Cell[], knowsFinancier: boolean): Header => {
  const titles = cells.map((cell) => cellText(cell))
  const positions = new Map<SheetField, number>()
  const faults: Fault[] = []
  const ignored: string[] = []

  titles.forEach((title, position) => {
    const field = findField(title)
    if (!field) {
      ignored.push(...title ? [title] : [])
    } else if (positions.has(field)) {
      faults.push({ cause: 'duplicateColumn', column: title, field })
    } else {
      positions.set(field, position)
    }
  })

  const absent = FIELDS.filter((field) => !positions.has(field) && !(field === 'financierId' && knowsFinancier))
  faults.push(...absent.filter((field) => !COLUMNS[field].optional).map((field): Fault => ({ cause: 'missingColumn', field })))

  // An unknown header may be an absent column under another name, and passing over that one would misprice.
  if (absent.length > 0) {
    faults.push(...ignored.filter((title) => !isRemarksHeader(title)).map((column): Fault => ({ cause: 'unknownColumn', column })))
  }
  return { titles, positions, ignored, faults }
}
