import { ApiError } from '@credit/types'
import mongoose, { mongo, type ClientSession, type Model } from 'mongoose'

/** How long a call waits for a database that is down before it answers 503. */
const SERVER_SELECTION_MS = 2000
const HEARTBEAT_MS = 5000
const TRANSACTION_MS = 10_000

const DUPLICATE_KEY = 11000
const WRITE_CONFLICT = 112

/** MongoDB's codes for a node that is stopping, stepping down or out of time. */
const FAILOVER_CODES = new Set<unknown>([50, 64, 89, 91, 134, 189, 262, 10107, 11600, 11602, 13435, 13436])

/** Majority reads and writes, so that nothing acknowledged or cached can be rolled back by a failover. */
export const connectDatabase = async (uri: string) => {
  await mongoose.connect(uri, {
    autoCreate: false,
    autoIndex: false,
    bufferCommands: false,
    readConcernLevel: 'majority',
    writeConcern: { w: 'majority' },
    serverSelectionTimeoutMS: SERVER_SELECTION_MS,
    connectTimeoutMS: HEARTBEAT_MS,
    heartbeatFrequencyMS: HEARTBEAT_MS,
  })
}

export const disconnectDatabase = () => mongoose.disconnect()

export const database = () => mongoose.connection.getClient().db()

/** A model's collection as the driver gives it: no casting and no defaults, and half the time for each call. */
export const rawCollection = <Stored extends mongo.Document>(model: Model<Stored>) => model.collection as unknown as mongo.Collection<Stored>

export const isDuplicateKey = (error: unknown) => error instanceof mongo.MongoServerError && error.code === DUPLICATE_KEY

export const isWriteConflict = (error: unknown) => error instanceof mongo.MongoServerError && error.code === WRITE_CONFLICT

/** Whether the database could not be reached or is changing its primary, so that the same call may succeed later. */
export const isDatabaseDown = (error: unknown) =>
  (error instanceof ApiError && error.code === 'unavailable')
  || error instanceof mongo.MongoServerSelectionError
  || error instanceof mongo.MongoNetworkError
  || error instanceof mongo.MongoOperationTimeoutError
  || error instanceof mongo.MongoNotConnectedError
  || (error instanceof mongo.MongoServerError && FAILOVER_CODES.has(error.code))

export const databaseDown = () => new ApiError('unavailable', 'The database is not answering. Try again shortly.', { retryAfterSeconds: 2 })

/**
 * Runs `work` all or nothing. After a write conflict it runs again, so it must do nothing outside the database,
 * and await its queries one at a time, each with `session`.
 */
export const inTransaction = <Result>(work: (session: ClientSession) => Promise<Result>, timeoutMS = TRANSACTION_MS) =>
  mongoose.connection.getClient().withSession((session) => session.withTransaction(async () => {
    try {
      return await work(session)
    } catch (error) {
      // The driver would keep trying until the time is up.
      throw error instanceof mongo.MongoServerSelectionError ? databaseDown() : error
    }
  }, { timeoutMS }))
