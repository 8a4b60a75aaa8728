import { randomUUID } from 'node:crypto'
import { invalidInput, type Company } from '@credit/types'
import type { CompanyChange, ManagedCompany, NewCompany } from '@credit/types/back-office'
import type { ClientSession } from 'mongoose'
import Companies, { NAME_COLLATION, type StoredCompany } from '../models/Company'
import { notFound, orNotFound } from '../utils/notFound'
import { assertRevision } from '../utils/revisions'
import { withUnique } from '../utils/uniqueness'
import type { Actor, Seller } from './actor'
import { audit } from './audit'
import { byName } from './rateBook/entries'
import { publish } from './rateBook/publish'

const toCompany = ({ _id, ...company }: StoredCompany): ManagedCompany => ({ id: _id, ...company })

/** Throws `notFound` unless the seller works for that company now. */
export const assertCompany = (seller: Pick<Seller, 'companyIds'>, companyId: string) => {
  if (!seller.companyIds.includes(companyId)) {
    throw notFound('company')
  }
}

export const assertCompaniesExist = async (companyIds: string[], session: ClientSession) => {
  if (await Companies.countDocuments({ _id: { $in: companyIds } }, { session }) < new Set(companyIds).size) {
    throw invalidInput({ companyIds: 'No such company' })
  }
}

export const listSellerCompanies = async (seller: Seller): Promise<Company[]> =>
  (await Companies.find({ _id: { $in: seller.companyIds } }, '-revision').lean()).map(toCompany).sort(byName)

export const listCompanies = async () => (await Companies.find().collation(NAME_COLLATION).sort('name').lean()).map(toCompany)

/** Its list of financiers goes into the rate book too, so that an earlier book is rebuilt with the list of its day. */
const saveCompany = async (admin: Actor | null, prepare: (session: ClientSession) => StoredCompany | Promise<StoredCompany>) => {
  const { company } = await withUnique('name', publish(admin, async (session) => {
    const prepared = await prepare(session)
    const company = { ...prepared, financierIds: [...new Set(prepared.financierIds)] }
    await Companies.replaceOne({ _id: company._id }, company, { upsert: true, session })
    await audit({ action: company.revision === 1 ? 'companyCreated' : 'companyChanged', actor: admin, subject: company.name }, session)
    return { company, lineUps: [{ id: company._id, financierIds: company.financierIds.toSorted() }] }
  }))
  return toCompany(company)
}

export const createCompany = (admin: Actor | null, input: NewCompany, id: string = randomUUID()) =>
  saveCompany(admin, () => ({ ...input, _id: id, revision: 1 }))

export const updateCompany = (admin: Actor, id: string, change: CompanyChange) => saveCompany(admin, async (session) => {
  const stored = orNotFound(await Companies.findById(id, 'revision', { session }).lean(), 'company')
  assertRevision(stored, change.revision)
  return { ...change, _id: id, revision: stored.revision + 1 }
})
