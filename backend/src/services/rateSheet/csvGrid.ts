import chardet from 'chardet'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import { SheetFault, type Grid } from './grid'
import { isHeader, MAX_ROWS_ABOVE_HEADER } from './header'

const DELIMITERS = [';', ',', '\t', '|']

/** Under a title and among decimal commas, counting separators misleads: the right one is the one that gives a header. */
const findDelimiter = (text: string) => DELIMITERS.find((delimiter) =>
  Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS_ABOVE_HEADER + 1 }).data.some(isHeader))

export const readCsvGrid = (bytes: Buffer): Grid => {
  const encoding = chardet.detect(bytes)
  if (!encoding || !iconv.encodingExists(encoding)) {
    throw new SheetFault({ cause: 'unknownEncoding' })
  }
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n')
  const delimiter = findDelimiter(text)
  if (!delimiter) {
    throw new SheetFault({ cause: 'noHeader' })
  }
  const { data, errors: [error] } = Papa.parse<string[]>(text, { delimiter, newline: '\n', transform: (cell) => cell.trim() })
  if (error) {
    throw new SheetFault({ cause: 'brokenQuotes', row: (error.row ?? 0) + 1 })
  }
  return { name: null, rows: data.flatMap((cells, index) => cells.some(Boolean) ? [{ number: index + 1, cells }] : []) }
}
