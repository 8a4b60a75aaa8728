import type { Day, Instant } from '@credit/types'
import { lisbonDateTime } from './calendar'

export const LANGUAGES = ['pt', 'en'] as const
export type Language = typeof LANGUAGES[number]

export const LOCALES: Record<Language, string> = { pt: 'pt-PT', en: 'en-IE' }

/** Making a formatter costs far more than using one. */
const numberFormat = (options: Intl.NumberFormatOptions) => {
  const made: Partial<Record<Language, Intl.NumberFormat>> = {}
  return (value: number, language: Language) => {
    made[language] ??= new Intl.NumberFormat(LOCALES[language], options)
    // Adding zero turns -0 into 0.
    return made[language].format(value + 0)
  }
}

const decimals = (least: number, most: number) => ({ minimumFractionDigits: least, maximumFractionDigits: most })

const wholeNumber = numberFormat(decimals(0, 0))
const twoDecimals = numberFormat(decimals(2, 2))
const upToOneDecimal = numberFormat(decimals(0, 1))
const wholeEuros = numberFormat({ style: 'currency', currency: 'EUR', ...decimals(0, 0) })
const percentFormats = [0, 1, 2].map((least) => numberFormat(decimals(least, 4)))

/** `386,66 €` or `€386.66`, always with cents. */
export const formatMoney = numberFormat({ style: 'currency', currency: 'EUR' })

/** As `formatMoney`, but whole euros show no cents. For prices and limits, not for payments. */
export const formatShortMoney = (euros: number, language: Language) =>
  (Number.isInteger(euros) ? wholeEuros : formatMoney)(euros, language)

/** Euros without the sign, as a field shows them. `parseMoney` reads it back. */
export const formatAmount = (euros: number, language: Language) =>
  (Number.isInteger(euros) ? wholeNumber : twoDecimals)(euros, language)

/** Euros without the sign and always with cents, for a column of a table. */
export const formatAmountWithCents = twoDecimals

/** With all its decimals, and at least `leastDecimals`: 2 for a TAN, 1 for a TAEG. */
export const formatPercent = (percent: number, language: Language, leastDecimals: 0 | 1 | 2 = 0) =>
  `${percentFormats[leastDecimals]?.(percent, language)}%`

/** `31/01/1990`, in both languages. `parseDay` reads it back. */
export const formatDay = (day: Day) => day.split('-').reverse().join('/')

/** `31/01/2027 14:05`, on Lisbon's clock. */
export const formatInstant = (moment: Date | Instant) => {
  const dateTime = lisbonDateTime(moment)
  return `${formatDay(dateTime.slice(0, 10))} ${dateTime.slice(11)}`
}

const KILOBYTE = 1024
const MEGABYTE = 1024 * KILOBYTE

/** Rounded up, so that a file just over a limit never reads as the limit itself. */
export const formatFileSize = (bytes: number, language: Language) => bytes < MEGABYTE
  ? `${Math.ceil(bytes / KILOBYTE)} KB`
  : `${upToOneDecimal(Math.ceil(bytes * 10 / MEGABYTE) / 10, language)} MB`
