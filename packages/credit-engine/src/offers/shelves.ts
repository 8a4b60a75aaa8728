import type { AddOn, Day, Deal, Financier, RateBook, RateTable } from '@credit/types'
import { assertDeal } from '../dealLimits'
import { type Cents, mostWithin, SNAP, toCents } from '../pricing/money'

export interface CompareOptions {
  /** A calendar day in Lisbon, YYYY-MM-DD. */
  on: Day
  /** The chosen add-ons, of all financiers together. */
  addOnIds?: readonly string[]
}

/** A table with its limits restated, for one price, as bounds on the credit (the price less the down payment). */
export interface Band {
  table: RateTable
  minTerm: number
  maxTerm: number
  minCredit: Cents
  /** By the amount or by the financed share, whichever is less. */
  maxCredit: Cents
  maxBalloon: Cents
}

/** What one financier has for a price, product, customer type and day: all that stays put while a deal is adjusted. */
export interface Shelf {
  financier: Financier
  bands: Band[]
  addOns: AddOn[]
  chosenAddOns: AddOn[]
}

export const isInForce = (table: RateTable, on: Day) => table.validFrom <= on && (table.validTo === null || on <= table.validTo)

const toBand = (table: RateTable, price: Cents): Band => {
  const openingFee = table.openingFee * 100 + SNAP - SNAP
  const maxAmount = table.maxAmount * 100 + SNAP - SNAP
  const maxShare = mostWithin(price, table.maxFinancedPercent)
  return {
    table,
    minTerm: table.minTermMonths,
    maxTerm: table.maxTermMonths,
    minCredit: table.minAmount * 100 + SNAP - SNAP - openingFee,
    maxCredit: (maxAmount < maxShare ? maxAmount : maxShare) - openingFee,
    maxBalloon: mostWithin(price, table.maxBalloonPercent),
  }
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
  book.rateTables.forEach((table) => {
    if (table.productType === productType && (table.customerType === customerType || table.customerType === 'any') && isInForce(table, on)) {
      byFinancier.get(table.financierId)?.bands.push(toBand(table, price))
    }
  })
  return shelves
}
