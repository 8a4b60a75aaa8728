import mongoose from 'mongoose'
import { setSettings, type Settings } from './config/settings'
// Loads every model, so that each gets its collection and indexes.
import './routes'
import { checkEncryptionKeys } from './services/proposals/keyRotation'
import { stopSheetThread } from './services/rateSheet/thread/pool'
import { checkDatabaseFormat } from './setup/databaseFormat'
import { SetupError } from './setup/SetupError'
import { connectDatabase, database, disconnectDatabase } from './utils/database'
import { logger } from './utils/logger'

const reach = async (uri: string) => {
  try {
    await connectDatabase(uri)
  } catch (error) {
    throw new SetupError(`Could not open the database in MONGODB_URI: ${(error as Error).message}`)
  }
  const { setName, msg } = await database().command({ hello: 1 })
  if (!setName && msg !== 'isdbgrid') {
    throw new SetupError('The database in MONGODB_URI must be a replica set, which transactions need. One node is enough.')
  }
}

const prepare = async () => {
  await checkDatabaseFormat(database())
  await Promise.all(Object.values(mongoose.models).map(async (model) => {
    await model.createCollection()
    await model.createIndexes()
  }))
  await checkEncryptionKeys()
}

/** Makes the services usable, with or without a server: applies the settings, connects, and creates what the database lacks. */
export const openBackend = async (settings: Settings) => {
  setSettings(settings)
  logger.silent = settings.logLevel === 'silent'
  logger.level = logger.silent ? 'error' : settings.logLevel
  try {
    await reach(settings.mongodbUri)
    await prepare()
  } catch (error) {
    await disconnectDatabase()
    throw error
  }
}

export const closeBackend = async () => {
  await Promise.all([stopSheetThread(), disconnectDatabase()])
}
