import type { AddOn, Deal, RateTable } from '@credit/types'
import { annuity, monthlyRateParts } from './annuity'
import { type Cents, percentOf, SNAP } from './money'
import { roundedTaeg } from './taeg'

/** What a credit costs on one table, in cents. */
export interface Cost {
  financed: Cents
  instalment: Cents
  monthlyPayment: Cents
  stampDuty: Cents
  totalDue: Cents
}

export interface OfferFigures {
  financedAmount: number
  monthlyPayment: number
  stampDuty: number
  totalDue: number
  /** To 1 decimal. */
  taegPercent: number
}

export const addOnPrice = (addOn: AddOn, financed: Cents): Cents =>
  addOn.pricing === 'monthlyFixed' ? addOn.value * 100 + SNAP - SNAP : percentOf(financed, addOn.value)

/** The one pricing path. `credit` is the price less the down payment. */
export const costOf = (credit: Cents, balloon: Cents, months: number, table: RateTable, addOns: readonly AddOn[]): Cost => {
  const financed = credit + table.openingFee * 100 + SNAP - SNAP
  const rateParts = monthlyRateParts(table.tanPercent, table.interestDutyPercent ?? 0)
  const instalment = annuity(financed, balloon, months, rateParts) + table.monthlyFee * 100 + SNAP - SNAP
  const stampDuty = percentOf(financed, table.stampDutyPercent)
  let monthlyPayment = instalment
  for (let index = 0; index < addOns.length; index++) {
    monthlyPayment += addOnPrice(addOns[index] as AddOn, financed)
  }
  return { financed, instalment, monthlyPayment, stampDuty, totalDue: monthlyPayment * months + balloon + stampDuty }
}

/**
 * The figures on one table, with no eligibility check. `addOns` are the chosen ones.
 * @throws RangeError when the deal or the table cannot make a credit.
 */
export const priceOffer = (deal: Deal, table: RateTable, addOns: readonly AddOn[]): OfferFigures => {
  const months = deal.termMonths
  const credit = (deal.price - deal.downPayment) * 100 + SNAP - SNAP
  const balloon = deal.balloon * 100 + SNAP - SNAP
  if (!(balloon >= 0 && balloon <= credit && months >= 1 && months === (months | 0))) {
    throw new RangeError('A deal needs a whole number of months, and a balloon from 0 to the price less the down payment')
  }
  const { financed, instalment, monthlyPayment, stampDuty, totalDue } = costOf(credit, balloon, months, table, addOns)
  if (!(credit > stampDuty && totalDue < SNAP)) {
    throw new RangeError('The table and the add-ons must hold numbers, and leave the customer a net amount above 0')
  }
  return {
    financedAmount: financed / 100,
    monthlyPayment: monthlyPayment / 100,
    stampDuty: stampDuty / 100,
    totalDue: totalDue / 100,
    taegPercent: roundedTaeg(credit - stampDuty, instalment, months, balloon),
  }
}
