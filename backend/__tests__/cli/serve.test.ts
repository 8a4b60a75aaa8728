import { readFileSync } from 'node:fs'
import supertest from 'supertest'
import { formatCollection } from '../../src/setup/databaseFormat'
import { DEMO_PASSWORD, newSecrets, runCommand, startDemoServer, startProductionServer } from '../support/serverProcess'
import { withDatabase } from '../support/testDatabase'

test('names every missing setting, and does not start', async () => {
  const { status, output } = await runCommand(['serve'])
  expect(status).toBe(1)
  expect(output).toMatch(/MONGODB_URI[^]*TOKEN_SECRET[^]*ENCRYPTION_KEYS/)
  expect(output).not.toContain('    at ')
})

test('serves HTTPS with no accounts until create-admin makes one, and stops cleanly', async () => {
  const server = await startProductionServer({}, { https: true })
  const signIn = (email, password) => supertest(server.url).post('/back-office/sign-in')
    .ca(readFileSync(server.env.TLS_CERT_FILE)).send({ email, password })
  expect(server.url).toMatch(/^https:/)
  expect(await withDatabase(server.databaseUri, (db) => db.collection('users').countDocuments())).toBe(0)
  expect(await withDatabase(server.databaseUri, (db) => formatCollection(db).findOne())).toMatchObject({ version: 1 })

  const { output } = await server.run('create-admin', '--email', ' Chief@Group.example ')
  await signIn('chief@group.example', /Temporary password: (\S+)/.exec(output)[1]).expect(200)

  for (const email of ['chief@group.example', 'not an address']) {
    expect(await server.run('create-admin', '--email', email)).toEqual({ status: 1, output: expect.stringMatching(/^email: .+\n$/) })
  }
  expect(await server.stop()).toMatchObject({ status: 0 })
})

test('the built command works on rate sheets in a thread, and still stops cleanly', async () => {
  const server = await startDemoServer()
  const admin = supertest.agent(server.url)
  await admin.post('/back-office/sign-in').send({ email: 'admin@demo.example', password: DEMO_PASSWORD }).expect(200)
  const { body: sheet } = await admin.get('/back-office/rate-sheets/export').query({ format: 'xlsx' }).responseType('blob').expect(200)
  const { body } = await admin.post('/back-office/rate-sheets/import').attach('file', sheet, 'rates.xlsx').expect(200)

  expect(new Set(body.entries.map(({ outcome }) => outcome))).toEqual(new Set(['unchanged']))
  expect(await server.stop()).toMatchObject({ status: 0 })
})

test('refuses a database in a newer format, and leaves it untouched', async () => {
  const { MONGODB_URI } = process.env
  await withDatabase(MONGODB_URI, (db) => formatCollection(db).insertOne({ _id: 'format', version: 2 }))

  expect(await runCommand(['serve'], { PORT: '0', MONGODB_URI, ...newSecrets() })).toEqual({
    status: 1,
    output: 'The database is in format 2, and this release reads up to format 1. Install a newer release.\n',
  })
  expect(await withDatabase(MONGODB_URI, (db) => db.collections())).toHaveLength(1)
})
