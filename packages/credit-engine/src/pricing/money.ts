/** A whole number of cents. The engine takes and returns euros, and counts in these. A percentage is whole in millionths. */
export type Cents = number

/**
 * `x + SNAP - SNAP` is the whole number nearest to x, since doubles of this size (1.5 × 2^52) have no fraction. Code that
 * runs for every table writes it in place of `Math.round`: a phone interprets JavaScript, and there a call costs as
 * much as ten sums. It takes a half to the even side, so it is used only where no half can occur or one is checked for.
 */
export const SNAP = 6755399441055744

export const toCents = (euros: number): Cents => Math.round(euros * 100)

export const toEuros = (cents: Cents) => cents / 100

/** `percent` of an amount, to the cent, half up: half a millionth of a cent tips an exact half, and nothing else. */
export const percentOf = (amount: Cents, percent: number): Cents => (amount * (percent * 1e4 + SNAP - SNAP) + 0.5) / 1e6 + SNAP - SNAP

/** The largest amount that is within `percent` of another. */
export const mostWithin = (amount: Cents, percent: number): Cents => Math.floor(amount * (percent * 1e4 + SNAP - SNAP) / 1e6)

/** `a − b` in euros, free of binary noise. */
export const subtractEuros = (a: number, b: number) => toEuros(toCents(a) - toCents(b))
