import { IncomingMessage, ServerResponse } from 'node:http'
import { Socket } from 'node:net'
import type { RequestHandler } from 'express'
import helmet, { type HelmetOptions } from 'helmet'

/** Helmet's headers never vary here, so its dozen steps run once and not for each request. */
const fixedHeaders = (options: HelmetOptions, extra: Record<string, string>): RequestHandler => {
  const sample = new ServerResponse(new IncomingMessage(new Socket()))
  helmet(options)(sample.req, sample, () => {})
  const headers = Object.entries({ ...sample.getHeaders() as Record<string, string>, ...extra })

  return (_req, res, next) => {
    for (const [name, value] of headers) {
      res.setHeader(name, value)
    }
    next()
  }
}

/** An answer of the API is never cached, framed or run as a page. */
export const apiHeaders = fixedHeaders(
  { contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ['\'none\''], frameAncestors: ['\'none\''] } } },
  { 'cache-control': 'no-store' },
)

const OWN_AND_LOCAL = ['\'self\'', 'data:', 'blob:']

/** The two web builds run their own scripts only, and show pictures and documents that they hold in memory. */
export const pageHeaders = fixedHeaders({
  contentSecurityPolicy: {
    directives: {
      connectSrc: OWN_AND_LOCAL,
      fontSrc: OWN_AND_LOCAL,
      frameSrc: OWN_AND_LOCAL,
      imgSrc: OWN_AND_LOCAL,
      mediaSrc: OWN_AND_LOCAL,
      objectSrc: ['blob:'],
      styleSrc: ['\'self\'', '\'unsafe-inline\''],
      workerSrc: ['\'self\'', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
}, { 'permissions-policy': 'camera=(self), microphone=(), geolocation=()' })
