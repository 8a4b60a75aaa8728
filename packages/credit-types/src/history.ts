import { z } from 'zod'
import { cursorSchema, daySchema, idSchema, instantSchema, textSchema, uuidSchema } from './primitives'
import { PROPOSAL_STATUSES } from './proposal'
import { MAX_NAME_LENGTH } from './simulation'

export const RECORD_TYPES = ['simulation', 'proposal'] as const
export type RecordType = typeof RECORD_TYPES[number]

export const HOME_RECENT_COUNT = 5

/** A simulation's row shows its selected offer, or else its lowest payment; nulls when none is eligible. */
export const historyRowSchema = z.object({
  id: uuidSchema,
  type: z.enum(RECORD_TYPES),
  /** Null for a simulation. */
  status: z.enum(PROPOSAL_STATUSES).nullable(),
  customerName: z.string().nullable(),
  vehicleDescription: z.string(),
  price: z.number(),
  termMonths: z.int(),
  financierId: idSchema.nullable(),
  financierName: z.string().nullable(),
  monthlyPayment: z.number().nullable(),
  createdAt: instantSchema,
})
export type HistoryRow = z.infer<typeof historyRowSchema>

export const historySearchSchema = z.object({
  companyId: idSchema,
  type: z.enum(RECORD_TYPES).optional(),
  status: z.enum(PROPOSAL_STATUSES).optional(),
  /** Lisbon days of creation, both included. */
  from: daySchema.optional(),
  to: daySchema.optional(),
  financierId: idSchema.optional(),
  /** Each word must start a word of the customer's name or the vehicle, whatever the case and accents. */
  text: textSchema(MAX_NAME_LENGTH).optional(),
  cursor: cursorSchema.optional(),
})
export type HistorySearch = z.infer<typeof historySearchSchema>

export const homeSummarySchema = z.object({
  recent: z.array(historyRowSchema),
  counts: z.record(z.enum(PROPOSAL_STATUSES), z.int()),
})
export type HomeSummary = z.infer<typeof homeSummarySchema>
