import { ApiError, invalidInput } from '@credit/types'
import type { ErrorRequestHandler } from 'express'
import { databaseDown, isDatabaseDown } from '../utils/database'
import { logFailure } from '../utils/logger'
import { notFound } from '../utils/notFound'
import { describeRequest } from './logRequests'

/** Express, its body parser and its file server mark the client's faults with a status. */
const fromHttpError = (error: unknown) => {
  const { status = 500, limit } = Object(error) as { status?: number, limit?: number }
  if (status === 413) {
    return new ApiError('tooLarge', `The request is larger than ${limit} bytes.`)
  }
  if (error instanceof URIError || status === 403 || status === 404) {
    return notFound('address')
  }
  return status >= 400 && status < 500 ? invalidInput({ body: 'Not readable as JSON in UTF-8' }) : undefined
}

const toApiError = (error: unknown) => {
  if (error instanceof ApiError) {
    return error
  }
  return isDatabaseDown(error) ? databaseDown() : fromHttpError(error)
}

/** Answers `{ code, message, fields? }`. What was not foreseen is logged, and the client learns nothing of it. */
export const answerError: ErrorRequestHandler = (error, req, res, _next) => {
  const foreseen = toApiError(error)
  if (!foreseen || foreseen.status >= 500) {
    logFailure('A request failed', error, describeRequest(req))
  }
  if (res.headersSent) {
    res.destroy()
    return
  }
  const { status, code, message, fields, retryAfterSeconds } = foreseen ?? new ApiError('internal', 'Something went wrong on the server.')
  if (retryAfterSeconds) {
    res.set('Retry-After', String(retryAfterSeconds))
  }
  for (const header of ['Content-Disposition', 'Content-Encoding', 'Content-Type']) {
    res.removeHeader(header)
  }
  res.status(status).json({ code, message, fields })
}
