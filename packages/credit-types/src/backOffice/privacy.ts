import { z } from 'zod'
import { RECORD_TYPES } from '../history'
import { instantSchema, textSchema, uuidSchema } from '../primitives'
import { PROPOSAL_STATUSES } from '../proposal'
import { MAX_NAME_LENGTH } from '../simulation'
import { searchTextSchema } from './shared'

export const MAX_CUSTOMER_RECORDS = 200

/** A tax ID in any typed form, or words of a name. Sellers' notes and vehicles are searched for it too. */
export const customerSearchSchema = z.object({ text: searchTextSchema.min(2) })
export type CustomerSearch = z.infer<typeof customerSearchSchema>

const recordKeySchema = z.object({ type: z.enum(RECORD_TYPES), id: uuidSchema })

export const customerRecordSchema = recordKeySchema.extend({
  /** Null for a simulation. */
  status: z.enum(PROPOSAL_STATUSES).nullable(),
  customerName: z.string().nullable(),
  /** Null for a simulation, and for a draft that has none yet. */
  taxId: z.string().nullable(),
  vehicleDescription: z.string(),
  /** Found only through notes or a vehicle, so it may well be another customer's. */
  onlyMentioned: z.boolean(),
  /** The seller's notes, where the search found its words in them or in the vehicle. */
  matchingNotes: z.string().nullable(),
  companyName: z.string(),
  sellerName: z.string(),
  documentCount: z.int(),
  createdAt: instantSchema,
})
export type CustomerRecord = z.infer<typeof customerRecordSchema>

export const customerMatchesSchema = z.object({
  records: z.array(customerRecordSchema),
  /** Whether more than `MAX_CUSTOMER_RECORDS` matched. */
  truncated: z.boolean(),
})
export type CustomerMatches = z.infer<typeof customerMatchesSchema>

/** Two people can share a name, so the administrator says which of the records found are this customer's. */
export const customerSelectionSchema = z.object({ records: z.array(recordKeySchema).min(1).max(MAX_CUSTOMER_RECORDS) })
export type CustomerSelection = z.infer<typeof customerSelectionSchema>

export const erasureSchema = z.object({ simulations: z.int(), proposals: z.int(), documents: z.int() })
export type Erasure = z.infer<typeof erasureSchema>

export const RETENTION_KINDS = ['drafts', 'simulations', 'closedProposals', 'auditEntries'] as const
export type RetentionKind = typeof RETENTION_KINDS[number]

/** An administrator must not be able to cover recent tracks. */
export const MIN_AUDIT_DAYS = 365

const periodSchema = (leastDays: number) => z.int().min(leastDays).max(36_500).nullable()

/** Days from a record's last change. Null keeps it for ever. Closed is approved, rejected or cancelled. */
export const retentionSchema = z.strictObject({
  drafts: periodSchema(1),
  simulations: periodSchema(1),
  closedProposals: periodSchema(1),
  /** Absent until it is first saved. A save without it keeps the saved period. */
  auditEntries: periodSchema(MIN_AUDIT_DAYS).optional(),
})
export type Retention = z.infer<typeof retentionSchema>

export const retentionPreviewQuerySchema = z.object({
  /** Where to stop counting each kind, for an answer that takes no longer as records pile up. */
  upTo: z.coerce.number<number>().int().min(1).max(1_000_000).optional(),
})
export type RetentionPreviewQuery = z.infer<typeof retentionPreviewQuerySchema>

/** How many records of each kind that was asked about are past their period now. */
export const retentionPreviewSchema = z.object({ drafts: z.int(), simulations: z.int(), closedProposals: z.int(), auditEntries: z.int().optional() })
export type RetentionPreview = z.infer<typeof retentionPreviewSchema>

/** As read and as written. Before the first save, the texts are empty, nothing expires and `revision` is 0. */
export const groupSettingsSchema = z.object({
  groupName: textSchema(MAX_NAME_LENGTH),
  privacyContact: textSchema(300),
  retention: retentionSchema,
  revision: z.int().min(0),
})
export type GroupSettings = z.infer<typeof groupSettingsSchema>
