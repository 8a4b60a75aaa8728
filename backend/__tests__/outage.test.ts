import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'
import { runSheetJob } from '../src/services/rateSheet/thread/pool'
import { makeCompany, makeSeller, makeSimulation, simulationInput } from './support/factories'
import { refresh, signIn } from './support/signIn'
import { client, serveForTests } from './support/testServer'

// The server reaches the test database through a relay, which the test takes away and brings back.
const uri = new URL(process.env.MONGODB_URI)
const databasePort = Number(uri.port)
const sockets = new Set()
const relay = createServer((socket) => {
  sockets.add(socket)
  pipeline(socket, connect(databasePort, '127.0.0.1'), socket, () => sockets.delete(socket))
})
const settings = { logLevel: 'silent' }

beforeAll(async () => {
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  uri.port = relay.address().port
  settings.mongodbUri = uri.href
})
serveForTests(settings)
afterAll(() => relay.close())

test('while the database is down every call gets 503, and afterwards the same session goes on', async () => {
  const company = await makeCompany()
  const seller = await makeSeller([company.id])
  const saved = await makeSimulation(seller, company)

  relay.close()
  sockets.forEach((socket) => socket.destroy())
  const answers = await Promise.all([
    client().get('/health'),
    signIn(seller.email),
    refresh(seller.refreshToken),
    seller.get(`/simulations/${saved.id}`),
    seller.post('/simulations').send(simulationInput(company.id)),
  ])
  expect(answers.map(({ status, body, headers }) => [status, body.code, headers['retry-after']])).toEqual(answers.map(() => [503, 'unavailable', '2']))
  const exportSheet = () => runSheetJob('export', { format: 'csv' })
  await expect(exportSheet()).rejects.toMatchObject({ code: 'unavailable', retryAfterSeconds: 2 })

  await once(relay.listen(uri.port, '127.0.0.1'), 'listening')
  while ((await client().get('/health')).status !== 200) {
    await sleep(50)
  }
  await seller.get(`/simulations?companyId=${company.id}`).expect(200, { items: [saved], nextCursor: null })
  await makeSimulation(seller, company)
  expect(String(await exportSheet())).toContain('TAN')
})
