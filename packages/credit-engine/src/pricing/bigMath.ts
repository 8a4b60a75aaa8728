/** Not `**`, which Babel turns into `Math.pow` for a phone. */
export const bigPower = (base: bigint, exponent: number): bigint => {
  if (exponent === 0) {
    return 1n
  }
  const root = bigPower(base, exponent >> 1)
  return exponent & 1 ? root * root * base : root * root
}

export const bigDivideHalfUp = (dividend: bigint, divisor: bigint) => Number((2n * dividend + divisor) / (2n * divisor))

/** The largest whole number whose 12th power is at most `value`. `above` is any number at or above it. */
export const bigTwelfthRoot = (value: bigint, above: bigint) => {
  let root = above
  for (;;) {
    const next = (11n * root + value / bigPower(root, 11)) / 12n
    if (next >= root) {
      return root
    }
    root = next
  }
}
