import { execFileSync, spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { transformSync } from '@babel/core'
import { buildSync } from 'esbuild'

const FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }
const HERMES = path.join(path.dirname(require.resolve('hermes-engine-cli/package.json')), FOLDERS[process.platform] ?? '', 'hermes')

/** Why Hermes cannot run here, or null when it can. Its package holds x64 builds only. */
export const hermesObstacle = () => process.arch === 'x64' && process.platform in FOLDERS
  ? null
  : spawnSync(HERMES, ['--version']).status === 0 ? null : `there is no Hermes build for ${process.platform} on ${process.arch}`

/** One script that calls the default export of `entry` with `input`, and prints its answer as JSON. */
export const bundleCall = (entry, input = null) => buildSync({
  stdin: {
    contents: `import main from ${JSON.stringify(entry)}
      const output = JSON.stringify(main(${JSON.stringify(input)}))
      typeof print === 'function' ? print(output) : console.log(output)`,
    resolveDir: __dirname,
  },
  bundle: true,
  write: false,
  format: 'iife',
  target: 'es2022',
}).outputFiles[0].text

const runScript = (command, flags, script) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'credit-engine-'))
  try {
    const file = path.join(folder, 'script.js')
    writeFileSync(file, script)
    return JSON.parse(execFileSync(command, [...flags, file], { encoding: 'utf8', maxBuffer: 2 ** 28, stdio: 'pipe' }))
  } finally {
    rmSync(folder, { recursive: true })
  }
}

export const runOnNode = (script, flags = []) => runScript(process.execPath, flags, script)

/** Compiles the script as Expo does for a phone. */
export const runOnHermes = (script) => runScript(HERMES, ['-O', '-w'], transformSync(script, {
  babelrc: false,
  configFile: false,
  compact: false,
  filename: 'script.js',
  sourceType: 'script',
  presets: [[require.resolve('babel-preset-expo'), { enableBabelRuntime: false, worklets: false, reanimated: false, native: { unstable_transformProfile: 'hermes-v0' } }]],
  caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' },
}).code)
