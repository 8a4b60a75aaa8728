import { daySchema, MAX_EUROS, type Day, type TypedProblem } from '@credit/types'

export type Parsed<Value> = { ok: true, value: Value } | { ok: false, problem: TypedProblem }

const accept = <Value>(value: Value): Parsed<Value> => ({ ok: true, value })
const refuse = (problem: TypedProblem): Parsed<never> => ({ ok: false, problem })

/** Longer text is no amount or date, and is refused before any pattern reads it. */
const MAX_TYPED_LENGTH = 40

const EURO_SIGN = /^(€|eur)|(€|euros?|eur)$/i
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/
/** Groups of three behind one kind of separator, then decimals behind another. */
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/

const withoutUnit = (text: string, unit: RegExp) => text.trim().replace(unit, '').trim().replace(/\s/g, ' ')

const findNonNumber = (text: string): TypedProblem | null => {
  if (text === '') {
    return 'empty'
  }
  if (text.length > MAX_TYPED_LENGTH) {
    return 'notANumber'
  }
  if (/^[-−–]\s*[€\d]/.test(text)) {
    return 'negative'
  }
  return /^[\d., ]+$/.test(text) && /\d/.test(text) ? null : 'notANumber'
}

const toNumber = (whole = '', decimals = '') => Number(`0${whole.replace(/\D/g, '')}.${decimals}0`)

/**
 * Euros in Portuguese or English form. Money has at most 2 decimals, so a separator before exactly
 * three digits groups thousands: `20.000` and `20,000` are the same.
 */
export const parseMoney = (typed: string): Parsed<number> => {
  const text = withoutUnit(typed, EURO_SIGN)
  const problem = findNonNumber(text)
  if (problem) {
    return refuse(problem)
  }
  const grouped = GROUPED.exec(text)
  const parts = grouped ? [grouped[1], grouped[3]] : UNGROUPED.exec(text)?.slice(1)
  if (!parts) {
    return refuse('misplacedSeparator')
  }
  const [whole, decimals = ''] = parts
  if (decimals.length > 2) {
    return refuse('tooManyDecimals')
  }
  const euros = toNumber(whole, decimals)
  return euros > MAX_EUROS ? refuse('tooLarge') : accept(euros)
}

/** A percentage of up to 4 decimals. A comma or a dot is always the decimal mark. */
export const parsePercent = (typed: string): Parsed<number> => {
  const text = withoutUnit(typed, /%$/)
  const problem = findNonNumber(text)
  if (problem) {
    return refuse(problem)
  }
  const parts = UNGROUPED.exec(text)
  if (!parts) {
    return refuse('misplacedSeparator')
  }
  const [, whole, decimals = ''] = parts
  return /^\d{4,}[1-9]/.test(decimals) ? refuse('tooManyDecimals') : accept(toNumber(whole, decimals))
}

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/
const DAY_FIRST = /^(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d{4}|\d\d)$/
/** For a number pad that has no separator. */
const DIGITS_ONLY = /^(\d\d)(\d\d)(\d{4})$/
const EARLIEST_YEAR = 1900

/** A date with the day first, in either language, or with a four-digit year first. */
export const parseDay = (typed: string): Parsed<Day> => {
  const text = typed.trim()
  if (text === '') {
    return refuse('empty')
  }
  const parts = YEAR_FIRST.exec(text)?.slice(1) ?? (DAY_FIRST.exec(text) ?? DIGITS_ONLY.exec(text))?.slice(1).reverse()
  if (!parts) {
    return refuse('notADate')
  }
  const [year = '', month = '', dayOfMonth = ''] = parts
  if (year.length < 4) {
    return refuse('shortYear')
  }
  const day = `${year}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`
  return Number(year) >= EARLIEST_YEAR && daySchema.safeParse(day).success ? accept(day) : refuse('noSuchDay')
}
