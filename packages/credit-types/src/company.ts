import { z } from 'zod'
import { idSchema } from './primitives'

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'A colour such as #1a2b3c')

export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  /** A `data:` URL of a PNG, so that the logo shows offline and prints in a PDF. Empty without a logo. */
  logoUrl: z.string(),
  primaryColor: colorSchema,
  secondaryColor: colorSchema,
  financierIds: z.array(idSchema),
})
export type Company = z.infer<typeof companySchema>

export const companyQuerySchema = z.object({ companyId: idSchema })

/** Who answers for customers' data. The notice's wording is in the app; `version` goes on each consent. */
export const privacyNoticeSchema = z.object({
  version: z.int(),
  groupName: z.string(),
  privacyContact: z.string(),
})
export type PrivacyNotice = z.infer<typeof privacyNoticeSchema>
