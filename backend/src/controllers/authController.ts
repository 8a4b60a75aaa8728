import { parseInput, passwordSignInSchema, type PasswordChange } from '@credit/types'
import * as ownAccess from '../services/access/ownAccess'
import { refreshSession } from '../services/access/refresh'
import { toUser } from '../services/access/sessions'
import * as signing from '../services/access/signIn'
import { clientAddress } from '../utils/addresses'
import type { Call, SellerCall } from './call'

export const signIn = ({ body, req }: Call<{ body: { deviceCredential?: string } }>) => body.deviceCredential
  ? signing.signInWithDevice(body.deviceCredential, clientAddress(req))
  : signing.signInWithPassword('salesperson', parseInput(passwordSignInSchema, body), clientAddress(req))

export const refresh = ({ body, req }: Call<{ body: { refreshToken: string } }>) => refreshSession(body.refreshToken, clientAddress(req))

export const signOut = ({ seller }: SellerCall) => signing.signOut(seller)

export const getUser = ({ seller }: SellerCall) => toUser(seller)

export const changePassword = ({ seller, body }: SellerCall<{ body: PasswordChange }>) => ownAccess.changePassword(seller, body)

export const issueDeviceCredential = ({ seller }: SellerCall) => ownAccess.issueDeviceCredential(seller)

export const revokeDeviceCredential = ({ seller }: SellerCall) => ownAccess.revokeDeviceCredential(seller)
