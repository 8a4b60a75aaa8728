import { existsSync, readdirSync, rmSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'
import { buildTarget, SERVED } from '../build/targets.mjs'
import { ensureChromium } from '../setup/chromium.mjs'
import { readJson, ROOT, run, tool } from '../setup/run.mjs'

// A stage is { name, needs?, run(tell) }. It keeps about one core busy, and gives { passed, failed, output }.
// A build or a static check counts only when it fails, so that the total of passes is a count of tests.

export const RESULTS = join(ROOT, 'test-results')

const check = (name, command) => ({
  name,
  run: async () => {
    const { ok, output } = await run(command)
    return { passed: 0, failed: ok ? 0 : 1, output }
  },
})

const build = (target) => ({
  name: `build:${target}`,
  run: () => buildTarget(target, () => {}).then(() => ({ passed: 0, failed: 0 })),
})

/** Runs a test runner, and counts from the JSON report that it writes. One that fails with no failed test counts one. */
const runTests = async (name, commandFor, count, onLine) => {
  const reportFile = join(RESULTS, `${name.replace(':', '-')}.json`)
  rmSync(reportFile, { force: true })
  const { command, ...options } = await commandFor(reportFile)
  const { ok, output } = await run(command, { ...options, onLine })
  const { passed, failed } = existsSync(reportFile) ? count(readJson(reportFile)) : { passed: 0, failed: 1 }
  return { passed, failed: failed || (ok ? 0 : 1), output }
}

const jest = (name, config, { needs, options = [] } = {}) => ({
  name,
  needs,
  run: (tell) => runTests(
    name,
    (reportFile) => ({
      cwd: dirname(config),
      command: [
        ...tool('jest'), '--config', join(ROOT, config), '--ci', '--json', '--outputFile', reportFile,
        // One worker, replaced when it grows: the stages are what runs side by side.
        '--maxWorkers=1', '--workerIdleMemoryLimit=1500MB', ...options,
      ],
    }),
    (result) => ({ passed: result.numPassedTests, failed: result.numFailedTests + result.numRuntimeErrorTestSuites }),
    (line) => /^(PASS|FAIL) /.test(line) && tell(line.replace(/ \S+ (?=\S*__tests__)/, ' ')),
  ),
})

const browser = {
  name: 'browser',
  needs: SERVED.map((target) => `build:${target}`),
  run: (tell) => runTests(
    'browser',
    async (reportFile) => ({
      command: [...tool('@playwright/test', 'playwright'), 'test', '--forbid-only', '--reporter=list,json'],
      env: { CHROMIUM_PATH: await ensureChromium(), PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    }),
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
    (line) => /^\s+[✓✘]/.test(line) && tell(line.trim()),
  ),
}

const TYPED_FOLDERS = ['mobile', 'admin', 'backend', ...readdirSync(join(ROOT, 'packages')).map((name) => `packages/${name}`)]
  .filter((folder) => existsSync(join(ROOT, folder, 'tsconfig.json')))

const types = (folder) => check(`types:${basename(folder)}`, [
  ...tool('typescript', 'tsc'), '--project', folder, '--incremental', '--tsBuildInfoFile', `node_modules/.cache/tsc/${folder}.tsbuildinfo`,
])

/** Long stages come first, so that no core is left alone with one at the end. Call it once dependencies are installed. */
export const listStages = () => [
  ...SERVED.map(build),
  browser,
  build('phones'),
  ...['ios', 'android'].map((platform) => jest(`app:${platform}`, 'mobile/jest.config.js', { options: ['--selectProjects', platform] })),
  jest('backend', 'backend/jest.config.js', { needs: ['build:server'] }),
  check('lint', [...tool('eslint'), '.', '--max-warnings=0']),
  jest('contract', 'mobile/__tests__/contract/jest.config.js', { needs: ['build:server'] }),
  jest('packages', 'packages/jest.config.js'),
  jest('admin', 'admin/jest.config.cjs'),
  ...TYPED_FOLDERS.map(types),
]
