import type { SheetCause, SheetField } from '@credit/types/back-office'

/** Text as it was typed, or a workbook's number with the unit that its format shows. */
export type Cell = string | { number: number, isPercent: boolean }

export interface GridRow {
  /** As a spreadsheet numbers it. */
  number: number
  cells: Cell[]
}

/** A CSV file or one worksheet, without its empty rows. */
export interface Grid {
  name: string | null
  rows: GridRow[]
}

/** What a message needs to name the cure. */
export interface FaultDetails {
  field?: SheetField
  limit?: string | number
}

/** A problem before it is put into words. */
export interface Fault extends FaultDetails {
  cause: SheetCause
  sheet?: string | null
  row?: number
  column?: string
  value?: string
}

/** Thrown where a cell, or the whole file, cannot be read. */
export class SheetFault extends Error {
  constructor(readonly fault: Fault) {
    super(fault.cause)
  }
}

export const cellText = (cell: Cell = '') => typeof cell === 'string' ? cell : `${cell.number}${cell.isPercent ? '%' : ''}`
