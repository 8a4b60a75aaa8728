import type { AddOn, RateTable } from '@credit/types'
import { type Cents, toEuros } from '../pricing/money'
import { priceOffer } from '../pricing/priceOffer'
import type { Band } from './shelves'

const NO_ADD_ONS: AddOn[] = []

/** `priceOffer` for the tools, which move the credit (the price less the down payment) a cent at a time. */
export const priceCredit = (credit: Cents, balloon: Cents, termMonths: number, table: RateTable, addOns = NO_ADD_ONS) =>
  priceOffer({ price: toEuros(credit), downPayment: 0, termMonths, balloon: toEuros(balloon) }, table, addOns)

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

/**
 * The table that prices a credit, if any accepts it. Tables compete without add-ons, so that switching one on never
 * changes the table under the customer's eyes.
 */
export const chooseTable = (bands: Band[], credit: Cents, balloon: Cents, months: number): RateTable | undefined => {
  const competing = competingBands(bands, credit, balloon, months)
  if (competing.length < 2) {
    return competing[0]?.table
  }
  const totals = competing.map(({ table }) => priceCredit(credit, balloon, months, table).totalDue)
  return competing[totals.indexOf(Math.min(...totals))]?.table
}
