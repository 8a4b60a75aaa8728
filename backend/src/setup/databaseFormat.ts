import type { mongo } from 'mongoose'
import { SetupError } from './SetupError'

/** Raise it with any change to stored data that an earlier release would misread. */
export const DATABASE_FORMAT = 1

export const FORMAT_ID = { _id: 'format' } as const

interface StoredFormat {
  _id: typeof FORMAT_ID._id
  version: number
  /** Set from the start of a restore to its end. */
  restoring?: true
}

export const formatCollection = (db: mongo.Db) => db.collection<StoredFormat>('format')

/** Refuses data that a newer release wrote. `what` names it in the message. */
export const assertReadableFormat = (version: number, what: string): void => {
  if (version > DATABASE_FORMAT) {
    throw new SetupError(`${what} is in format ${version}, and this release reads up to format ${DATABASE_FORMAT}. Install a newer release.`)
  }
}

export const assertUsable = ({ version, restoring }: StoredFormat): void => {
  assertReadableFormat(version, 'The database')
  if (restoring) {
    throw new SetupError('A restore into this database has not finished. Wait for it, or run it again.')
  }
}

/** Records the format in a new database, and refuses a newer or half-restored one. Call it before any other write. */
export const checkDatabaseFormat = async (db: mongo.Db): Promise<void> => {
  const earlier = await formatCollection(db).findOneAndUpdate(FORMAT_ID, { $setOnInsert: { version: DATABASE_FORMAT } }, { upsert: true })
  if (earlier) {
    assertUsable(earlier)
  }
}
