import { ApiError } from '@credit/types'
import type { Request, RequestHandler } from 'express'

const comesFromAnotherOrigin = (req: Request) => {
  const { origin, 'sec-fetch-site': site } = req.headers
  if (site) {
    return site !== 'same-origin' && site !== 'none'
  }
  return origin !== undefined && origin !== `${req.protocol}://${req.host}`
}

/** Backs up the SameSite cookie, which trusts sibling subdomains and other ports, and does not cover signing in. */
export const refuseCrossSite: RequestHandler = (req, _res, next) => {
  if (comesFromAnotherOrigin(req)) {
    throw new ApiError('crossSiteRequest', 'The back office answers its own pages only.')
  }
  next()
}
