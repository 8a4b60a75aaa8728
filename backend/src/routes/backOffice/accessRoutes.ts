import { pageSchema, passwordChangeSchema, passwordSignInSchema } from '@credit/types'
import { accountSchema, auditEntrySchema, auditSearchSchema } from '@credit/types/back-office'
import * as accessController from '../../controllers/backOffice/accessController'
import { route } from '../route'

export default [
  route({
    method: 'post',
    path: '/back-office/sign-in',
    access: 'open',
    summary: 'Start an administrator\'s 12-hour session, in an httpOnly cookie',
    body: passwordSignInSchema.pick({ email: true, password: true }),
    response: accountSchema,
    handler: accessController.signIn,
  }),
  route({
    method: 'post',
    path: '/back-office/sign-out',
    access: 'admin',
    beforePasswordChange: true,
    summary: 'End this session',
    handler: accessController.signOut,
  }),
  route({
    method: 'get',
    path: '/back-office/me',
    access: 'admin',
    beforePasswordChange: true,
    summary: 'The signed-in administrator',
    response: accountSchema,
    handler: accessController.getAdministrator,
  }),
  route({
    method: 'post',
    path: '/back-office/password',
    access: 'admin',
    beforePasswordChange: true,
    summary: 'Change the password and end the other sessions',
    body: passwordChangeSchema,
    response: accountSchema,
    handler: accessController.changePassword,
  }),
  route({
    method: 'post',
    path: '/back-office/audit/search',
    access: 'admin',
    summary: 'The audit trail, newest first',
    body: auditSearchSchema,
    response: pageSchema(auditEntrySchema),
    handler: accessController.searchAudit,
  }),
]
