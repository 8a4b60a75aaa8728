import type { Deal, RateBook } from '@credit/types'
import { maxDownPayment, TERMS } from '../dealLimits'
import { acceptingBands, chooseTable, priceCredit } from '../offers/chooseTable'
import { comparePrices } from '../offers/ranking'
import { type Band, type CompareOptions, type Shelf, stockShelves } from '../offers/shelves'
import { type Cents, toCents, toEuros } from '../pricing/money'
import type { OfferFigures } from '../pricing/priceOffer'

export interface GridOffer {
  financierId: string
  financierName: string
  monthlyPayment: number
  totalDue: number
}

export interface GridCell {
  downPayment: number
  /** Null when no financier takes the deal. */
  best: GridOffer | null
}

export interface TermGrid {
  /** The columns, smallest first. The deal's own down payment is one of them. */
  downPayments: number[]
  /** One for every term, shortest first. */
  rows: { termMonths: number, cells: GridCell[] }[]
}

const DOWN_PAYMENT_SHARES = [0, 0.1, 0.2, 0.3, 0.4]
const ROUND_SUM: Cents = 10_000

/** Round sums near each share of the price, taken upward so that "20% down" meets a limit of 80% financed. */
const listDownPayments = (deal: Deal) => {
  const price = toCents(deal.price)
  const roundSums = DOWN_PAYMENT_SHARES.map((share) => Math.ceil(Math.round(price * share) / ROUND_SUM) * ROUND_SUM)
  return [...new Set([...roundSums, toCents(deal.downPayment)])].filter((amount) => amount <= maxDownPayment(deal)).sort((a, b) => a - b)
}

const findBest = (shelves: Shelf[], bands: Band[][], credit: Cents, balloon: Cents, months: number) => {
  let best: { shelf: Shelf, figures: OfferFigures } | null = null
  for (let index = 0; index < shelves.length; index++) {
    const shelf = shelves[index] as Shelf
    const table = chooseTable(bands[index] as Band[], credit, balloon, months)
    const figures = table && priceCredit(credit, balloon, months, table, shelf.chosenAddOns)
    if (figures && (!best || comparePrices(figures, best.figures, 'monthlyPayment') < 0)) {
      best = { shelf, figures }
    }
  }
  return best && {
    financierId: best.shelf.financier.id,
    financierName: best.shelf.financier.name,
    monthlyPayment: best.figures.monthlyPayment,
    totalDue: best.figures.totalDue,
  }
}

/**
 * Every term against a few down payments, with the eligible offer of the lowest payment in each cell.
 * @throws RangeError when the deal is outside the limits.
 */
export const buildTermGrid = (deal: Deal, book: RateBook, options: CompareOptions): TermGrid => {
  const shelves = stockShelves(deal, book, options)
  const price = toCents(deal.price)
  const balloon = toCents(deal.balloon)
  const downPayments = listDownPayments(deal)
  const columns = downPayments.map((downPayment) => ({
    downPayment,
    bands: shelves.map((shelf) => acceptingBands(shelf.bands, price - downPayment, balloon)),
  }))
  const rows = TERMS.map((termMonths) => ({
    termMonths,
    cells: columns.map(({ downPayment, bands }) => ({
      downPayment: toEuros(downPayment),
      best: findBest(shelves, bands, price - downPayment, balloon, termMonths),
    })),
  }))
  return { downPayments: downPayments.map(toEuros), rows }
}
