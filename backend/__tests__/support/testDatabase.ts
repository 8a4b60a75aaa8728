import { randomUUID } from 'node:crypto'
import { mongo } from 'mongoose'
import { startPrivateMongo } from '../../src/setup/privateMongo'

/**
 * Makes sure that TEST_MONGODB_URI names a running MongoDB, starting a temporary one unless a
 * parent process already has. Gives the function that undoes it.
 */
export const shareMongo = async () => {
  if (process.env.TEST_MONGODB_URI) {
    return async () => {}
  }
  const { uri, stop } = await startPrivateMongo({ report: console.log })
  process.env.TEST_MONGODB_URI = uri
  return async () => {
    delete process.env.TEST_MONGODB_URI
    await stop()
  }
}

/** The URI of a new, empty database on the MongoDB at `uri`, by default the shared one. */
export const newDatabaseUri = (uri = process.env.TEST_MONGODB_URI as string) => {
  const url = new URL(uri)
  url.pathname = `test-${randomUUID()}`
  return url.href
}

/** Runs `work` with the driver's handle on the database at `uri`. */
export const withDatabase = async <Result>(uri: string, work: (db: mongo.Db) => Promise<Result>) => {
  const client = await mongo.MongoClient.connect(uri)
  try {
    return await work(client.db())
  } finally {
    await client.close()
  }
}

export const dropDatabase = (uri: string) => withDatabase(uri, (db) => db.dropDatabase())
