import { compareOffers, diffOffers, isOfferCurrent, quoteDeal, rankOffers, requoteDeal } from '../src'
import { makeBook, makeDeal, TODAY } from './support/builders'

const deal = makeDeal()
const tables = [{ version: 3, validTo: '2027-03-31' }, { financierId: 'short', maxTermMonths: 48 }]
const book = makeBook(tables, [{}, { id: 'tyres' }])

describe('quoteDeal', () => {
  test('gives what a simulation stores', () => {
    expect(quoteDeal(deal, book, { on: TODAY, addOnIds: ['cover', 'cover'], selectedFinancierId: 'bank' })).toEqual({
      offers: compareOffers(deal, book, { on: TODAY, addOnIds: ['cover'] }),
      tableVersions: { 'table-0': 3 },
      addOnIds: ['cover'],
      selectedFinancierId: 'bank',
    })
  })

  test.each([
    [{ price: 999, termMonths: 7 }, {}, ['price', 'termMonths']],
    [{}, { addOnIds: ['unknown'] }, ['addOnIds']],
    [{}, { selectedFinancierId: 'short' }, ['selectedFinancierId']],
    [{}, { selectedFinancierId: 'unknown' }, ['selectedFinancierId']],
  ])('refuses %p with %p, by field', (change, options, fields) => {
    expect(() => quoteDeal(makeDeal(change), book, { on: TODAY, ...options })).toThrow(expect.objectContaining({
      code: 'invalidInput',
      fields: Object.fromEntries(fields.map((field) => [field, expect.any(String)])),
    }))
  })

  test('a requote drops what is no longer on offer', () => {
    expect(requoteDeal(deal, book, { on: TODAY, addOnIds: ['unknown', 'cover'], selectedFinancierId: 'short' }))
      .toMatchObject({ addOnIds: ['cover'], selectedFinancierId: null })
  })
})

describe('isOfferCurrent', () => {
  const [offer] = compareOffers(deal, book, { on: TODAY, addOnIds: ['cover'] })

  test.each([
    ['on the last day of its table', true, {}, '2027-03-31'],
    ['when an add-on that was not chosen goes', true, { addOns: book.addOns.slice(0, 1) }, TODAY],
    ['once its table has a last day, still ahead', true, makeBook([{ version: 4, validTo: TODAY }], [{}]), TODAY],
    ['once its table has expired', false, {}, '2027-04-01'],
    ['once its rate has changed, by less than a cent', false, makeBook([{ version: 4, tanPercent: 6.0001 }], [{}]), TODAY],
    ['once its table no longer takes the deal', false, makeBook([{ version: 4, maxTermMonths: 48 }], [{}]), TODAY],
    ['once its table has gone', false, { rateTables: [] }, TODAY],
    ['once its financier is inactive', false, { financiers: [{ id: 'bank', name: 'bank', active: false }] }, TODAY],
    ['once a chosen add-on costs more', false, makeBook(tables, [{ value: 15.01 }]), TODAY],
    ['once a chosen add-on has gone', false, { addOns: [] }, TODAY],
  ])('%s is %p', (_, expected, change, on) => {
    expect(isOfferCurrent(offer, deal, { ...book, ...change }, on)).toBe(expected)
  })
})

const offersOn = (list) => compareOffers(deal, makeBook(list), { on: TODAY })

test('rankOffers marks the lowest payment and the lowest total, which need not be one offer', () => {
  const offers = offersOn([
    { financierId: 'lowTotal', tanPercent: 6.1 },
    { financierId: 'refuses', maxTermMonths: 48 },
    { financierId: 'lowPayment', stampDutyPercent: 1.76 },
    { financierId: 'twin', tanPercent: 6.1 },
  ])
  const rank = (by) => rankOffers(offers, by).map(({ offer, extraPayment, extraTotal }) => [offer.financierId, extraPayment, extraTotal])
  expect(rank('monthlyPayment')).toEqual([['lowPayment', 0, 296.2], ['lowTotal', 0.93, 0], ['twin', 0.93, 0]])
  expect(rank('totalDue').map(([id]) => id)).toEqual(['lowTotal', 'twin', 'lowPayment'])
  expect(rankOffers([offers[1]], 'totalDue')).toEqual([])
})

test('diffOffers sets old against new', () => {
  const refuses = { maxTermMonths: 48 }
  const before = offersOn([{ financierId: 'a' }, { financierId: 'b' }, { financierId: 'c' }, { financierId: 'd', ...refuses }, { financierId: 'e', ...refuses }])
  const after = offersOn([{ financierId: 'a', version: 2 }, { financierId: 'b', tanPercent: 6.1 }, { financierId: 'd' }, { financierId: 'e', ...refuses }])
  expect(diffOffers(before, after).map(({ financierId, change, difference }) => [financierId, change, difference])).toEqual([
    ['a', 'same', { monthlyPayment: 0, totalDue: 0, taegPercent: 0 }],
    ['b', 'repriced', { monthlyPayment: 0.93, totalDue: 55.8, taegPercent: 0.1 }],
    ['c', 'lost', null],
    ['d', 'gained', null],
  ])
})
