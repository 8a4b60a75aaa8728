import fc from 'fast-check'
import { buildTermGrid, checkDeal, compareOffers, findWaysToYes, rankOffers, searchBudget, TERMS } from '../src'
import { chooseTable, priceCredit } from '../src/offers/chooseTable'
import { stockShelves } from '../src/offers/shelves'
import { assertAlways, cents, dealsUpTo, euros, tangledBook } from './support/arbitraries'
import { makeBook, makeDeal, TODAY } from './support/builders'

const options = { on: TODAY, addOnIds: ['cover'] }
const smallDeal = dealsUpTo(1400)

const offerFor = (deal, book) => Object.keys(checkDeal(deal)).length > 0 ? { eligible: false } : compareOffers(deal, book, options)[0]

/** The monthly payment in cents, or Infinity, by the choice of table that `compareOffers` makes, fast enough to try every cent. */
const paymentsOf = (deal, book) => {
  const [{ bands, chosenAddOns }] = stockShelves(deal, book, options)
  return (downPayment, balloon = cents(deal.balloon)) => {
    const credit = cents(deal.price) - downPayment
    const table = downPayment >= 0 && balloon >= 0 && credit >= Math.max(50_000, balloon)
      && chooseTable(bands, credit, balloon, deal.termMonths)
    return table ? cents(priceCredit(credit, balloon, deal.termMonths, table, chosenAddOns).monthlyPayment) : Infinity
  }
}

describe('searchBudget', () => {
  const search = (deal, book, budget) => searchBudget(deal, book, { ...options, budget })[0]

  const expectAsBruteForce = (deal, book, budget) => {
    const fitOf = (change) => {
      const { termMonths, downPayment } = { ...deal, ...change }
      const { eligible, monthlyPayment, totalDue } = offerFor({ ...deal, ...change }, book)
      return eligible && monthlyPayment <= budget ? { termMonths, downPayment, monthlyPayment, totalDue } : null
    }
    const paymentAt = paymentsOf(deal, book)
    let downPayment = 0
    while (downPayment <= cents(deal.price - 500) && paymentAt(downPayment) > cents(budget)) {
      downPayment++
    }
    expect(search(deal, book, budget)).toMatchObject({
      shortestTerm: TERMS.map((termMonths) => fitOf({ termMonths })).find(Boolean) ?? null,
      smallestDownPayment: fitOf({ downPayment: downPayment / 100 }),
    })
  }

  test('answers €300 a month, with and without a €15 add-on', () => {
    expect(search(makeDeal(), makeBook([{}]), 300)).toMatchObject({
      shortestTerm: { termMonths: 84, downPayment: 0, monthlyPayment: 292.17 },
      smallestDownPayment: { termMonths: 60, downPayment: 4482.08, monthlyPayment: 300 },
    })
    expect(search(makeDeal(), makeBook([{}], [{}]), 300).shortestTerm).toMatchObject({ termMonths: 90, monthlyPayment: 291.51 })
  })

  test('finds the cheap band that a plain bisection would step over', () => {
    const book = makeBook([{ maxAmount: 18999.99, tanPercent: 19 }, { minAmount: 19000, tanPercent: 2 }])
    expect(search(makeDeal(), book, 340).smallestDownPayment).toMatchObject({ downPayment: 601.92, monthlyPayment: 340 })
  })

  test('says so when nothing fits', () => {
    expect(search(makeDeal(), makeBook([{}]), 5)).toEqual({ financierId: 'bank', financierName: 'bank', shortestTerm: null, smallestDownPayment: null })
    expect(() => search(makeDeal(), makeBook([{}]), NaN)).toThrow('budget')
  })

  test('equals trying every term and every cent', () => {
    assertAlways(80, smallDeal, tangledBook, euros(400, 1400), (deal, book, credit) => {
      expectAsBruteForce(deal, book, cents(credit / deal.termMonths + credit * 0.008) / 100)
    })
  })

  test('equals trying every cent where two tables trade places from one cent to the next', () => {
    const book = makeBook([{ tanPercent: 6, stampDutyPercent: 1.76 }, { tanPercent: 6.6285 }])
    assertAlways(10, euros(10, 22), (budget) => expectAsBruteForce(makeDeal({ price: 1200 }), book, budget))
  })
})

describe('findWaysToYes', () => {
  const wayOn = (tables, deal = {}) => findWaysToYes(makeDeal(deal), makeBook(tables), options).get('bank')

  test.each([
    [[{ maxFinancedPercent: 95, openingFee: 350 }], {}, { field: 'downPayment', value: 1350, difference: 1350 }],
    [[{ minAmount: 6000 }], { downPayment: 15000 }, { field: 'downPayment', value: 14000, difference: -1000 }],
    [[{ maxTermMonths: 50 }], {}, { field: 'termMonths', value: 48, difference: -12 }],
    [[{ maxTermMonths: 48 }, { minTermMonths: 72 }], {}, { field: 'termMonths', value: 72, difference: 12 }],
    [[{ maxTermMonths: 24 }, { maxAmount: 19900 }], {}, { field: 'downPayment', value: 100, difference: 100 }],
    [[{ productType: 'leasing', maxBalloonPercent: 20 }], { productType: 'leasing', balloon: 5000 }, { field: 'balloon', value: 4000, difference: -1000 }],
    [[{ maxTermMonths: 48, maxAmount: 10000 }], {}, undefined],
    [[{ minAmount: 30000 }], {}, undefined],
    [[{ productType: 'leasing' }], {}, undefined],
    [[{ maxTermMonths: 48 }, {}], {}, undefined],
  ])('on %j with %j is %j', (tables, deal, way) => {
    expect(wayOn(tables, deal)).toEqual(way)
  })

  test('works, and no smaller change to any field does', () => {
    assertAlways(80, smallDeal, tangledBook, (deal, book) => {
      fc.pre(!offerFor(deal, book).eligible)
      const way = findWaysToYes(deal, book, options).get('bank')
      const [downPayment, balloon, credit] = [cents(deal.downPayment), cents(deal.balloon), cents(deal.price - deal.downPayment)]
      const paymentAt = paymentsOf(deal, book)
      const isYes = (step) => Math.min(paymentAt(downPayment + step), paymentAt(downPayment - step), paymentAt(downPayment, balloon - step)) < Infinity
      let step = 1
      while (step <= cents(deal.price) && !isYes(step)) {
        step++
      }
      const smallest = Math.min(
        isYes(step) ? step / credit : Infinity,
        ...TERMS.filter((termMonths) => offerFor({ ...deal, termMonths }, book).eligible).map((term) => Math.abs(term - deal.termMonths) / deal.termMonths),
      )

      if (!way) {
        expect(smallest).toBe(Infinity)
        return
      }
      expect(offerFor({ ...deal, [way.field]: way.value }, book).eligible).toBe(true)
      expect(cents(way.value) - cents(deal[way.field])).toBe(cents(way.difference))
      expect(Math.abs(way.field === 'termMonths' ? way.difference / deal.termMonths : cents(way.difference) / credit)).toBe(smallest)
    })
  })
})

describe('buildTermGrid', () => {
  test('has every term, round down payments and the deal\'s own', () => {
    const grid = buildTermGrid(makeDeal({ price: 23450, downPayment: 3333.33 }), makeBook([{ maxTermMonths: 84 }]), options)
    expect(grid.downPayments).toEqual([0, 2400, 3333.33, 4700, 7100, 9400])
    expect(grid.rows.map((row) => [row.termMonths, row.cells.every((cell) => cell.best)])).toEqual(TERMS.map((term) => [term, term <= 84]))
  })

  test('leaves out down payments that the balloon rules out', () => {
    expect(buildTermGrid(makeDeal({ productType: 'balloon', balloon: 16000 }), makeBook([{}]), options).downPayments).toEqual([0, 2000, 4000])
  })

  test('each cell is the first offer of the comparison that it leads to', () => {
    assertAlways(60, smallDeal, tangledBook, (deal, { rateTables, addOns }) => {
      const book = makeBook(rateTables.map((table, index) => ({ ...table, financierId: index % 2 ? 'other' : 'bank' })), addOns)
      for (const { termMonths, cells } of buildTermGrid(deal, book, options).rows) {
        for (const { downPayment, best } of cells) {
          const [first] = rankOffers(compareOffers({ ...deal, termMonths, downPayment }, book, options), 'monthlyPayment')
          expect(first?.offer ?? null).toEqual(best && expect.objectContaining(best))
        }
      }
    })
  })
})
