// The formulas as docs/calculations.md writes them, in exact fractions. It shares no code and no shortcut with the engine.

const fraction = (value) => {
  const [whole, decimals = ''] = value.toFixed(4).split('.')
  return [BigInt(whole + decimals), 10n ** BigInt(decimals.length)]
}
const plus = ([a, b], [c, d]) => [a * d + c * b, b * d]
const minus = (x, [c, d]) => plus(x, [-c, d])
const times = ([a, b], [c, d]) => [a * c, b * d]
const over = (x, [c, d]) => times(x, [d, c])
const ONE = [1n, 1n]
const percent = (value) => over(fraction(value), [100n, 1n])
const centsHalfUp = ([a, b]) => (200n * a + b) / (2n * b)
const euros = (cents) => Number(cents) / 100

const SCALE = 10n ** 40n

/** Bisection on the monthly discount factor, to 30 decimals. A true half comes out on the upper side. */
const taegTenths = (net, instalment, months, balloon) => {
  const presentValue = (factor) => {
    let value = balloon * SCALE
    for (let month = 0; month < months; month++) {
      value = (value + instalment * SCALE) * factor / SCALE
    }
    return value
  }
  let [low, high] = [0n, SCALE]
  for (let step = 0; step < 100; step++) {
    const middle = (low + high) / 2n
    if (presentValue(middle) < net * SCALE) {
      low = middle
    } else {
      high = middle
    }
  }
  const yearly = low ** 12n
  return (2000n * (SCALE ** 12n - yearly) + yearly) / (2n * yearly)
}

export const exactFigures = (deal, table, addOns) => {
  const months = BigInt(deal.termMonths)
  const credit = minus(fraction(deal.price), fraction(deal.downPayment))
  const financed = plus(credit, fraction(table.openingFee))
  const balloon = fraction(deal.balloon)
  const rate = times(over(percent(table.tanPercent), [12n, 1n]), plus(ONE, percent(table.interestDutyPercent ?? 0)))
  const [up, down] = plus(ONE, rate)
  const discount = [down ** months, up ** months]
  const payment = table.tanPercent === 0
    ? over(minus(financed, balloon), [months, 1n])
    : over(times(minus(financed, times(balloon, discount)), rate), minus(ONE, discount))

  const instalment = centsHalfUp(payment) + centsHalfUp(fraction(table.monthlyFee))
  const monthlyPayment = addOns.reduce((sum, { pricing, value }) =>
    sum + centsHalfUp(pricing === 'monthlyFixed' ? fraction(value) : times(financed, percent(value))), instalment)
  const stampDuty = centsHalfUp(times(financed, percent(table.stampDutyPercent)))
  return {
    financedAmount: euros(centsHalfUp(financed)),
    monthlyPayment: euros(monthlyPayment),
    stampDuty: euros(stampDuty),
    totalDue: euros(monthlyPayment * months + centsHalfUp(balloon) + stampDuty),
    taegPercent: Number(taegTenths(centsHalfUp(credit) - stampDuty, instalment, deal.termMonths, centsHalfUp(balloon))) / 10,
  }
}
