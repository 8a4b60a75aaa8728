import { randomUUID } from 'node:crypto'
import { REQUIRED_DOCUMENT_KINDS } from '@credit/rules'
import { moveProposal } from '../../src/services/proposals/desk'
import { database } from '../../src/utils/database'
import { makeCompany, makeSeller, makeSimulation } from './factories'
import { samplePdf } from './sampleFiles'

/** Invented, and complete enough to submit. */
export const CUSTOMER = {
  consent: true,
  fullName: 'João Conceição',
  taxId: '123456789',
  idNumber: 'CB987654',
  birthDate: '1984-03-29',
  address: 'Rua das Amendoeiras 17, Faro',
  monthlyIncome: 1873.41,
  employment: 'employed',
}

/** A new seller in a new company, with shortcuts for that seller's calls. Those that return a request leave the status to the test. */
export const makeSales = async () => {
  const company = await makeCompany()
  const seller = await makeSeller([company.id])

  const simulate = (overrides = {}) => makeSimulation(seller, company, overrides)
  const read = async (id: string) => (await seller.get(`/proposals/${id}`).expect(200)).body

  const draft = async (input = {}) =>
    (await seller.post('/proposals').send({ simulationId: (await simulate()).id, customer: CUSTOMER, ...input }).expect(201)).body

  const edit = ({ id, revision }, change: object) => seller.put(`/proposals/${id}`).send({ revision, mutationId: randomUUID(), ...change })

  const register = (proposalId: string, id: string = randomUUID(), overrides = {}) => seller.put(`/proposals/${proposalId}/documents/${id}`)
    .send({ kind: 'payslip', fileName: 'page.pdf', mimeType: 'application/pdf', sizeBytes: 1000, ...overrides })

  const upload = (proposalId: string, bytes: Buffer, { fileName = 'file.pdf', ...fields }: Record<string, string> = {}) =>
    seller.post(`/proposals/${proposalId}/documents`).field({ kind: 'payslip', ...fields }).attach('file', bytes, fileName)

  const download = (id: string) => seller.get(`/documents/${id}/file`).responseType('blob')

  /** A draft that nothing keeps from being submitted. */
  const completeDraft = async (input = {}) => {
    const { id } = await draft(input)
    for (const kind of REQUIRED_DOCUMENT_KINDS) {
      await upload(id, await samplePdf(`Contents of ${kind}`), { kind, fileName: `${kind}.pdf` }).expect(201)
    }
    return read(id)
  }

  const submit = (id: string, submission = {}) => seller.post(`/proposals/${id}/submit`).send(submission)

  /** A proposal that reached `status` by the usual steps. A cancelled one was submitted first. */
  const proposalIn = async (status: string, input = {}) => {
    let proposal = await completeDraft(input)
    if (status !== 'draft') {
      proposal = (await submit(proposal.id).expect(200)).body
    }
    if (status === 'cancelled') {
      await seller.post(`/proposals/${proposal.id}/cancel`).expect(200)
    }
    for (const step of { underReview: ['underReview'], approved: ['underReview', status], rejected: ['underReview', status] }[status] ?? []) {
      proposal = await moveProposal(null, proposal.id, { status: step, revision: proposal.revision })
    }
    return read(proposal.id)
  }

  return { company, seller, simulate, read, draft, edit, register, upload, download, completeDraft, submit, proposalIn }
}

export type Sales = Awaited<ReturnType<typeof makeSales>>

/** How much GridFS holds, for every proposal of the test file. */
export const storedCounts = async () => ({
  files: await database().collection('documents.files').countDocuments(),
  chunks: await database().collection('documents.chunks').countDocuments(),
})

/** The names of the collections whose raw bytes hold any of those texts. */
export const collectionsHolding = async (...texts: string[]) => {
  const names = []
  for (const collection of await database().collections()) {
    const bytes = Buffer.concat(await collection.find({}, { raw: true }).toArray() as unknown as Buffer[])
    if (texts.some((text) => bytes.includes(text))) {
      names.push(collection.collectionName)
    }
  }
  return names.sort()
}

/** Waits for work that the server does after, or without, an answer. */
export const eventually = async (check: () => Promise<void>, deadline = Date.now() + 20_000) => {
  for (;;) {
    try {
      return await check()
    } catch (error) {
      if (Date.now() > deadline) {
        throw error
      }
      await new Promise((resolve) => setTimeout(resolve, 20))
    }
  }
}
