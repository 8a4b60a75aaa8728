import { priceOffer, solveTaeg } from '../src'
import offers from './fixtures/offers.json'
import published from './fixtures/published-taeg.json'
import { toPriceArguments } from './support/builders'

test('all 300 offers worked out in exact fractions have the same figures', () => {
  expect(offers).toHaveLength(300)
  expect(offers.map((offer) => priceOffer(...toPriceArguments(offer)))).toEqual(offers.map((offer) => offer.expected))
})

test.each(published)('the TAEG is the one published by $source', (example) => {
  expect(solveTaeg(example).toFixed(example.decimals)).toBe(example.taegPercent.toFixed(example.decimals))
})
