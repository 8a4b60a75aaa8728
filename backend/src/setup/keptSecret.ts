import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

/** Replaces `file` whole or not at all, readable by its owner only. */
const writeSecret = (file: string, secret: string): void => {
  const draft = `${file}.${process.pid}.tmp`
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 })
  writeFileSync(draft, `${secret}\n`, { mode: 0o600, flush: true })
  renameSync(draft, file)
}

/** The secret in `file`, which is generated on first use. */
export const keptSecret = (file: string, generate = () => randomBytes(32).toString('hex')): string => {
  if (!existsSync(file)) {
    writeSecret(file, generate())
  }
  return readFileSync(file, 'utf8').trim()
}
