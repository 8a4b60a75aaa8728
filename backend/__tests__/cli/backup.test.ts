import { createHash, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { connect, createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { gzipSync } from 'node:zlib'
import { mongo } from 'mongoose'
import { ENTRY, writeEntries } from '../../src/setup/backup/backupFile'
import { restoreBackup } from '../../src/setup/backup/restoreBackup'
import { writeBackup } from '../../src/setup/backup/writeBackup'
import { checkDatabaseFormat } from '../../src/setup/databaseFormat'
import { runCommand, spawnCommand } from '../support/serverProcess'
import { newDatabaseUri } from '../support/testDatabase'

let client, folder, source, target

beforeAll(async () => {
  client = await mongo.MongoClient.connect(process.env.MONGODB_URI, { writeConcern: { w: 'majority' } })
})
afterAll(() => client.close())

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'credit-test-'))
  ;[source, target] = [1, 2].map(() => client.db(new URL(newDatabaseUri()).pathname.slice(1)))
  await checkDatabaseFormat(source)
})
afterEach(async () => {
  rmSync(folder, { recursive: true })
  await Promise.all([source.dropDatabase(), target.dropDatabase()])
})

const backUp = async () => {
  const file = join(folder, 'credit.backup')
  await writeBackup(source, file)
  return file
}

/** Each collection's options, indexes and a hash of its records' stored bytes. */
const contents = async (db) => Object.fromEntries(await Promise.all((await db.listCollections().toArray()).map(async ({ name, options }) => {
  const hash = createHash('sha256')
  for await (const bytes of db.collection(name).find({}, { raw: true }).sort({ _id: 1 })) {
    hash.update(bytes)
  }
  return [name, { options, indexes: await db.collection(name).indexes(), records: hash.digest('hex') }]
})))

test('restores every record, file and index byte for byte', async () => {
  const { Double, Long, Decimal128, UUID } = mongo
  await source.collection('rows').insertMany(Array.from({ length: 3000 }, (_, index) => ({
    name: `João ${index}`, whole: new Double(index), big: Long.MAX_VALUE, exact: new Decimal128('386.66'), id: new UUID(), at: new Date(), none: null,
  })))
  await source.collection('rows').createIndex({ name: 1, at: -1 }, { unique: true, partialFilterExpression: { whole: { $gt: 5 } } })
  await source.collection('rows').createIndex({ at: 1 }, { expireAfterSeconds: 86_400 })
  await source.createCollection('empty', { collation: { locale: 'pt' } })
  await pipeline(Readable.from(randomBytes(10 * 1024 * 1024)), new mongo.GridFSBucket(source).openUploadStream('payslip'))

  const file = await backUp()
  expect(await restoreBackup(target, file)).toMatchObject({ collections: 4, records: 3000 + 1 + 41 })
  expect(await contents(target)).toEqual(await contents(source))
  expect(statSync(file).mode & 0o777).toBe(0o600)
})

test('holds one moment, although transactions go on while it is written', async () => {
  const names = ['first', 'second', 'third']
  await Promise.all(names.map((name) => source.collection(name).insertMany([
    { _id: 'counter', count: 0 }, { padding: randomBytes(2 * 1024 * 1024) },
  ])))
  let writing = true
  const writer = client.withSession(async (session) => {
    while (writing) {
      await session.withTransaction(async () => {
        for (const name of names) {
          await source.collection(name).updateOne({ _id: 'counter' }, { $inc: { count: 1 } }, { session })
        }
      })
    }
  })
  const file = await backUp()
  writing = false
  await writer

  await restoreBackup(target, file)
  const count = async (db, name) => (await db.collection(name).findOne({ _id: 'counter' })).count
  const counts = await Promise.all(names.map((name) => count(target, name)))
  expect(new Set(counts).size).toBe(1)
  expect(await count(source, 'first')).toBeGreaterThan(counts[0])
})

test('refuses a damaged, foreign, missing or newer backup before it writes anything', async () => {
  await source.collection('rows').insertOne({ bytes: randomBytes(50_000) })
  const good = readFileSync(await backUp())
  const flipped = Buffer.from(good)
  flipped[25_000] ^= 1

  const file = join(folder, 'bad.backup')
  await expect(restoreBackup(target, file)).rejects.toThrow(/Could not read the backup: ENOENT/)
  for (const bad of [flipped, good.subarray(0, -1), good.subarray(0, 30_000), '', 'plain text', gzipSync('another program\'s archive, at some length')]) {
    writeFileSync(file, bad)
    await expect(restoreBackup(target, file)).rejects.toThrow(/damaged, cut short or not a backup/)
  }
  rmSync(file)
  await writeEntries(file, Readable.from([{ kind: ENTRY.header, bson: mongo.BSON.serialize({ format: 2, takenAt: new Date() }) }]))
  await expect(restoreBackup(target, file)).rejects.toThrow(/backup is in format 2.*newer release/)
  expect(await contents(target)).toEqual({})
})

test('overwrites neither an earlier backup nor a database that holds data', async () => {
  await source.collection('rows').insertOne({ kept: false })
  await target.collection('other').insertOne({ kept: true })
  const file = await backUp()
  const before = await contents(target)

  await expect(backUp()).rejects.toThrow(/already exists/)
  await expect(restoreBackup(target, file)).rejects.toThrow(/already holds data/)
  expect(await contents(target)).toEqual(before)
})

test('keeps servers out of an interrupted restore, which can be run again', async () => {
  await source.collection('rows').insertOne({ name: 'Ana' })
  const file = await backUp()
  jest.spyOn(target, 'command').mockRejectedValueOnce(new Error('connection lost'))
  await expect(restoreBackup(target, file)).rejects.toThrow('connection lost')
  await expect(checkDatabaseFormat(target)).rejects.toThrow(/restore into this database has not finished/)

  await restoreBackup(target, file)
  expect(await contents(target)).toEqual(await contents(source))
})

test.each(['SIGINT', 'SIGTERM'] as const)('leaves no file when %s interrupts it', async (signal) => {
  // The database is reached through a relay that falls silent once the backup has begun its file.
  const uri = new URL(process.env.MONGODB_URI)
  const databasePort = Number(uri.port)
  const relay = createServer((socket) => {
    const database = connect(databasePort, '127.0.0.1')
    socket.on('data', (bytes) => readdirSync(folder).length > 0 ? relay.emit('silent') : database.write(bytes))
    pipeline(database, socket).catch(() => {})
  })
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  Object.assign(uri, { port: (relay.address() as AddressInfo).port, pathname: source.databaseName })
  await Promise.all(['first', 'second', 'third'].map((name) => source.collection(name).insertOne({ name: 'Ana' })))

  const { child, ended } = spawnCommand(['backup', join(folder, 'credit.backup')], { MONGODB_URI: uri.href })
  await once(relay, 'silent')
  child.kill(signal)
  expect(await ended).toEqual({ status: 1, output: 'The backup was interrupted.\n' })
  expect(readdirSync(folder)).toEqual([])
  relay.close()
})

test('writes no backup of a database that no server has used, or into a missing folder', async () => {
  const { status, output } = await runCommand(['backup', join(folder, 'credit.backup')], { MONGODB_URI: newDatabaseUri() })
  expect({ status, output }).toEqual({ status: 1, output: expect.stringContaining('Check the name at the end of MONGODB_URI') })
  await expect(writeBackup(source, join(folder, 'missing', 'credit.backup'))).rejects.toThrow(/Could not write the backup: ENOENT/)
  expect(readdirSync(folder)).toEqual([])
})
