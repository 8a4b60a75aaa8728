import type { ApiError } from '@credit/types'

const FIRST_PAUSE_MILLIS = 1000
const LONGEST_PAUSE_MILLIS = 30_000

/** 1, 2, 4 … 30 s after that many failures in a row, or as long as the server asked. */
export const backOffMillis = (failures: number, { retryAfterSeconds = 0 }: ApiError) =>
  Math.max(retryAfterSeconds * 1000, Math.min(FIRST_PAUSE_MILLIS * 2 ** (failures - 1), LONGEST_PAUSE_MILLIS))
