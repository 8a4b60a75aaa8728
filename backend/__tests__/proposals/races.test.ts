import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { database } from '../../src/utils/database'
import { makeAdmin } from '../support/factories'
import { makeSales, storedCounts, type Sales } from '../support/proposalFactories'
import { samplePdf } from '../support/sampleFiles'
import { serveForTests } from '../support/testServer'

serveForTests()

let sales: Sales
let original
let pdf: Buffer
beforeAll(async () => {
  sales = await makeSales()
  original = await sales.completeDraft()
  pdf = await samplePdf()
})

afterEach(async () => {
  const held = await database().collection('documents.files').distinct('holders')
  expect(await database().collection('proposals').countDocuments({ _id: { $in: held } })).toBe(held.length)
  expect(await database().collection('documents.files').countDocuments({ holders: [] })).toBe(0)
  const { files, chunks } = await storedCounts()
  expect(chunks).toBe(files)
})

const duplicate = (id: string) =>
  sales.seller.post('/proposals').send({ simulationId: original.simulationId, copyFromProposalId: id, customer: { consent: true } })
const readyDraft = async () => (await duplicate(original.id).expect(201)).body

const times = (count: number, send: () => PromiseLike<unknown>) => Promise.all(Array.from({ length: count }, send)) as Promise<{ status: number, body }[]>

/** Head starts in milliseconds, for the first call or the second, so that the two overlap at different points. */
const HEAD_STARTS = [-12, -4, 0, 0, 4, 12]
const race = (headStart: number, first, second) =>
  Promise.all([sleep(Math.max(-headStart, 0)).then(() => first), sleep(Math.max(headStart, 0)).then(() => second)])

test('a double tap makes one proposal, one file and one submission', async () => {
  const input = { id: randomUUID(), simulationId: original.simulationId, copyFromProposalId: original.id, customer: { consent: true } }
  const created = await times(5, () => sales.seller.post('/proposals').send(input).expect(201))
  expect(created.map(({ body }) => body)).toEqual(Array(5).fill(created[0].body))

  const before = await storedCounts()
  const id = randomUUID()
  await times(3, () => sales.register(input.id, id).expect(200))
  await times(5, () => sales.upload(input.id, pdf, { id }).expect(201))
  expect((await storedCounts()).files).toBe(before.files + 1)

  await times(5, () => sales.submit(input.id, { revision: 1 }).expect(200))
  const proposal = await sales.read(input.id)
  expect(proposal.documents).toHaveLength(5)
  expect(proposal.statusHistory.map(({ status }) => status)).toEqual(['draft', 'submitted'])
})

test('of edits on one revision, exactly one is kept', async () => {
  const draft = await readyDraft()
  const answers = await times(6, () => sales.edit(draft, { customer: { address: randomUUID() } }))

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409])
  expect(await sales.read(draft.id)).toEqual(answers.find(({ status }) => status === 200).body)
})

test('uploads at once lose none, and stop at 30 files', async () => {
  const draft = await readyDraft()
  const answers = await times(29, () => sales.upload(draft.id, pdf))

  expect(answers.filter(({ status }) => status !== 201).map(({ body }) => body.code)).toEqual(Array(3).fill('tooManyDocuments'))
  expect((await sales.read(draft.id)).documents).toHaveLength(30)
})

test.each([
  ['an edit that breaks the tax ID', (draft) => sales.edit(draft, { customer: { taxId: '1' } })],
  ['a withdrawal of consent', (draft) => sales.edit(draft, { customer: { consent: false } })],
  ['the removal of a document', (draft) => sales.seller.delete(`/documents/${draft.documents[0].id}`)],
  ['a page that is announced', (draft) => sales.register(draft.id)],
  ['the deletion of the draft', (draft) => sales.seller.delete(`/proposals/${draft.id}`)],
])('of a submission and %s, exactly one succeeds', async (_, rival) => {
  for (const headStart of HEAD_STARTS) {
    const draft = await readyDraft()
    const [submission, other] = await race(headStart, sales.submit(draft.id), rival(draft))

    expect(submission.ok).toBe(!other.ok)
    if (submission.ok) {
      expect(other.body.code).toBe('statusForbids')
      expect(await sales.read(draft.id)).toMatchObject({ status: 'submitted', customer: draft.customer, documents: draft.documents })
    } else {
      expect(['proposalIncomplete', 'notFound']).toContain(submission.body.code)
    }
  }
})

test('an upload that races a submission is in what was submitted, or is refused', async () => {
  for (const headStart of HEAD_STARTS) {
    const draft = await readyDraft()
    const [upload, submission] = await race(headStart * 4, sales.upload(draft.id, pdf), sales.submit(draft.id))

    expect(submission.body.documents).toHaveLength(upload.ok ? 5 : 4)
    expect(await sales.read(draft.id)).toEqual(submission.body)
  }
})

test('a duplicate that races the deletion of its original has its files, or is refused', async () => {
  for (const headStart of HEAD_STARTS) {
    const draft = await sales.draft()
    await sales.upload(draft.id, pdf).expect(201)
    const [copy] = await race(headStart, duplicate(draft.id), sales.seller.delete(`/proposals/${draft.id}`).expect(204))

    expect(copy.ok ? (await sales.download(copy.body.documents[0].id)).body : copy.body.code).toEqual(copy.ok ? pdf : 'notFound')
  }
})

test('two proposals that share a file and are deleted at once leave none', async () => {
  const before = await storedCounts()
  for (const headStart of HEAD_STARTS) {
    const draft = await sales.draft()
    await sales.upload(draft.id, pdf).expect(201)
    const { body: copy } = await duplicate(draft.id)
    await race(headStart, sales.seller.delete(`/proposals/${draft.id}`).expect(204), sales.seller.delete(`/proposals/${copy.id}`).expect(204))
  }
  expect(await storedCounts()).toEqual(before)
})

test('of a cancellation and the start of a review, exactly one succeeds', async () => {
  const admin = await makeAdmin()
  for (const headStart of HEAD_STARTS) {
    const { body: { id, revision } } = await sales.submit((await readyDraft()).id)
    const [cancel, review] = await race(
      headStart,
      sales.seller.post(`/proposals/${id}/cancel`),
      admin.post(`/back-office/proposals/${id}/status`).send({ status: 'underReview', revision }),
    )

    expect([cancel.status, review.status].sort()).toEqual([200, 409])
    expect((await sales.read(id)).statusHistory.map(({ status }) => status)).toEqual(['draft', 'submitted', cancel.ok ? 'cancelled' : 'underReview'])
  }
})
