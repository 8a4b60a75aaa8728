import { addDays, lisbonDay } from '@credit/rules'
import { deskProposalSchema, deskRowSchema } from '@credit/types/back-office'
import { searchAudit } from '../../src/services/audit'
import { makeAdmin } from '../support/factories'
import { CUSTOMER, makeSales, type Sales } from '../support/proposalFactories'
import { serveForTests } from '../support/testServer'

serveForTests()

let admin
let sales: Sales
let submitted
let approved
let neverSubmitted
beforeAll(async () => {
  [admin, sales] = [await makeAdmin(), await makeSales()]
  submitted = await sales.proposalIn('submitted')
  approved = await (await makeSales()).proposalIn('approved', { customer: { ...CUSTOMER, fullName: 'Inês Brandão' } })
  neverSubmitted = [await sales.completeDraft(), await sales.completeDraft()]
  await sales.seller.post(`/proposals/${neverSubmitted[1].id}/cancel`).expect(200)
})

const search = async (filters = {}) => (await admin.post('/back-office/proposals/search').send(filters).expect(200)).body.items
const idsFound = async (filters = {}) => (await search(filters)).map(({ id }) => id)

test('the desk sees no draft, nor one that was cancelled as a draft', async () => {
  expect(await idsFound()).toEqual([approved.id, submitted.id])
  expect(await idsFound({ status: 'cancelled' })).toEqual([])
  for (const { id, documents } of neverSubmitted) {
    await admin.get(`/back-office/proposals/${id}`).expect(404)
    await admin.get(`/back-office/documents/${documents[0].id}/file`).expect(404)
  }
})

test('each filter narrows the list', async () => {
  const day = lisbonDay(submitted.submittedAt)

  expect(await idsFound({ status: 'approved' })).toEqual([approved.id])
  expect(await idsFound({ companyId: sales.company.id, from: day, to: day })).toEqual([submitted.id])
  expect(await idsFound({ financierId: approved.offer.financierId })).toEqual([approved.id])
  expect(await idsFound({ text: 'ines HATCH' })).toEqual([approved.id])
  expect(await idsFound({ to: addDays(day, -1) })).toEqual([])
  expect(deskRowSchema.strict().parse((await search({ text: 'joao' }))[0]))
    .toMatchObject({ customerName: CUSTOMER.fullName, companyName: sales.company.name, sellerName: sales.seller.name, monthlyPayment: 386.66 })
})

test('a review is audited step by step, and its notes reach the seller\'s timeline', async () => {
  const path = `/back-office/proposals/${submitted.id}`
  const { body: viewed } = await admin.get(path).expect(200)
  expect(deskProposalSchema.parse(viewed)).toEqual({ ...submitted, companyName: sales.company.name, sellerName: sales.seller.name })
  const file = await admin.get(`/back-office/documents/${viewed.documents[0].id}/file`).responseType('blob').expect(200)
  expect(file.body.includes('Contents of idCard')).toBe(true)

  await admin.post(`${path}/status`).send({ status: 'underReview', revision: viewed.revision }).expect(200)
  const rejection = { status: 'rejected', note: 'Falta o recibo de março', revision: viewed.revision + 1 }
  expect((await admin.post(`${path}/status`).send({ ...rejection, revision: viewed.revision })).body.code).toBe('staleRevision')
  await admin.post(`${path}/status`).send(rejection).expect(200)
  await admin.post(`${path}/status`).send(rejection).expect(200)
  await admin.post(`${path}/status`).send({ ...rejection, note: 'A colleague\'s reason' }).expect(409)

  expect((await sales.read(submitted.id)).statusHistory.map(({ note }) => note)).toEqual(['', '', '', rejection.note])
  const { items } = await searchAudit({ actorEmail: admin.email })
  expect(items.filter(({ subject }) => subject?.startsWith(submitted.id)).map(({ action }) => action))
    .toEqual(['proposalRejected', 'proposalTakenUnderReview', 'documentDownloaded', 'proposalViewed'])
})
