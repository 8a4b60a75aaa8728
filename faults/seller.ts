import { createHash, randomUUID } from 'node:crypto'
import { REQUIRED_DOCUMENT_KINDS } from '@credit/rules'
import type { DocumentKind, NewSimulation, Proposal, Simulation } from '@credit/types'
import { simulationInput } from '../backend/__tests__/support/factories'
import { CUSTOMER } from '../backend/__tests__/support/proposalFactories'
import { pdfOfSize } from '../backend/__tests__/support/sampleFiles'
import type { Phone } from './phone'
import { between, type Random } from './random'

export const digestOf = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex')

/** A seller who works without a pause, and notes what the server has acknowledged. */
export const createSeller = (phone: Phone, company: { id: string, financierIds: string[] }, random: Random) => {
  const { call } = phone
  const simulations = new Map<string, Simulation>()
  const proposals = new Map<string, Proposal>()
  /** The digest of each document's bytes, by its id. */
  const files = new Map<string, string>()

  const simulate = async () => {
    const input = simulationInput(company.id, { id: randomUUID(), price: between(random, 5000, 60_000), customerName: CUSTOMER.fullName })
    const { id, revision } = await call((api) => api.createSimulation(input as NewSimulation))
    const change = { revision, mutationId: randomUUID(), termMonths: 12 * between(random, 1, 10), selectedFinancierId: company.financierIds[0] }
    simulations.set(id, await call((api) => api.updateSimulation(id, change)))
    return id
  }

  const upload = async (proposalId: string, kind: DocumentKind) => {
    const id = randomUUID()
    const bytes = await pdfOfSize(between(random, 2000, 700_000))
    const file = { kind, fileName: `${kind}.pdf`, mimeType: 'application/pdf' as const }
    await call((api) => api.registerDocument(proposalId, id, { ...file, sizeBytes: bytes.length }))
    await call((api) => api.uploadDocument(proposalId, { ...file, id, content: new Blob([bytes]) }))
    files.set(id, digestOf(bytes))
  }

  const propose = async (simulationId: string) => {
    const id = randomUUID()
    const draft = await call((api) => api.createProposal({ id, simulationId, customer: { consent: true } }))
    const change = { revision: draft.revision, mutationId: randomUUID(), customer: { ...CUSTOMER, employment: 'employed' as const } }
    const [{ revision }] = await Promise.all([
      call((api) => api.updateProposal(id, change)),
      ...REQUIRED_DOCUMENT_KINDS.map((kind) => upload(id, kind)),
    ])
    proposals.set(id, await call((api) => api.submitProposal(id, { revision })))
  }

  const work = async (signal: AbortSignal) => {
    while (!signal.aborted) {
      const id = await simulate()
      const choice = random()
      if (choice < 0.3) {
        await propose(id)
      } else if (choice < 0.4) {
        await call((api) => api.deleteSimulation(id))
        simulations.delete(id)
      }
    }
  }

  return { ...phone, companyId: company.id, simulations, proposals, files, work }
}

export type Seller = ReturnType<typeof createSeller>
