import type { AccountChange, AccountRole, AccountSearch } from '@credit/types/back-office'
import * as accounts from '../../services/accounts'
import type { AdminCall, ById } from '../call'

/** The controller for one role's accounts. */
export const accountController = (role: AccountRole) => ({
  search: ({ body }: AdminCall<{ body: AccountSearch }>) => accounts.searchAccounts(role, body),
  create: ({ admin, body }: AdminCall<{ body: accounts.AccountDetails }>) => accounts.createAccount(admin, role, body),
  update: ({ admin, params, body }: AdminCall<ById & { body: AccountChange }>) => accounts.updateAccount(admin, { role, id: params.id }, body),
  setTemporaryPassword: ({ admin, params }: AdminCall<ById>) => accounts.setTemporaryPassword(admin, { role, id: params.id }),
  endSessions: ({ admin, params }: AdminCall<ById>) => accounts.endSessions(admin, { role, id: params.id }),
})
