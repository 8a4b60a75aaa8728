import { mongo } from 'mongoose'
import type { BackupSummary } from '../setup/backup/backupFile'
import { restoreBackup } from '../setup/backup/restoreBackup'
import { writeBackup } from '../setup/backup/writeBackup'
import { SetupError } from '../setup/SetupError'
import { print, stopRequested } from './terminal'

/** Connects without the other settings, so that the machine that makes backups need not hold the keys. */
const withDatabase = async <Result>(work: (db: mongo.Db) => Promise<Result>) => {
  const uri = process.env.MONGODB_URI
  if (!uri) {
    throw new SetupError('Set MONGODB_URI to the address of the database.')
  }
  const client = await mongo.MongoClient.connect(uri, { serverSelectionTimeoutMS: 5000, writeConcern: { w: 'majority' } }).catch((error: Error) => {
    throw new SetupError(`Could not open the database in MONGODB_URI: ${error.message}`)
  })
  return work(client.db()).finally(() => client.close())
}

const describe = ({ records, collections, takenAt }: BackupSummary) =>
  `${records} records in ${collections} collections, as of ${takenAt.toISOString()}`

export const backup = async (file: string) => {
  // Dying of a signal would skip the clean-up that an exit runs.
  void stopRequested().then(() => {
    process.stderr.write('The backup was interrupted.\n')
    process.exit(1)
  })
  const summary = await withDatabase((db) => writeBackup(db, file))
  print(`Wrote ${describe(summary)}, to ${file}`, 'It does not hold ENCRYPTION_KEYS. Without them, its proposals and documents cannot be read.')
}

export const restore = async (file: string) => {
  const summary = await withDatabase((db) => restoreBackup(db, file))
  print(`Restored ${describe(summary)}`, 'Start the server with the ENCRYPTION_KEYS that it had then.')
}
