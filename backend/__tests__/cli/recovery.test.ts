import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { request } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import supertest from 'supertest'
import { readSettings } from '../../src/config/settings'
import { generateKeyEntry } from '../../src/utils/keyring'
import { eventually, makeSales } from '../support/proposalFactories'
import { samplePdf } from '../support/sampleFiles'
import { newSecrets, runCommand, startProductionServer } from '../support/serverProcess'
import { dropDatabase, newDatabaseUri } from '../support/testDatabase'
import { serverUrl, serveForTests } from '../support/testServer'

const original = { MONGODB_URI: process.env.MONGODB_URI, ...newSecrets() }
const restoredUri = newDatabaseUri()
const folder = mkdtempSync(join(tmpdir(), 'credit-test-'))

const { tokenSecret, encryptionKeys } = readSettings(original)
serveForTests({ tokenSecret, encryptionKeys })

afterAll(async () => {
  rmSync(folder, { recursive: true })
  await dropDatabase(restoredUri)
})

test('a seller finds the same proposal and documents after backup, restore and rotate-key', async () => {
  const { seller, proposalIn } = await makeSales()
  const proposal = await proposalIn('submitted')
  const paths = [`/proposals/${proposal.id}`, `/simulations/${proposal.simulationId}`, ...proposal.documents.map(({ id }) => `/documents/${id}/file`)]
  const readAll = (url) => Promise.all(paths.map(async (path) =>
    (await supertest(url).get(path).auth(seller.accessToken, { type: 'bearer' }).responseType('blob').expect(200)).body))
  const before = await readAll(serverUrl())

  const file = join(folder, 'credit.backup')
  expect(await runCommand(['backup', file], { MONGODB_URI: original.MONGODB_URI })).toMatchObject({ status: 0 })
  expect(await runCommand(['restore', file], { MONGODB_URI: restoredUri })).toMatchObject({ status: 0 })

  const newKey = generateKeyEntry()
  const restored = { ...original, MONGODB_URI: restoredUri, ENCRYPTION_KEYS: newKey }
  for (const command of ['serve', 'rotate-key']) {
    expect(await runCommand([command], { ...restored, PORT: '0' })).toEqual({ status: 1, output: expect.stringContaining('ENCRYPTION_KEYS lacks it') })
  }
  expect(await runCommand(['rotate-key'], { ...restored, ENCRYPTION_KEYS: `${newKey},${original.ENCRYPTION_KEYS}` }))
    .toEqual({ status: 0, output: expect.stringMatching(/^Proposals moved to the key "\w+": 1\n/) })

  const server = await startProductionServer(restored)
  expect(await readAll(server.url)).toEqual(before)
  await server.stop()
})

test('an upload under way at SIGTERM finishes before the server ends', async () => {
  const { seller, draft, read, download } = await makeSales()
  const { id } = await draft()
  const pdf = await samplePdf('Payslip', 500_000)
  const form = new FormData()
  form.set('kind', 'payslip')
  form.set('file', new Blob([pdf], { type: 'application/pdf' }), 'payslip.pdf')
  const encoded = new Response(form)
  const body = Buffer.from(await encoded.arrayBuffer())

  const server = await startProductionServer(original)
  const upload = request(`${server.url}/proposals/${id}/documents`, {
    method: 'POST',
    headers: { ...Object.fromEntries(encoded.headers), 'Content-Length': body.length, Authorization: `Bearer ${seller.accessToken}`, Expect: '100-continue' },
  })
  await once(upload, 'continue')
  upload.write(body.subarray(0, body.length / 2))
  const stopped = server.stop('SIGTERM')
  await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow())

  const [answer] = await once(upload.end(body.subarray(body.length / 2)), 'response')
  expect(answer.resume().statusCode).toBe(201)
  expect(await stopped).toMatchObject({ status: 0 })
  const { documents } = await read(id)
  expect((await download(documents[0].id).expect(200)).body.equals(pdf)).toBe(true)
})
