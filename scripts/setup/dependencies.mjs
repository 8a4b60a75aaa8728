import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { Failure, NPM, readJson, report, ROOT, runOrFail, secondsSince } from './run.mjs'

const assertNodeVersion = () => {
  const oldest = readJson(join(ROOT, 'package.json')).engines.node.replace('>=', '')
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new Failure(`This needs Node.js ${oldest} or later, and found ${process.versions.node}. Install one from https://nodejs.org.`)
  }
}

/** npm writes this record last, so an interrupted install has none. */
const INSTALLED = join(ROOT, 'node_modules', '.package-lock.json')

const matchesLockFile = () => {
  const installed = readJson(INSTALLED).packages
  return Object.entries(readJson(join(ROOT, 'package-lock.json')).packages).every(([path, { version, optional, devOptional }]) =>
    !path.includes('node_modules/') || (path in installed ? installed[path].version === version : optional || devOptional))
}

/** Installs the lock file's packages, unless they are all in place. */
export const installDependencies = async () => {
  assertNodeVersion()
  const fresh = !existsSync(INSTALLED)
  if (!fresh && matchesLockFile()) {
    return
  }
  report('Installing dependencies (a minute or two the first time)')
  const start = Date.now()
  await runOrFail([
    ...NPM, ...fresh ? ['ci'] : ['install', '--no-save'],
    // Every native part comes prebuilt in a package, so no install script, and no download of theirs, is needed.
    '--ignore-scripts', '--include=dev', '--include=optional',
    // An outer npm passes its own options down through the environment.
    '--global=false', '--dry-run=false', '--prefix', ROOT,
  ], { cure: 'The dependencies could not be installed. Check the network and `npm config get registry`, then try again.' })
  report(`Installed dependencies in ${secondsSince(start)}`)
}
