import { SESSION_SECONDS } from '@credit/types'
import type { CookieOptions, Request, Response } from 'express'

export const BACK_OFFICE_PATH = '/back-office'
export const ADMIN_COOKIE = 'back_office_session'

const cookieOptions = (res: Response): CookieOptions => ({ httpOnly: true, sameSite: 'strict', secure: res.req.secure, path: BACK_OFFICE_PATH })

export const setAdminCookie = (res: Response, token: string) => {
  res.cookie(ADMIN_COOKIE, token, { ...cookieOptions(res), maxAge: SESSION_SECONDS * 1000 })
}

export const clearAdminCookie = (res: Response) => {
  res.clearCookie(ADMIN_COOKIE, cookieOptions(res))
}

export const readAdminCookie = (req: Request) => {
  const token: unknown = req.cookies?.[ADMIN_COOKIE]
  return typeof token === 'string' ? token : undefined
}
