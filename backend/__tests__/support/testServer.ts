import { randomBytes } from 'node:crypto'
import supertest from 'supertest'
import { readSettings, type Settings } from '../../src/config/settings'
import { startServer, type RunningServer } from '../../src/server'
import { generateKeyEntry } from '../../src/utils/keyring'

/** The least that a production server needs, on this test file's own database and any free port. */
export const testEnvironment = () => ({
  PORT: '0',
  MONGODB_URI: process.env.MONGODB_URI,
  TOKEN_SECRET: randomBytes(32).toString('base64'),
  ENCRYPTION_KEYS: generateKeyEntry(),
  LOG_LEVEL: 'error',
})

export const testSettings = (overrides: Partial<Settings> = {}): Settings =>
  ({ ...readSettings(testEnvironment()), passwordCost: 4, ...overrides })

let server: RunningServer

/** Runs the real server for the tests of the calling file. */
export const serveForTests = (overrides?: Partial<Settings>) => {
  beforeAll(async () => {
    server = await startServer(testSettings(overrides))
  })
  afterAll(() => server?.stop())
}

export const serverUrl = () => server.url

/** A supertest client that sends those headers with every request. */
export const client = (headers: Record<string, string> = {}) => {
  const send = (method: 'get' | 'post' | 'put' | 'delete') => (path: string) => supertest(server.url)[method](path).set(headers)
  return { get: send('get'), post: send('post'), put: send('put'), delete: send('delete') }
}

export const bearerClient = (accessToken: string) => client({ Authorization: `Bearer ${accessToken}` })
