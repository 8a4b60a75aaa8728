import type { Deal, RateBook } from '@credit/types'
import { maxDownPayment, TERMS } from '../dealLimits'
import { acceptingBands, takesTerm } from '../offers/chooseTable'
import { type Band, type CompareOptions, stockShelves } from '../offers/shelves'
import { type Cents, toCents, toEuros } from '../pricing/money'

/** `{ ...deal, [field]: value }` is eligible. */
export interface WayToYes {
  field: 'termMonths' | 'downPayment' | 'balloon'
  value: number
  /** From the deal's own value, in months or euros: below 0 is less. */
  difference: number
}

interface Position {
  price: Cents
  credit: Cents
  leastCredit: Cents
  balloon: Cents
  months: number
}

interface Move extends WayToYes {
  /** As a share of the deal's own term or credit, so that months and euros can be compared. */
  size: number
}

const moveTerm = (band: Band, { months }: Position): Move | null => {
  const terms = TERMS.filter((term) => takesTerm(band, term))
  const value = months < band.minTerm ? terms[0] : terms[terms.length - 1]
  return value === undefined ? null : { field: 'termMonths', value, difference: value - months, size: Math.abs(value - months) / months }
}

const moveDownPayment = (band: Band, { price, credit, leastCredit }: Position): Move | null => {
  const low = Math.max(band.minCredit, leastCredit)
  const high = Math.min(band.maxCredit, price)
  const nearest = credit < low ? low : high
  return low > high
    ? null
    : { field: 'downPayment', value: toEuros(price - nearest), difference: toEuros(credit - nearest), size: Math.abs(credit - nearest) / credit }
}

const moveBalloon = ({ maxBalloon }: Band, { credit, balloon }: Position): Move =>
  ({ field: 'balloon', value: toEuros(maxBalloon), difference: toEuros(maxBalloon - balloon), size: (balloon - maxBalloon) / credit })

const findSmallestMove = (bands: Band[], position: Position): WayToYes | null => {
  const { credit, balloon, months } = position
  if (acceptingBands(bands, credit, balloon, months).length > 0) {
    return null
  }
  let smallest: Move | null = null
  for (const band of bands) {
    const termFits = takesTerm(band, months)
    const creditFits = credit >= band.minCredit && credit <= band.maxCredit
    const balloonFits = balloon <= band.maxBalloon
    const move = (creditFits && balloonFits && moveTerm(band, position))
      || (termFits && balloonFits && moveDownPayment(band, position))
      || (termFits && creditFits && moveBalloon(band, position))
    // Between two moves of one size, the longer term or the larger down payment gives the lower payment.
    if (move && (!smallest || (move.size - smallest.size || smallest.difference - move.difference) < 0)) {
      smallest = move
    }
  }
  return smallest && { field: smallest.field, value: smallest.value, difference: smallest.difference }
}

/**
 * By financier id, the smallest change to one field that makes an ineligible financier eligible. A financier that is
 * eligible already, or that no single change wins over, is left out.
 * @throws RangeError when the deal is outside the limits.
 */
export const findWaysToYes = (deal: Deal, book: RateBook, options: CompareOptions): Map<string, WayToYes> => {
  const price = toCents(deal.price)
  const position: Position = {
    price,
    credit: price - toCents(deal.downPayment),
    leastCredit: price - maxDownPayment(deal),
    balloon: toCents(deal.balloon),
    months: deal.termMonths,
  }
  const ways = new Map<string, WayToYes>()
  for (const { financier, bands } of stockShelves(deal, book, options)) {
    const way = findSmallestMove(bands, position)
    if (way) {
      ways.set(financier.id, way)
    }
  }
  return ways
}
