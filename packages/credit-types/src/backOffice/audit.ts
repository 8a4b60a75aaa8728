import { z } from 'zod'
import { cursorSchema, daySchema, idSchema, instantSchema } from '../primitives'
import { ACCOUNT_ROLES } from './account'

export const AUDIT_ACTIONS = [
  'signedIn',
  'signInFailed',
  'signInThrottled',
  'signedOut',
  'refreshTokenReused',
  'passwordChanged',
  'deviceCredentialIssued',
  'deviceCredentialRevoked',
  'accountCreated',
  'accountChanged',
  'accountDeactivated',
  'accountReactivated',
  'temporaryPasswordSet',
  'sessionsEnded',
  'companyCreated',
  'companyChanged',
  'financierCreated',
  'financierChanged',
  'addOnCreated',
  'addOnChanged',
  'addOnRemoved',
  'rateTableCreated',
  'rateTableChanged',
  'rateTableEnded',
  'rateSheetImported',
  'proposalViewed',
  'documentDownloaded',
  'proposalTakenUnderReview',
  'proposalApproved',
  'proposalRejected',
  'customerSearched',
  'customerExported',
  'customerErased',
  'settingsChanged',
  'retentionApplied',
] as const
export type AuditAction = typeof AUDIT_ACTIONS[number]

/** An entry holds no customer's name, tax ID, file name or search text, so that it can outlive an erasure. */
export const auditEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  action: z.enum(AUDIT_ACTIONS),
  /** Null for the server's own work, a command, or a sign-in with an unknown email. */
  actor: z.object({ role: z.enum(ACCOUNT_ROLES), email: z.string() }).nullable(),
  /** What was acted on, for a reader: an account's email, a company's or financier's name, or a proposal's id. */
  subject: z.string().nullable(),
  /** How many records an import, export, erasure or retention run touched. */
  count: z.int().nullable(),
  /** The network address of the request. */
  address: z.string().nullable(),
})
export type AuditEntry = z.infer<typeof auditEntrySchema>

export const auditSearchSchema = z.object({
  action: z.enum(AUDIT_ACTIONS).optional(),
  /** The actor's whole email. */
  actorEmail: z.string().trim().toLowerCase().max(254).optional(),
  /** Lisbon days, both included. */
  from: daySchema.optional(),
  to: daySchema.optional(),
  cursor: cursorSchema.optional(),
})
export type AuditSearch = z.infer<typeof auditSearchSchema>
