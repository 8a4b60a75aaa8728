import type { PasswordChange, SessionGrant } from '@credit/types'
import type { AuditSearch } from '@credit/types/back-office'
import type { Response } from 'express'
import * as ownAccess from '../../services/access/ownAccess'
import * as signing from '../../services/access/signIn'
import { getAccount } from '../../services/accounts'
import * as auditTrail from '../../services/audit'
import { clientAddress } from '../../utils/addresses'
import { clearAdminCookie, setAdminCookie } from '../../utils/adminCookie'
import type { AdminCall, Call } from '../call'

/** The token goes in the cookie alone, out of reach of the page's scripts. */
const answerWithCookie = (res: Response, grant: SessionGrant) => {
  setAdminCookie(res, grant.accessToken)
  return getAccount(grant.user.id)
}

export const signIn = async ({ body, req, res }: Call<{ body: { email: string, password: string } }>) =>
  answerWithCookie(res, await signing.signInWithPassword('administrator', body, clientAddress(req)))

export const signOut = async ({ admin, res }: AdminCall) => {
  await signing.signOut(admin)
  clearAdminCookie(res)
}

export const getAdministrator = ({ admin }: AdminCall) => getAccount(admin.id)

export const changePassword = async ({ admin, body, res }: AdminCall<{ body: PasswordChange }>) =>
  answerWithCookie(res, await ownAccess.changePassword(admin, body))

export const searchAudit = ({ body }: AdminCall<{ body: AuditSearch }>) => auditTrail.searchAudit(body)
