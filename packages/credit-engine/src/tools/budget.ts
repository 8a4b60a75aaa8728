import type { AddOn, Deal, RateBook } from '@credit/types'
import { maxDownPayment, TERMS } from '../dealLimits'
import { acceptingBands, chooseTable, competingBands, takesTerm, totalWithoutAddOns } from '../offers/chooseTable'
import { type Band, type CompareOptions, type Shelf, stockShelves } from '../offers/shelves'
import { type Cents, toCents, toEuros } from '../pricing/money'
import { type Cost, costOf } from '../pricing/priceOffer'

export interface BudgetOptions extends CompareOptions {
  /** The most that the customer can pay a month, chosen add-ons included. */
  budget: number
}

/** The deal with one field changed, and what it then costs. */
export interface BudgetFit {
  termMonths: number
  downPayment: number
  monthlyPayment: number
  totalDue: number
}

export interface BudgetAnswer {
  financierId: string
  financierName: string
  /** At the current down payment. Null when no term fits. */
  shortestTerm: BudgetFit | null
  /** At the current term, exact to the cent. Null when no down payment fits. */
  smallestDownPayment: BudgetFit | null
}

interface Search {
  budget: Cents
  balloon: Cents
  months: number
  addOns: AddOn[]
}

interface Found {
  credit: Cents
  cost: Cost
}

const toFit = (price: Cents, termMonths: number, { credit, cost }: Found): BudgetFit => ({
  termMonths,
  downPayment: toEuros(price - credit),
  monthlyPayment: toEuros(cost.monthlyPayment),
  totalDue: toEuros(cost.totalDue),
})

const findShortestTerm = (deal: Deal, shelf: Shelf, budget: Cents) => {
  const price = toCents(deal.price)
  const credit = price - toCents(deal.downPayment)
  const balloon = toCents(deal.balloon)
  const bands = acceptingBands(shelf.bands, credit, balloon)
  for (const months of TERMS) {
    const choice = chooseTable(bands, credit, balloon, months, shelf.chosenAddOns)
    if (choice && choice.cost.monthlyPayment <= budget) {
      return toFit(price, months, { credit, cost: choice.cost })
    }
  }
  return null
}

/** A table in the running over a range of credit, with its cost at the range's low end. */
interface Rival {
  band: Band
  lowCost: Cost
}

const toRivals = (bands: Band[], low: Cents, { balloon, months, addOns }: Search) =>
  bands.map((band): Rival => ({ band, lowCost: costOf(low, balloon, months, band.table, addOns) }))

/** On one table the payment rises with the credit, so halving finds the last cent that fits. `low` fits. */
const bisect = ({ band, lowCost }: Rival, low: Cents, high: Cents, { budget, balloon, months, addOns }: Search): Found => {
  let credit = low
  let cost = lowCost
  for (let over = high + 1; over - credit > 1;) {
    const middle = credit + ((over - credit) >> 1)
    const middleCost = costOf(middle, balloon, months, band.table, addOns)
    if (middleCost.monthlyPayment <= budget) {
      credit = middle
      cost = middleCost
    } else {
      over = middle
    }
  }
  return { credit, cost }
}

/**
 * The largest credit that fits, in a range that the same tables accept from end to end. Which of them has the lowest
 * total may change along the range, and the lowest total need not be the lowest payment, so the range is halved,
 * larger half first, until one table is left that can win.
 */
const searchRange = (rivals: Rival[], low: Cents, high: Cents, search: Search): Found | null => {
  const { budget, balloon, months } = search
  const canFit = (rival: Rival) => rival.lowCost.monthlyPayment <= budget
  if (!rivals.some(canFit)) {
    return null
  }
  const bestAtHigh = Math.min(...rivals.map(({ band }) => costOf(high, balloon, months, band.table, []).totalDue))
  const left = rivals.filter((rival) => totalWithoutAddOns(rival.lowCost, months) <= bestAtHigh)
  const first = left[0] as Rival
  if (left.length === 1 || low === high) {
    return canFit(first) ? bisect(first, low, high, search) : null
  }
  if (!left.some(canFit)) {
    return null
  }
  const middle = low + ((high - low) >> 1)
  return searchRange(toRivals(left.map(({ band }) => band), middle + 1, search), middle + 1, high, search)
    ?? searchRange(left, low, middle, search)
}

/** Rates change between amount bands, so each stretch between two band edges is searched on its own. */
const findSmallestDownPayment = (deal: Deal, shelf: Shelf, budget: Cents) => {
  const price = toCents(deal.price)
  const search: Search = { budget, balloon: toCents(deal.balloon), months: deal.termMonths, addOns: shelf.chosenAddOns }
  const bands = shelf.bands.filter((band) => takesTerm(band, search.months))
  const least = price - maxDownPayment(deal)
  const edges = bands.flatMap((band) => [band.minCredit, band.maxCredit + 1]).filter((edge) => edge > least && edge <= price)
  let high = price
  for (const low of [...new Set([least, ...edges])].sort((a, b) => b - a)) {
    const competing = competingBands(bands, low, search.balloon, search.months)
    const found = searchRange(toRivals(competing, low, search), low, high, search)
    if (found) {
      return toFit(price, search.months, found)
    }
    high = low - 1
  }
  return null
}

/**
 * For each active financier, the two ways of meeting a monthly budget that change one field each.
 * @throws RangeError when the deal is outside the limits, or the budget is not an amount.
 */
export const searchBudget = (deal: Deal, book: RateBook, options: BudgetOptions): BudgetAnswer[] => {
  if (!(options.budget >= 0)) {
    throw new RangeError('budget: At least 0')
  }
  const budget = toCents(options.budget)
  return stockShelves(deal, book, options).map((shelf) => ({
    financierId: shelf.financier.id,
    financierName: shelf.financier.name,
    shortestTerm: findShortestTerm(deal, shelf, budget),
    smallestDownPayment: findSmallestDownPayment(deal, shelf, budget),
  }))
}
