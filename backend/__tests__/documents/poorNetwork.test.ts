import { randomUUID } from 'node:crypto'
import { PassThrough, Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import supertest from 'supertest'
import { holdFiles, readFile, sweepFiles, writeFile } from '../../src/services/documents/fileStore'
import { inTransaction } from '../../src/utils/database'
import { startFaultyProxy } from '../support/faultyProxy'
import { CUSTOMER, eventually, makeSales, storedCounts, type Sales } from '../support/proposalFactories'
import { pdfOfSize } from '../support/sampleFiles'
import { serveForTests, serverUrl } from '../support/testServer'

serveForTests({ logLevel: 'silent' })

const MINUTE_MS = 60_000
/** Past two whole chunks of the five. */
const MIDWAY = 700_000

let sales: Sales
let proxy: Awaited<ReturnType<typeof startFaultyProxy>>
let pdf: Buffer
let before
beforeAll(async () => {
  sales = await makeSales()
  proxy = await startFaultyProxy(serverUrl())
  pdf = await pdfOfSize(1_200_000)
})
beforeEach(async () => {
  before = await storedCounts()
})
afterEach(() => jest.restoreAllMocks())
afterAll(() => proxy.stop())

const post = (path: string, via = proxy) => supertest(via.url).post(path).auth(sales.seller.accessToken, { type: 'bearer' })
const upload = (proposalId: string, id: string, via = proxy) =>
  post(`/proposals/${proposalId}/documents`, via).field({ kind: 'other', id }).attach('file', pdf, 'a.pdf')

const expectStored = (files: number, chunks: number) =>
  eventually(async () => expect(await storedCounts()).toEqual({ files: before.files + files, chunks: before.chunks + chunks }))

/** Starts an upload and holds it midway. Gives the function that lets the rest through and returns the answer. */
const stallUpload = async (proposalId: string, id: string) => {
  let release
  void proxy.failNext({ type: 'stall', afterBytes: MIDWAY, until: new Promise((resolve) => release = resolve) })
  const answer = upload(proposalId, id).then((response) => response)
  await expectStored(1, 2)
  return () => {
    release()
    return answer
  }
}

test('a dropped upload leaves nothing, its document stays pending, and a retry completes it', async () => {
  const [draft, id] = [await sales.draft(), randomUUID()]
  await sales.register(draft.id, id).expect(200)

  void proxy.failNext({ type: 'drop', afterBytes: MIDWAY })
  await expect(upload(draft.id, id)).rejects.toThrow()
  await expectStored(0, 0)
  expect((await sales.read(draft.id)).documents).toMatchObject([{ id, uploadState: 'pending' }])

  await upload(draft.id, id).expect(201)
  expect((await sales.download(id)).body.equals(pdf)).toBe(true)
})

test('a stalled connection that breaks leaves nothing', async () => {
  const link = await startFaultyProxy(serverUrl())
  void link.failNext({ type: 'stall', afterBytes: MIDWAY })
  const outcome = upload((await sales.draft()).id, randomUUID(), link).catch(() => 'broken')
  await expectStored(1, 2)

  await link.stop()

  expect(await outcome).toBe('broken')
  await expectStored(0, 0)
})

test('a retry overtakes a stalled upload, and there is still one file', async () => {
  const [draft, id] = [await sales.draft(), randomUUID()]
  const finish = await stallUpload(draft.id, id)

  const { body: document } = await upload(draft.id, id).expect(201)

  expect((await finish()).body).toEqual(document)
  await expectStored(1, 5)
})

test('after lost answers, retries make one proposal, one file and one submission', async () => {
  const original = await sales.completeDraft()
  before = await storedCounts()
  const [id, documentId] = [randomUUID(), randomUUID()]
  const calls = [
    () => post('/proposals').send({ id, simulationId: original.simulationId, copyFromProposalId: original.id, customer: { consent: true } }),
    () => upload(id, documentId),
    () => post(`/proposals/${id}/submit`).send({ revision: 1 }),
  ]
  for (const call of calls) {
    void proxy.failNext({ type: 'loseAnswer' }, () => true)
    await expect(call()).rejects.toThrow()
    expect((await call()).ok).toBe(true)
  }

  await upload(id, documentId).expect(201)
  const proposal = await sales.read(id)
  expect([proposal.documents.length, proposal.statusHistory.length]).toEqual([5, 2])
  await expectStored(1, 5)
})

test.each([
  ['the draft is submitted', 'statusForbids', (draft) => sales.submit(draft.id).expect(200)],
  ['the draft is cancelled', 'statusForbids', (draft) => sales.seller.post(`/proposals/${draft.id}/cancel`).expect(200)],
  ['the draft is deleted', 'notFound', (draft) => sales.seller.delete(`/proposals/${draft.id}`).expect(204)],
  ['its document is removed', 'notFound', async (draft, id) => {
    await sales.register(draft.id, id).expect(200)
    await sales.seller.delete(`/documents/${id}`).expect(204)
  }],
  ['consent is withdrawn and given again', 'consentRequired', async (draft) => {
    const { body: erased } = await sales.edit(draft, { customer: { consent: false } }).expect(200)
    await sales.edit(erased, { customer: CUSTOMER }).expect(200)
  }],
])('when %s during an upload, the upload is refused and leaves nothing', async (_, code, meanwhile) => {
  const original = await sales.completeDraft()
  const [draft, id] = [await sales.draft({ copyFromProposalId: original.id }), randomUUID()]
  before = await storedCounts()
  const finish = await stallUpload(draft.id, id)

  await meanwhile(draft, id)

  expect((await finish()).body.code).toBe(code)
  await expectStored(0, 0)
})

describe('the sweep', () => {
  const later = (minutes: number) => new Date(Date.now() + minutes * MINUTE_MS)

  test('removes what a crash left midway or unattached, from several servers at once, and no file in use', async () => {
    const { body: kept } = await sales.upload((await sales.draft()).id, pdf)
    const neverEnds = new PassThrough()
    neverEnds.write(pdf.subarray(0, MIDWAY))
    void writeFile(neverEnds)
    const unattached = await writeFile(Readable.from([pdf]))
    await expectStored(3, 12)

    await sweepFiles(later(14))
    await expectStored(3, 12)
    await Promise.all([sweepFiles(later(16)), sweepFiles(later(16)), sweepFiles(later(16))])

    await expectStored(1, 5)
    expect((await sales.download(kept.id)).body.equals(pdf)).toBe(true)
    await expect(inTransaction((session) => holdFiles([unattached.id], randomUUID(), session))).rejects.toMatchObject({ code: 'unavailable' })
  })

  test('spares an upload that takes most of an hour but keeps moving', async () => {
    let clock = Date.now()
    jest.spyOn(Date, 'now').mockImplementation(() => clock)
    async function* slowly() {
      for (let at = 0; at < pdf.length; at += 100_000) {
        clock += 4 * MINUTE_MS
        await sweepFiles(new Date(clock))
        yield pdf.subarray(at, at + 100_000)
      }
    }

    const file = await writeFile(slowly())

    expect((await buffer(readFile(file))).equals(pdf)).toBe(true)
    await sweepFiles(later(16))
  })

  test('that takes a file from under a stalled upload fails that upload, and leaves no chunk', async () => {
    const finish = await stallUpload((await sales.draft()).id, randomUUID())

    await sweepFiles(later(16))

    expect((await finish()).body.code).toBe('unavailable')
    await expectStored(0, 0)
  })
})
