import { z } from 'zod'
import { textSchema, uuidSchema } from './primitives'

export const DOCUMENT_KINDS = ['idCard', 'proofOfAddress', 'payslip', 'bankStatement', 'other'] as const
export type DocumentKind = typeof DOCUMENT_KINDS[number]

export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const
export type DocumentMimeType = typeof DOCUMENT_MIME_TYPES[number]

export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024
export const MAX_DOCUMENTS = 30
export const MAX_IMAGE_EDGE = 2000
export const MAX_FILE_NAME_LENGTH = 255

/** The server knows `pending` and `done`; the other two are the phone's view of a pending file. */
export const UPLOAD_STATES = ['pending', 'uploading', 'done', 'failed'] as const
export type UploadState = typeof UPLOAD_STATES[number]

export const documentSchema = z.object({
  id: uuidSchema,
  kind: z.enum(DOCUMENT_KINDS),
  fileName: z.string(),
  mimeType: z.enum(DOCUMENT_MIME_TYPES),
  sizeBytes: z.int(),
  /** The route that gives the bytes to those who may read them. */
  storagePath: z.string(),
  uploadState: z.enum(UPLOAD_STATES),
})
export type ProposalDocument = z.infer<typeof documentSchema>

/** Announces a file before its bytes go, so that a page that never arrives blocks submission. */
export const pendingDocumentSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  fileName: textSchema(MAX_FILE_NAME_LENGTH).min(1),
  mimeType: z.enum(DOCUMENT_MIME_TYPES),
  sizeBytes: z.int().min(0),
})
export type PendingDocument = z.infer<typeof pendingDocumentSchema>

/** The multipart fields that come before `file`. */
export const uploadFieldsSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  id: uuidSchema.optional(),
})
