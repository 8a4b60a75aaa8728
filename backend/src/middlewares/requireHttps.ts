import { ApiError } from '@credit/types'
import type { Request, RequestHandler } from 'express'
import { isLoopback } from '../utils/addresses'

/** A proxy on this machine may be relaying someone else's plain HTTP. */
const staysOnThisMachine = (req: Request) => isLoopback(req.ip ?? '') && req.headers['x-forwarded-proto'] !== 'http'

/** Refuses plain HTTP rather than redirect it, so that a wrongly set client fails at once. Load balancers may ask `/health`. */
export const requireHttps: RequestHandler = (req, _res, next) => {
  if (!req.secure && !staysOnThisMachine(req) && req.path !== '/health') {
    throw new ApiError('httpsRequired', 'This server answers over HTTPS only.')
  }
  next()
}
