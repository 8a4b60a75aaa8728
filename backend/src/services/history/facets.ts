import type { HistoryRow } from '@credit/types'
import { literally } from '../../utils/wordSearch'

type Facets = Partial<Pick<HistoryRow, 'type' | 'status' | 'financierId'>>

/**
 * History's exact filters as one string. MongoDB matches a pattern as it walks an index, whereas for plain values after
 * the sort's fields it seeks anew at every key, which takes several times as long.
 */
export const facetsOf = ({ type, status, financierId }: Facets) => `/${type}/${status ?? ''}/${financierId ?? ''}/`

/** The part of a filter that asks for those of the facets that are given. */
export const hasFacets = ({ type, status, financierId }: Facets) => {
  const wanted = [type, status, financierId]
  return wanted.some(Boolean) && { facets: { $regex: `/${wanted.map((value) => value ? literally(value) : '[^/]*').join('/')}/$` } }
}
