import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from '../setup/run.mjs'

const NOT_SOURCE = /(^|\/)(node_modules|dist|__tests__|\.expo|jest\.[^/]+|[^/]+\.tsbuildinfo)$|^mobile\/(android|ios)$/

const sourceFiles = (path) => {
  if (NOT_SOURCE.test(path) || !existsSync(join(ROOT, path))) {
    return []
  }
  return statSync(join(ROOT, path)).isDirectory()
    ? readdirSync(join(ROOT, path)).sort().flatMap((name) => sourceFiles(`${path}/${name}`))
    : [path]
}

/** Changes whenever a source file under `paths`, or one of the environment's `settings`, does. */
export const fingerprint = (paths, settings = []) => {
  const hash = createHash('sha256').update(JSON.stringify(settings.map((name) => process.env[name])))
  for (const file of paths.flatMap(sourceFiles)) {
    hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)))
  }
  return hash.digest('hex').slice(0, 16)
}
