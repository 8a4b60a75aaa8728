import { formatDay, isWithdrawn } from '@credit/rules'
import type { Day, RateTable } from '@credit/types'
import type { SheetField, SheetTerms } from '@credit/types/back-office'
import type { Locale } from '@/lang/i18n'

export type TermField = Exclude<SheetField, 'financierId'>

/** What each of a table's terms holds, in the order in which they are listed. */
export const TERM_KINDS = {
  productType: 'product',
  customerType: 'customer',
  validFrom: 'day',
  validTo: 'day',
  minTermMonths: 'months',
  maxTermMonths: 'months',
  minAmount: 'money',
  maxAmount: 'money',
  maxFinancedPercent: 'percent',
  maxBalloonPercent: 'percent',
  tanPercent: 'percent',
  openingFee: 'money',
  monthlyFee: 'money',
  stampDutyPercent: 'percent',
  interestDutyPercent: 'percent',
  commissionPercent: 'percent',
} as const satisfies Record<TermField, string>

export const TERM_FIELDS = Object.keys(TERM_KINDS) as TermField[]

type TermValue = string | number | null | undefined

export const termText = (field: TermField, value: TermValue, { t, shortMoney, percent }: Locale) => {
  if (value === null || value === undefined) {
    return '—'
  }
  switch (TERM_KINDS[field]) {
    case 'product':
      return t(`PRODUCT.${value as RateTable['productType']}`)
    case 'customer':
      return t(`CUSTOMER_TYPE.${value as RateTable['customerType']}`)
    case 'day':
      return formatDay(String(value))
    case 'months':
      return t('MONTHS', { count: Number(value) })
    case 'money':
      return shortMoney(Number(value))
    case 'percent':
      return percent(Number(value), field === 'tanPercent' ? 2 : 0)
  }
}

/** One line for each term that `previous` holds with another value. */
export const describeChanges = (previous: Partial<Record<TermField, TermValue>>, terms: SheetTerms, locale: Locale) => TERM_FIELDS
  .filter((field) => field in previous && (previous[field] ?? null) !== (terms[field] ?? null))
  .map((field) => `${locale.t(`TABLE_FIELD.${field}`)}: ${termText(field, previous[field], locale)} → ${termText(field, terms[field], locale)}`)

export const describeKind = (table: SheetTerms, { t }: Locale) => `${t(`PRODUCT.${table.productType}`)} · ${t(`CUSTOMER_TYPE.${table.customerType}`)}`

export const describeTerms = (table: SheetTerms, { t }: Locale) => t('MONTH_RANGE', { min: table.minTermMonths, max: table.maxTermMonths })

export const describeAmounts = (table: SheetTerms, { shortMoney }: Locale) => `${shortMoney(table.minAmount)} – ${shortMoney(table.maxAmount)}`

export const describeDays = ({ validFrom, validTo }: SheetTerms, { t }: Locale) =>
  validTo ? `${formatDay(validFrom)} – ${formatDay(validTo)}` : t('SINCE', { day: formatDay(validFrom) })

/** All that tells a table from its financier's others. */
export const describeTable = (table: SheetTerms, locale: Locale) =>
  [describeKind, describeTerms, describeAmounts, describeDays].map((describe) => describe(table, locale)).join(' · ')

export const tableStateOn = (table: SheetTerms, today: Day) => {
  if (isWithdrawn(table) || (table.validTo ?? today) < today) {
    return 'ended'
  }
  return table.validFrom > today ? 'upcoming' : 'inForce'
}
