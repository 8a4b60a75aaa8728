import { z } from 'zod'
import { cursorSchema, daySchema, idSchema, instantSchema, textSchema, uuidSchema } from '../primitives'
import { proposalSchema } from '../proposal'
import { revisionSchema, searchTextSchema } from './shared'

/** The desk sees only proposals that were submitted: no draft, and none that was cancelled as a draft. */
export const DESK_STATUSES = ['submitted', 'underReview', 'approved', 'rejected', 'cancelled'] as const
export type DeskStatus = typeof DESK_STATUSES[number]

export const DESK_MOVES = ['underReview', 'approved', 'rejected'] as const
export type DeskMove = typeof DESK_MOVES[number]

export const MAX_STATUS_NOTE_LENGTH = 1000

export const deskSearchSchema = z.object({
  status: z.enum(DESK_STATUSES).optional(),
  companyId: idSchema.optional(),
  financierId: idSchema.optional(),
  /** Lisbon days of submission, both included. */
  from: daySchema.optional(),
  to: daySchema.optional(),
  /** Looked for in the customer's name and the vehicle. */
  text: searchTextSchema.optional(),
  cursor: cursorSchema.optional(),
})
export type DeskSearch = z.infer<typeof deskSearchSchema>

export const deskRowSchema = z.object({
  id: uuidSchema,
  status: z.enum(DESK_STATUSES),
  customerName: z.string(),
  vehicleDescription: z.string(),
  companyName: z.string(),
  sellerName: z.string(),
  financierName: z.string(),
  termMonths: z.int(),
  monthlyPayment: z.number(),
  quoteOutOfDate: z.boolean(),
  submittedAt: instantSchema,
})
export type DeskRow = z.infer<typeof deskRowSchema>

export const deskProposalSchema = proposalSchema.extend({ companyName: z.string(), sellerName: z.string() })
export type DeskProposal = z.infer<typeof deskProposalSchema>

export const statusMoveSchema = z.object({
  status: z.enum(DESK_MOVES),
  /** Shown in the seller's timeline. It may be empty. */
  note: textSchema(MAX_STATUS_NOTE_LENGTH).default(''),
  revision: revisionSchema,
})
export type StatusMove = z.input<typeof statusMoveSchema>
