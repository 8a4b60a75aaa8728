import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { lisbonDay } from '@credit/rules'
import { shownQuoteSchema } from '@credit/types'
import { ACCOUNT_PATHS, ACCOUNT_ROLES } from '@credit/types/back-office'
import { companyInput, makeAccount, makeAdmin, makeCompany, makeFinancier, makeSeller, PASSWORD, simulationInput, tableFor } from '../factories'
import { CUSTOMER, makeSales } from '../proposalFactories'
import { samplePdf, samplePng } from '../sampleFiles'

/** The parts of a request to one route. `caller` replaces the usual seller or administrator. */
export interface RequestParts {
  caller?: unknown
  params?: Record<string, string>
  query?: object
  body?: object
  fields?: object
  file?: Buffer
}

/** The records that the requests share. */
export const makeWorld = async () => {
  const sales = await makeSales()
  return { ...sales, admin: await makeAdmin(), submitted: await sales.proposalIn('submitted'), pdf: await samplePdf(), png: await samplePng() }
}

type World = Awaited<ReturnType<typeof makeWorld>>

/** Without its column of financiers, since the form names one. */
const SHEET = Buffer.from(readFileSync(join(__dirname, '../../fixtures/rates.csv'), 'utf8').replace(/^[^,\n]*,/gm, ''))
const DAYS = { from: '2020-01-01', to: '2090-01-01' }
const CURSOR = Buffer.from(JSON.stringify(['2090-01-01T00:00:00.000Z', 'z'])).toString('base64url')
const RETENTION = { drafts: 90, simulations: 365, closedProposals: 3650 }
const ADD_ON = { name: 'Tyre cover', pricing: 'monthlyFixed', value: 4.5 }

const byId = ({ id }: { id: string }) => ({ params: { id } })
const edited = ({ revision }) => ({ revision, mutationId: randomUUID() })
const listed = ({ company }: World) => ({ companyId: company.id, cursor: CURSOR })
const passwordChange = () => ({ currentPassword: PASSWORD, newPassword: 'another long passphrase' })
const tableTerms = (financierId: string) => tableFor(financierId, { tanPercent: 7, interestDutyPercent: 4, commissionPercent: 1, validTo: '2090-01-01' })

const quote = async ({ company, seller }: World) => simulationInput(company.id, {
  customerName: 'Ana Sousa',
  sellerNotes: 'Call on Friday',
  addOnIds: [company.financier.addOn.id],
  selectedFinancierId: company.financier.id,
  rateBookVersion: (await seller.get('/rate-tables').query({ companyId: company.id })).body.version,
  quotedOn: lisbonDay(new Date()),
})

const sheet = async (fields = {}) => ({ fields: { financierId: (await makeFinancier()).id, language: 'pt', ...fields }, file: SHEET })

const selection = async ({ draft }: World) => {
  const { id, simulationId } = await draft()
  return { body: { records: [{ type: 'proposal', id }, { type: 'simulation', id: simulationId }] } }
}

const accountRequests = ACCOUNT_ROLES.flatMap((role) => {
  const base = `/back-office${ACCOUNT_PATHS[role]}`
  const details = ({ company }: World) => ({ email: `${randomUUID()}@test.example`, name: 'Rui Matos', companyIds: role === 'salesperson' ? [company.id] : [] })
  return Object.entries({
    [`POST ${base}/search`]: (world) => ({ body: { text: 'test', active: true, ...listed(world) } }),
    [`POST ${base}`]: (world) => ({ body: details(world) }),
    [`PUT ${base}/:id`]: async (world) => ({ ...byId(await makeAccount(role)), body: { ...details(world), active: true, revision: 1 } }),
    [`POST ${base}/:id/temporary-password`]: async () => byId(await makeAccount(role)),
    [`DELETE ${base}/:id/sessions`]: async () => byId(await makeAccount(role)),
  })
})

/** For each route that takes input, how to make a request that it accepts, with every optional field filled in. */
export const VALID_REQUESTS: Record<string, (world: World) => RequestParts | Promise<RequestParts>> = {
  'POST /auth/sign-in': async () => ({ body: { email: (await makeAccount('salesperson')).email, password: PASSWORD, deviceId: randomUUID() } }),
  'POST /auth/refresh': async () => ({ body: { refreshToken: (await makeSeller()).refreshToken } }),
  'POST /auth/password': async () => ({ caller: await makeSeller(), body: passwordChange() }),
  'GET /rate-tables': ({ company }) => ({ query: { companyId: company.id } }),
  'GET /home': ({ company }) => ({ query: { companyId: company.id } }),
  'POST /history/search': (world) =>
    ({ body: { ...listed(world), ...DAYS, type: 'proposal', status: 'submitted', financierId: world.company.financier.id, text: 'joao' } }),

  'GET /simulations': (world) => ({ query: listed(world) }),
  'POST /simulations': async (world) => ({ body: { id: randomUUID(), ...await quote(world) } }),
  'GET /simulations/:id': async ({ simulate }) => byId(await simulate()),
  'PUT /simulations/:id': async (world) => {
    const simulation = await world.simulate()
    return { ...byId(simulation), body: { ...await quote(world), ...edited(simulation) } }
  },
  'DELETE /simulations/:id': async ({ simulate }) => byId(await simulate()),

  'GET /proposals': (world) => ({ query: { ...listed(world), simulationId: world.submitted.simulationId } }),
  'POST /proposals': async (world) => {
    const { id, simulationId } = world.submitted
    return { body: { id: randomUUID(), simulationId, asShown: shownQuoteSchema.parse(await quote(world)), customer: CUSTOMER, copyFromProposalId: id } }
  },
  'GET /proposals/:id': ({ submitted }) => byId(submitted),
  'PUT /proposals/:id': async ({ draft }) => {
    const proposal = await draft()
    return { ...byId(proposal), body: { ...edited(proposal), simulationId: proposal.simulationId, customer: { ...CUSTOMER, representativeName: 'Eva Lima' } } }
  },
  'DELETE /proposals/:id': async ({ draft }) => byId(await draft()),
  'POST /proposals/:id/submit': async ({ draft, submitted }) => {
    const proposal = await draft({ copyFromProposalId: submitted.id })
    return { ...byId(proposal), body: { revision: proposal.revision, keepOutOfDateQuote: true } }
  },
  'POST /proposals/:id/cancel': async ({ draft }) => byId(await draft()),

  'PUT /proposals/:id/documents/:documentId': async ({ draft }) => ({
    params: { id: (await draft()).id, documentId: randomUUID() },
    body: { kind: 'payslip', fileName: 'page.pdf', mimeType: 'application/pdf', sizeBytes: 1000 },
  }),
  'POST /proposals/:id/documents': async ({ draft, pdf }) => ({ ...byId(await draft()), fields: { kind: 'payslip', id: randomUUID() }, file: pdf }),
  'GET /documents/:id/file': ({ submitted }) => byId(submitted.documents[0]),
  'DELETE /documents/:id': async ({ draft, upload, pdf }) => byId((await upload((await draft()).id, pdf)).body),

  'POST /back-office/sign-in': async () => ({ body: { email: (await makeAccount('administrator')).email, password: PASSWORD } }),
  'POST /back-office/password': async () => ({ caller: await makeAdmin(), body: passwordChange() }),
  'POST /back-office/audit/search': ({ admin }) => ({ body: { action: 'signedIn', actorEmail: admin.email, ...DAYS, cursor: CURSOR } }),
  ...Object.fromEntries(accountRequests),

  'POST /back-office/companies': ({ company, png }) =>
    ({ body: { ...companyInput(company.financierIds), logoUrl: `data:image/png;base64,${png.toString('base64')}` } }),
  'PUT /back-office/companies/:id': async ({ company }) =>
    ({ ...byId(await makeCompany([company.financier])), body: { ...companyInput(company.financierIds), revision: 1 } }),
  'POST /back-office/logos': ({ png }) => ({ fields: {}, file: png }),

  'POST /back-office/financiers': () => ({ body: { name: randomUUID(), active: true } }),
  'PUT /back-office/financiers/:id': async () => ({ ...byId(await makeFinancier()), body: { name: randomUUID(), active: false, revision: 1 } }),
  'POST /back-office/financiers/:id/add-ons': async () => ({ ...byId(await makeFinancier()), body: ADD_ON }),
  'PUT /back-office/add-ons/:id': async () => ({ ...byId((await makeFinancier()).addOn), body: { ...ADD_ON, revision: 1 } }),
  'DELETE /back-office/add-ons/:id': async () => byId((await makeFinancier()).addOn),
  'GET /back-office/rate-tables': ({ company }) => ({ query: { financierId: company.financier.id, period: 'all' } }),
  'POST /back-office/rate-tables/search': ({ company }) => ({ body: { financierId: company.financier.id, productType: 'loan' } }),
  'POST /back-office/rate-tables': async () => ({ body: { ...tableTerms((await makeFinancier()).id), validFrom: '2080-01-01' } }),
  'PUT /back-office/rate-tables/:id': async () => {
    const { id, table } = await makeFinancier()
    return { ...byId(table), body: tableTerms(id) }
  },
  'POST /back-office/rate-tables/:id/end': async () => ({ ...byId((await makeFinancier()).table), body: { validTo: '2090-01-01', version: 1 } }),
  'GET /back-office/rate-tables/:id/versions': ({ company }) => byId(company.financier.table),
  'POST /back-office/rate-sheets/preview': () => sheet(),
  'POST /back-office/rate-sheets/import': async (world) => {
    const { fields, file } = await sheet()
    return { fields: { ...fields, rateBookVersion: (await quote(world)).rateBookVersion }, file }
  },
  'GET /back-office/rate-sheets/export': ({ company }) => ({ query: { financierId: company.financier.id, period: 'all', format: 'csv', language: 'pt' } }),

  'POST /back-office/proposals/search': (world) =>
    ({ body: { ...listed(world), ...DAYS, status: 'submitted', financierId: world.company.financier.id, text: 'joao' } }),
  'GET /back-office/proposals/:id': ({ submitted }) => byId(submitted),
  'POST /back-office/proposals/:id/status': async ({ draft, submit, submitted }) => {
    const { body: proposal } = await submit((await draft({ copyFromProposalId: submitted.id })).id)
    return { ...byId(proposal), body: { status: 'underReview', note: 'With the financier', revision: proposal.revision } }
  },
  'GET /back-office/documents/:id/file': ({ submitted }) => byId(submitted.documents[0]),

  'POST /back-office/customers/search': () => ({ body: { text: 'joao' } }),
  'POST /back-office/customers/export': selection,
  'POST /back-office/customers/erase': selection,
  'PUT /back-office/settings': async ({ admin }) => {
    const { revision } = (await admin.get('/back-office/settings')).body
    return { body: { groupName: 'Invented Group', privacyContact: 'privacy@test.example', retention: RETENTION, revision } }
  },
  'POST /back-office/retention/preview': () => ({ query: { upTo: '1000' }, body: RETENTION }),
}
