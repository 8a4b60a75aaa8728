import type { Request } from 'express'
import { authenticate } from '../services/access/sessions'
import { clientAddress } from '../utils/addresses'
import { readAdminCookie } from '../utils/adminCookie'

/** A seller is known by the bearer token alone. */
export const identifySeller = (req: Request) =>
  authenticate(req.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1], 'salesperson', clientAddress(req))

/** An administrator is known by the cookie alone. */
export const identifyAdmin = (req: Request) => authenticate(readAdminCookie(req), 'administrator', clientAddress(req))
