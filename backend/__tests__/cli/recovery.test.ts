import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import supertest from 'supertest'
import { readSettings } from '../../src/config/settings'
import { generateKeyEntry } from '../../src/utils/keyring'
import { makeSales } from '../support/proposalFactories'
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
