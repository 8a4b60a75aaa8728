import type { Request, RequestHandler } from 'express'
import { logger } from '../utils/logger'

/** A request as the log names it: by its route's pattern, which holds nothing that anyone typed. */
export const describeRequest = (req: Request) => ({ method: req.method, route: req.route?.path ?? null })

export const logRequests: RequestHandler = (req, res, next) => {
  const start = performance.now()
  res.once('finish', () => {
    logger.http('Answered', { ...describeRequest(req), status: res.statusCode, ms: Math.round(performance.now() - start) })
  })
  next()
}
