import type { AddOn, Deal, RateTable } from '@credit/types'
import { exactAnnuity, exactMonthlyRate, exactTaegTenths } from './exact'
import { growthOver } from './growth'
import { type Cents, percentOf, SNAP } from './money'
import { annualRate } from './taeg'

export interface OfferFigures {
  financedAmount: number
  monthlyPayment: number
  stampDuty: number
  totalDue: number
  /** To 1 decimal. */
  taegPercent: number
}

export type DealAmounts = Pick<Deal, 'price' | 'downPayment' | 'termMonths' | 'balloon'>

export const addOnPrice = (addOn: AddOn, financed: Cents): Cents =>
  addOn.pricing === 'monthlyFixed' ? addOn.value * 100 + SNAP - SNAP : percentOf(financed, addOn.value)

/**
 * The figures on one table, with no eligibility check. `addOns` are the chosen ones. Every figure in the product comes
 * from here. It counts in cents, and is written as one flat function because that halves its time on a phone.
 * @throws RangeError when the deal or the table cannot make a credit.
 */
export const priceOffer = (deal: DealAmounts, table: RateTable, addOns: readonly AddOn[]): OfferFigures => {
  const snap = SNAP
  const months = deal.termMonths
  const credit = (deal.price - deal.downPayment) * 100 + snap - snap
  const balloon = deal.balloon * 100 + snap - snap
  const financed = credit + table.openingFee * 100 + snap - snap
  const rate = table.tanPercent * (100 + (table.interestDutyPercent ?? 0)) / 120_000

  // With g = (1 + i)^n − 1, (F − B(1 + i)^−n) · i / (1 − (1 + i)^−n) is i · (F + (F − B) / g).
  const annuity = rate === 0 ? (financed - balloon) / months : rate * (financed + (financed - balloon) / growthOver(rate, months))
  const stampDuty = percentOf(financed, table.stampDutyPercent)
  const net = credit - stampDuty
  if (!(net > 0 && balloon >= 0 && balloon <= credit && months >= 1 && months + snap - snap === months)) {
    throw new RangeError('A credit needs a net amount above 0, whole months, and a balloon from 0 to the price less the down payment')
  }

  // Doubles are off by under 1e-7 of a cent here: within a millionth of a half, the sum is done again exactly.
  let instalment = annuity + snap - snap
  if (annuity - instalment > 0.499999 || instalment - annuity > 0.499999) {
    instalment = exactAnnuity(financed, balloon, months, exactMonthlyRate(table.tanPercent, table.interestDutyPercent ?? 0))
  }
  instalment += table.monthlyFee * 100 + snap - snap

  let payment = instalment
  for (let index = addOns.length; index > 0;) {
    payment += addOnPrice(addOns[--index] as AddOn, financed)
  }
  if (!(payment < snap)) {
    throw new RangeError('The rates, fees and add-ons must be numbers')
  }

  // Newton's answer is off by far less than a billionth of 1 + TAEG: nearer a half than that, it is decided exactly.
  const taeg = annualRate(net, instalment, months, balloon)
  const trusted = 0.499999 - taeg * 1e-6
  let tenths = taeg * 1000 + snap - snap
  const error = taeg * 1000 - tenths
  if (error > trusted || error < -trusted) {
    tenths = exactTaegTenths(tenths, net, instalment, months, balloon)
  }

  return {
    financedAmount: financed / 100,
    monthlyPayment: payment / 100,
    stampDuty: stampDuty / 100,
    totalDue: (payment * months + balloon + stampDuty) / 100,
    taegPercent: tenths / 10,
  }
}
