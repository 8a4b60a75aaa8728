import type { AddOn, Day, Deal, Financier, RateBook, RateTable } from '@credit/types'
import { assertDeal } from '../dealLimits'
import { type Cents, mostWithin, toCents } from '../pricing/money'

export interface CompareOptions {
  /** A calendar day in Lisbon, YYYY-MM-DD. */
  on: Day
  /** The chosen add-ons, of all financiers together. */
  addOnIds?: readonly string[]
}

/** A table with its limits restated, for one price, as bounds on the credit (the price less the down payment). */
export interface Band {
  table: RateTable
  /** Among the bands that accept a deal, only those of the lowest rank compete on the total due. */
  rank: number
  minCredit: Cents
  /** The lower of the next two. */
  maxCredit: Cents
  maxCreditByAmount: Cents
  maxCreditByShare: Cents
  maxBalloon: Cents
}

/** What one financier has for a price, product, customer type and day: all that stays put while a deal is adjusted. */
export interface Shelf {
  financier: Financier
  /** By rank. */
  bands: Band[]
  addOns: AddOn[]
  chosenAddOns: AddOn[]
}

export const isInForce = (table: RateTable, on: Day) => table.validFrom <= on && (table.validTo === null || on <= table.validTo)

const toBand = (table: RateTable, price: Cents): Band => {
  const openingFee = toCents(table.openingFee)
  const maxCreditByAmount = toCents(table.maxAmount) - openingFee
  const maxCreditByShare = mostWithin(price, table.maxFinancedPercent) - openingFee
  return {
    table,
    rank: 0,
    minCredit: toCents(table.minAmount) - openingFee,
    maxCredit: Math.min(maxCreditByAmount, maxCreditByShare),
    maxCreditByAmount,
    maxCreditByShare,
    maxBalloon: mostWithin(price, table.maxBalloonPercent),
  }
}

const compareText = (a: string, b: string) => a < b ? -1 : a > b ? 1 : 0

/** The exact customer type beats `any`, then the latest `validFrom`. */
const comparePrecedence = (a: RateTable, b: RateTable) =>
  a.customerType === b.customerType ? compareText(b.validFrom, a.validFrom) : a.customerType === 'any' ? 1 : -1

/** Ids settle a full tie, so that the order in which a book lists its tables changes no offer. */
const rankBands = (bands: Band[]) => {
  bands.sort((a, b) => comparePrecedence(a.table, b.table) || compareText(a.table.id, b.table.id))
  bands.forEach((band, index) => {
    const previous = bands[index - 1]
    band.rank = previous && comparePrecedence(previous.table, band.table) === 0 ? previous.rank : index
  })
}

/**
 * One shelf for each active financier, in the book's order.
 * @throws RangeError when the deal is outside the limits, or `on` is not a day.
 */
export const stockShelves = (deal: Deal, book: RateBook, { on, addOnIds = [] }: CompareOptions): Shelf[] => {
  assertDeal(deal)
  if (!/^\d{4}-\d{2}-\d{2}$/.test(on)) {
    throw new RangeError('on: Must be a day, as YYYY-MM-DD')
  }
  const shelves = book.financiers.filter((financier) => financier.active).map((financier): Shelf => {
    const addOns = book.addOns.filter((addOn) => addOn.financierId === financier.id)
    return { financier, bands: [], addOns, chosenAddOns: addOns.filter((addOn) => addOnIds.includes(addOn.id)) }
  })
  const byFinancier = new Map(shelves.map((shelf) => [shelf.financier.id, shelf]))
  const { productType, customerType } = deal
  const price = toCents(deal.price)
  for (const table of book.rateTables) {
    if (table.productType === productType && (table.customerType === customerType || table.customerType === 'any') && isInForce(table, on)) {
      byFinancier.get(table.financierId)?.bands.push(toBand(table, price))
    }
  }
  shelves.forEach((shelf) => rankBands(shelf.bands))
  return shelves
}
