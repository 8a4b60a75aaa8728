import { execFileSync, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { endWithThisProcess } from '../../src/setup/privateMongo/watchdog'
import { generateKeyEntry } from '../../src/utils/keyring'
import { writeCertificate } from './certificate'
import { dropDatabase, newDatabaseUri } from './testDatabase'

const ROOT = join(__dirname, '../../..')

export const DEMO_PASSWORD = 'correct-horse-battery'

/** Environment variables. `undefined` removes one that would otherwise be given. */
export type Env = Record<string, string | undefined>

let built = false

/** Starts the built `credit-sales` command with only the settings in `env`. It never outlives this process. */
export const spawnCommand = (args: string[], env: Env, disposableFolder?: string) => {
  if (!built) {
    execFileSync(process.execPath, [join(ROOT, 'scripts/build.mjs'), 'server'])
    built = true
  }
  const { PATH, HOME, XDG_CACHE_HOME } = process.env
  const child = spawn(process.execPath, [join(ROOT, 'backend/dist/credit-sales.js'), ...args], {
    env: { PATH, HOME, XDG_CACHE_HOME, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  })
  endWithThisProcess(child, disposableFolder)
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text
    })
  }
  const ended = once(child, 'close').then(([status]) => ({ status: status as number | null, output }))
  return { child, ended, output: () => output }
}

/** Runs the command to its end, and gives `{ status, output }`. */
export const runCommand = (args: string[], env: Env = {}) => spawnCommand(args, env).ended

const startServerProcess = async (command: string, settings: (folder: string) => Env, overrides: Env) => {
  const folder = mkdtempSync(join(tmpdir(), 'credit-server-'))
  const ownDatabase = 'MONGODB_URI' in overrides ? undefined : newDatabaseUri()
  const env: Env = { PORT: '0', MONGODB_URI: ownDatabase, ...settings(folder), ...overrides }
  const { child, ended, output } = spawnCommand([command], env, folder)

  /** Gives `{ status, output }`, and drops the database unless the caller supplied it. */
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal)
    const result = await ended
    rmSync(folder, { recursive: true, force: true })
    if (ownDatabase) {
      await dropDatabase(ownDatabase)
    }
    return result
  }

  const url = await new Promise<string | undefined>((resolve) => {
    child.stdout.on('data', function findAddress() {
      const address = /(?:Ready at |"url":")(https?:[^\s"]+)/.exec(output())?.[1]
      if (address) {
        child.stdout.off('data', findAddress)
        resolve(address)
      }
    })
    void ended.then(() => resolve(undefined))
  })
  if (!url) {
    throw new Error(`credit-sales ${command} did not start:\n${(await stop()).output}`)
  }
  return {
    url,
    env,
    databaseUri: env.MONGODB_URI as string,
    pid: child.pid as number,
    output,
    stop,
    /** Runs another subcommand with this server's settings. */
    run: (...args: string[]) => runCommand(args, env),
  }
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>

/** `credit-sales demo` on a free port. Without a MONGODB_URI in `env`, it gets a new database on the shared MongoDB. */
export const startDemoServer = (env: Env = {}) => startServerProcess('demo', (folder) => ({ DATA_DIR: folder, DEMO_PASSWORD }), env)

export const newSecrets = () => ({ TOKEN_SECRET: randomBytes(32).toString('base64'), ENCRYPTION_KEYS: generateKeyEntry() })

/**
 * `credit-sales serve` on a free port, with new secrets and, without a MONGODB_URI in `env`, an empty database.
 * With `https`, it has a self-signed certificate, in `env.TLS_CERT_FILE`.
 */
export const startProductionServer = (env: Env = {}, { https = false } = {}) =>
  startServerProcess('serve', (folder) => ({ ...newSecrets(), ...https ? writeCertificate(folder) : {} }), env)
