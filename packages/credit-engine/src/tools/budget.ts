import type { Deal, RateBook, RateTable } from '@credit/types'
import { maxDownPayment, TERMS } from '../dealLimits'
import { acceptingBands, chooseTable, competingBands, priceCredit, takesTerm } from '../offers/chooseTable'
import { type CompareOptions, type Shelf, stockShelves } from '../offers/shelves'
import { type Cents, toCents, toEuros } from '../pricing/money'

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

/** What is asked of a table at some credit, with the rest of the deal held still. */
interface Probe {
  fits: (table: RateTable, credit: Cents) => boolean
  /** Without add-ons, as tables compete. */
  total: (table: RateTable, credit: Cents) => number
}

/** On one table the payment rises with the credit, so halving finds the last cent that fits. `low` fits. */
const bisect = (table: RateTable, low: Cents, high: Cents, { fits }: Probe) => {
  let credit = low
  for (let over = high + 1; over - credit > 1;) {
    const middle = (credit + over) >> 1
    if (fits(table, middle)) {
      credit = middle
    } else {
      over = middle
    }
  }
  return credit
}

/**
 * The largest credit that fits, in a range over which the same tables compete. Which of them has the lowest total may
 * change along the range, and the lowest total need not be the lowest payment, so the range is halved, larger half
 * first, until one table is left that can win.
 */
const searchRange = (tables: RateTable[], low: Cents, high: Cents, probe: Probe): Cents | null => {
  const bestAtHigh = tables.length > 1 && Math.min(...tables.map((table) => probe.total(table, high)))
  const rivals = bestAtHigh === false ? tables : tables.filter((table) => probe.total(table, low) <= bestAtHigh)
  const [first] = rivals
  if (first && (rivals.length === 1 || low === high)) {
    return probe.fits(first, low) ? bisect(first, low, high, probe) : null
  }
  if (!rivals.some((table) => probe.fits(table, low))) {
    return null
  }
  const middle = (low + high) >> 1
  return searchRange(rivals, middle + 1, high, probe) ?? searchRange(rivals, low, middle, probe)
}

const answerBudget = (deal: Deal, { financier, bands, chosenAddOns }: Shelf, budget: number): BudgetAnswer => {
  const price = toCents(deal.price)
  const balloon = toCents(deal.balloon)

  const fitAt = (candidates: Shelf['bands'], credit: Cents, termMonths: number): BudgetFit | null => {
    const table = chooseTable(candidates, credit, balloon, termMonths)
    const figures = table && priceCredit(credit, balloon, termMonths, table, chosenAddOns)
    return figures && figures.monthlyPayment <= budget
      ? { termMonths, downPayment: toEuros(price - credit), monthlyPayment: figures.monthlyPayment, totalDue: figures.totalDue }
      : null
  }

  const findShortestTerm = () => {
    const credit = price - toCents(deal.downPayment)
    const candidates = acceptingBands(bands, credit, balloon)
    return TERMS.reduce<BudgetFit | null>((fit, termMonths) => fit ?? fitAt(candidates, credit, termMonths), null)
  }

  // Rates change between amount bands, so each stretch between two band edges is searched on its own.
  const findSmallestDownPayment = () => {
    const months = deal.termMonths
    const probe: Probe = {
      fits: (table, credit) => priceCredit(credit, balloon, months, table, chosenAddOns).monthlyPayment <= budget,
      total: (table, credit) => priceCredit(credit, balloon, months, table).totalDue,
    }
    const candidates = bands.filter((band) => takesTerm(band, months))
    const least = price - maxDownPayment(deal)
    const edges = candidates.flatMap((band) => [band.minCredit, band.maxCredit + 1]).filter((edge) => edge > least && edge <= price)
    let high = price
    for (const low of [...new Set([least, ...edges])].sort((a, b) => b - a)) {
      const credit = searchRange(competingBands(candidates, low, balloon, months).map((band) => band.table), low, high, probe)
      if (credit !== null) {
        return fitAt(candidates, credit, months)
      }
      high = low - 1
    }
    return null
  }

  return {
    financierId: financier.id,
    financierName: financier.name,
    shortestTerm: findShortestTerm(),
    smallestDownPayment: findSmallestDownPayment(),
  }
}

/**
 * For each active financier, the two ways of meeting a monthly budget that change one field each.
 * @throws RangeError when the deal is outside the limits, or the budget is not an amount.
 */
export const searchBudget = (deal: Deal, book: RateBook, options: BudgetOptions): BudgetAnswer[] => {
  if (!(options.budget >= 0)) {
    throw new RangeError('budget: At least 0')
  }
  return stockShelves(deal, book, options).map((shelf) => answerBudget(deal, shelf, options.budget))
}
