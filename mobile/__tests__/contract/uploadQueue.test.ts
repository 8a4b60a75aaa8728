// The app's upload queue and HTTP client against the real server, through a proxy that fails as poor Wi-Fi does.
import { api } from '@/services/api'
import { writeTemporaryFile } from '@/services/device/temporaryFiles'
import { addDocuments } from '@/services/documents/uploadQueue'
import { allUploads, useUploadStore } from '@/services/documents/uploadStore'
import { cacheProposal } from '@/services/proposals/proposalCache'
import { startFaultyProxy } from '../../../backend/__tests__/support/faultyProxy'
import { pdfOfSize } from '../../../backend/__tests__/support/sampleFiles'
import { DEMO_PASSWORD, startDemoServer } from '../../../backend/__tests__/support/serverProcess'
import { createHttpApi } from '../../services/api/httpApi'
import { uploadAnswerMs } from '../../services/api/httpClient'

jest.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove: () => {} }) } }))
jest.mock('@/services/api', () => ({ api: {} }))
jest.mock('@/services/connectivity', () => ({ isOnline: () => true, onReconnect: () => {} }))
jest.mock('@/services/ids', () => ({ newId: () => crypto.randomUUID() }))
jest.mock('@/services/session/sessionEnd', () => ({ onSessionEnd: () => {}, trackUnsentWork: () => {} }))
jest.mock('@/services/device/images', () => ({}))
jest.mock('@/services/device/temporaryFiles', () => jest.requireActual('@/services/device/temporaryFiles.web'))

let server, proxy, simulationId, pdf

beforeAll(async () => {
  [server, pdf] = await Promise.all([startDemoServer(), pdfOfSize(300_000)])
  proxy = await startFaultyProxy(server.url)
  Object.assign(api, createHttpApi(proxy.url, { getAccessToken: async () => accessToken, onRefused: () => {} }))
  const { accessToken, user } = await api.signIn({ email: 'new-seller@demo.example', password: DEMO_PASSWORD })
  const deal = { price: 20_000, downPayment: 0, termMonths: 60, customerType: 'private', productType: 'loan' } as const
  const { id, revision, offers } = await api.createSimulation({ ...deal, companyId: user.companyIds[0], vehicleDescription: 'Clio' })
  await api.updateSimulation(id, { revision, mutationId: crypto.randomUUID(), selectedFinancierId: offers.find(({ eligible }) => eligible).financierId })
  simulationId = id
})

afterAll(async () => {
  await proxy.stop()
  await server.stop()
})

beforeEach(() => jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] }))
afterEach(() => jest.useRealTimers())

const whenQueueEmpties = () => new Promise<void>((resolve, reject) => {
  const stop = useUploadStore.subscribe(({ uploads }) => {
    const stopped = uploads.find(({ status }) => status === 'failed' || status === 'refused')
    if (stopped || uploads.length === 0) {
      stop()
      return stopped ? reject(new Error(stopped.problem)) : resolve()
    }
  })
})

test.each([
  ['two drops', [{ type: 'drop', afterBytes: 50_000 }, { type: 'drop', afterBytes: 200_000 }], 3],
  ['a lost answer, without sending the bytes again', [{ type: 'loseAnswer' }], 1],
  ['a stall', [{ type: 'stall', afterBytes: 50_000 }], 2],
])('stores one whole file after %s', async (_, faults, transfers) => {
  const proposal = await api.createProposal({ simulationId, customer: { consent: true } })
  cacheProposal(proposal)
  // A stall is not sat out: the clock jumps past the longest that an upload waits.
  faults.forEach((fault) => proxy.failNext(fault).then(() => fault.type === 'stall' && jest.advanceTimersByTime(uploadAnswerMs(2 * pdf.length))))
  addDocuments(proposal.id, 'payslip', [{ uri: writeTemporaryFile(new Uint8Array(pdf), 'file'), name: 'Declaração nº 1.pdf' }])
  await whenQueueEmpties()

  const { documents } = await api.getProposal(proposal.id)
  expect(documents).toMatchObject([{ fileName: 'Declaração nº 1.pdf', uploadState: 'done' }])
  expect(Buffer.from(await api.downloadDocument(documents[0].id)).equals(pdf)).toBe(true)
  expect(proxy.requests.filter((request) => request === `POST /proposals/${proposal.id}/documents`)).toHaveLength(transfers)
  expect(allUploads()).toEqual([])
}, 40_000)
