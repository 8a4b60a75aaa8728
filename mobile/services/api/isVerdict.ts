import { ApiError } from '@credit/types'

/**
 * Whether the server judged the work itself, so that sending it again would change nothing. A 401 is about the session:
 * it either wipes the work, or only locks, and the work then goes when the seller is back.
 */
export const isVerdict = (error: unknown) =>
  error instanceof ApiError && !error.isTransient && !error.isRefusal && error.code !== 'passwordChangeRequired'
