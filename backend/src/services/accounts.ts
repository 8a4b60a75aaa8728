import { randomUUID } from 'node:crypto'
import { searchWords } from '@credit/rules'
import { ApiError, parseInput } from '@credit/types'
import {
  newAccountSchema, type Account, type AccountChange, type AccountGrant, type AccountRole, type AccountSearch, type AuditAction,
} from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import Users, { type StoredUser } from '../models/User'
import { inTransaction } from '../utils/database'
import { orNotFound } from '../utils/notFound'
import { findPage } from '../utils/paging'
import { assertRevision } from '../utils/revisions'
import { withUnique } from '../utils/uniqueness'
import { hasWords } from '../utils/wordSearch'
import { hashNewPassword, newTemporaryPassword } from './access/passwords'
import { lockAccount, revokeAccess } from './access/revocation'
import { copyAccountToSessions } from './access/sessions'
import type { Actor } from './actor'
import { audit } from './audit'
import { assertCompaniesExist } from './companies'

/** Short enough that a cursor stays within its limit in any alphabet. */
const SORT_NAME_LENGTH = 24

export type AccountDetails = Pick<Account, 'email' | 'name' | 'companyIds'>

/** Sellers and administrators are reached by separate routes, and an id of one is not found under the other. */
export interface AccountKey {
  role: AccountRole
  id: string
}

const toAccount = ({ _id, role, email, name, companyIds, active, mustChangePassword, revision }: StoredUser): Account =>
  ({ id: _id, role, email, name, companyIds, active, mustChangePassword, revision })

const storedDetails = (role: AccountRole, { email, name, companyIds }: AccountDetails) => ({
  email,
  name,
  sortName: [...searchWords(name).join(' ')].slice(0, SORT_NAME_LENGTH).join(''),
  words: searchWords(`${name} ${email}`),
  companyIds: role === 'salesperson' ? [...new Set(companyIds)] : [],
})

export const getAccount = async (id: string) => toAccount(orNotFound(await Users.findById(id).lean(), 'account'))

export const searchAccounts = (role: AccountRole, { text, companyId, active, cursor }: AccountSearch) => findPage(Users, {
  filter: {
    role,
    ...hasWords('words', text),
    ...companyId && { companyIds: companyId },
    ...active !== undefined && { active },
  },
  cursor,
  order: { field: 'sortName', direction: 1, holds: 'text' },
  toItem: toAccount,
})

/** Adds an account with a password that is already hashed. */
export const addAccount = (admin: Actor | null, account: Omit<Account, 'revision'>, passwordHash: string) =>
  withUnique('email', inTransaction(async (session) => {
    const { id, role, active, mustChangePassword } = account
    const user: StoredUser = {
      _id: id,
      role,
      ...storedDetails(role, account),
      active,
      passwordHash,
      mustChangePassword,
      familiarSources: [],
      accessChanges: 0,
      revision: 1,
    }
    await assertCompaniesExist(user.companyIds, session)
    await Users.create([user], { session })
    await audit({ action: 'accountCreated', actor: admin, subject: user.email }, session)
    return toAccount(user)
  }))

export const createAccount = async (admin: Actor | null, role: AccountRole, details: AccountDetails): Promise<AccountGrant> => {
  const temporaryPassword = newTemporaryPassword()
  const account = { ...details, id: randomUUID(), role, active: true, mustChangePassword: true }
  return { account: await addAccount(admin, account, await hashNewPassword(temporaryPassword, 'password')), temporaryPassword }
}

/** For the command line, where nobody is signed in and nothing has checked the input. */
export const createAdmin = async (input: { email: string, name: string }) =>
  createAccount(null, 'administrator', parseInput(newAccountSchema, input))

const withAccount = <Result>({ role, id }: AccountKey, work: (user: StoredUser, session: ClientSession) => Promise<Result>) =>
  inTransaction(async (session) => {
    const user = await lockAccount(id, session)
    return work(orNotFound(user?.role === role ? user : null, 'account'), session)
  })

const save = async (user: StoredUser, change: Partial<StoredUser>, session: ClientSession) => {
  const changed = { ...user, ...change }
  await Users.updateOne({ _id: user._id }, change, { session })
  await copyAccountToSessions(changed, session)
  return toAccount(changed)
}

/** Holding the administrator's own account keeps two of them from deactivating each other at once. */
const assertMayDeactivate = async (admin: Actor, user: StoredUser, session: ClientSession) => {
  if (user._id === admin.id || !(await lockAccount(admin.id, session))?.active) {
    throw new ApiError('statusForbids', 'Only another active administrator can deactivate this account.')
  }
}

const describeChange = (wasActive: boolean, isActive: boolean): AuditAction => {
  if (wasActive === isActive) {
    return 'accountChanged'
  }
  return isActive ? 'accountReactivated' : 'accountDeactivated'
}

/** Deactivation ends every session. A seller who loses a company stays signed in, without it. */
export const updateAccount = (admin: Actor, key: AccountKey, change: AccountChange) =>
  withUnique('email', withAccount(key, async (user, session) => {
    assertRevision(user, change.revision)
    const details = storedDetails(user.role, change)
    await assertCompaniesExist(details.companyIds, session)

    const event = { actor: admin, subject: details.email }
    if (!change.active) {
      await assertMayDeactivate(admin, user, session)
      await revokeAccess({ userId: user._id }, event, session)
    }
    await audit({ action: describeChange(user.active, change.active), ...event }, session)
    return save(user, { ...details, active: change.active, revision: user.revision + 1 }, session)
  }))

const endAccess = async (admin: Actor, user: StoredUser, action: AuditAction, session: ClientSession) => {
  const event = { actor: admin, subject: user.email }
  await revokeAccess({ userId: user._id }, event, session)
  await audit({ action, ...event }, session)
}

export const setTemporaryPassword = async (admin: Actor, key: AccountKey): Promise<AccountGrant> => {
  const temporaryPassword = newTemporaryPassword()
  const passwordHash = await hashNewPassword(temporaryPassword, 'password')
  return withAccount(key, async (user, session) => {
    await endAccess(admin, user, 'temporaryPasswordSet', session)
    return { account: await save(user, { passwordHash, mustChangePassword: true }, session), temporaryPassword }
  })
}

export const endSessions = (admin: Actor, key: AccountKey) => withAccount(key, (user, session) => endAccess(admin, user, 'sessionsEnded', session))
