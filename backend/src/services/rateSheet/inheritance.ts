import { endsLater, isWithdrawn, lastInForce, predecessorsAmong } from '@credit/rules'
import type { SheetTerms } from '@credit/types/back-office'

/** A sheet with no column for the duty on interest does not say that the duty is gone. */
export const INHERITED_FIELDS = ['interestDutyPercent', 'commissionPercent'] as const

/** Of the tables of one financier and product that would hand on the same values, only the one that ends last. */
export const lastOfEachKind = <Table extends SheetTerms>(tables: Table[]) => {
  const kinds = new Map<string, Table>()
  for (const table of tables.filter((one) => !isWithdrawn(one))) {
    const kind = [table.financierId, table.productType, ...INHERITED_FIELDS.map((field) => table[field])].join()
    const last = kinds.get(kind)
    if (!last || endsLater(table.validTo, last.validTo)) {
      kinds.set(kind, table)
    }
  }
  return [...kinds.values()]
}

/**
 * Indexes stored tables. The result gives those that a new one takes absent columns from: its predecessors or, on new
 * bands or for a new type of customer, its financier's other tables of that product.
 */
export const sourcesAmong = (stored: SheetTerms[]) => {
  const predecessorsOf = predecessorsAmong(stored)
  let kinds: SheetTerms[] | undefined

  return (table: SheetTerms) => {
    const predecessors = predecessorsOf(table)
    if (predecessors.length > 0) {
      return predecessors
    }
    kinds ??= lastOfEachKind(stored)
    return lastInForce(kinds.filter((other) => other.financierId === table.financierId && other.productType === table.productType), table.validFrom)
  }
}
