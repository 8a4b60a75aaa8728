import type { Day } from '@credit/types'
import type { ListedRateTable, SheetTerms } from '@credit/types/back-office'

export type Scope = Pick<SheetTerms, 'financierId' | 'productType' | 'customerType' | 'minTermMonths' | 'maxTermMonths' | 'minAmount' | 'maxAmount' | 'validFrom'>

/** Tables can replace one another only within one of these. */
export const shelfOf = (table: Scope) => `${table.financierId} ${table.productType} ${table.customerType}`

/** What makes two rows the same table. Next month's rates have another `validFrom`, and so are new tables. */
export const identityOf = (table: Scope) =>
  `${shelfOf(table)} ${table.minTermMonths} ${table.maxTermMonths} ${table.minAmount} ${table.maxAmount} ${table.validFrom}`

/** Ended before it began, and so never in force. */
export const isWithdrawn = ({ validFrom, validTo }: SheetTerms) => validTo !== null && validTo < validFrom

/** What a table's last day is worked out from, beside its terms. */
export type Lineage = Pick<ListedRateTable, 'statedValidTo' | 'sheetId' | 'leftOutOf'>

export type PlacedTable = SheetTerms & Lineage & { id: string }

export type Ends = Lineage & { validTo?: Day | null }

export const statedEndOf = ({ validTo = null, statedValidTo = validTo }: Ends) => statedValidTo

export const isCutShort = (table: SheetTerms & Lineage) => statedEndOf(table) !== table.validTo

export const hasSameLineage = (table: PlacedTable, other: PlacedTable) =>
  statedEndOf(table) === statedEndOf(other) && table.sheetId === other.sheetId && String(table.leftOutOf ?? '') === String(other.leftOutOf ?? '')

/** Compares last days, of which null is the latest. */
export const endsLater = (lastDay: Day | null, other: Day | null) => other !== null && (lastDay === null || lastDay > other)

/** The lineage of a stored table that is written again. Repeating its last day says nothing new about its own. */
export const lineageAfter = (stored: PlacedTable, validTo: Day | null): Lineage =>
  ({ statedValidTo: validTo === stored.validTo ? statedEndOf(stored) : validTo, sheetId: stored.sheetId, leftOutOf: stored.leftOutOf })
