import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { keptSecret } from '../keptSecret'
import { findMongod } from './findMongod'
import { spawnMongod, type MongodProcess } from './mongodProcess'
import { prepareReplicaSet } from './replicaSet'

export interface PrivateMongo extends MongodProcess {
  /** With credentials, naming the database `credit`. */
  uri: string
}

export interface PrivateMongoOptions {
  /** Where the data is kept between starts. Without one, it goes in a temporary folder that `stop` removes. */
  folder?: string
  /** Told of slow steps, such as the first install. */
  report?: (progress: string) => void
}

/** Starts a one-node replica set on loopback, behind a generated password. It never outlives this process. */
export const startPrivateMongo = async ({ folder: kept, report = () => {} }: PrivateMongoOptions = {}): Promise<PrivateMongo> => {
  const binary = await findMongod(report)
  const folder = kept ? resolve(kept) : mkdtempSync(join(tmpdir(), 'credit-mongo-'))
  let mongod: MongodProcess | undefined
  const stop = async () => {
    await mongod?.stop()
    if (!kept) {
      rmSync(folder, { recursive: true, force: true })
    }
  }

  try {
    mongod = await spawnMongod(binary, folder, !kept)
    return { ...mongod, stop, uri: await prepareReplicaSet(mongod.port, keptSecret(join(folder, 'password'))) }
  } catch (error) {
    await stop()
    throw error
  }
}
