import { addDays, lisbonDayStart } from '@credit/rules'
import type { Day } from '@credit/types'

/** The part of a filter that keeps a date field within those Lisbon days, both included. */
export const withinDays = (field: string, from?: Day, to?: Day) => {
  const range = {
    ...from && { $gte: lisbonDayStart(from) },
    ...to && to < '9999-12-31' && { $lt: lisbonDayStart(addDays(to, 1)) },
  }
  return Object.keys(range).length > 0 ? { [field]: range } : {}
}
