import { findCoverageProblems } from '@credit/engine'
import { placeTable } from '@credit/rules'
import type { Day, RateTable } from '@credit/types'

/**
 * What saving a table would do among its financier's others: the table as it would be stored, the tables that it would
 * end or reopen, and the overlaps and gaps that any of those would be part of. `draft` has the version that saving would give it.
 */
export const outlookOf = (draft: RateTable, saved: RateTable[], today: Day) => {
  const { table, ended, reopened } = placeTable(draft, saved, today)
  const written = [table, ...ended, ...reopened]
  const untouched = saved.filter(({ id }) => !written.some((other) => other.id === id))
  const problems = findCoverageProblems([...written, ...untouched], today).filter(({ tables }) => tables.some((one) => written.includes(one)))
  return { table, ended, reopened, problems }
}
