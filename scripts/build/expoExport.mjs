import { mkdirSync, readdirSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Failure, readJson, ROOT, runOrFail, tool } from '../setup/run.mjs'
import { fingerprint } from './fingerprint.mjs'

/** What mobile/app.config.ts puts into a bundle. */
export const APP_SETTINGS = ['API_URL', 'SENTRY_DSN']

const expoExport = (output, options, env) => {
  // Metro caches in the temporary folder, and does not notice that the app config it inlined has changed.
  const cache = join(tmpdir(), `credit-metro-${process.getuid?.() ?? ''}-${fingerprint(['mobile/app.config.ts'], APP_SETTINGS)}`)
  mkdirSync(cache, { recursive: true, mode: 0o700 })
  return runOrFail([...tool('expo'), 'export', '--output-dir', join(ROOT, output), ...options], {
    cwd: 'mobile',
    env: { CI: '1', NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: cache, TEMP: cache, ...env },
  })
}

export const exportWeb = (output) => expoExport(output, ['--platform', 'web'])

const assertNoTestCode = (folder) => {
  const sources = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => readJson(join(folder, file)).sources)
  if (!sources.some((source) => source.endsWith('/App.tsx'))) {
    throw new Failure(`The source maps in ${folder} do not list the app's files, so the bundle cannot be checked.`)
  }
  const testCode = sources.filter((source) => !source.includes('node_modules/') && /__tests__|fakeApi/i.test(source))
  if (testCode.length > 0) {
    throw new Failure(`A release bundle holds test code:\n${testCode.join('\n')}`)
  }
}

/** Exports phone bundles, and fails if the fake Api or any other test code is in one. */
const exportNative = async (output, options, env) => {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
  await expoExport(output, [...options, '--source-maps', ...bytecode], env)
  assertNoTestCode(join(ROOT, output))
}

export const exportPhone = (output, platform) => exportNative(output, ['--platform', platform])

/** Both bundles in one run, for the tests. There is one worker, since it remembers what the two share. */
export const exportBothPhones = (output) => exportNative(
  output,
  ['--platform', 'android', '--platform', 'ios', '--max-workers', '1'],
  { EXPO_OVERRIDE_METRO_CONFIG: join(ROOT, 'scripts/build/bothPhones/metro.config.js') },
)
