import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import supertest from 'supertest'
import { readSettings } from '../src/config/settings'
import Markers from '../src/models/Marker'
import { startServer } from '../src/server'
import { makeAccount, PASSWORD } from './support/factories'
import { testEnvironment, testSettings } from './support/testServer'

let server
const start = async (overrides = {}) => {
  server = await startServer(testSettings(overrides))
  return supertest(server.url)
}
afterEach(() => server?.stop())

test.each([
  ['TOKEN_SECRET', { TOKEN_SECRET: '' }],
  ['TOKEN_SECRET', { TOKEN_SECRET: 'secret'.repeat(8) }],
  ['ENCRYPTION_KEYS', { ENCRYPTION_KEYS: undefined }],
  ['HOST', { HOST: '0.0.0.0' }],
  ['TLS_CERT_FILE', { TLS_KEY_FILE: 'key.pem' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['PORT', { PORT: 'eighty' }],
])('the settings name %s in %j', (name, environment) => {
  expect(() => readSettings({ ...testEnvironment(), ...environment })).toThrow(`\n  ${name}: `)
})

test('behind a declared proxy, only what reached it over HTTPS is served', async () => {
  const api = await start({ trustedProxies: ['loopback'] })
  const { email } = await makeAccount('administrator')
  const enter = (protocol) => api.post('/back-office/sign-in')
    .set({ 'X-Forwarded-For': '192.0.2.1', 'X-Forwarded-Proto': protocol })
    .send({ email, password: PASSWORD })

  expect((await enter('http').expect(400)).body.code).toBe('httpsRequired')
  await enter('https').expect(200).expect('Strict-Transport-Security', /max-age=31536000/).expect('Set-Cookie', /; Secure/)
  await api.get('/health').set('X-Forwarded-For', '192.0.2.1').expect(200, { status: 'ok' })
})

test('with no proxy declared, a forwarded address does not start a new count of guesses', async () => {
  const api = await start()
  const guess = (index) => api.post('/auth/sign-in').set('X-Forwarded-For', `192.0.2.${index}`).send({ email: 'a@test.example', password: 'guess' })
  await Promise.all([1, 2, 3, 4, 5].map((index) => guess(index).expect(401)))
  await guess(6).expect(429)
})

test('a web build is served with its page for any address, and with its own scripts only', async () => {
  const folder = mkdtempSync(join(tmpdir(), '.web-'))
  writeFileSync(join(folder, 'index.html'), '<p>The page</p>')
  const api = await start({ backOfficeDir: folder })
  await api.get('/admin/').expect(200, '<p>The page</p>')
  await api.get('/admin/users/1').expect(200, '<p>The page</p>').expect('Content-Security-Policy', /script-src 'self';/)
  await api.get('/admin/missing.js').expect(404)
  rmSync(folder, { recursive: true })
})

test('stopping lets a request under way finish', async () => {
  await start()
  const { email } = await makeAccount('salesperson')
  const slow = request(`${server.url}/auth/sign-in`, { method: 'POST', headers: { 'Content-Type': 'application/json', Expect: '100-continue' } })
  await once(slow, 'continue')
  const stopped = server.stop()
  const [answer] = await once(slow.end(JSON.stringify({ email, password: PASSWORD })), 'response')
  expect(answer.resume().statusCode).toBe(200)
  await stopped
})

test('a production server refuses a database that holds the demo group', async () => {
  await start()
  await Markers.create({ _id: 'demo', version: 1 })
  await server.stop()
  await expect(start()).rejects.toThrow('holds the demo group')
})
