import { formatDay, type Language } from '@credit/rules'
import type { Financier } from '@credit/types'
import type { SheetField, SheetTerms } from '@credit/types/back-office'
import Papa from 'papaparse'
import { CHOICES, COLUMNS, FIELDS, type Column } from './vocabulary'
import { toSerialDay } from './xlsx/numbers'
import { packWorkbook } from './xlsx/packWorkbook'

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
  return kind === 'day' && value ? toSerialDay(value) : value
}

const MIN_COLUMN_WIDTH = 14

export const writeWorkbook = (tables: SheetTerms[], financiers: Financier[], language: Language) => {
  const columns = FIELDS.map((field) => {
    const { kind, [language]: [header] } = COLUMNS[field]
    return { header, width: Math.max(MIN_COLUMN_WIDTH, header.length + 2), numberFormat: NUMBER_FORMATS[kind] }
  })
  const rows = toRows(tables, financiers, language).map((row) => row.map(({ kind, value }) => toWorkbookValue(kind, value)))
  return packWorkbook(language === 'pt' ? 'Tabelas' : 'Rate tables', columns, rows)
}
