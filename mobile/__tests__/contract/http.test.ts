import { once } from 'node:events'
import { createServer } from 'node:http'
import { createHttpApi } from '../../services/api/httpApi'
import { TIMEOUT_MS } from '../../services/api/httpClient'
import { expectFailure } from './implementations'

// What stands between the app and the server: a proxy, a captive portal, a dead link.

let answers
let received
let refusals
let api

const server = createServer((request, response) => {
  received.push(request.url)
  server.emit('received')
  answers.shift()(response)
})

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'))
afterAll(() => {
  server.closeAllConnections()
  server.close()
})
beforeEach(() => {
  received = []
  refusals = []
  api = createHttpApi(`http://127.0.0.1:${server.address().port}`, { getAccessToken: async () => 'secret-token', onRefused: (error) => refusals.push(error) })
})

const page = (status, headers = {}) => (response) => response.writeHead(status, { 'content-type': 'text/html', ...headers }).end('<html></html>')
const json = (body) => (response) => response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(body))
const cut = (response) => response.destroy()

test('a read is retried through a cut connection and a bad gateway', async () => {
  answers = [cut, page(502), json([])]
  expect(await api.getCompanies()).toEqual([])
})

test('a create without an id of its own is never sent twice', async () => {
  answers = [cut]
  await expectFailure(api.createSimulation({ customerName: 'Inventada' }), 'network')
  expect(received).toHaveLength(1)
})

test('a portal\'s page, a 500 and a 429 sign nobody out, and a 403 does', async () => {
  answers = [page(200), page(500), page(429, { 'retry-after': '30' }), page(403)]
  await expectFailure(api.getUser(), 'network')
  await expectFailure(api.getUser(), 'unavailable')
  await expect(api.getUser()).rejects.toMatchObject({ code: 'tooManyRequests', retryAfterSeconds: 30 })
  expect(refusals).toEqual([])

  await expectFailure(api.getUser(), 'notSignedIn')
  expect(refusals).toHaveLength(1)
})

test('an error holds nothing of the request', async () => {
  answers = [page(500)]
  const error = await api.createSimulation({ customerName: 'Inventada' }).catch((failure) => failure)
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toMatch(/Inventada|secret-token/)
})

test.each([['call', 'getUser'], ['transfer', 'downloadDocument']])('a %s with no answer times out at 15 s', async (_, method) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  answers = [() => {}]
  const failure = expectFailure(api[method]('id'), 'timeout')
  await once(server, 'received')
  jest.advanceTimersByTime(TIMEOUT_MS)
  jest.useRealTimers()
  await failure
  expect([TIMEOUT_MS, received.length]).toEqual([15_000, 1])
})

test.each([[1_000_000, 19_900, 'done'], [1_000_000, 20_100, 'timeout'], [5, 15_100, 'timeout']])('an upload of %d bytes that the server takes %d ms to store ends as %s', async (bytes, millis, outcome) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  const held = new Promise((resolve) => answers = [resolve])
  const file = { kind: 'payslip', fileName: 'a.pdf', mimeType: 'application/pdf', content: new Blob(['%'.repeat(bytes)]) } as const
  let upload
  await new Promise((sent) => {
    upload = api.uploadDocument('id', file, { onProgress: (share) => share === 1 && sent(share) }).then(({ uploadState }) => uploadState, ({ code }) => code)
  })
  const response = await held
  jest.advanceTimersByTime(millis)
  jest.useRealTimers()
  json({ uploadState: 'done' })(response)
  expect(await upload).toBe(outcome)
})
