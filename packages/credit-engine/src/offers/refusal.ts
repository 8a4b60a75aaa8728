import type { IneligibilityReason } from '@credit/types'
import { type Cents, mostWithin, SNAP } from '../pricing/money'
import { compareBands } from './chooseTable'
import type { Band } from './shelves'

export interface Refusal {
  reason: IneligibilityReason
  reasonLimit: number | null
}

/** Each reason with the limit that it names, in the order in which reasons are reported. */
const LIMITS = [
  ['termTooShort', 'minTermMonths'],
  ['termTooLong', 'maxTermMonths'],
  ['amountTooLow', 'minAmount'],
  ['amountTooHigh', 'maxAmount'],
  ['financedShareTooHigh', 'maxFinancedPercent'],
  ['balloonTooHigh', 'maxBalloonPercent'],
] as const

/**
 * How far a deal is past each of `LIMITS`: above 0 is a miss. Each is a share of the deal's own term or credit, so that
 * months and euros can be compared.
 */
const measureGaps = (band: Band, price: Cents, credit: Cents, balloon: Cents, months: number) => {
  const { table } = band
  const financed = credit + table.openingFee * 100 + SNAP - SNAP
  return [
    (band.minTerm - months) / months,
    (months - band.maxTerm) / months,
    (band.minCredit - credit) / credit,
    (financed - (table.maxAmount * 100 + SNAP - SNAP)) / credit,
    (financed - mostWithin(price, table.maxFinancedPercent)) / credit,
    (balloon - band.maxBalloon) / credit,
  ]
}

/** Why no band accepts a deal, from the one that misses on the fewest limits, then by the least. */
export const explainRefusal = (bands: Band[], price: Cents, credit: Cents, balloon: Cents, months: number): Refusal => {
  let nearest: { band: Band, gaps: number[], misses: number, size: number } | undefined
  for (const band of bands) {
    const gaps = measureGaps(band, price, credit, balloon, months)
    let misses = 0
    let size = 0
    for (let index = 0; index < gaps.length; index++) {
      const gap = gaps[index] as number
      if (gap > 0) {
        misses++
        size += gap
      }
    }
    if (!nearest || (misses - nearest.misses || size - nearest.size || compareBands(band, nearest.band)) < 0) {
      nearest = { band, gaps, misses, size }
    }
  }
  const limit = nearest && LIMITS[nearest.gaps.findIndex((gap) => gap > 0)]
  return nearest && limit ? { reason: limit[0], reasonLimit: nearest.band.table[limit[1]] } : { reason: 'noTable', reasonLimit: null }
}
