import { randomUUID } from 'node:crypto'
import type { AddOn, RateTable } from '@credit/types'
import type { AccountRole } from '@credit/types/back-office'
import { hashNewPassword } from '../../src/services/access/passwords'
import { signInWithPassword } from '../../src/services/access/signIn'
import { addAccount } from '../../src/services/accounts'
import { createCompany } from '../../src/services/companies'
import { publish } from '../../src/services/rateBook/publish'
import { ADMIN_COOKIE } from '../../src/utils/adminCookie'
import { bearerClient, client } from './testServer'

export const PASSWORD = 'correct horse battery'

/** TAN 6% with no fees or duties, for any customer and amount. */
export const tableFor = (financierId: string, overrides: Partial<RateTable> = {}): RateTable => ({
  id: randomUUID(),
  financierId,
  productType: 'loan',
  customerType: 'any',
  minTermMonths: 12,
  maxTermMonths: 120,
  minAmount: 0,
  maxAmount: 500_000,
  tanPercent: 6,
  openingFee: 0,
  monthlyFee: 0,
  stampDutyPercent: 0,
  maxFinancedPercent: 100,
  maxBalloonPercent: 0,
  validFrom: '2020-01-01',
  validTo: null,
  version: 1,
  ...overrides,
})

/** A financier with one table, and one add-on at 15 euros a month. To change one: `publish(null, () => ({ rateTables: [...] }))`. */
export const makeFinancier = async (tableOverrides: Partial<RateTable> = {}, name = `Financier ${randomUUID()}`) => {
  const financier = { id: randomUUID(), name, active: true }
  const table = tableFor(financier.id, tableOverrides)
  const addOn: AddOn = { id: randomUUID(), financierId: financier.id, name: 'Warranty', pricing: 'monthlyFixed', value: 15 }
  await publish(null, () => ({ financiers: [financier], rateTables: [table], addOns: [addOn] }))
  return { ...financier, table, addOn }
}

export const companyInput = (financierIds: string[] = []) =>
  ({ name: `Company ${randomUUID()}`, logoUrl: '', primaryColor: '#112233', secondaryColor: '#445566', financierIds })

/** A company with those financiers, or with a new one. `financier` is the first. */
export const makeCompany = async (given?: Awaited<ReturnType<typeof makeFinancier>>[]) => {
  const financiers = given ?? [await makeFinancier()]
  return { ...await createCompany(null, companyInput(financiers.map(({ id }) => id))), financier: financiers[0] }
}

/** An account whose password is PASSWORD. */
export const makeAccount = async (role: AccountRole, overrides = {}) => {
  const id = randomUUID()
  const account = { id, role, email: `${id}@test.example`, name: 'Test Account', companyIds: [], active: true, mustChangePassword: false }
  return addAccount(null, { ...account, ...overrides }, await hashNewPassword(PASSWORD, 'password'))
}

const makeSignedIn = async (role: AccountRole, overrides: object) => {
  const account = await makeAccount(role, overrides)
  const { accessToken, refreshToken } = await signInWithPassword(role, { email: account.email, password: PASSWORD }, null)
  return { ...account, address: null, accessToken, refreshToken }
}

/** A signed-in seller, who is both an actor for the services and a client: `seller.get('/companies')`. */
export const makeSeller = async (companyIds: string[] = [], overrides = {}) => {
  const seller = await makeSignedIn('salesperson', { companyIds, ...overrides })
  return { ...seller, ...bearerClient(seller.accessToken) }
}

export const cookieClient = (token: string) => client({ Cookie: `${ADMIN_COOKIE}=${token}` })

export const makeAdmin = async (overrides = {}) => {
  const admin = await makeSignedIn('administrator', overrides)
  return { ...admin, ...cookieClient(admin.accessToken) }
}

/** 20,000 euros over 60 months, which on `tableFor`'s table is 386.66 a month. */
export const simulationInput = (companyId: string, overrides = {}) => ({
  companyId,
  vehicleDescription: 'Hatchback 1.2',
  price: 20_000,
  downPayment: 0,
  termMonths: 60,
  balloon: 0,
  customerType: 'private',
  productType: 'loan',
  ...overrides,
})

/** Saved through the API, with the company's first financier selected. */
export const makeSimulation = async (seller: ReturnType<typeof client>, company: { id: string, financierIds: string[] }, overrides = {}) => {
  const input = simulationInput(company.id, { selectedFinancierId: company.financierIds[0], ...overrides })
  return (await seller.post('/simulations').send(input).expect(201)).body
}
