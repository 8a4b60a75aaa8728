import { bigDivideHalfUp, bigPower } from './bigMath'
import { growthOver } from './growth'
import { type Cents, divideHalfUp, MILLION, toMillionths } from './money'

/** A monthly rate is a whole number of these parts: 12 months × the millionths of the TAN × those of the duty. */
const RATE_PARTS = 12 * MILLION * MILLION

/** Doubles are off by under 1e-7 of a cent here. Nearer a half than this, they cannot be trusted to round. */
const DOUBT = 1e-6

/** TAN / 12 × (1 + duty on interest), exactly, in `RATE_PARTS`. */
export const monthlyRateParts = (tanPercent: number, interestDutyPercent: number) =>
  toMillionths(tanPercent) * (MILLION + toMillionths(interestDutyPercent))

/** One month's charge on a balance, to the cent, half up. */
export const monthlyCharge = (balance: Cents, rateParts: number): Cents =>
  bigDivideHalfUp(BigInt(balance) * BigInt(rateParts), BigInt(RATE_PARTS))

const exactAnnuity = (financed: Cents, balloon: Cents, months: number, rateParts: number): Cents => {
  const rate = BigInt(rateParts)
  const one = BigInt(RATE_PARTS)
  const grown = bigPower(one + rate, months)
  const flat = bigPower(one, months)
  return bigDivideHalfUp(rate * (BigInt(financed) * grown - BigInt(balloon) * flat), one * (grown - flat))
}

/**
 * The equal payment in arrears that brings `financed` down to `balloon`, rounded half up on its exact value.
 * With g = (1 + i)^n − 1, (F − B(1 + i)^−n) · i / (1 − (1 + i)^−n) is i · (F + (F − B) / g).
 */
export const annuity = (financed: Cents, balloon: Cents, months: number, rateParts: number): Cents => {
  if (rateParts === 0) {
    return divideHalfUp(financed - balloon, months)
  }
  const rate = rateParts / RATE_PARTS
  const payment = rate * (financed + (financed - balloon) / growthOver(rate, months))
  const rounded = Math.round(payment)
  const error = payment - rounded
  return error > 0.5 - DOUBT || error < DOUBT - 0.5 ? exactAnnuity(financed, balloon, months, rateParts) : rounded
}
