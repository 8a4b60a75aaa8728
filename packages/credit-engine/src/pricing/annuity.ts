import { bigDivideHalfUp, bigPower } from './bigMath'
import { growthOver } from './growth'
import { type Cents, SNAP } from './money'

/** A monthly rate is a whole number of these parts: 12 months × the millionths of the TAN × those of the duty. */
const RATE_PARTS = 12e12

/** Doubles are off by under 1e-7 of a cent here, so they are trusted to round until a millionth short of a half. */
const TRUSTED = 0.499999

/** TAN / 12 × (1 + duty on interest), exactly, in `RATE_PARTS`. */
export const monthlyRateParts = (tanPercent: number, interestDutyPercent: number) =>
  (tanPercent * 1e4 + SNAP - SNAP) * (1e6 + interestDutyPercent * 1e4 + SNAP - SNAP)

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
    return Math.floor((2 * (financed - balloon) + months) / (2 * months))
  }
  const rate = rateParts / RATE_PARTS
  const payment = rate * (financed + (financed - balloon) / growthOver(rate, months))
  const rounded = payment + SNAP - SNAP
  const error = payment - rounded
  return error > TRUSTED || error < -TRUSTED ? exactAnnuity(financed, balloon, months, rateParts) : rounded
}
