import { TERMS } from '../../src'
import { makeAddOn, makeBook, makeDeal, makeTable } from './builders'

/** The Lehmer generator: whole numbers only, so every JavaScript engine draws the same sequence. */
const seededDraws = (seed) => {
  let state = seed
  const between = (min, max) => {
    state = state * 48271 % 2147483647
    return min + state % (max - min + 1)
  }
  return { between, oneOf: (values) => values[between(0, values.length - 1)] }
}

const drawRates = ({ between, oneOf }) => ({
  tanPercent: between(0, 9) === 0 ? 0 : between(199, 1299) / 100,
  openingFee: oneOf([0, 150, 275, 350]),
  monthlyFee: oneOf([0, 1.5, 2.5, 3.75]),
  stampDutyPercent: oneOf([0, 1.76, 1.76]),
  interestDutyPercent: oneOf([0, 4, 4]),
})

/** Arguments for `priceOffer`, as a showroom sees them: one in ten is interest-free, and one in three has a balloon. */
export const seededOffers = (count) => {
  const draws = seededDraws(2027)
  const { between, oneOf } = draws
  return Array.from({ length: count }, () => {
    const price = between(8000, 80_000)
    const deal = makeDeal({
      price,
      downPayment: between(0, price * 40) / 100,
      termMonths: oneOf(TERMS),
      balloon: between(0, 2) === 0 ? between(price * 10, price * 40) / 100 : 0,
      productType: 'balloon',
    })
    const addOns = oneOf([[], [], [makeAddOn()], [makeAddOn({ pricing: 'percentOfFinanced', value: 0.055 })]])
    return [deal, makeTable(drawRates(draws)), addOns]
  })
}

const TERM_BANDS = [[12, 24], [30, 48], [54, 72], [78, 96], [102, 120]]

/**
 * 12 financiers with 5 term bands × `amountBands` each: 5 gives 300 tables, and 50 gives 3,000. It is the hard case,
 * since every table is in force and for the same product, so that none can be put aside early.
 */
export const seededBook = (amountBands) => {
  const draws = seededDraws(12)
  const ids = Array.from({ length: 12 }, (_, index) => `Financier ${index + 1}`)
  const width = 60_000 / amountBands
  const tables = ids.flatMap((financierId) => TERM_BANDS.flatMap(([minTermMonths, maxTermMonths]) =>
    Array.from({ length: amountBands }, (_, band) => ({
      ...drawRates(draws),
      financierId,
      minTermMonths,
      maxTermMonths,
      minAmount: band * width,
      maxAmount: (band + 1) * width,
      maxFinancedPercent: draws.oneOf([90, 100, 110, 110]),
    }))))
  return makeBook(tables, ids.flatMap((financierId) => [
    { id: `${financierId} warranty`, financierId, name: 'Warranty' },
    { id: `${financierId} life`, financierId, name: 'Life cover', pricing: 'percentOfFinanced', value: 0.055 },
  ]))
}
