import { addDays } from '@credit/rules'
import type { Day } from '@credit/types'
import type { Cell } from '../grid'
import { listElements } from './xml'

const DAY_MS = 86_400_000

/** What a workbook counts its days from. Older Macs saved with the second. */
const DAY_ZERO = { usual: '1899-12-30', from1904: '1904-01-01' }

export const toSerialDay = (day: Day) => (Date.parse(day) - Date.parse(DAY_ZERO.usual)) / DAY_MS

/** That of 31 December 9999, after which a spreadsheet shows no date. */
const LAST_SERIAL_DAY = 2_958_465

/** The formats that a workbook names by number alone. */
const BUILT_IN_PERCENTS = [9, 10]
const BUILT_IN_DATES = [14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47]

const meaningOf = (id: number, code?: string) => {
  if (code === undefined) {
    return { isPercent: BUILT_IN_PERCENTS.includes(id), isDate: BUILT_IN_DATES.includes(id) }
  }
  // What is quoted, escaped or in brackets is shown as it stands: `0.00"%"` does not multiply by 100.
  const signs = code.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '')
  return { isPercent: signs.includes('%'), isDate: /[ymdhMsb]/.test(signs) }
}

/** Fewer than a double holds, which drops the noise of 0.0625 × 100 and of formulas. */
const SIGNIFICANT_DIGITS = 13

export type NumberReader = (stored: string) => Cell

/** For each of a workbook's cell styles, what reads a stored number as that style shows it. */
export const createNumberReaders = (stylesXml: string, countsFrom1904: boolean) => {
  const codes = new Map(listElements(stylesXml, 'numFmts', 'numFmt').map(({ numFmtId, formatCode }) => [Number(numFmtId), formatCode]))

  const readerOf = (formatId: number): NumberReader => {
    const { isPercent, isDate } = meaningOf(formatId, codes.get(formatId))
    const read = (value: number): Cell => isDate && Math.abs(value) <= LAST_SERIAL_DAY
      ? addDays(countsFrom1904 ? DAY_ZERO.from1904 : DAY_ZERO.usual, Math.round(value * DAY_MS) / DAY_MS)
      : { number: Number((isPercent ? value * 100 : value).toPrecision(SIGNIFICANT_DIGITS)), isPercent }

    // A sheet repeats few values over many rows.
    const readings = new Map<string, Cell>()
    return (stored) => {
      let cell = readings.get(stored)
      if (cell === undefined) {
        cell = read(Number(stored))
        readings.set(stored, cell)
      }
      return cell
    }
  }

  const readers = listElements(stylesXml, 'cellXfs', 'xf').map(({ numFmtId = 0 }) => readerOf(Number(numFmtId)))
  const plain = readerOf(0)
  return (style = '0') => readers[Number(style)] ?? plain
}
