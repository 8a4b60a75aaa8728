import { nameKey, parseDay, parseMoney, parsePercent, type Parsed } from '@credit/rules'
import type { Financier } from '@credit/types'
import { sheetTermsSchema, type SheetField, type SheetTerms } from '@credit/types/back-office'
import { cellText, SheetFault, type Cell, type Fault } from './grid'
import { COLUMNS, FIELDS, FIND_CHOICE, type ChoiceField, type Column } from './vocabulary'

const refuse = (cause: Fault['cause'], limit?: Fault['limit']): never => {
  throw new SheetFault({ cause, limit })
}

const valueOf = <Value>(parsed: Parsed<Value>) => parsed.ok ? parsed.value : refuse(parsed.problem)

const fits = (field: SheetField, value: number) => sheetTermsSchema.shape[field].safeParse(value).success

const UNITS: Partial<Record<Column['kind'], string>> = { money: ' €', percent: '%' }

/** Holds a number to its field's schema. */
const checked = (field: SheetField, value: number) => {
  const issue = sheetTermsSchema.shape[field].safeParse(value).error?.issues[0]
  const unit = UNITS[COLUMNS[field].kind] ?? ''
  if (issue?.code === 'too_big') {
    refuse('outOfRange', `≤ ${issue.maximum}${unit}`)
  }
  if (issue?.code === 'too_small') {
    refuse(value < 0 ? 'negative' : 'outOfRange', `≥ ${issue.minimum}${unit}`)
  }
  return issue ? refuse('tooManyDecimals') : value
}

const readMonths = (cell: Cell, field: SheetField) => {
  const months = /^(\d+)([.,]00?)?\s*(m|mes|mês|meses|months?)?$/i.exec(cellText(cell))
  return months ? checked(field, Number(months[1])) : refuse('notWholeMonths')
}

const readMoney = (cell: Cell, field: SheetField) =>
  checked(field, typeof cell === 'string' || cell.isPercent ? valueOf(parseMoney(cellText(cell))) : cell.number)

const readPercent = (cell: Cell, field: SheetField) => {
  const text = cellText(cell)
  const percent = typeof cell === 'string' ? valueOf(parsePercent(text)) : cell.number
  // A bare 0,0625 is 0,0625% to a person, and 6,25% to a spreadsheet that lost its format.
  if (!text.includes('%') && percent > 0 && fits(field, Number((percent * 100).toFixed(4)))) {
    refuse('ambiguousPercent')
  }
  return checked(field, percent)
}

const MIDNIGHT = /[ T]0?0:00(:00(\.0+)?)?Z?$/

const readDay = (cell: Cell) => valueOf(parseDay(cellText(cell).replace(MIDNIGHT, '')))

const readChoice = (cell: Cell, field: SheetField) => FIND_CHOICE[field as ChoiceField](cellText(cell)) ?? refuse('unknownChoice')

const financierReader = (financiers: Financier[], sheetOwnerId?: string) => {
  const ids = new Map(financiers.map(({ id, name }) => [nameKey(name), id]))
  return (cell: Cell) => {
    const id = ids.get(nameKey(cellText(cell))) ?? refuse('unknownFinancier')
    return sheetOwnerId && id !== sheetOwnerId ? refuse('otherFinancier') : id
  }
}

export type CellValue = SheetTerms[SheetField]
export type CellReading = { value: CellValue } | { fault: Fault }

/** What people put in an optional cell to say "none". */
const NOTHING = /^([-–—]|n\/?a)?$/i

/**
 * Reads a cell as one field of a table. A sheet repeats few values over many rows, so each reading is kept.
 * `sheetOwnerId` is the financier that the whole sheet is said to be from.
 */
export const createCellReader = (financiers: Financier[], sheetOwnerId?: string) => {
  const readers: Record<Column['kind'], (cell: Cell, field: SheetField) => CellValue> = {
    financier: financierReader(financiers, sheetOwnerId),
    choice: readChoice,
    months: readMonths,
    money: readMoney,
    percent: readPercent,
    day: readDay,
  }

  const readValue = (cell: Cell, field: SheetField) => {
    const { kind, optional } = COLUMNS[field]
    if (optional && NOTHING.test(cellText(cell))) {
      return kind === 'day' ? null : undefined
    }
    return cell === '' ? refuse('empty') : readers[kind](cell, field)
  }

  const read = (cell: Cell, field: SheetField): CellReading => {
    try {
      return { value: readValue(cell, field) }
    } catch (error) {
      if (error instanceof SheetFault) {
        return error
      }
      throw error
    }
  }

  const readings = Object.fromEntries(FIELDS.map((field) => [field, new Map()])) as Record<SheetField, Map<string | number, CellReading>>
  return (cell: Cell, field: SheetField) => {
    const key = typeof cell === 'string' ? `'${cell}` : cell.isPercent ? cellText(cell) : cell.number
    let reading = readings[field].get(key)
    if (!reading) {
      reading = read(cell, field)
      readings[field].set(key, reading)
    }
    return reading
  }
}
