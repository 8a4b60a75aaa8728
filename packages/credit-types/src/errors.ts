import { z } from 'zod'

/** Every code that the server answers with, and its HTTP status. 401 and 403 sign the app out. */
const ERROR_STATUS = {
  invalidInput: 400,
  httpsRequired: 400,
  wrongCredentials: 401,
  notSignedIn: 401,
  sessionEnded: 401,
  accountDeactivated: 403,
  crossSiteRequest: 403,
  notFound: 404,
  staleRevision: 409,
  alreadyExists: 409,
  statusForbids: 409,
  quoteOutOfDate: 409,
  tooLarge: 413,
  fileTooLarge: 413,
  fileTypeRefused: 415,
  fileEmpty: 422,
  fileCutOff: 422,
  tooManyDocuments: 422,
  quoteTooOld: 422,
  noOfferSelected: 422,
  consentRequired: 422,
  proposalIncomplete: 422,
  passwordChangeRequired: 428,
  tooManyRequests: 429,
  internal: 500,
  unavailable: 503,
} as const

export type ServerErrorCode = keyof typeof ERROR_STATUS

/** `network` and `timeout` mean that no answer came: the server may or may not have acted. */
export type ErrorCode = ServerErrorCode | 'network' | 'timeout'

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ServerErrorCode[]),
  message: z.string(),
  /** The cause for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
})

const STATUS_BY_CODE: Record<ErrorCode, number> = { ...ERROR_STATUS, network: 0, timeout: 0 }

interface ApiErrorDetails {
  fields?: Record<string, string>
  retryAfterSeconds?: number
}

/** A failed call. The server throws it to answer with an error, and every `Api` rejects with it. */
export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly code: ErrorCode
  /** 0 when no answer came. */
  readonly status: number
  readonly fields?: Record<string, string>
  readonly retryAfterSeconds?: number

  constructor(code: ErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message)
    this.code = code
    this.status = STATUS_BY_CODE[code]
    this.fields = details.fields
    this.retryAfterSeconds = details.retryAfterSeconds
  }

  /** Whether the server turned the user away, which ends their session. */
  get isRefusal() {
    return this.status === 401 || this.status === 403
  }

  /** Whether the same call may succeed later. */
  get isTransient() {
    return this.status === 0 || this.status === 429 || this.status >= 500
  }
}

/** An `invalidInput` error whose message names each field and its cause. */
export const invalidInput = (fields: Record<string, string>) => {
  const causes = Object.entries(fields).map(([field, cause]) => `${field}: ${cause}`)
  return new ApiError('invalidInput', causes.join('; '), { fields })
}

const MAX_REPORTED_FIELDS = 20

/** The input as `schema` reads it. Throws `invalidInput` otherwise. */
export const parseInput = <Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> => {
  const result = schema.safeParse(input)
  if (result.success) {
    return result.data
  }
  const issues = result.error.issues.slice(0, MAX_REPORTED_FIELDS)
  throw invalidInput(Object.fromEntries(issues.map((issue) => [issue.path.join('.') || 'body', issue.message])))
}
