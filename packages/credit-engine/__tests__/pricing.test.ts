import fc from 'fast-check'
import { priceOffer, solveTaeg, TERMS } from '../src'
import halves from './fixtures/halves.json'
import { anyAddOn, anyAddOns, anyDeal, anyTable, assertAlways, cents, euros } from './support/arbitraries'
import { makeAddOn, makeDeal, makeTable, toPriceArguments } from './support/builders'
import { exactFigures } from './support/exactReference'

describe('priceOffer', () => {
  test('€20,000 at 6% over 60 months is €386.66', () => {
    expect(priceOffer(makeDeal(), makeTable(), [])).toEqual({
      financedAmount: 20000, monthlyPayment: 386.66, stampDuty: 0, totalDue: 23199.6, taegPercent: 6.2,
    })
  })

  test('€1,029 over 120 months at 0% rounds its half cent up, and keeps the monthly fee', () => {
    const deal = makeDeal({ price: 1029, termMonths: 120 })
    expect(priceOffer(deal, makeTable({ tanPercent: 0 }), []).monthlyPayment).toBe(8.58)
    expect(priceOffer(deal, makeTable({ tanPercent: 0, monthlyFee: 2.5 }), []).monthlyPayment).toBe(11.08)
  })

  test('a credit that repays a few cents less than it lent has a TAEG of 0.0', () => {
    expect(priceOffer(makeDeal(), makeTable({ tanPercent: 0 }), [])).toMatchObject({ totalDue: 19999.8, taegPercent: 0 })
  })

  test.each(halves)('$case', ({ case: _, ...offer }) => {
    expect(exactFigures(...toPriceArguments(offer))).toEqual(offer.expected)
    expect(priceOffer(...toPriceArguments(offer))).toEqual(offer.expected)
  })

  test('every interest-only payment that ends in exactly half a cent rounds up', () => {
    for (const termMonths of TERMS) {
      for (let price = 10001; price < 10100; price += 2) {
        expect(priceOffer(makeDeal({ price, balloon: price, termMonths }), makeTable(), []).monthlyPayment).toBe((price + 1) / 200)
      }
    }
  })

  test('every figure equals the exact one', () => {
    assertAlways(1500, anyDeal, anyTable, anyAddOns, (deal, table, addOns) => {
      expect(priceOffer(deal, table, addOns)).toEqual(exactFigures(deal, table, addOns))
    })
  })

  test('more down payment never raises the payment', () => {
    assertAlways(2000, anyDeal, anyTable, anyAddOns, fc.oneof(fc.constant(0.01), euros(0, 5000)), (deal, table, addOns, less) => {
      const smaller = { ...deal, downPayment: Math.max(0, cents(deal.downPayment) - cents(less)) / 100 }
      expect(priceOffer(deal, table, addOns).monthlyPayment).toBeLessThanOrEqual(priceOffer(smaller, table, addOns).monthlyPayment)
    })
  })

  test.each(['openingFee', 'monthlyFee'])('a higher %s never lowers the TAEG', (fee) => {
    assertAlways(2000, anyDeal, anyTable, euros(0, 100), (deal, table, more) => {
      const dearer = { ...table, [fee]: (cents(table[fee]) + cents(more)) / 100 }
      expect(priceOffer(deal, dearer, []).taegPercent).toBeGreaterThanOrEqual(priceOffer(deal, table, []).taegPercent)
    })
  })

  test('an add-on moves the total by exactly its price × the term, and leaves the TAEG alone', () => {
    assertAlways(2000, anyDeal, anyTable, anyAddOn, (deal, table, addOn) => {
      const [bare, covered] = [priceOffer(deal, table, []), priceOffer(deal, table, [addOn])]
      const price = cents(covered.monthlyPayment) - cents(bare.monthlyPayment)
      const listed = addOn.pricing === 'monthlyFixed' ? addOn.value * 100 : addOn.value * bare.financedAmount
      expect(Math.abs(price - listed)).toBeLessThan(0.500001)
      expect(cents(covered.totalDue) - cents(bare.totalDue)).toBe(price * deal.termMonths)
      expect(covered.taegPercent).toBe(bare.taegPercent)
    })
  })

  test.each([
    [{ price: NaN }, {}, []],
    [{ price: Infinity }, {}, []],
    [{ downPayment: 20000 }, {}, []],
    [{ downPayment: undefined }, {}, []],
    [{ termMonths: 0 }, {}, []],
    [{ termMonths: 12.5 }, {}, []],
    [{ balloon: -1 }, {}, []],
    [{ balloon: 20000.01 }, {}, []],
    [{}, { tanPercent: NaN }, []],
    [{}, { openingFee: undefined }, []],
    [{}, { stampDutyPercent: 100 }, []],
    [{}, {}, [makeAddOn({ value: NaN })]],
  ])('gives an error and no figure for %p on %p with %p', (deal, table, addOns) => {
    expect(() => priceOffer(makeDeal(deal), makeTable(table), addOns)).toThrow(RangeError)
  })
})

describe('solveTaeg', () => {
  const flows = { netAmount: 1000, instalment: 100, termMonths: 12, balloon: 0 }

  test('a single repayment has the rate that can be read off it', () => {
    expect(solveTaeg({ ...flows, instalment: 0, termMonths: 24, balloon: 1210 })).toBeCloseTo(10, 9)
  })

  test('discounting at the answer gives back the net amount, from tiny rates to absurd ones', () => {
    assertAlways(3000, euros(200, 500_000), euros(0.01, 50_000), fc.integer({ min: 1, max: 120 }), euros(0, 600_000), (netAmount, instalment, termMonths, balloon) => {
      const taeg = solveTaeg({ netAmount, instalment, termMonths, balloon })
      let value = balloon
      for (let month = 0; month < termMonths; month++) {
        value = (value + instalment) / (1 + taeg / 100) ** (1 / 12)
      }
      expect(taeg).toBeGreaterThanOrEqual(0)
      expect(taeg === 0 ? Math.max(1, value / netAmount) : value / netAmount).toBeCloseTo(1, 8)
    })
  })

  test.each([
    { netAmount: 0 }, { netAmount: -5 }, { netAmount: Infinity }, { instalment: 0 }, { instalment: NaN }, { termMonths: 0 }, { balloon: -1 },
  ])('refuses %p', (change) => {
    expect(() => solveTaeg({ ...flows, ...change })).toThrow(RangeError)
  })

  test('throws when it does not converge', () => {
    expect(() => solveTaeg({ ...flows, netAmount: 1e-300, instalment: 1e300 })).toThrow('did not converge')
  })
})
