import { z } from 'zod'
import { colorSchema, companySchema } from '../company'
import { idSchema } from '../primitives'
import { nameSchema, revisionSchema } from './shared'

export const LOGO_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp'] as const
export const MAX_LOGO_BYTES = 5 * 1024 * 1024
export const MAX_LOGO_URL_LENGTH = 90_000

const logoUrlSchema = z.string().max(MAX_LOGO_URL_LENGTH).regex(/^(data:image\/png;base64,[A-Za-z0-9+/]+={0,2})?$/, 'A PNG as a data URL')

export const logoSchema = z.object({ logoUrl: logoUrlSchema })
export type Logo = z.infer<typeof logoSchema>

export const managedCompanySchema = companySchema.extend({ revision: z.int() })
export type ManagedCompany = z.infer<typeof managedCompanySchema>

export const newCompanySchema = z.object({
  name: nameSchema,
  /** What `prepareLogo` gave, or empty. */
  logoUrl: logoUrlSchema,
  primaryColor: colorSchema,
  secondaryColor: colorSchema,
  financierIds: z.array(idSchema).max(200),
})
export type NewCompany = z.input<typeof newCompanySchema>

export const companyChangeSchema = newCompanySchema.extend({ revision: revisionSchema })
export type CompanyChange = z.input<typeof companyChangeSchema>
