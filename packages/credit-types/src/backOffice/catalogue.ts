import { z } from 'zod'
import { cursorSchema, daySchema, eurosSchema, idSchema, instantSchema, percentSchema } from '../primitives'
import { addOnSchema, financierSchema, rateTableSchema } from '../rateBook'
import { nameSchema, revisionSchema } from './shared'

export const managedAddOnSchema = addOnSchema.extend({ revision: z.int() })
export type ManagedAddOn = z.infer<typeof managedAddOnSchema>

export const managedFinancierSchema = financierSchema.extend({ addOns: z.array(managedAddOnSchema), revision: z.int() })
export type ManagedFinancier = z.infer<typeof managedFinancierSchema>

export const newFinancierSchema = z.object({ name: nameSchema, active: z.boolean() })
export type NewFinancier = z.input<typeof newFinancierSchema>

export const financierChangeSchema = newFinancierSchema.extend({ revision: revisionSchema })
export type FinancierChange = z.input<typeof financierChangeSchema>

/** What `value` may be under each pricing. Both are charged every month. */
export const ADD_ON_VALUE_SCHEMAS = { monthlyFixed: eurosSchema.max(1000), percentOfFinanced: percentSchema(5) }

export const addOnTermsSchema = z.discriminatedUnion('pricing', [
  z.object({ name: nameSchema, pricing: z.literal('monthlyFixed'), value: ADD_ON_VALUE_SCHEMAS.monthlyFixed }),
  z.object({ name: nameSchema, pricing: z.literal('percentOfFinanced'), value: ADD_ON_VALUE_SCHEMAS.percentOfFinanced }),
])
export type AddOnTerms = z.input<typeof addOnTermsSchema>

export const addOnChangeSchema = addOnTermsSchema.and(z.object({ revision: revisionSchema }))
export type AddOnChange = z.input<typeof addOnChangeSchema>

/** The two ends of each of a table's ranges. */
export const RATE_TABLE_RANGES = [['minTermMonths', 'maxTermMonths'], ['minAmount', 'maxAmount'], ['validFrom', 'validTo']] as const

export const rateTableTermsSchema = rateTableSchema.omit({ id: true, version: true }).superRefine((table, context) => {
  for (const [low, high] of RATE_TABLE_RANGES) {
    const end = table[high]
    if (end !== null && end < table[low]) {
      context.addIssue({ code: 'custom', path: [high], message: `At least ${low}`, params: { atLeast: low } })
    }
  }
})
export type RateTableTerms = z.infer<typeof rateTableTermsSchema>

/** `version` is the one that was read. The financier cannot change. */
export const rateTableChangeSchema = rateTableTermsSchema.safeExtend({ version: revisionSchema })
export type RateTableChange = z.infer<typeof rateTableChangeSchema>

export const rateTableEndSchema = z.object({
  /** The last day in force. The day before `validFrom` withdraws a table, which then is never in force. */
  validTo: daySchema,
  version: revisionSchema,
})
export type RateTableEnd = z.infer<typeof rateTableEndSchema>

const rateTableFilterSchema = z.object({ financierId: idSchema.optional(), productType: rateTableSchema.shape.productType.optional() })

export const rateTableSearchSchema = rateTableFilterSchema.extend({ cursor: cursorSchema.optional() })
export type RateTableSearch = z.infer<typeof rateTableSearchSchema>

export const rateTableQuerySchema = rateTableFilterSchema.extend({
  /** `open`, the default, is the tables in force today or later. */
  period: z.enum(['open', 'all']).optional(),
})
export type RateTableQuery = z.infer<typeof rateTableQuerySchema>

export const listedRateTableSchema = rateTableSchema.extend({
  /** Only where a later table cut it short: the last day that was asked for it. */
  statedValidTo: daySchema.nullable().optional(),
  /** The import that added it. */
  sheetId: z.string().optional(),
  /** The imports that added tables over its bands, and did not list it. */
  leftOutOf: z.array(z.string()).optional(),
})
export type ListedRateTable = z.infer<typeof listedRateTableSchema>

export const rateTableVersionSchema = rateTableSchema.extend({
  /** Null when no administrator wrote it, as in the demo. */
  savedBy: z.string().nullable(),
  savedAt: instantSchema,
})
export type RateTableVersion = z.infer<typeof rateTableVersionSchema>
