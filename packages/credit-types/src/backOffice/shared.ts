import { z } from 'zod'
import { textSchema } from '../primitives'
import { MAX_NAME_LENGTH } from '../simulation'

export const nameSchema = textSchema(MAX_NAME_LENGTH).min(1)

/** Counts a record's edits. An edit carries the one that it read, and an older one gives `staleRevision`. */
export const revisionSchema = z.int().min(1)

/** Each word must start a word of what is searched, whatever the case and accents. */
export const searchTextSchema = textSchema(MAX_NAME_LENGTH)

/** A file that the server sends as an attachment. */
export interface Download {
  fileName: string
  mimeType: string
  bytes: ArrayBuffer
}
