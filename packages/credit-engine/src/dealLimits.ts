import type { Deal, ProductType } from '@credit/types'
import { type Cents, subtractEuros, toCents } from './pricing/money'

export const MIN_PRICE = 1000
export const MAX_PRICE = 500_000
/** The least that the down payment must leave to finance. */
export const MIN_CREDIT = 500
export const MIN_TERM_MONTHS = 12
export const MAX_TERM_MONTHS = 120
export const TERM_STEP_MONTHS = 6

/** Every term that a deal may have, shortest first. */
export const TERMS: readonly number[] = Array.from(
  { length: (MAX_TERM_MONTHS - MIN_TERM_MONTHS) / TERM_STEP_MONTHS + 1 },
  (_, index) => MIN_TERM_MONTHS + index * TERM_STEP_MONTHS,
)

export const allowsBalloon = (productType: ProductType) => productType !== 'loan'

export type DealField = 'price' | 'downPayment' | 'termMonths' | 'balloon'

export interface DealProblem {
  problem: 'notANumber' | 'tooLow' | 'tooHigh' | 'offStep' | 'notAllowed'
  /** The bound or the step, in the field's own unit. 0 for `notANumber` and `notAllowed`. */
  limit: number
}

export type DealProblems = Partial<Record<DealField, DealProblem>>

const CENT = 0.01

const findProblem = (value: number, min: number, max: number, step: number): DealProblem | undefined => {
  if (!Number.isFinite(value)) {
    return { problem: 'notANumber', limit: 0 }
  }
  if (value < min) {
    return { problem: 'tooLow', limit: min }
  }
  if (value > max) {
    return { problem: 'tooHigh', limit: max }
  }
  const isOnStep = step === CENT ? toCents(value) / 100 === value : value % step === 0
  return isOnStep ? undefined : { problem: 'offStep', limit: step }
}

/**
 * What is wrong with each field; empty when the deal is within the limits. A form passes NaN for a field that it
 * cannot read yet, and a limit that hangs on a faulty field is not held against another.
 */
export const checkDeal = (deal: Omit<Deal, 'customerType'>): DealProblems => {
  const price = findProblem(deal.price, MIN_PRICE, MAX_PRICE, CENT)
  const downPayment = findProblem(deal.downPayment, 0, price ? Infinity : subtractEuros(deal.price, MIN_CREDIT), CENT)
  const termMonths = findProblem(deal.termMonths, MIN_TERM_MONTHS, MAX_TERM_MONTHS, TERM_STEP_MONTHS)
  const balloon: DealProblem | undefined = deal.balloon > 0 && !allowsBalloon(deal.productType)
    ? { problem: 'notAllowed', limit: 0 }
    : findProblem(deal.balloon, 0, price || downPayment ? Infinity : subtractEuros(deal.price, deal.downPayment), CENT)
  return { ...price && { price }, ...downPayment && { downPayment }, ...termMonths && { termMonths }, ...balloon && { balloon } }
}

const CAUSES: Record<DealProblem['problem'], (limit: number) => string> = {
  notANumber: () => 'Must be a number',
  tooLow: (limit) => `At least ${limit}`,
  tooHigh: (limit) => `At most ${limit}`,
  offStep: (limit) => `In steps of ${limit}`,
  notAllowed: () => 'Only for a balloon loan or leasing',
}

/** The cause for each field at fault, in English, for an error. */
export const describeDealProblems = (deal: Deal): Record<string, string> =>
  Object.fromEntries(Object.entries(checkDeal(deal)).map(([field, { problem, limit }]) => [field, CAUSES[problem](limit)]))

export const assertDeal = (deal: Deal) => {
  const causes = Object.entries(describeDealProblems(deal))
  if (causes.length > 0) {
    throw new RangeError(causes.map(([field, cause]) => `${field}: ${cause}`).join('; '))
  }
}

/** The most that can be put down while the rest of the deal stays within the limits. */
export const maxDownPayment = (deal: Deal): Cents => toCents(deal.price) - toCents(Math.max(MIN_CREDIT, deal.balloon))
