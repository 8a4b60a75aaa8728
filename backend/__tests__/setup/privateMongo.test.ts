import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { startPrivateMongo } from '../../src/setup/privateMongo'
import { withDatabase } from '../support/testDatabase'

let folder

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'credit-test-'))
})
afterEach(() => rmSync(folder, { recursive: true, force: true }))

const isRunning = (pid) => {
  try {
    return process.kill(pid, 0)
  } catch {
    return false
  }
}

test('keeps its data between starts, behind a password that only its owner can read', async () => {
  const first = await startPrivateMongo({ folder })
  await withDatabase(first.uri, (db) => db.client.withSession(
    (session) => session.withTransaction(() => db.collection('notes').insertOne({ text: 'kept' }, { session })),
  ))
  await first.stop()
  expect(isRunning(first.pid)).toBe(false)

  const second = await startPrivateMongo({ folder })
  try {
    const read = (uri) => withDatabase(uri, (db) => db.collection('notes').findOne())
    expect(await read(second.uri)).toMatchObject({ text: 'kept' })
    await expect(read(`mongodb://127.0.0.1:${second.port}/credit?directConnection=true`)).rejects.toThrow(/requires authentication/)
    for (const secret of ['password', 'replica-set.key']) {
      expect(statSync(join(folder, secret)).mode & 0o777).toBe(0o600)
    }
  } finally {
    await second.stop()
  }
})

test('stops, and removes its temporary data, when the process that started it is killed', async () => {
  const script = `require('./src/setup/privateMongo').startPrivateMongo().then(({ pid }) => console.log(String(pid)))`
  const parent = spawn(process.execPath, ['--require', 'tsx/cjs', '-e', script], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, TMPDIR: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const pid = Number(String(await once(parent.stdout, 'data')))
  const data = join(folder, readdirSync(folder).find((name) => name.startsWith('credit-mongo-')))
  expect(isRunning(pid)).toBe(true)

  parent.kill('SIGKILL')
  while (existsSync(data)) {
    await sleep(50)
  }
  expect(isRunning(pid)).toBe(false)
})

test('names the cure when the mongod on PATH does not start', async () => {
  writeFileSync(join(folder, 'mongod'), '#!/bin/sh\nexit 1\n', { mode: 0o755 })
  const path = jest.replaceProperty(process.env, 'PATH', folder + delimiter + process.env.PATH)
  await expect(startPrivateMongo()).rejects.toThrow(/stopped while starting.*set MONGODB_URI/)
  path.restore()
})
