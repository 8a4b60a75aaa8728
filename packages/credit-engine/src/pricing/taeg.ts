import { growthOver } from './growth'

const { sqrt } = Math

const TOLERANCE = 1e-7
const MAX_ITERATIONS = 100

export interface CreditFlows {
  /** What the customer really receives. */
  netAmount: number
  /** Paid at the end of each month. */
  instalment: number
  termMonths: number
  /** Paid with the last instalment. */
  balloon: number
}

/**
 * The effective annual rate, as a fraction.
 *
 * Newton's method runs on the instalment that a monthly rate r would ask for, r · (net + (net − balloon) / g), and not
 * on the present value. Both have the same root, but this curve rises, bends one way only and is nearly straight, so
 * there is no second root to run to. The first guess solves its series about r = 0 as a quadratic, with the bend
 * eased for the next two terms, which is so close that one or two steps settle it.
 */
export const annualRate = (net: number, instalment: number, months: number, balloon: number) => {
  const repaid = net - balloon
  const share = repaid / months
  const excess = instalment - share
  if (excess <= 0) {
    return 0
  }
  const slope = balloon + (repaid + share) / 2
  const bend = repaid > 0 ? (repaid * months - share) / 3 : 0
  const linear = excess / slope
  const span = linear * months
  let rate = 2 * excess / (slope + sqrt(slope * slope + bend * excess / (1 + linear / 2 + span * span / 72)))

  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const growth = growthOver(rate, months)
    const sinking = repaid / growth
    const weight = net + sinking
    const step = (rate * weight - instalment) / (weight - rate * months * (sinking + sinking / growth) / (1 + rate))
    rate -= step
    if (step < TOLERANCE && step > -TOLERANCE) {
      // The growth over 2 months, then 4, then 3 × 4.
      rate *= 2 + rate
      rate *= 2 + rate
      return rate * (3 + rate * (3 + rate))
    }
  }
  throw new RangeError('The TAEG did not converge')
}

/**
 * The TAEG in percent, unrounded. It is 0 when the payments add up to no more than the net amount.
 * @throws RangeError when the flows are not a credit, or Newton's method does not converge: never a last guess.
 */
export const solveTaeg = ({ netAmount, instalment, termMonths, balloon }: CreditFlows) => {
  const isCredit = netAmount > 0 && instalment >= 0 && balloon >= 0 && instalment + balloon > 0
    && Number.isFinite(netAmount + instalment + balloon) && termMonths >= 1 && termMonths === (termMonths | 0)
  if (!isCredit) {
    throw new RangeError('A TAEG needs a net amount above 0, a whole number of months and something to repay')
  }
  return annualRate(netAmount, instalment, termMonths, balloon) * 100
}
