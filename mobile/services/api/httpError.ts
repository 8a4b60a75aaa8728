import { ApiError, errorBodySchema, type ErrorCode } from '@credit/types'
import { isAxiosError } from 'axios'

/** For an answer that is not our server's JSON, such as a proxy's. */
const CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'notSignedIn',
  403: 'notSignedIn',
  404: 'notFound',
  413: 'tooLarge',
  429: 'tooManyRequests',
}

/** An `ApiError` that keeps nothing of the request, whose body and token must not reach a log or a crash report. */
export const toApiError = (error: unknown) => {
  if (!isAxiosError(error) || !error.response || error.response.status < 400) {
    return isAxiosError(error) && error.code === 'ETIMEDOUT'
      ? new ApiError('timeout', 'The server took too long to answer.')
      : new ApiError('network', 'The server could not be reached.')
  }
  const { status, data, headers } = error.response
  const retryAfterSeconds = Number(headers['retry-after']) || undefined
  const body = errorBodySchema.safeParse(data).data
  return body
    ? new ApiError(body.code, body.message, { fields: body.fields, retryAfterSeconds })
    : new ApiError(CODE_BY_STATUS[status] ?? 'unavailable', `The server answered ${status}.`, { retryAfterSeconds })
}
