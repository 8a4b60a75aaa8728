import { offerSchema } from '@credit/types'
import fc from 'fast-check'
import { checkDeal, compareOffers, TERMS } from '../src'
import { assertAlways, dealsUpTo, tangledBook } from './support/arbitraries'
import { makeBook, makeDeal, TODAY } from './support/builders'

const offerOn = (tables, deal = {}, options = {}) => compareOffers(makeDeal(deal), makeBook(tables), { on: TODAY, ...options })[0]

describe('each limit of a table, just inside, at and just outside', () => {
  test.each([
    ['termTooShort', { minTermMonths: 24 }, 'termMonths', [30, 24, 18], 24],
    ['termTooLong', { maxTermMonths: 48 }, 'termMonths', [42, 48, 54], 48],
    ['amountTooLow', { minAmount: 5000, openingFee: 300.1 }, 'downPayment', [15300.09, 15300.1, 15300.11], 5000],
    ['amountTooHigh', { maxAmount: 15000, openingFee: 300.1 }, 'downPayment', [5300.11, 5300.1, 5300.09], 15000],
    ['financedShareTooHigh', { maxFinancedPercent: 57, openingFee: 250 }, 'downPayment', [8850.01, 8850, 8849.99], 57],
    ['financedShareTooHigh', { maxFinancedPercent: 66.6667 }, 'downPayment', [6666.67, 6666.66, 6666.65], 66.6667],
    ['balloonTooHigh', { maxBalloonPercent: 29 }, 'balloon', [5799.99, 5800, 5800.01], 29],
    ['balloonTooHigh', { maxBalloonPercent: 33.3333 }, 'balloon', [6666.65, 6666.66, 6666.67], 33.3333],
  ])('%s on %p', (reason, limits, field, values, reasonLimit) => {
    const offers = values.map((value) => offerOn([{ ...limits, productType: 'leasing' }], { productType: 'leasing', [field]: value }))
    expect(offers).toMatchObject([{ eligible: true }, { eligible: true }, { eligible: false, reason, reasonLimit }])
  })

  test('the days of validity', () => {
    const days = ['2027-02-28', '2027-03-01', '2027-03-02', '2027-03-30', '2027-03-31', '2027-04-01']
    expect(days.map((on) => offerOn([{ validFrom: '2027-03-01', validTo: '2027-03-31' }], {}, { on }).reason))
      .toEqual(['noTable', null, null, null, null, 'noTable'])
  })

  test.each([{ productType: 'leasing' }, { customerType: 'company' }])('a table for %p is no table', (table) => {
    expect(offerOn([table])).toMatchObject({ eligible: false, reason: 'noTable', reasonLimit: null })
  })
})

describe('the choice of table', () => {
  test.each([
    ['the exact customer type beats a later, cheaper `any`', { customerType: 'private', tanPercent: 9 }, { validFrom: '2027-03-01' }],
    ['the later start beats the cheaper', { validFrom: '2027-03-01', tanPercent: 9 }, {}],
    ['the lower total beats the lower rate', { tanPercent: 6.5 }, { openingFee: 900 }],
    ['the lower total beats the lower payment', { tanPercent: 6.1 }, { stampDutyPercent: 1.76 }],
    ['one that accepts beats a better one that does not', { tanPercent: 9 }, { customerType: 'private', maxTermMonths: 48 }],
  ])('%s', (_, winner, loser) => {
    expect(offerOn([{ ...winner, id: 'winner' }, { ...loser, id: 'a' }]).tableId).toBe('winner')
    expect(offerOn([{ ...loser, id: 'z' }, { ...winner, id: 'winner' }]).tableId).toBe('winner')
  })

  test('neither the order of the tables nor an add-on changes it', () => {
    assertAlways(500, dealsUpTo(1400), tangledBook, (deal, book) => {
      const [offer] = compareOffers(deal, book, { on: TODAY })
      expect(offerSchema.parse(offer)).toEqual(offer)
      expect(compareOffers(deal, { ...book, rateTables: book.rateTables.toReversed() }, { on: TODAY })).toEqual([offer])
      expect(compareOffers(deal, book, { on: TODAY, addOnIds: ['cover'] })[0].tableId).toBe(offer.tableId)
    })
  })
})

describe('the reason', () => {
  const bands = [{ maxTermMonths: 48 }, { minTermMonths: 54, maxTermMonths: 84 }]

  test('comes from the table that misses by the least', () => {
    expect(offerOn(bands, { termMonths: 96 })).toMatchObject({ reason: 'termTooLong', reasonLimit: 84 })
    expect(offerOn([{ maxAmount: 10000 }, { minAmount: 21000 }])).toMatchObject({ reason: 'amountTooLow', reasonLimit: 21000 })
  })

  test('comes first from the table that misses on the fewest limits', () => {
    expect(offerOn([{ maxTermMonths: 54, maxAmount: 19999 }, { maxAmount: 2000 }])).toMatchObject({ reason: 'amountTooHigh', reasonLimit: 2000 })
  })

  test('is the first that applies', () => {
    expect(offerOn([{ maxTermMonths: 54, maxAmount: 1000, maxFinancedPercent: 5 }]).reason).toBe('termTooLong')
    expect(offerOn([{ maxAmount: 19000, maxFinancedPercent: 5 }]).reason).toBe('amountTooHigh')
  })
})

describe('compareOffers', () => {
  test('lists the active financiers, each with its own add-ons only', () => {
    const book = makeBook(
      [{ commissionPercent: 1.5, openingFee: 100.5 }, { financierId: 'other' }, { financierId: 'gone' }],
      [{}, { id: 'life', name: 'Life', pricing: 'percentOfFinanced', value: 0.055 }, { id: 'tyres', financierId: 'other' }],
    )
    book.financiers[2].active = false
    expect(compareOffers(makeDeal(), book, { on: TODAY, addOnIds: ['life', 'life'] })).toMatchObject([
      {
        financierId: 'bank',
        instalment: 388.6,
        monthlyPayment: 399.66,
        commission: 301.51,
        addOnIds: ['life'],
        addOns: [{ id: 'cover', monthlyPrice: 15 }, { id: 'life', monthlyPrice: 11.06 }],
      },
      { financierId: 'other', monthlyPayment: 386.66, commission: null, addOnIds: [], addOns: [{ id: 'tyres' }] },
    ])
  })

  test('commission changes no customer figure', () => {
    expect({ ...offerOn([{ commissionPercent: 3 }]), commission: null }).toEqual(offerOn([{}]))
  })

  test('names the field of a deal or a day that it cannot price', () => {
    expect(() => offerOn([{}], { termMonths: 61 })).toThrow('termMonths: In steps of 6')
    expect(() => offerOn([{}], {}, { on: '2027-03-15T10:00:00Z' })).toThrow('on: Must be a day')
  })
})

describe('checkDeal', () => {
  test.each([
    ['price', [1000, 1000.01, 499999.99, 500000], [[999.99, 'tooLow', 1000], [500000.01, 'tooHigh', 500000], [1000.001, 'offStep', 0.01]]],
    ['downPayment', [0, 0.01, 19499.99, 19500], [[-0.01, 'tooLow', 0], [19500.01, 'tooHigh', 19500]]],
    ['termMonths', TERMS, [[6, 'tooLow', 12], [126, 'tooHigh', 120], [61, 'offStep', 6], [Infinity, 'notANumber', 0]]],
    ['balloon', [0, 0.01, 19999.99, 20000], [[-0.01, 'tooLow', 0], [20000.01, 'tooHigh', 20000]]],
  ])('holds the limits of %s', (field, good, bad) => {
    const check = (value) => checkDeal(makeDeal({ productType: 'balloon', [field]: value }))
    expect(good.map(check)).toEqual(good.map(() => ({})))
    expect(bad.map(([value]) => check(value))).toEqual(bad.map(([, problem, limit]) => ({ [field]: { problem, limit } })))
  })

  test('takes a down payment and a balloon at their limits whatever the cents', () => {
    assertAlways(2000, fc.integer({ min: 100_000, max: 50_000_000 }), (price) => {
      expect(checkDeal(makeDeal({ productType: 'leasing', price: price / 100, downPayment: (price - 50_000) / 100, balloon: 500 }))).toEqual({})
    })
  })

  test('refuses a balloon on a standard loan', () => {
    expect(checkDeal(makeDeal({ balloon: 0.01 }))).toEqual({ balloon: { problem: 'notAllowed', limit: 0 } })
  })

  test('blames only the price while it cannot be read', () => {
    expect(checkDeal(makeDeal({ productType: 'balloon', price: NaN, downPayment: 5000, balloon: 3000 })))
      .toEqual({ price: { problem: 'notANumber', limit: 0 } })
  })
})
