import { PassThrough } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { formatDay, type Language } from '@credit/rules'
import type { Financier } from '@credit/types'
import type { SheetField, SheetTerms } from '@credit/types/back-office'
import ExcelJS from 'exceljs'
import Papa from 'papaparse'
import { CHOICES, COLUMNS, FIELDS, type Column } from './vocabulary'

type Value = string | number | null
type Kind = Column['kind']

/** Rows of plain values in the order of `FIELDS`, with names in place of ids and codes. */
const toRows = (tables: SheetTerms[], financiers: Financier[], language: Language) => {
  const names = new Map(financiers.map(({ id, name }) => [id, name]))
  return tables.map((table) => {
    const named: Partial<Record<SheetField, Value>> = {
      financierId: names.get(table.financierId),
      productType: CHOICES.productType[table.productType][language][0],
      customerType: CHOICES.customerType[table.customerType][language][0],
    }
    return FIELDS.map((field) => ({ kind: COLUMNS[field].kind, value: named[field] ?? table[field] ?? null }))
  })
}

const headers = (language: Language) => FIELDS.map((field) => COLUMNS[field][language][0])

const toCsvText = (kind: Kind, value: Value, language: Language) => {
  if (typeof value === 'number') {
    return `${String(value).replace('.', language === 'pt' ? ',' : '.')}${kind === 'percent' ? '%' : ''}`
  }
  return kind === 'day' && value ? formatDay(value) : value
}

/** As Excel in that language saves it. The byte-order mark makes Excel read it as UTF-8. */
export const writeCsv = (tables: SheetTerms[], financiers: Financier[], language: Language) => {
  const rows = toRows(tables, financiers, language).map((row) => row.map(({ kind, value }) => toCsvText(kind, value, language)))
  const text = Papa.unparse([headers(language), ...rows], { delimiter: language === 'pt' ? ';' : ',', escapeFormulae: /^[=+\-@\t\r']/ })
  return Buffer.from(`\ufeff${text}\r\n`)
}

const NUMBER_FORMATS: Record<Kind, string> = {
  financier: '@',
  choice: '@',
  months: '0',
  money: '#,##0.00 "€"',
  percent: '0.00##%',
  day: 'dd/mm/yyyy',
}

const toWorkbookValue = (kind: Kind, value: Value) => {
  if (typeof value === 'number') {
    return kind === 'percent' ? Number(`${value}e-2`) : value
  }
  return kind === 'day' && value ? new Date(value) : value
}

const MIN_COLUMN_WIDTH = 14

/** Text goes in as text, which a spreadsheet never runs. */
export const writeWorkbook = async (tables: SheetTerms[], financiers: Financier[], language: Language) => {
  const stream = new PassThrough()
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true, useSharedStrings: true })
  const worksheet = workbook.addWorksheet(language === 'pt' ? 'Tabelas' : 'Rate tables', { views: [{ state: 'frozen', ySplit: 1 }] })
  const columns = FIELDS.map((field) => {
    const { kind, [language]: [header] } = COLUMNS[field]
    return { header, width: Math.max(MIN_COLUMN_WIDTH, header.length + 2), style: { numFmt: NUMBER_FORMATS[kind] } }
  })
  worksheet.columns = columns
  worksheet.getRow(1).font = { bold: true }
  for (const values of toRows(tables, financiers, language)) {
    const row = worksheet.addRow(values.map(({ kind, value }) => toWorkbookValue(kind, value)))
    // ExcelJS works a style out once for each object, and would give every cell its own.
    columns.forEach(({ style }, index) => {
      row.getCell(index + 1).style = style
    })
    row.commit()
  }
  const [bytes] = await Promise.all([buffer(stream), workbook.commit()])
  return bytes
}
