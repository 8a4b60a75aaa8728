import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { Failure, readJson, report, ROOT, runOrFail, secondsSince, tool } from '../setup/run.mjs'
import { APP_SETTINGS, exportBothPhones, exportPhone, exportWeb } from './expoExport.mjs'
import { fingerprint } from './fingerprint.mjs'

const STAMPS = join(ROOT, 'node_modules', '.cache', 'build')
const SHARED_INPUTS = ['packages', 'package.json', 'package-lock.json', 'tsconfig.base.json', 'scripts/build']

export const COMMAND_FILE = 'backend/dist/credit-sales.js'

const bundleServer = async (output) => {
  const { build } = await import('esbuild')
  const draft = join(ROOT, `${output}.${process.pid}`)
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['backend/src/main.ts'],
    outfile: draft,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // The root's dependencies are the native modules, which npm installs for the machine that runs the package.
    external: Object.keys(readJson(join(ROOT, 'package.json')).dependencies),
    logLevel: 'silent',
  }).catch((error) => {
    throw new Failure(error.message)
  })
  // A test that is starting the command never sees half of it.
  renameSync(draft, join(ROOT, output))
}

const app = (platform, title, make) => ({ title, inputs: ['mobile'], settings: APP_SETTINGS, output: `mobile/dist/${platform}`, make })

export const TARGETS = {
  server: { title: 'the server', inputs: ['backend/src'], output: COMMAND_FILE, make: bundleServer },
  web: app('web', 'the phone app for the web', exportWeb),
  admin: {
    title: 'the back office',
    inputs: ['admin'],
    output: 'admin/dist',
    make: () => runOrFail([...tool('vite'), 'build'], { cwd: 'admin', env: { NODE_ENV: 'production' } }),
  },
  android: app('android', 'the Android bundle', (output) => exportPhone(output, 'android')),
  ios: app('ios', 'the iOS bundle', (output) => exportPhone(output, 'ios')),
  phones: app('phones', 'the Android and iOS bundles', exportBothPhones),
}

/** What the server needs, and the package holds. */
export const SERVED = ['server', 'web', 'admin']

/** Builds a target, unless it was last built from the same inputs. */
export const buildTarget = async (name, tell = report) => {
  const { title, inputs, settings, output, make } = TARGETS[name]
  const stamp = join(STAMPS, name)
  const current = fingerprint([...inputs, ...SHARED_INPUTS], settings)
  if (existsSync(join(ROOT, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) {
    return
  }
  tell(`Building ${title}`)
  const start = Date.now()
  rmSync(stamp, { force: true })
  await make(output)
  mkdirSync(STAMPS, { recursive: true })
  writeFileSync(stamp, current)
  tell(`Built ${title} in ${secondsSince(start)}`)
}

/** Builds targets side by side. */
export const buildTargets = (names = SERVED) => Promise.all(names.map((name) => buildTarget(name)))
