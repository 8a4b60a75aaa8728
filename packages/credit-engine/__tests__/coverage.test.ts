import { findCoverageProblems } from '../src'
import { makeBook, TODAY } from './support/builders'

const problemsOf = (...tables) => findCoverageProblems(makeBook(tables).rateTables, TODAY)
  .map(({ kind, tables: [first, second] }) => `${kind} ${first.id} ${second.id}`)

test.each([
  ['term bands a step apart', { maxTermMonths: 48 }, { minTermMonths: 54 }],
  ['term bands that skip only terms that no deal has', { maxTermMonths: 49 }, { minTermMonths: 53 }],
  ['amount bands a cent apart', { maxAmount: 10_000 }, { minAmount: 10_000.01 }],
  ['one table that ends on the eve of the next', { validTo: '2027-03-31' }, { validFrom: '2027-04-01' }],
  ['an exception for one customer type', {}, { customerType: 'company' }],
  ['two products', {}, { productType: 'leasing' }],
  ['two financiers', {}, { financierId: 'other' }],
  ['an overlap that is over', { validTo: '2027-03-14' }, {}],
])('%s: nothing to point out', (_, first, second) => {
  expect(problemsOf(first, second)).toEqual([])
})

test.each([
  ['overlap', { maxTermMonths: 48 }, { minTermMonths: 48 }],
  ['overlap', { maxAmount: 10_000 }, { minAmount: 10_000 }],
  ['overlap', { validTo: '2027-04-01' }, { validFrom: '2027-04-01' }],
  ['termGap', { maxTermMonths: 48 }, { minTermMonths: 60 }],
  ['amountGap', { maxAmount: 10_000 }, { minAmount: 10_001 }],
  ['dateGap', { validTo: '2027-03-31' }, { validFrom: '2027-04-02' }],
])('%s between %j and %j', (kind, first, second) => {
  expect(problemsOf(first, second)).toEqual([`${kind} table-0 table-1`])
})

test('a table for any customer fills a gap between two for one type', () => {
  const bands = [{ customerType: 'private', maxTermMonths: 48 }, { customerType: 'private', minTermMonths: 72 }]
  expect(problemsOf(...bands, { minTermMonths: 54, maxTermMonths: 66 })).toEqual([])
})
