import { join } from 'node:path'
import { readSettings } from '../config/settings'
import { startServer } from '../server'
import { logger } from '../utils/logger'
import { stopRequested } from './terminal'

/** Counted from the bundle in backend/dist. A clone and an installed package have the same layout. */
export const WEB_BUILDS = {
  webAppDir: join(__dirname, '../../mobile/dist/web'),
  backOfficeDir: join(__dirname, '../../admin/dist'),
}

export const serve = async () => {
  const server = await startServer({ ...readSettings(process.env), ...WEB_BUILDS })
  const stopping = stopRequested()
  logger.info('Listening', { url: server.url })
  await stopping
  logger.info('Stopping once the requests under way have finished')
  await server.stop()
}
