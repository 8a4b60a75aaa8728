import { z } from 'zod'
import { documentSchema } from './document'
import { eligibleOfferSchema } from './offer'
import { daySchema, eurosSchema, idSchema, instantSchema, revisedSchema, textSchema, uuidSchema } from './primitives'
import { dealSchema, MAX_NAME_LENGTH, shownQuoteSchema, simulationQuerySchema } from './simulation'

export const PROPOSAL_STATUSES = ['draft', 'submitted', 'underReview', 'approved', 'rejected', 'cancelled'] as const
export type ProposalStatus = typeof PROPOSAL_STATUSES[number]

export const EMPLOYMENTS = ['employed', 'selfEmployed', 'retired', 'other'] as const
export type Employment = typeof EMPLOYMENTS[number]

export const MAX_IDENTIFIER_LENGTH = 30
export const MAX_ADDRESS_LENGTH = 300

/** Loose on purpose: a draft keeps a half-typed tax ID. `findObstacles` holds the rules for submission. */
export const customerDetailsSchema = z.object({
  fullName: textSchema(MAX_NAME_LENGTH),
  /** For a company customer, whose `idNumber` and `birthDate` are this person's. */
  representativeName: textSchema(MAX_NAME_LENGTH),
  taxId: textSchema(MAX_IDENTIFIER_LENGTH),
  idNumber: textSchema(MAX_IDENTIFIER_LENGTH),
  birthDate: daySchema.nullable(),
  address: textSchema(MAX_ADDRESS_LENGTH),
  monthlyIncome: eurosSchema.nullable(),
  employment: z.enum(EMPLOYMENTS).nullable(),
})
export type CustomerDetails = z.infer<typeof customerDetailsSchema>

/** A field that is left out keeps its value. `consent: false` erases the details and the files. */
export const customerChangeSchema = customerDetailsSchema.extend({ consent: z.boolean() }).partial()
export type CustomerChange = z.infer<typeof customerChangeSchema>

export const customerDataSchema = customerDetailsSchema.extend({
  consent: z.boolean(),
  consentAt: instantSchema.nullable(),
  /** The version of the privacy notice that the customer agreed to. */
  noticeVersion: z.int().nullable(),
})
export type CustomerData = z.infer<typeof customerDataSchema>

export const statusEventSchema = z.object({
  status: z.enum(PROPOSAL_STATUSES),
  at: instantSchema,
  note: z.string(),
})
export type StatusEvent = z.infer<typeof statusEventSchema>

export const proposalSchema = z.object({
  id: uuidSchema,
  ownerId: idSchema,
  companyId: idSchema,
  /** Where the deal and offer were copied from. That simulation may since have changed or gone. */
  simulationId: uuidSchema,
  status: z.enum(PROPOSAL_STATUSES),
  vehicleDescription: z.string(),
  deal: dealSchema,
  offer: eligibleOfferSchema,
  rateBookVersion: z.int(),
  quotedOn: daySchema,
  /** Whether it was submitted on a table that had changed or expired by then. */
  quoteOutOfDate: z.boolean(),
  customer: customerDataSchema,
  documents: z.array(documentSchema),
  statusHistory: z.array(statusEventSchema),
  revision: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  submittedAt: instantSchema.nullable(),
})
export type Proposal = z.infer<typeof proposalSchema>

export const newProposalSchema = z.object({
  id: uuidSchema.optional(),
  simulationId: uuidSchema,
  /** Gives the proposal the offer that was shown, even if the simulation has since changed or gone. */
  asShown: shownQuoteSchema.optional(),
  customer: customerChangeSchema.optional(),
  /** Carries over that proposal's details and finished documents. It needs `customer.consent`. */
  copyFromProposalId: uuidSchema.optional(),
})
export type NewProposal = z.input<typeof newProposalSchema>

export const proposalChangeSchema = revisedSchema.extend({
  customer: customerChangeSchema.optional(),
  /** Takes the deal and selected offer of this simulation, and keeps the details and documents. */
  simulationId: uuidSchema.optional(),
  /** As for a new proposal. It is read only with `simulationId`. */
  asShown: shownQuoteSchema.optional(),
})
export type ProposalChange = z.input<typeof proposalChangeSchema>

export const submissionSchema = z.object({
  /** The revision that the seller reviewed. A newer one gives `staleRevision`. */
  revision: z.int().min(1).optional(),
  /** Without it, an offer whose table has changed or expired gives `quoteOutOfDate`. */
  keepOutOfDateQuote: z.boolean().optional(),
})
export type Submission = z.infer<typeof submissionSchema>

export const proposalQuerySchema = simulationQuerySchema.extend({ simulationId: uuidSchema.optional() })
export type ProposalQuery = z.infer<typeof proposalQuerySchema>
