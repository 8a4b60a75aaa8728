import { bigPower, bigTwelfthRoot } from './bigMath'
import { growthOver } from './growth'
import { type Cents, SNAP } from './money'

const { sqrt } = Math

const TOLERANCE = 1e-7
const MAX_ITERATIONS = 100

/** The share of 1 + TAEG by which Newton's answer may be off, with a wide margin. */
const DOUBT = 1e-9

/** Far above any TAEG that a rate table can give, and low enough for doubles to count its tenths. */
const MAX_TENTHS = 1e13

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
const annualRate = (net: number, instalment: number, months: number, balloon: number) => {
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
 * Whether the TAEG is at least `tenths` + ½ tenths of a percent: whether the payments, discounted at that rate, are
 * still worth the net amount. The monthly factor is irrational, so it is cut to 128 bits, downward, which rounds a
 * true half up.
 */
const reachesHalfAbove = (tenths: number, net: Cents, instalment: Cents, months: number, balloon: Cents) => {
  const one = bigPower(2n, 128)
  const yearly = 2001n + 2n * BigInt(tenths)
  const monthly = bigTwelfthRoot(yearly * bigPower(one, 12) / 2000n, yearly * one / 2000n + 1n)
  const grown = bigPower(monthly, months)
  const flat = bigPower(one, months)
  return BigInt(instalment) * (grown - flat) * one >= (BigInt(net) * grown - BigInt(balloon) * flat) * (monthly - one)
}

const exactTenths = (estimate: number, net: Cents, instalment: Cents, months: number, balloon: Cents) => {
  if (estimate > MAX_TENTHS) {
    throw new RangeError('The TAEG is too large to state')
  }
  let tenths = estimate
  while (reachesHalfAbove(tenths, net, instalment, months, balloon)) {
    tenths++
  }
  while (tenths > 0 && !reachesHalfAbove(tenths - 1, net, instalment, months, balloon)) {
    tenths--
  }
  return tenths
}

/** The TAEG in percent, to 1 decimal, rounded half up on its exact value. */
export const roundedTaeg = (net: Cents, instalment: Cents, months: number, balloon: Cents) => {
  const tenths = annualRate(net, instalment, months, balloon) * 1000
  const rounded = tenths + SNAP - SNAP
  const error = tenths - rounded
  const trusted = 0.5 - (1000 + tenths) * DOUBT
  return (error > trusted || error < -trusted ? exactTenths(rounded, net, instalment, months, balloon) : rounded) / 10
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
