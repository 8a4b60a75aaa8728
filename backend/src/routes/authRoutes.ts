import {
  deviceGrantSchema, deviceSignInSchema, passwordChangeSchema, passwordSignInSchema, refreshInputSchema, sessionGrantSchema, userSchema,
} from '@credit/types'
import * as authController from '../controllers/authController'
import { route } from './route'

/** The fields of both forms. A union would report a fault without naming its field. */
const signInSchema = passwordSignInSchema.extend(deviceSignInSchema.shape).partial()

export default [
  route({
    method: 'post',
    path: '/auth/sign-in',
    access: 'open',
    summary: 'Start a 12-hour session, with an email and a password or with a device credential',
    body: signInSchema,
    response: sessionGrantSchema,
    handler: authController.signIn,
  }),
  route({
    method: 'post',
    path: '/auth/refresh',
    access: 'open',
    summary: 'Trade a refresh token for new tokens',
    body: refreshInputSchema,
    response: sessionGrantSchema,
    handler: authController.refresh,
  }),
  route({
    method: 'post',
    path: '/auth/sign-out',
    access: 'seller',
    beforePasswordChange: true,
    summary: 'End the sessions and the device credential of this phone',
    handler: authController.signOut,
  }),
  route({
    method: 'get',
    path: '/auth/me',
    access: 'seller',
    beforePasswordChange: true,
    summary: 'The signed-in seller',
    response: userSchema,
    handler: authController.getUser,
  }),
  route({
    method: 'post',
    path: '/auth/password',
    access: 'seller',
    beforePasswordChange: true,
    summary: 'Change the password, end every session and device credential, and start a new session',
    body: passwordChangeSchema,
    response: sessionGrantSchema,
    handler: authController.changePassword,
  }),
  route({
    method: 'post',
    path: '/auth/device-credential',
    access: 'seller',
    beforePasswordChange: true,
    summary: 'Issue a 30-day credential for quick access, in place of any that this phone holds',
    response: deviceGrantSchema,
    status: 201,
    handler: authController.issueDeviceCredential,
  }),
  route({
    method: 'delete',
    path: '/auth/device-credential',
    access: 'seller',
    beforePasswordChange: true,
    summary: 'Revoke this phone\'s device credential',
    handler: authController.revokeDeviceCredential,
  }),
]
