// The figures in whole-number arithmetic, for when doubles land too near a half to be rounded safely.
import { type Cents, SNAP } from './money'

/** Far above any TAEG that a rate table can give, and low enough for doubles to count its tenths. */
const MAX_TENTHS = 1e13

/** Not `**`, which Babel turns into `Math.pow` for a phone. */
const bigPower = (base: bigint, exponent: number): bigint => {
  if (exponent === 0) {
    return 1n
  }
  const root = bigPower(base, exponent >> 1)
  return exponent & 1 ? root * root * base : root * root
}

const bigDivideHalfUp = (dividend: bigint, divisor: bigint) => Number((2n * dividend + divisor) / (2n * divisor))

/** The largest whole number whose 12th power is at most `value`. `above` is any number at or above it. */
const bigTwelfthRoot = (value: bigint, above: bigint) => {
  let root = above
  for (;;) {
    const next = (11n * root + value / bigPower(root, 11)) / 12n
    if (next >= root) {
      return root
    }
    root = next
  }
}

/** A monthly rate as a fraction. */
export interface ExactRate {
  numerator: bigint
  denominator: bigint
}

/** TAN / 12 × (1 + duty on interest). */
export const exactMonthlyRate = (tanPercent: number, interestDutyPercent: number): ExactRate => ({
  numerator: BigInt(tanPercent * 1e4 + SNAP - SNAP) * BigInt(1e6 + interestDutyPercent * 1e4 + SNAP - SNAP),
  denominator: BigInt(12e12),
})

/** One month's charge on a balance, to the cent, half up. */
export const monthlyCharge = (balance: Cents, { numerator, denominator }: ExactRate): Cents =>
  bigDivideHalfUp(BigInt(balance) * numerator, denominator)

/** The equal payment in arrears that brings `financed` down to `balloon`, to the cent, half up. */
export const exactAnnuity = (financed: Cents, balloon: Cents, months: number, { numerator, denominator }: ExactRate): Cents => {
  if (numerator === 0n) {
    return bigDivideHalfUp(BigInt(financed - balloon), BigInt(months))
  }
  const grown = bigPower(denominator + numerator, months)
  const flat = bigPower(denominator, months)
  return bigDivideHalfUp(numerator * (BigInt(financed) * grown - BigInt(balloon) * flat), denominator * (grown - flat))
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

/** The TAEG in tenths of a percent, half up, from an estimate that is near it. */
export const exactTaegTenths = (estimate: number, net: Cents, instalment: Cents, months: number, balloon: Cents) => {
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
