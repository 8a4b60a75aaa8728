import type { AddOn, RateTable } from '@credit/types'
import type { Cents } from '../pricing/money'
import { type Cost, costOf } from '../pricing/priceOffer'
import type { Band } from './shelves'

export interface Choice {
  table: RateTable
  cost: Cost
}

/** The bands that accept a credit and a balloon, on `months` or, without it, on some term. */
export const acceptingBands = (bands: Band[], credit: Cents, balloon: Cents, months?: number) => {
  const accepting: Band[] = []
  // The innermost loop of every tool: on a phone, `filter` takes three times as long.
  for (let index = 0, count = bands.length; index < count; index++) {
    const band = bands[index] as Band
    if (credit >= band.minCredit && credit <= band.maxCredit && balloon <= band.maxBalloon
      && (months === undefined || (months >= band.minTerm && months <= band.maxTerm))) {
      accepting.push(band)
    }
  }
  return accepting
}

export const takesTerm = (band: Band, months: number) => months >= band.minTerm && months <= band.maxTerm

const compareText = (a: string, b: string) => a < b ? -1 : a > b ? 1 : 0

/** The exact customer type beats `any`, then the latest `validFrom`. */
const comparePrecedence = ({ table: a }: Band, { table: b }: Band) =>
  a.customerType === b.customerType ? compareText(b.validFrom, a.validFrom) : a.customerType === 'any' ? 1 : -1

/** Ids settle a full tie, so that the order in which a book lists its tables changes no offer. */
export const compareBands = (a: Band, b: Band) => comparePrecedence(a, b) || compareText(a.table.id, b.table.id)

/** The bands that accept a deal and that no other outranks. Only these compete on the total due. */
export const competingBands = (bands: Band[], credit: Cents, balloon: Cents, months: number) => {
  const accepting = acceptingBands(bands, credit, balloon, months)
  return accepting.length < 2 ? accepting : accepting.sort(compareBands).filter((band) => comparePrecedence(band, accepting[0] as Band) === 0)
}

/** Tables compete without add-ons, so that switching one on never changes the table under the customer's eyes. */
export const totalWithoutAddOns = (cost: Cost, months: number): Cents => cost.totalDue - (cost.monthlyPayment - cost.instalment) * months

/** The table that prices a credit. Null when none accepts it. */
export const chooseTable = (bands: Band[], credit: Cents, balloon: Cents, months: number, addOns: AddOn[]): Choice | null => {
  const competing = competingBands(bands, credit, balloon, months)
  let choice: Choice | null = null
  for (let index = 0; index < competing.length; index++) {
    const { table } = competing[index] as Band
    const cost = costOf(credit, balloon, months, table, addOns)
    if (!choice || totalWithoutAddOns(cost, months) < totalWithoutAddOns(choice.cost, months)) {
      choice = { table, cost }
    }
  }
  return choice
}
