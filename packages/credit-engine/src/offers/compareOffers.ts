import type { Deal, Offer, RateBook } from '@credit/types'
import { percentOf, toCents, toEuros } from '../pricing/money'
import { addOnPrice, priceOffer } from '../pricing/priceOffer'
import { chooseTable } from './chooseTable'
import { explainRefusal } from './refusal'
import { type CompareOptions, type Shelf, stockShelves } from './shelves'

const makeOffer = (deal: Deal, { financier, bands, addOns, chosenAddOns }: Shelf): Offer => {
  const months = deal.termMonths
  const price = toCents(deal.price)
  const credit = price - toCents(deal.downPayment)
  const balloon = toCents(deal.balloon)
  const table = chooseTable(bands, credit, balloon, months)
  if (!table) {
    return {
      financierId: financier.id,
      financierName: financier.name,
      eligible: false,
      ...explainRefusal(bands, price, credit, balloon, months),
      financedAmount: 0,
      monthlyPayment: 0,
      tanPercent: 0,
      taegPercent: 0,
      totalDue: 0,
      addOnIds: [],
    }
  }
  const figures = priceOffer(deal, table, chosenAddOns)
  const financed = toCents(figures.financedAmount)
  return {
    financierId: financier.id,
    financierName: financier.name,
    eligible: true,
    reason: null,
    reasonLimit: null,
    tableId: table.id,
    tableVersion: table.version,
    ...figures,
    instalment: priceOffer(deal, table, []).monthlyPayment,
    tanPercent: table.tanPercent,
    openingFee: table.openingFee,
    monthlyFee: table.monthlyFee,
    interestDutyPercent: table.interestDutyPercent ?? 0,
    commission: table.commissionPercent ? toEuros(percentOf(financed, table.commissionPercent)) : null,
    addOns: addOns.map((addOn) => ({ id: addOn.id, name: addOn.name, monthlyPrice: toEuros(addOnPrice(addOn, financed)) })),
    addOnIds: chosenAddOns.map((addOn) => addOn.id),
  }
}

/**
 * One offer for each active financier, in the book's order.
 * @throws RangeError when the deal is outside the limits: ask `checkDeal` first.
 */
export const compareOffers = (deal: Deal, book: RateBook, options: CompareOptions): Offer[] =>
  stockShelves(deal, book, options).map((shelf) => makeOffer(deal, shelf))
