import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'
import { connect } from 'node:net'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { freePort } from '../freePort'
import { keptSecret } from '../keptSecret'
import { SetupError } from '../SetupError'
import { endWithThisProcess } from './watchdog'

export const REPLICA_SET = 'credit'

/** The secret that a set's members share, in each one's folder. */
export const KEY_FILE = 'replica-set.key'

/** An earlier database on the same folder may still be closing, or another program may win the port. */
const RETRY_MS = 5000

export interface MongodProcess {
  port: number
  pid: number
  /** Settles when the process has ended, for whatever reason. */
  exited: Promise<unknown>
  stop: () => Promise<void>
}

const accepts = async (port: number) => {
  const socket = connect(port, '127.0.0.1')
  return once(socket, 'connect').then(() => true, () => false).finally(() => socket.destroy())
}

const launch = async (mongod: string, folder: string, log: string, temporary: boolean): Promise<MongodProcess | undefined> => {
  const port = await freePort()
  const keyFile = join(folder, KEY_FILE)
  keptSecret(keyFile)
  mkdirSync(join(folder, 'db'), { recursive: true, mode: 0o700 })

  // Detached, so that Ctrl-C reaches only the server, which needs the database to finish its requests.
  const child = spawn(mongod, [
    '--dbpath', join(folder, 'db'), '--logpath', log, '--quiet',
    '--bind_ip', '127.0.0.1', '--port', String(port), ...process.platform === 'win32' ? [] : ['--nounixsocket'],
    '--replSet', REPLICA_SET, '--keyFile', keyFile, '--oplogSize', '256',
    // The log would otherwise hold slow queries, with the customers' details in them.
    '--slowOpSampleRate', '0',
    '--setParameter', 'diagnosticDataCollectionEnabled=false',
    '--setParameter', 'shutdownTimeoutMillisForSignaledShutdown=0',
  ], { detached: true, windowsHide: true, stdio: 'ignore' })
  await once(child, 'spawn')
  endWithThisProcess(child, temporary ? folder : undefined)

  let running = true
  const exited = once(child, 'exit').finally(() => {
    running = false
  })
  // It listens only once it holds the folder's lock.
  while (running && !await accepts(port)) {
    await sleep(25)
  }
  const stop = async () => {
    child.kill('SIGTERM')
    await exited
  }
  return running ? { port, pid: child.pid as number, exited, stop } : undefined
}

const problemsIn = (log: string) => log.split('\n').filter((line) => /"s":"[EF]"/.test(line)).slice(0, 3).join('\n')

/** Starts `mongod` on a free loopback port, and resolves once it takes connections. */
export const spawnMongod = async (mongod: string, folder: string, temporary: boolean): Promise<MongodProcess> => {
  const deadline = Date.now() + RETRY_MS
  const logFile = join(folder, 'mongod.log')
  for (;;) {
    rmSync(logFile, { force: true })
    const started = await launch(mongod, folder, logFile, temporary)
    if (started) {
      return started
    }
    const log = existsSync(logFile) ? readFileSync(logFile, 'utf8') : ''
    const folderInUse = log.includes('DBPathInUse')
    if (Date.now() > deadline || !(folderInUse || log.includes('Address already in use'))) {
      throw new SetupError(folderInUse
        ? `Another database is running on ${folder}. Stop the program that started it, or set DATA_DIR to another folder.`
        : `MongoDB (${mongod}) stopped while starting. Put a working mongod 8.0 on PATH, or set MONGODB_URI.\n${problemsIn(log)}`)
    }
    await sleep(250)
  }
}
