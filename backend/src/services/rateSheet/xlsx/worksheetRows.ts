import { SheetFault, type Cell, type GridRow } from '../grid'
import type { NumberReader } from './numbers'
import { unescapeText, walkXml, type Attributes } from './xml'

/** Far more than the most rows allowed have. A few bytes can name a merge, or a distant column, that spans billions. */
const MAX_CELLS = 4_000_000

/** What the cells of a workbook refer to. */
export interface SharedParts {
  strings: string[]
  readerOfStyle: (style?: string) => NumberReader
}

/** Joins the runs of a text, without the pronunciation guides that may follow them. */
const createTextCollector = () => {
  let collected = ''
  let beforeGuide = ''
  return {
    open: (name: string) => {
      beforeGuide = name === 'rPh' ? collected : beforeGuide
    },
    close: (name: string, text: string) => {
      collected = name === 'rPh' ? beforeGuide : collected + (name === 't' ? text : '')
    },
    take: () => {
      const whole = unescapeText(collected).trim()
      collected = ''
      return whole
    },
  }
}

export const readSharedStrings = (xml: string) => {
  const strings: string[] = []
  const { open, close, take } = createTextCollector()
  walkXml(xml, { open, close: (name, text) => name === 'si' ? strings.push(take()) : close(name, text) })
  return strings
}

const LETTER_A = 'A'.charCodeAt(0)

/** Counted from 0, in an address such as `AB12`. */
const columnOf = (address: string) => {
  let column = 0
  for (let at = 0; address.charCodeAt(at) >= LETTER_A; at++) {
    column = column * 26 + address.charCodeAt(at) - LETTER_A + 1
  }
  return column - 1
}

const rowOf = (address: string) => Number(address.replace(/^\D+/, ''))

const readValue = (stored: string, { t: type = 'n', s: style }: Attributes, { strings, readerOfStyle }: SharedParts): Cell => {
  switch (type) {
    case 'n': return readerOfStyle(style)(stored)
    case 's': return strings[Number(stored)] ?? `#${stored}`
    case 'b': return String(stored !== '0')
    case 'd': return stored.slice(0, 10)
    default: return unescapeText(stored).trim()
  }
}

/** The rows of one workbook's worksheets, a call for each. A merged cell's value is in every cell that it spans. */
export const createWorksheetReader = (shared: SharedParts) => {
  let cellCount = 0
  const countCells = (more: number) => {
    cellCount += more
    if (!(cellCount <= MAX_CELLS)) {
      throw new SheetFault({ cause: 'tooManyRows' })
    }
  }

  return (xml: string): GridRow[] => {
    const rows = new Map<number, Cell[]>()
    const put = (row: number, column: number, cell: Cell) => {
      const cells = rows.get(row) ?? []
      if (cells.length === 0) {
        rows.set(row, cells)
      }
      countCells(Math.max(1, column + 1 - cells.length))
      while (cells.length < column) {
        cells.push('')
      }
      cells[column] = cell
    }

    const merge = (range = '') => {
      const [first = '', last = first] = range.split(':')
      const [top, bottom, left, right] = [rowOf(first), rowOf(last), columnOf(first), columnOf(last)]
      const cell = rows.get(top)?.[left] ?? ''
      for (let row = top; row <= bottom && left <= right; row++) {
        for (let column = left; column <= right; column++) {
          put(row, column, cell)
        }
      }
    }

    const inlineText = createTextCollector()
    let row = 0
    let column = -1
    let attributes: Attributes = {}
    let value: Cell = ''

    walkXml(xml, {
      open: (name, attributesOf) => {
        if (name === 'c') {
          attributes = attributesOf()
          column = attributes.r ? columnOf(attributes.r) : column + 1
          value = ''
        } else if (name === 'row') {
          row = Number(attributesOf().r ?? row + 1)
          column = -1
        } else if (name === 'mergeCell') {
          merge(attributesOf().ref)
        } else {
          inlineText.open(name)
        }
      },
      close: (name, text) => {
        if (name === 'c') {
          if (value !== '') {
            put(row, column, value)
          }
        } else if (name === 'v') {
          value = text || attributes.t === 'str' ? readValue(text, attributes, shared) : value
        } else if (name === 'f') {
          // Unless its result follows: a formula that was never calculated must not pass for an empty cell.
          value = `=${text}`
        } else if (name === 'is') {
          value = inlineText.take()
        } else {
          inlineText.close(name, text)
        }
      },
    })
    return [...rows].flatMap(([number, cells]) => cells.some(Boolean) ? [{ number, cells }] : []).sort((a, b) => a.number - b.number)
  }
}
