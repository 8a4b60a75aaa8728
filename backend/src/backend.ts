import mongoose from 'mongoose'
import { setSettings, type Settings } from './config/settings'
import Markers from './models/Marker'
// Loads every model, so that each gets its collection and indexes.
import './routes'
import { SetupError } from './setup/SetupError'
import { connectDatabase, disconnectDatabase } from './utils/database'
import { logger } from './utils/logger'

/** Raised by a release that stores data in a way that earlier ones cannot read. */
export const FORMAT_VERSION = 1

const reach = async (uri: string) => {
  try {
    await connectDatabase(uri)
  } catch (error) {
    throw new SetupError(`Could not open the database in MONGODB_URI: ${(error as Error).message}`)
  }
  const { setName, msg } = await mongoose.connection.getClient().db().command({ hello: 1 })
  if (!setName && msg !== 'isdbgrid') {
    throw new SetupError('The database in MONGODB_URI must be a replica set, which transactions need. One node is enough.')
  }
}

const prepare = async () => {
  const format = await Markers.findById('format').lean()
  if (format && format.version > FORMAT_VERSION) {
    throw new SetupError(`A newer release wrote this database (format ${format.version}; this one reads ${FORMAT_VERSION}). Upgrade the server.`)
  }
  await Promise.all(Object.values(mongoose.models).map(async (model) => {
    await model.createCollection()
    await model.createIndexes()
  }))
  await Markers.updateOne({ _id: 'format' }, { $max: { version: FORMAT_VERSION } }, { upsert: true })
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

export const closeBackend = disconnectDatabase
