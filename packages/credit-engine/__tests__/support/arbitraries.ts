import fc from 'fast-check'
import { TERMS } from '../../src'
import { makeAddOn, makeBook, makeDeal, makeTable } from './builders'

export const cents = (euros) => Math.round(euros * 100)

export const assertAlways = (numRuns, ...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns })

export const euros = (min, max) => fc.integer({ min: cents(min), max: cents(max) }).map((amount) => amount / 100)

const percent = (max) => fc.integer({ min: 0, max: max * 10_000 }).map((parts) => parts / 10_000)

const orZero = (arbitrary) => fc.oneof({ arbitrary: fc.constant(0), weight: 1 }, { arbitrary, weight: 3 })

export const dealsUpTo = (maxPrice) => euros(1000, maxPrice).chain((price) => orZero(euros(0, price - 500)).chain((downPayment) =>
  fc.tuple(fc.constantFrom(...TERMS), orZero(euros(0, price - downPayment))).map(([termMonths, balloon]) =>
    makeDeal({ price, downPayment, termMonths, balloon, productType: 'balloon' }))))

export const anyDeal = fc.oneof(dealsUpTo(60_000), dealsUpTo(500_000))

/** Out to the bounds that the table schema allows. */
export const anyTable = fc.record({
  tanPercent: orZero(fc.oneof(percent(15), percent(50))),
  openingFee: orZero(euros(0, 5000)),
  monthlyFee: orZero(euros(0, 100)),
  stampDutyPercent: orZero(percent(5)),
  interestDutyPercent: orZero(percent(25)),
}).map((rates) => makeTable({ ...rates, productType: 'balloon', maxFinancedPercent: 1000 }))

export const anyAddOn = fc.oneof(
  euros(0, 200).map((value) => makeAddOn({ value })),
  percent(1).map((value) => makeAddOn({ id: 'life', pricing: 'percentOfFinanced', value })),
)

export const anyAddOns = fc.uniqueArray(anyAddOn, { selector: (addOn) => addOn.id })

/** Bands that overlap, leave gaps, tie on precedence and trade a fee or a duty against the rate, on prices near €1,200. */
const tangledTable = fc.record({
  productType: fc.constant('balloon'),
  customerType: fc.constantFrom('any', 'any', 'any', 'private'),
  validFrom: fc.constantFrom('2027-01-01', '2027-01-01', '2027-01-01', '2027-02-01'),
  minTermMonths: fc.constantFrom(12, 12, 12, 25, 50),
  maxTermMonths: fc.constantFrom(120, 120, 120, 83, 53),
  minAmount: orZero(euros(500, 900)),
  maxAmount: fc.oneof(fc.constant(5000), euros(700, 1300)),
  maxFinancedPercent: fc.constantFrom(200, 100, 80, 66.6667),
  maxBalloonPercent: fc.constantFrom(100, 100, 35, 12.3456),
  tanPercent: fc.constantFrom(0, 5, 5.5, 6, 6.01, 7, 19),
  openingFee: fc.constantFrom(0, 0, 10, 25.5),
  monthlyFee: fc.constantFrom(0, 0, 0.25),
  stampDutyPercent: fc.constantFrom(0, 1.76, 5),
})

export const tangledBook = fc.array(tangledTable, { minLength: 1, maxLength: 6 })
  .map((tables) => makeBook(tables, [{ pricing: 'percentOfFinanced', value: 0.5 }]))
