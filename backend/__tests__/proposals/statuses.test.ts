import { addDays, lisbonDay } from '@credit/rules'
import { PROPOSAL_STATUSES } from '@credit/types'
import { submitProposal } from '../../src/services/proposals/statusChanges'
import { publish } from '../../src/services/rateBook/publish'
import { makeAdmin } from '../support/factories'
import { CUSTOMER, makeSales, type Sales } from '../support/proposalFactories'
import { samplePdf } from '../support/sampleFiles'
import { serveForTests } from '../support/testServer'

serveForTests()

let sales: Sales
let admin
beforeAll(async () => {
  sales = await makeSales()
  admin = await makeAdmin()
})

const askFor = (status: string, { id, revision }) => {
  const sellersAction = { submitted: 'submit', cancelled: 'cancel' }[status]
  return sellersAction
    ? sales.seller.post(`/proposals/${id}/${sellersAction}`)
    : admin.post(`/back-office/proposals/${id}/status`).send({ status, revision })
}

/** `moves`, `stays` for a retry that changes nothing, or the refusal. */
const OUTCOMES = {
  draft: ['invalidInput', 'moves', 'notFound', 'notFound', 'notFound', 'moves'],
  submitted: ['invalidInput', 'stays', 'moves', 'statusForbids', 'statusForbids', 'moves'],
  underReview: ['invalidInput', 'stays', 'statusForbids', 'moves', 'moves', 'statusForbids'],
  approved: ['invalidInput', 'stays', 'statusForbids', 'statusForbids', 'statusForbids', 'statusForbids'],
  rejected: ['invalidInput', 'stays', 'statusForbids', 'statusForbids', 'statusForbids', 'statusForbids'],
  cancelled: ['invalidInput', 'statusForbids', 'statusForbids', 'statusForbids', 'statusForbids', 'stays'],
}

describe.each(PROPOSAL_STATUSES)('a proposal that is %s', (from) => {
  let proposal
  beforeEach(async () => {
    proposal ??= await sales.proposalIn(from)
  })

  test.each(PROPOSAL_STATUSES.map((to, index) => [to, OUTCOMES[from][index]]))('asked to become %s: %s', async (to, outcome) => {
    const before = proposal
    const answer = await askFor(to, before)
    const after = await sales.read(before.id)

    if (outcome === 'moves') {
      proposal = undefined
      expect(after.statusHistory).toEqual([...before.statusHistory, { status: to, at: after.updatedAt, note: '' }])
      const rows = await sales.seller.post('/history/search').send({ companyId: sales.company.id, status: to })
      expect(rows.body.items.map(({ id }) => id)).toContain(before.id)
    } else {
      expect(after).toEqual(before)
    }
    expect(answer.body).toMatchObject(answer.ok ? { status: outcome === 'moves' ? to : from } : { code: outcome })
    expect(answer.ok).toBe(outcome === 'moves' || outcome === 'stays')
  })

  if (from !== 'draft') {
    test('cannot be edited or deleted, nor can its documents', async () => {
      const answers = await Promise.all([
        sales.edit(proposal, { customer: { consent: false } }),
        sales.seller.delete(`/proposals/${proposal.id}`),
        sales.register(proposal.id),
        sales.upload(proposal.id, await samplePdf()),
        sales.seller.delete(`/documents/${proposal.documents[0].id}`),
      ])
      expect(answers.map(({ body }) => body.code)).toEqual(Array(5).fill('statusForbids'))
      expect(await sales.read(proposal.id)).toEqual(proposal)
    })
  }
})

test('a submit that is sent again, after the desk has taken the proposal, gives it as it stands', async () => {
  const { id, revision } = await sales.completeDraft()
  const submit = () => sales.seller.post(`/proposals/${id}/submit`).send({ revision }).expect(200)
  await askFor('underReview', (await submit()).body).expect(200)

  const { body } = await submit()
  expect(body.statusHistory.map(({ status }) => status)).toEqual(['draft', 'submitted', 'underReview'])
})

test('Acceptance check 7: Missing document', async () => {
  const draft = await sales.completeDraft()
  await sales.seller.delete(`/documents/${draft.documents.find(({ kind }) => kind === 'payslip').id}`).expect(204)

  const { body } = await sales.submit(draft.id).expect(422)

  expect([body.code, body.fields]).toEqual(['proposalIncomplete', { 'documents.payslip': 'documentMissing' }])
  expect((await sales.read(draft.id)).status).toBe('draft')
})

test('a refused submission names every obstacle, and a page that never arrived is one', async () => {
  const draft = await sales.completeDraft({ customer: { ...CUSTOMER, taxId: '123456780', birthDate: lisbonDay(new Date()), address: ' ' } })
  await sales.register(draft.id).expect(200)

  expect((await sales.submit(draft.id)).body.fields).toEqual({
    'customer.taxId': 'invalidTaxId',
    'customer.birthDate': 'underAge',
    'customer.address': 'required',
    'documents.payslip': 'documentNotUploaded',
  })
})

test('age is counted on the day in Lisbon', async () => {
  const { id } = await sales.completeDraft({ customer: { ...CUSTOMER, birthDate: '2022-07-01' } })
  const submitAt = (instant: string) => submitProposal(sales.seller, id, {}, new Date(instant))

  await expect(submitAt('2040-06-30T22:59:59Z')).rejects.toMatchObject({ fields: { 'customer.birthDate': 'underAge' } })
  await expect(submitAt('2040-06-30T23:00:00Z')).resolves.toMatchObject({ status: 'submitted' })
})

test('what is submitted is what the seller reviewed', async () => {
  const draft = await sales.completeDraft()
  await sales.edit(draft, { customer: { monthlyIncome: 900 } }).expect(200)
  expect((await sales.submit(draft.id, { revision: draft.revision })).body.code).toBe('staleRevision')
})

test.each([
  ['changed', { tanPercent: 7 }],
  ['expired', { validTo: addDays(lisbonDay(new Date()), -1) }],
])('an offer whose table has %s is submitted only by choice, unchanged, and marked for the desk', async (_, change) => {
  const { completeDraft, submit, company } = await makeSales()
  const draft = await completeDraft()
  await publish(null, () => ({ rateTables: [{ ...company.financier.table, ...change }] }))

  expect((await submit(draft.id)).body.code).toBe('quoteOutOfDate')
  await submit(draft.id, { keepOutOfDateQuote: true }).expect(200)

  expect((await admin.get(`/back-office/proposals/${draft.id}`)).body).toMatchObject({ quoteOutOfDate: true, offer: { monthlyPayment: 386.66 } })
})

test('publishing next month\'s rates leaves this month\'s drafts up to date', async () => {
  const { completeDraft, submit, company } = await makeSales()
  const draft = await completeDraft()
  await admin.post('/back-office/rate-tables').send({ ...company.financier.table, tanPercent: 7, validFrom: addDays(lisbonDay(new Date()), 10) }).expect(201)

  expect((await submit(draft.id).expect(200)).body.quoteOutOfDate).toBe(false)
})
