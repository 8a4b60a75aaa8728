import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import http from 'node:http'
import https from 'node:https'
import { isIPv6, type AddressInfo } from 'node:net'
import { createApp } from './app'
import { closeBackend, openBackend } from './backend'
import type { Settings } from './config/settings'
import { startJobs } from './jobs'
import Markers from './models/Marker'
import { SetupError } from './setup/SetupError'
import { prepareDrain } from './utils/drain'

/** Longer than a proxy's usual 60 s, so that it never sends a request down a connection that is closing. */
const KEEP_ALIVE_MS = 65_000

/** A slow upload may take as long as it needs, so a connection is cut only when nothing moves on it. */
const STALL_MS = 120_000

export interface RunningServer {
  /** Without a trailing slash. */
  url: string
  /** Takes no new requests, lets those under way finish, then closes the database. */
  stop: () => Promise<void>
}

const createListener = async (settings: Settings) => {
  const app = createApp(settings)
  if (!settings.tls) {
    return http.createServer(app)
  }
  try {
    const [cert, key] = await Promise.all([readFile(settings.tls.certFile), readFile(settings.tls.keyFile)])
    return https.createServer({ cert, key, minVersion: 'TLSv1.2' }, app)
  } catch (error) {
    throw new SetupError(`TLS_CERT_FILE and TLS_KEY_FILE must hold a certificate and its key, as PEM: ${(error as Error).message}`)
  }
}

export const portTaken = (port: number) => new SetupError(`Port ${port} is taken. Stop what is using it, or set PORT to another.`)

const listen = async (settings: Settings) => {
  if (!settings.demo && await Markers.exists({ _id: 'demo' })) {
    throw new SetupError('This database holds the demo group and its accounts. Give MONGODB_URI a database of its own.')
  }
  const listener = await createListener(settings)
  listener.keepAliveTimeout = KEEP_ALIVE_MS
  listener.timeout = STALL_MS
  listener.requestTimeout = 0
  const drain = prepareDrain(listener)
  try {
    await once(listener.listen(settings.port, settings.host), 'listening')
  } catch (error) {
    const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
    throw isTaken ? portTaken(settings.port) : new SetupError(`Could not listen on HOST and PORT: ${(error as Error).message}`)
  }
  return { listener, drain }
}

/** Opens the database, listens and starts the periodic jobs. Signals are the caller's to handle. */
export const startServer = async (settings: Settings): Promise<RunningServer> => {
  await openBackend(settings)
  const { listener, drain } = await listen(settings).catch(async (error: unknown) => {
    await closeBackend()
    throw error
  })
  const stopJobs = startJobs()

  const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host
  let stopping: Promise<void> | undefined
  return {
    url: `${settings.tls ? 'https' : 'http'}://${host}:${(listener.address() as AddressInfo).port}`,
    stop: () => stopping ??= Promise.all([drain(), stopJobs()]).then(closeBackend),
  }
}
