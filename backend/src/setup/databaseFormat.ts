import type { mongo } from 'mongoose'
import { SetupError } from './SetupError'

/** Raise it with any change to stored data that an earlier release would misread. */
export const DATABASE_FORMAT = 1

export const FORMAT_COLLECTION = 'format'

/** Refuses data that a newer release wrote. `what` names it in the message. */
export const assertReadableFormat = (version: number, what: string): void => {
  if (version > DATABASE_FORMAT) {
    throw new SetupError(`${what} is in format ${version}, and this release reads up to format ${DATABASE_FORMAT}. Install a newer release.`)
  }
}

/** Records the format in a new database and refuses a newer one. Call it before any other write, indexes included. */
export const checkDatabaseFormat = async (db: mongo.Db): Promise<void> => {
  const recorded = await db.collection<{ _id: string, version: number }>(FORMAT_COLLECTION).findOneAndUpdate(
    { _id: 'format' },
    { $setOnInsert: { version: DATABASE_FORMAT } },
    { upsert: true, returnDocument: 'after' },
  )
  assertReadableFormat(recorded?.version ?? DATABASE_FORMAT, 'The database')
}
