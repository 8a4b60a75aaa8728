import type { AddOn, RateTable } from '@credit/types'
import type { Cents } from '../pricing/money'
import { type Cost, costOf } from '../pricing/priceOffer'
import type { Band } from './shelves'

export interface Choice {
  table: RateTable
  cost: Cost
}

export const takesTerm = ({ table }: Band, months: number) => months >= table.minTermMonths && months <= table.maxTermMonths

/** The bands that take this term and balloon, for some amount. */
export const bandsFor = (bands: Band[], months: number, balloon: Cents) =>
  bands.filter((band) => takesTerm(band, months) && balloon <= band.maxBalloon)

export const takesCredit = (band: Band, credit: Cents) => credit >= band.minCredit && credit <= band.maxCredit

/** Tables compete without add-ons, so that switching one on never changes the table under the customer's eyes. */
export const totalWithoutAddOns = (cost: Cost, months: number): Cents => cost.totalDue - (cost.monthlyPayment - cost.instalment) * months

/** The table that prices a credit, among bands from `bandsFor`. Null when none accepts it. */
export const chooseTable = (bands: Band[], credit: Cents, balloon: Cents, months: number, addOns: AddOn[]): Choice | null => {
  let choice: Choice | null = null
  let rank = Infinity
  for (let index = 0; index < bands.length; index++) {
    const band = bands[index] as Band
    if (band.rank > rank) {
      break
    }
    if (takesCredit(band, credit)) {
      const cost = costOf(credit, balloon, months, band.table, addOns)
      if (!choice || totalWithoutAddOns(cost, months) < totalWithoutAddOns(choice.cost, months)) {
        choice = { table: band.table, cost }
        rank = band.rank
      }
    }
  }
  return choice
}
