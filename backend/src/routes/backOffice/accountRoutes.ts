import { pageSchema } from '@credit/types'
import {
  ACCOUNT_PATHS, ACCOUNT_ROLES, accountChangeSchema, accountGrantSchema, accountSchema, accountSearchSchema, newAccountSchema,
} from '@credit/types/back-office'
import { accountController } from '../../controllers/backOffice/accountController'
import { route } from '../route'

export default ACCOUNT_ROLES.flatMap((role) => {
  const controller = accountController(role)
  // The type of a path must be a literal for its `:id` to be seen. Both roles' have the same shape.
  const base = `/back-office${ACCOUNT_PATHS[role]}` as '/back-office/users'

  return [
    route({
      method: 'post',
      path: `${base}/search`,
      access: 'admin',
      summary: `Find ${role} accounts, by name`,
      body: accountSearchSchema,
      response: pageSchema(accountSchema),
      handler: controller.search,
    }),
    route({
      method: 'post',
      path: base,
      access: 'admin',
      summary: `Create one ${role} account, with a temporary password that is shown this once`,
      body: newAccountSchema,
      response: accountGrantSchema,
      status: 201,
      handler: controller.create,
    }),
    route({
      method: 'put',
      path: `${base}/:id`,
      access: 'admin',
      summary: `Change, deactivate or reactivate one ${role} account`,
      body: accountChangeSchema,
      response: accountSchema,
      handler: controller.update,
    }),
    route({
      method: 'post',
      path: `${base}/:id/temporary-password`,
      access: 'admin',
      summary: `Replace the ${role}'s password with a temporary one, and end their sessions`,
      response: accountGrantSchema,
      handler: controller.setTemporaryPassword,
    }),
    route({
      method: 'delete',
      path: `${base}/:id/sessions`,
      access: 'admin',
      summary: `End the ${role}'s sessions and device credentials`,
      handler: controller.endSessions,
    }),
  ]
})
