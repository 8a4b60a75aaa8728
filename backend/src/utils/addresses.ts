import type { Request } from 'express'

/** Whether a host name or network address is this machine's own. */
export const isLoopback = (address: string) => /^(localhost|::1|(::ffff:)?127(\.\d{1,3}){3})$/.test(address)

/** Where a request came from. `X-Forwarded-For` counts only when a trusted proxy sent it. */
export const clientAddress = (req: Request) => req.ip ?? null
