import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import supertest from 'supertest'
import { runCommand, startDemoServer } from '../support/serverProcess'

const folder = mkdtempSync(join(tmpdir(), 'credit-test-'))
afterAll(() => rmSync(folder, { recursive: true }))

test('runs with no settings, keeps its data and secrets, and stops its database on Ctrl-C', async () => {
  const env = { DATA_DIR: join(folder, 'data'), MONGODB_URI: undefined, DEMO_PASSWORD: undefined }
  const databaseLock = () => readFileSync(join(env.DATA_DIR, 'mongodb/db/mongod.lock'), 'utf8')

  const first = await startDemoServer(env)
  const [, password] = /Password for all: (\S+)/.exec(first.output())
  const { body: { accessToken } } = await supertest(first.url).post('/auth/sign-in').send({ email: 'seller@demo.example', password }).expect(200)
  const companies = ({ url }) => supertest(url).get('/companies').auth(accessToken, { type: 'bearer' }).expect(200)
  const { body: before } = await companies(first)
  expect(before).toHaveLength(2)

  const port = new URL(first.url).port
  expect(await runCommand(['demo'], { ...env, PORT: port })).toEqual({
    status: 1,
    output: `Port ${port} is taken. Stop what is using it, or set PORT to another.\n`,
  })

  expect(databaseLock()).not.toBe('')
  expect(await first.stop('SIGINT')).toMatchObject({ status: 0 })
  // MongoDB empties this file as the last step of a clean stop.
  expect(databaseLock()).toBe('')

  const second = await startDemoServer(env)
  expect(second.output()).toContain(password)
  expect((await companies(second)).body).toEqual(before)
  await second.stop()
  for (const secret of ['token-secret', 'encryption-keys', 'demo-password']) {
    expect(statSync(join(env.DATA_DIR, secret)).mode & 0o777).toBe(0o600)
  }
})
