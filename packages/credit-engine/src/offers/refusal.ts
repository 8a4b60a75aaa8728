import type { IneligibilityReason } from '@credit/types'
import type { Cents } from '../pricing/money'
import type { Band } from './shelves'

export interface Refusal {
  reason: IneligibilityReason
  reasonLimit: number | null
}

interface Miss extends Refusal {
  /** By how much, as a share of the deal's own term or credit, so that months and euros can be compared. */
  size: number
}

/** In the order in which reasons are reported. */
const findMisses = (band: Band, credit: Cents, balloon: Cents, months: number) => {
  const { table } = band
  const misses: Miss[] = []
  const check = (size: number, reason: IneligibilityReason, reasonLimit: number) => {
    if (size > 0) {
      misses.push({ reason, reasonLimit, size })
    }
  }
  check((table.minTermMonths - months) / months, 'termTooShort', table.minTermMonths)
  check((months - table.maxTermMonths) / months, 'termTooLong', table.maxTermMonths)
  check((band.minCredit - credit) / credit, 'amountTooLow', table.minAmount)
  check((credit - band.maxCreditByAmount) / credit, 'amountTooHigh', table.maxAmount)
  check((credit - band.maxCreditByShare) / credit, 'financedShareTooHigh', table.maxFinancedPercent)
  check((balloon - band.maxBalloon) / credit, 'balloonTooHigh', table.maxBalloonPercent)
  return misses
}

/** Why no band accepts a deal, from the one that misses on the fewest limits, then by the least. */
export const explainRefusal = (bands: Band[], credit: Cents, balloon: Cents, months: number): Refusal => {
  let nearest: Miss[] = []
  let nearestSize = Infinity
  for (const band of bands) {
    const misses = findMisses(band, credit, balloon, months)
    const size = misses.reduce((sum, miss) => sum + miss.size, 0)
    if (nearest.length === 0 || (misses.length - nearest.length || size - nearestSize) < 0) {
      nearest = misses
      nearestSize = size
    }
  }
  const [first] = nearest
  return { reason: first?.reason ?? 'noTable', reasonLimit: first?.reasonLimit ?? null }
}
