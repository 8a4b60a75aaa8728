import { z } from 'zod'
import { cursorSchema, emailSchema, idSchema } from '../primitives'
import { nameSchema, revisionSchema, searchTextSchema } from './shared'

export const ACCOUNT_ROLES = ['salesperson', 'administrator'] as const
export type AccountRole = typeof ACCOUNT_ROLES[number]

/** Where each role's accounts are. The two sets are separate, and may share an email. */
export const ACCOUNT_PATHS: Record<AccountRole, string> = { salesperson: '/users', administrator: '/administrators' }

export const accountSchema = z.object({
  id: idSchema,
  role: z.enum(ACCOUNT_ROLES),
  email: z.string(),
  name: z.string(),
  /** Always empty for an administrator. */
  companyIds: z.array(idSchema),
  active: z.boolean(),
  mustChangePassword: z.boolean(),
  revision: z.int(),
})
export type Account = z.infer<typeof accountSchema>

const companyIdsSchema = z.array(idSchema).max(500)

export const newAccountSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  companyIds: companyIdsSchema.default([]),
})
export type NewAccount = z.input<typeof newAccountSchema>

export const accountChangeSchema = newAccountSchema.extend({
  companyIds: companyIdsSchema,
  active: z.boolean(),
  revision: revisionSchema,
})
export type AccountChange = z.input<typeof accountChangeSchema>

/** The server makes up the password and shows it this once. It must be changed at the first sign-in. */
export const accountGrantSchema = z.object({ account: accountSchema, temporaryPassword: z.string() })
export type AccountGrant = z.infer<typeof accountGrantSchema>

export const accountSearchSchema = z.object({
  /** Looked for in the name and the email. */
  text: searchTextSchema.optional(),
  companyId: idSchema.optional(),
  active: z.boolean().optional(),
  cursor: cursorSchema.optional(),
})
export type AccountSearch = z.infer<typeof accountSearchSchema>
