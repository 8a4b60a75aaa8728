import { randomUUID } from 'node:crypto'
import { existsSync, rmSync } from 'node:fs'
import { rename } from 'node:fs/promises'
import { mongo } from 'mongoose'
import { assertUsable, FORMAT_ID, formatCollection } from '../databaseFormat'
import { SetupError } from '../SetupError'
import { ENTRY, writeEntries, type BackupSummary, type CollectionEntry, type Entry, type Header } from './backupFile'

/** Every collection but the format's, which a backup holds in its header. */
export const dataCollections = async (db: mongo.Db) =>
  (await db.listCollections<mongo.CollectionInfo>({ type: 'collection' }).toArray())
    .filter(({ name }) => !name.startsWith('system.') && name !== formatCollection(db).collectionName)

async function* snapshot(db: mongo.Db, session: mongo.ClientSession, summary: BackupSummary): AsyncGenerator<Entry> {
  // This first read fixes the moment that every later one sees.
  const format = await formatCollection(db).findOne(FORMAT_ID, { session })
  if (!format) {
    throw new SetupError(`No server has used the database "${db.databaseName}". Check the name at the end of MONGODB_URI.`)
  }
  assertUsable(format)
  yield { kind: ENTRY.header, bson: mongo.BSON.serialize({ format: format.version, takenAt: summary.takenAt } satisfies Header) }

  for (const { name, options = {} } of await dataCollections(db)) {
    const collection = db.collection(name)
    const indexes = await collection.indexes()
    yield { kind: ENTRY.collection, bson: mongo.BSON.serialize({ name, options, indexes } satisfies CollectionEntry) }
    summary.collections += 1
    for await (const bson of collection.find<Uint8Array>({}, { session, raw: true })) {
      yield { kind: ENTRY.record, bson }
      summary.records += 1
    }
  }
}

const explain = (error: unknown) => {
  if (error instanceof mongo.MongoServerError && error.codeName === 'SnapshotTooOld') {
    return new SetupError('The backup took longer than MongoDB keeps a snapshot. Raise its minSnapshotHistoryWindowInSeconds, and run it again.')
  }
  const { syscall, message } = error as NodeJS.ErrnoException
  return syscall ? new SetupError(`Could not write the backup: ${message}`) : error
}

/** Streams the whole database, as it stood at one moment, to `file`. Servers may keep writing. The file appears only when whole. */
export const writeBackup = async (db: mongo.Db, file: string): Promise<BackupSummary> => {
  if (existsSync(file)) {
    throw new SetupError(`${file} already exists. Give the backup a new name.`)
  }
  const summary = { takenAt: new Date(), collections: 0, records: 0 }
  const partial = `${file}.${randomUUID()}.partial`
  // It holds personal data, so it goes even if the process ends first.
  const removePartial = () => rmSync(partial, { force: true })
  process.once('exit', removePartial)
  try {
    await db.client.withSession({ snapshot: true }, (session) => writeEntries(partial, snapshot(db, session, summary)))
    await rename(partial, file)
    return summary
  } catch (error) {
    removePartial()
    throw explain(error)
  } finally {
    process.off('exit', removePartial)
  }
}
