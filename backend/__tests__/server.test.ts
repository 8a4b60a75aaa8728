import { once } from 'node:events'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import http from 'node:http'
import https from 'node:https'
import net from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import tls from 'node:tls'
import supertest from 'supertest'
import { readSettings } from '../src/config/settings'
import Markers from '../src/models/Marker'
import { startServer } from '../src/server'
import { writeCertificate } from './support/certificate'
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

test.each(['HTTP', 'HTTPS'])('stopping lets a request under way over %s finish, and waits for no connection that has sent none', async (protocol) => {
  const isSecure = protocol === 'HTTPS'
  const folder = mkdtempSync(join(tmpdir(), 'credit-test-'))
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile } = writeCertificate(folder)
  const ca = readFileSync(certFile)
  await start(isSecure ? { tls: { certFile, keyFile } } : {})
  rmSync(folder, { recursive: true })

  const address = { host: '127.0.0.1', port: Number(new URL(server.url).port) }
  await once(net.connect(address), 'connect')
  if (isSecure) {
    await once(tls.connect({ ...address, ca }), 'secureConnect')
  }
  const { email } = await makeAccount('salesperson')
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' }
  const slow = (isSecure ? https : http).request(`${server.url}/auth/sign-in`, { method: 'POST', headers, ca })
  await once(slow, 'continue')

  // The deadline is never set, so the server cannot stop by running into it.
  const deadline = jest.spyOn(global, 'setTimeout').mockReturnValue(undefined)
  const stopped = server.stop()
  deadline.mockRestore()
  // The body is held back while the server looks for connections to close.
  await sleep(120)
  const [answer] = await once(slow.end(JSON.stringify({ email, password: PASSWORD })), 'response')
  expect(await json(answer)).toMatchObject({ user: { email } })
  await expect(stopped).resolves.toBeUndefined()
})

test('a production server refuses a database that holds the demo group', async () => {
  await start()
  await Markers.create({ _id: 'demo', version: 1 })
  await server.stop()
  await expect(start()).rejects.toThrow('holds the demo group')
})
