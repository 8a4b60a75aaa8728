import chardet from 'chardet'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import { SheetFault, type Grid } from './grid'
import { isHeader, MAX_ROWS_ABOVE_HEADER } from './header'

const DELIMITERS = [';', ',', '\t', '|']

/** Under a title and among decimal commas, counting separators misleads: the right one is the one that gives a header. */
const findDelimiter = (text: string) => DELIMITERS.find((delimiter) =>
  Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS_ABOVE_HEADER + 1 }).data.some(isHeader))

const SAMPLE_BYTES = 32 * 1024

/** Where the first accent is. Telling the encoding from a whole large file takes longer than reading it. */
const sampleOf = (bytes: Buffer) => {
  const first = bytes.findIndex((byte) => byte > 0x7f)
  return bytes.subarray(Math.max(0, first - SAMPLE_BYTES), first + SAMPLE_BYTES)
}

export const readCsvGrid = (bytes: Buffer): Grid => {
  const text = iconv.decode(bytes, chardet.detect(sampleOf(bytes)) as iconv.Encoding).replace(/\r\n?/g, '\n')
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
