import { randomUUID } from 'node:crypto'
import { EMPTY_CUSTOMER } from '@credit/rules'
import { proposalSchema } from '@credit/types'
import Simulations from '../../src/models/Simulation'
import { getProposal } from '../../src/services/proposals/drafts'
import { rawCollection } from '../../src/utils/database'
import { makeSeller, simulationInput } from '../support/factories'
import { CUSTOMER, makeSales, storedCounts, type Sales } from '../support/proposalFactories'
import { samplePdf } from '../support/sampleFiles'
import { serveForTests } from '../support/testServer'

serveForTests()

let sales: Sales
beforeAll(async () => {
  sales = await makeSales()
})

const historyIds = async () => (await sales.seller.post('/history/search').send({ companyId: sales.company.id })).body.items.map(({ id }) => id)

test('a draft holds its own copy of the selected offer, and nothing of the customer before consent', async () => {
  const simulation = await sales.simulate({ customerName: 'Rita Simulada' })
  const draft = await sales.draft({ simulationId: simulation.id, customer: undefined })
  await sales.seller.delete(`/simulations/${simulation.id}`).expect(204)

  expect(proposalSchema.strict().parse(draft)).toEqual(draft)
  expect(draft).toMatchObject({ status: 'draft', offer: simulation.offers[0], deal: { price: 20_000 }, customer: EMPTY_CUSTOMER, revision: 1 })
  expect(await sales.read(draft.id)).toEqual(draft)
})

test('an offer that its simulation still holds is copied as it was shown, however old', async () => {
  const simulation = await sales.simulate()
  await rawCollection(Simulations).updateOne({ _id: simulation.id }, { $set: { quotedOn: '2020-06-01', selectedFinancierId: null } })

  const draft = await sales.draft({ simulationId: simulation.id, asShown: { ...simulation, quotedOn: '2020-06-01' } })
  expect(draft).toMatchObject({ quotedOn: '2020-06-01', offer: simulation.offers[0] })
})

test('a simulation with no selected offer starts no proposal', async () => {
  const { id } = await sales.simulate({ selectedFinancierId: null })
  expect((await sales.seller.post('/proposals').send({ simulationId: id })).body.code).toBe('noOfferSelected')
})

test('details and documents wait for consent, which the server stamps', async () => {
  const draft = await sales.draft({ customer: undefined })
  const refusals = [
    await sales.edit(draft, { customer: { fullName: 'Too Early' } }),
    await sales.register(draft.id),
    await sales.upload(draft.id, await samplePdf()),
    await sales.seller.post('/proposals').send({ simulationId: draft.simulationId, customer: { taxId: '123456789' } }),
  ]
  expect(refusals.map(({ body }) => body.code)).toEqual(Array(4).fill('consentRequired'))

  const { body } = await sales.edit(draft, { customer: { consent: true, taxId: 'PT 123 456 789', consentAt: '2001-01-01T00:00:00.000Z' } })
  const notice = (await sales.seller.get('/privacy-notice')).body
  expect(body.customer).toMatchObject({ consent: true, taxId: '123456789', noticeVersion: notice.version })
  expect(body.customer.consentAt >= draft.createdAt).toBe(true)
})

test('withdrawing consent erases the details, the files and the name in History', async () => {
  const before = await storedCounts()
  const draft = await sales.completeDraft({ customer: { ...CUSTOMER, fullName: 'Zacarias Arrependido' } })

  const { body } = await sales.edit(draft, { customer: { consent: false } }).expect(200)

  expect(body).toMatchObject({ customer: EMPTY_CUSTOMER, documents: [], offer: draft.offer })
  expect(await storedCounts()).toEqual(before)
  await sales.seller.post('/history/search').send({ companyId: sales.company.id, text: 'zacarias' }).expect(200, { items: [], nextCursor: null })
})

test('an edit from a second device conflicts, a retried edit does not, and a document changes no revision', async () => {
  const draft = await sales.draft()
  const { body: document } = await sales.upload(draft.id, await samplePdf())
  await sales.seller.delete(`/documents/${document.id}`).expect(204)
  const change = { mutationId: randomUUID(), customer: { address: 'First device' } }

  const { body: saved } = await sales.edit(draft, change).expect(200)

  await sales.edit(draft, change).expect(200, saved)
  expect((await sales.edit(draft, { customer: { address: 'Second device' } })).body.code).toBe('staleRevision')
  expect(await sales.read(draft.id)).toMatchObject({ revision: 2, customer: { ...CUSTOMER, address: 'First device' } })
})

test('a draft takes another deal, and keeps its details and documents', async () => {
  const draft = await sales.completeDraft()
  const other = await sales.simulate({ termMonths: 72, vehicleDescription: 'Estate 2.0' })

  const { body } = await sales.edit(draft, { simulationId: other.id }).expect(200)

  expect(body).toMatchObject({ deal: { termMonths: 72 }, offer: other.offers[0], customer: draft.customer, documents: draft.documents })
  const list = await sales.seller.get('/proposals').query({ companyId: sales.company.id, simulationId: other.id })
  expect(list.body).toEqual({ items: [body], nextCursor: null })
})

test('Acceptance check 11: Deleting a draft', async () => {
  const before = await storedCounts()
  const draft = await sales.completeDraft()
  expect(await historyIds()).toContain(draft.id)

  await sales.seller.delete(`/proposals/${draft.id}`).expect(204)

  expect(await historyIds()).not.toContain(draft.id)
  expect(await storedCounts()).toEqual(before)
  await sales.download(draft.documents[0].id).expect(404)
})

describe('a duplicate', () => {
  const duplicateOf = (original) => sales.draft({ copyFromProposalId: original.id, customer: { consent: true } })

  test('asks for consent again, then carries over the details and finished documents of a rejected proposal', async () => {
    const rejected = await sales.proposalIn('rejected')
    const withoutConsent = await sales.seller.post('/proposals').send({ simulationId: rejected.simulationId, copyFromProposalId: rejected.id })
    expect(withoutConsent.body.code).toBe('consentRequired')

    const copy = await duplicateOf(rejected)

    expect(copy.customer).toMatchObject(CUSTOMER)
    expect(copy.customer.consentAt > rejected.customer.consentAt).toBe(true)
    await sales.submit(copy.id).expect(200)
  })

  test.each(['original', 'duplicate'])('and its original keep their files when the %s is deleted', async (deleted) => {
    const before = await storedCounts()
    const original = await sales.draft()
    const pdf = await samplePdf()
    await sales.upload(original.id, pdf).expect(201)
    await sales.register(original.id).expect(200)
    const copy = await duplicateOf(original)
    const [first, second] = deleted === 'original' ? [original, copy] : [copy, original]
    expect(copy.documents).toHaveLength(1)

    await sales.seller.delete(`/proposals/${first.id}`).expect(204)
    expect((await sales.download((await sales.read(second.id)).documents[0].id)).body).toEqual(pdf)

    await sales.seller.delete(`/proposals/${second.id}`).expect(204)
    expect(await storedCounts()).toEqual(before)
  })
})

test('a colleague finds nothing, and neither does the owner in a company that they no longer have', async () => {
  const draft = await sales.completeDraft()
  const documentId = draft.documents[0].id
  const colleague = await makeSeller([sales.company.id])
  const own = (await colleague.post('/simulations').send(simulationInput(sales.company.id, { selectedFinancierId: draft.offer.financierId }))).body
  const path = `/proposals/${draft.id}`

  const answers = await Promise.all([
    colleague.get(path),
    colleague.put(path).send({ revision: 1, mutationId: randomUUID() }),
    colleague.delete(path),
    colleague.post(`${path}/submit`),
    colleague.post(`${path}/cancel`),
    colleague.put(`${path}/documents/${randomUUID()}`).send(draft.documents[0]),
    colleague.post(`${path}/documents`).field('kind', 'other').attach('file', await samplePdf(), 'a.pdf'),
    colleague.get(`/documents/${documentId}/file`),
    colleague.delete(`/documents/${documentId}`),
    colleague.post('/proposals').send({ simulationId: draft.simulationId }),
    colleague.post('/proposals').send({ simulationId: own.id, copyFromProposalId: draft.id, customer: { consent: true } }),
  ])

  expect(answers.map(({ status }) => status)).toEqual(Array(answers.length).fill(404))
  await colleague.get('/proposals').query({ companyId: sales.company.id }).expect(200, { items: [], nextCursor: null })
  await expect(getProposal({ ...sales.seller, companyIds: [] }, draft.id)).rejects.toMatchObject({ code: 'notFound' })
  expect(await sales.read(draft.id)).toEqual(draft)
})

test('an id that another record has is refused, and that record stays', async () => {
  const theirs = await (await makeSales()).completeDraft()
  const mine = await sales.draft()

  const answers = [
    await sales.seller.post('/proposals').send({ id: theirs.id, simulationId: mine.simulationId }),
    await sales.seller.post('/proposals').send({ id: theirs.simulationId, simulationId: mine.simulationId }),
    await sales.seller.post('/simulations').send(simulationInput(sales.company.id, { id: theirs.id })),
    await sales.register(mine.id, theirs.documents[0].id),
  ]

  expect(answers.map(({ body }) => body.code)).toEqual(Array(4).fill('alreadyExists'))
})
