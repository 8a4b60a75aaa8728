import { mongo } from 'mongoose'
import { assertReadableFormat, FORMAT_ID, formatCollection } from '../databaseFormat'
import { SetupError } from '../SetupError'
import { ENTRY, readEntries, type BackupSummary, type CollectionEntry, type Header } from './backupFile'
import { dataCollections } from './writeBackup'

const BATCH_BYTES = 4 * 1024 * 1024

/** Keeps each value's stored type: a whole double stays a double. */
const EXACT = { promoteValues: false, bsonRegExp: true }

/** Reads the whole file, so that a damaged one is refused before anything is written. */
const inspect = async (file: string) => {
  let header: Uint8Array | undefined
  const collections: Uint8Array[] = []
  let records = 0
  for await (const { kind, bson } of readEntries(file)) {
    if (kind === ENTRY.record) {
      records += 1
    } else if (kind === ENTRY.collection) {
      collections.push(bson)
    } else {
      header = bson
    }
  }
  if (!header) {
    throw new SetupError(`${file} is not a backup.`)
  }
  const { format, takenAt } = mongo.BSON.deserialize(header) as Header
  assertReadableFormat(format, 'The backup')
  return { format, takenAt, records, collections: collections.map((bson) => mongo.BSON.deserialize(bson) as CollectionEntry) }
}

/** The empty collections that a server's first start leaves, or an unfinished restore, are cleared away. Anything else is refused. */
const claimEmptyDatabase = async (db: mongo.Db, version: number) => {
  const collections = (await dataCollections(db)).map(({ name }) => db.collection(name))
  const unfinished = await formatCollection(db).findOne({ restoring: true })
  if (!unfinished && (await Promise.all(collections.map((collection) => collection.findOne()))).some(Boolean)) {
    throw new SetupError(`The database "${db.databaseName}" already holds data, and was left as it is. Restore into a new one.`)
  }
  await formatCollection(db).updateOne(FORMAT_ID, { $set: { version, restoring: true } }, { upsert: true })
  await Promise.all(collections.map((collection) => collection.drop()))
}

const insertRecords = async (db: mongo.Db, file: string) => {
  let collection: mongo.Collection | undefined
  let batch: mongo.Document[] = []
  let bytes = 0
  const flush = async () => {
    if (batch.length > 0) {
      await collection?.insertMany(batch)
    }
    batch = []
    bytes = 0
  }

  for await (const { kind, bson } of readEntries(file)) {
    if (kind === ENTRY.collection) {
      await flush()
      const { name, options } = mongo.BSON.deserialize(bson) as CollectionEntry
      collection = await db.createCollection(name, options)
    } else if (kind === ENTRY.record) {
      batch.push(mongo.BSON.deserialize(bson, EXACT))
      bytes += bson.length
      if (bytes >= BATCH_BYTES) {
        await flush()
      }
    }
  }
  await flush()
}

/** Loads a backup into an empty database. Until it has finished, no server starts there, and it may be run again. */
export const restoreBackup = async (db: mongo.Db, file: string): Promise<BackupSummary> => {
  const { format, takenAt, records, collections } = await inspect(file)
  await claimEmptyDatabase(db, format)
  await insertRecords(db, file)
  for (const { name, indexes } of collections) {
    await db.command({ createIndexes: name, indexes })
  }
  await formatCollection(db).updateOne(FORMAT_ID, { $unset: { restoring: true } })
  return { takenAt, records, collections: collections.length }
}
