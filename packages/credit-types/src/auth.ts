import { z } from 'zod'
import { emailSchema, idSchema, uuidSchema } from './primitives'

export const SESSION_SECONDS = 12 * 60 * 60
export const DEVICE_CREDENTIAL_SECONDS = 30 * 24 * 60 * 60

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  companyIds: z.array(idSchema),
  role: z.literal('salesperson'),
  active: z.boolean(),
  /** While true, only the `/auth` routes answer; the others give `passwordChangeRequired`. */
  mustChangePassword: z.boolean(),
})
export type User = z.infer<typeof userSchema>

/** The longest password or token that the server reads. */
export const MAX_SECRET_LENGTH = 512

const secretSchema = z.string().min(1).max(MAX_SECRET_LENGTH)

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: secretSchema,
  /** Made once for each install. It ties a phone's sessions to its device credential, so that sign-out reaches both. */
  deviceId: uuidSchema.optional(),
})
export const deviceSignInSchema = z.object({ deviceCredential: secretSchema })
export type SignInInput = z.input<typeof passwordSignInSchema> | z.input<typeof deviceSignInSchema>

export const refreshInputSchema = z.object({ refreshToken: secretSchema })

export const passwordChangeSchema = z.object({ currentPassword: secretSchema, newPassword: secretSchema })
export type PasswordChange = z.infer<typeof passwordChangeSchema>

/** Lifetimes are seconds from the answer, so that a phone with a wrong clock counts them right. */
export const sessionGrantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  accessExpiresIn: z.number(),
  sessionExpiresIn: z.number(),
  user: userSchema,
})
export type SessionGrant = z.infer<typeof sessionGrantSchema>

export const deviceGrantSchema = z.object({
  deviceCredential: z.string(),
  expiresIn: z.number(),
})
export type DeviceGrant = z.infer<typeof deviceGrantSchema>
