import { setTimeout as sleep } from 'node:timers/promises'
import { mongo } from 'mongoose'
import { SetupError } from '../SetupError'
import { REPLICA_SET } from './mongodProcess'

const USER = 'credit'
const ELECTION_MS = 120_000

const hasCode = (error: unknown, codeName: string) => error instanceof mongo.MongoServerError && error.codeName === codeName

/** Makes `host` the only member: a new set on the first start, a forced move when the port has changed. */
const claimSet = async (admin: mongo.Db, host: string) => {
  const config = { _id: REPLICA_SET, version: 1, members: [{ _id: 0, host }] }
  const deadline = Date.now() + ELECTION_MS
  let claimed = false
  let refusal: unknown
  while (!(await admin.command({ hello: 1 })).isWritablePrimary) {
    if (Date.now() > deadline) {
      throw new Error('The private MongoDB did not become writable.', { cause: refusal })
    }
    if (!claimed) {
      try {
        await admin.command({ replSetInitiate: config }).catch((error: unknown) => {
          if (!hasCode(error, 'AlreadyInitialized')) {
            throw error
          }
          return admin.command({ replSetReconfig: config, force: true })
        })
        claimed = true
      } catch (error) {
        // It refuses while it is still reading its stored configuration.
        if (!(error instanceof mongo.MongoServerError) || hasCode(error, 'Unauthorized')) {
          throw error
        }
        refusal = error
      }
    }
    await sleep(25)
  }
}

const asAdmin = async (uri: string, work: (admin: mongo.Db) => Promise<void>) => {
  const client = new mongo.MongoClient(uri, { minHeartbeatFrequencyMS: 25 })
  try {
    await client.connect()
    await work(client.db('admin'))
  } finally {
    await client.close()
  }
}

/** Makes a started `mongod` a writable one-node replica set with one user, and gives that user's URI. */
export const prepareReplicaSet = async (port: number, password: string): Promise<string> => {
  const host = `127.0.0.1:${port}`
  const uri = `mongodb://${USER}:${password}@${host}/credit?authSource=admin&directConnection=true`
  try {
    await asAdmin(uri, (admin) => claimSet(admin, host))
  } catch (error) {
    if (!hasCode(error, 'AuthenticationFailed')) {
      throw error
    }
    // Until it has a user, MongoDB lets a loopback client set it up.
    await asAdmin(`mongodb://${host}/?directConnection=true`, async (admin) => {
      await claimSet(admin, host)
      await admin.command({ createUser: USER, pwd: password, roles: ['root'], mechanisms: ['SCRAM-SHA-256'] })
    }).catch((cause: unknown) => {
      throw hasCode(cause, 'Unauthorized')
        ? new SetupError('The password file in the data folder does not open its database. Put the original back, or set DATA_DIR to a new folder.')
        : cause
    })
  }
  return uri
}
