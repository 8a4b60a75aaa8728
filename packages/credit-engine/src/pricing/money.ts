/** A whole number of cents. The engine takes and returns euros, and counts in these. */
export type Cents = number

/** A percentage has up to 4 decimals, so it is a whole number of millionths. */
export const MILLION = 1_000_000

export const toCents = (euros: number): Cents => Math.round(euros * 100)

export const toEuros = (cents: Cents) => cents / 100

export const toMillionths = (percent: number) => Math.round(percent * 10_000)

/** Exact for whole numbers from 0 whose doubles stay under 2^53. */
export const divideHalfUp = (dividend: number, divisor: number) => Math.floor((2 * dividend + divisor) / (2 * divisor))

/** `percent` of an amount, to the cent, half up. */
export const percentOf = (amount: Cents, percent: number): Cents => divideHalfUp(amount * toMillionths(percent), MILLION)

/** The largest amount that is within `percent` of another. */
export const mostWithin = (amount: Cents, percent: number): Cents => Math.floor(amount * toMillionths(percent) / MILLION)

/** `a − b` in euros, free of binary noise. */
export const subtractEuros = (a: number, b: number) => toEuros(toCents(a) - toCents(b))
