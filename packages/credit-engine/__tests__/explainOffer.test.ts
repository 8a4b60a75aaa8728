import { compareOffers, explainOffer } from '../src'
import { anyAddOns, anyDeal, anyTable, assertAlways, cents } from './support/arbitraries'
import { makeBook, makeDeal, TODAY } from './support/builders'

const explain = (deal, table, addOns = []) => {
  const [offer] = compareOffers(deal, makeBook([table], addOns), { on: TODAY, addOnIds: addOns.map((addOn) => addOn.id) })
  return { offer, ...explainOffer(deal, offer) }
}

const sum = (amounts) => amounts.reduce((total, amount) => total + cents(amount), 0)

test('€20,000 at 0% over 60 months has −€0.20 of rounding in its last row, and no interest', () => {
  const { breakdown, schedule } = explain(makeDeal(), { tanPercent: 0 })
  expect(breakdown).toMatchObject({ capital: 20000, interest: 0, rounding: -0.2 })
  expect(schedule.filter((row) => row.rounding !== 0)).toMatchObject([{ month: 60, payment: 333.33, capital: 333.53, rounding: -0.2, balance: 0 }])
})

test('the first month of €20,000 at 6% with the 4% duty is €100 of interest and €4 of duty', () => {
  expect(explain(makeDeal(), { interestDutyPercent: 4, monthlyFee: 2 }).schedule[0]).toEqual({
    month: 1, payment: 390.89, capital: 284.89, interest: 100, interestDuty: 4, fees: 2, addOns: 0, charges: 6, rounding: 0, balance: 19715.11,
  })
})

test('every row, every column and the breakdown add up to the cent', () => {
  assertAlways(600, anyDeal, anyTable, anyAddOns, (deal, table, addOns) => {
    const { offer, breakdown, schedule } = explain(deal, table, addOns)
    const column = (name) => sum(schedule.map((row) => row[name]))

    expect(schedule).toHaveLength(deal.termMonths)
    expect(schedule.filter(({ month, payment, balance, rounding, charges, ...parts }) =>
      sum([...Object.values(parts), rounding]) !== cents(payment)
      || sum([parts.interestDuty, parts.fees, parts.addOns]) !== cents(charges)
      || Math.min(...Object.values(parts)) < 0
      || cents(balance) !== cents(schedule[month - 2]?.balance ?? offer.financedAmount) - cents(parts.capital))).toEqual([])
    expect(schedule.at(-1).balance).toBe(deal.balloon)
    expect(column('payment') + sum([deal.balloon, offer.stampDuty])).toBe(cents(offer.totalDue))

    expect(sum(Object.values(breakdown))).toBe(cents(offer.totalDue))
    expect(sum([breakdown.capital, breakdown.balloon, deal.downPayment])).toBe(cents(deal.price))
    expect([breakdown.interest, breakdown.interestDuty, breakdown.monthlyFees, breakdown.addOns, breakdown.rounding].map(cents))
      .toEqual(['interest', 'interestDuty', 'fees', 'addOns', 'rounding'].map(column))
  })
})

test('the worked example of docs/calculations.md', () => {
  const { offer, breakdown, schedule } = explain(
    makeDeal({ price: 32000, downPayment: 6400, termMonths: 48, balloon: 11200, productType: 'balloon' }),
    { productType: 'balloon', tanPercent: 5.25, interestDutyPercent: 4, openingFee: 300, monthlyFee: 3, stampDutyPercent: 1.76 },
    [{ id: 'life', pricing: 'percentOfFinanced', value: 0.055 }],
  )
  expect(offer).toMatchObject({ instalment: 395.56, monthlyPayment: 409.81, stampDuty: 455.84, totalDue: 31326.72, taegPercent: 7 })
  expect(breakdown).toMatchObject({ capital: 14400, interest: 3983.65, interestDuty: 159.38, addOns: 684, rounding: -0.15 })
  expect(schedule[47]).toMatchObject({ capital: 340.2, interest: 50.49, interestDuty: 2.02, balance: 11200 })
})
