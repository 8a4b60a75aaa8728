import type { Deal, EligibleOffer } from '@credit/types'
import { exactMonthlyRate, monthlyCharge } from '../pricing/exact'
import { type Cents, toCents, toEuros } from '../pricing/money'

/** One month. `payment` is capital + interest + charges + rounding. */
export interface ScheduleRow {
  month: number
  payment: number
  capital: number
  interest: number
  interestDuty: number
  fees: number
  addOns: number
  /** The three above together. */
  charges: number
  /** The cents by which equal, rounded instalments overpay (above 0) or underpay the credit. */
  rounding: number
  /** The capital still owed after this payment. It ends at the balloon. */
  balance: number
}

/** What the total due is made of, in the order in which it is shown. */
export const BREAKDOWN_PARTS = [
  'capital', 'balloon', 'interest', 'interestDuty', 'stampDuty', 'openingFee', 'monthlyFees', 'addOns', 'rounding',
] as const
export type BreakdownPart = typeof BREAKDOWN_PARTS[number]

export interface OfferExplanation {
  /** The parts add up to the total due. `capital` is the price less the down payment and the balloon. */
  breakdown: Record<BreakdownPart, number>
  /** The payments, with the stamp duty at signing and the balloon at the end, add up to the total due. */
  schedule: ScheduleRow[]
}

/** Explains a fresh or a saved offer from its own figures. It needs no table, and prices nothing again. */
export const explainOffer = (deal: Pick<Deal, 'termMonths' | 'balloon'>, offer: EligibleOffer): OfferExplanation => {
  const months = deal.termMonths
  const balloon = toCents(deal.balloon)
  const financed = toCents(offer.financedAmount)
  const fees = toCents(offer.monthlyFee)
  const addOns = toCents(offer.monthlyPayment) - toCents(offer.instalment)
  const repayment = toCents(offer.instalment) - fees
  const interestRate = exactMonthlyRate(offer.tanPercent, 0)
  const fullRate = exactMonthlyRate(offer.tanPercent, offer.interestDutyPercent)

  const schedule: ScheduleRow[] = []
  const sums: Record<'interest' | 'interestDuty' | 'rounding', Cents> = { interest: 0, interestDuty: 0, rounding: 0 }
  let balance = financed
  for (let month = 1; month <= months; month++) {
    const interest = monthlyCharge(balance, interestRate)
    const charge = monthlyCharge(balance, fullRate)
    // An instalment that was rounded up can clear a tiny credit early: the balance never goes under the balloon.
    const capital = month === months ? balance - balloon : Math.min(repayment - charge, balance - balloon)
    const rounding = repayment - charge - capital
    balance -= capital
    sums.interest += interest
    sums.interestDuty += charge - interest
    sums.rounding += rounding
    schedule.push({
      month,
      payment: offer.monthlyPayment,
      capital: toEuros(capital),
      interest: toEuros(interest),
      interestDuty: toEuros(charge - interest),
      fees: offer.monthlyFee,
      addOns: toEuros(addOns),
      charges: toEuros(charge - interest + fees + addOns),
      rounding: toEuros(rounding),
      balance: toEuros(balance),
    })
  }

  const breakdown = {
    capital: toEuros(financed - toCents(offer.openingFee) - balloon),
    balloon: deal.balloon,
    interest: toEuros(sums.interest),
    interestDuty: toEuros(sums.interestDuty),
    stampDuty: offer.stampDuty,
    openingFee: offer.openingFee,
    monthlyFees: toEuros(fees * months),
    addOns: toEuros(addOns * months),
    rounding: toEuros(sums.rounding),
  }
  return { breakdown, schedule }
}
