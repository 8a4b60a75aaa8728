import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join, resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

/** A failure whose message names the cure, and is shown without a stack. */
export class Failure extends Error {}

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'))

/** Progress goes to stderr, since `npm pack` answers on stdout. */
export const report = (text) => console.error(text)

export const secondsSince = (start) => `${Math.round((Date.now() - start) / 1000)} s`

/** The command line that runs an installed package's program, with no shell or npx between. */
export const tool = (packageName, program = packageName) => {
  const manifest = createRequire(join(ROOT, 'package.json')).resolve(`${packageName}/package.json`)
  const { bin } = readJson(manifest)
  return [process.execPath, join(dirname(manifest), bin[program] ?? bin)]
}

export const NPM = process.env.npm_execpath?.endsWith('npm-cli.js') ? [process.execPath, process.env.npm_execpath] : ['npm']

const running = new Set()
let interrupted = false

/** Makes Ctrl-C and SIGTERM wait for the running commands to clean up. Gives the function that undoes it. */
const forwardSignals = () => {
  const stop = async () => {
    interrupted = true
    await Promise.all([...running].map((child) => child.kill('SIGINT') && once(child, 'exit')))
    process.exit(130)
  }
  process.on('SIGINT', stop).on('SIGTERM', stop)
  return () => process.off('SIGINT', stop).off('SIGTERM', stop)
}

/**
 * Runs a command in `cwd` (relative to the root), and gives `{ ok, output }`.
 * `onLine` sees the output as it comes; with `attached`, the command has the terminal instead.
 */
export const run = async ([program, ...args], { cwd = '.', env, onLine, attached } = {}) => {
  const child = spawn(program, args, {
    cwd: resolve(ROOT, cwd),
    env: { ...process.env, ...env },
    stdio: attached ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  })
  const lines = []
  for (const input of attached ? [] : [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      lines.push(line)
      onLine?.(line)
    })
  }
  running.add(child)
  const [status] = await once(child, 'close').catch((error) => [lines.push(error.message)])
  running.delete(child)
  if (interrupted) {
    // The process is about to exit: nothing more may start.
    await new Promise(() => {})
  }
  return { ok: status === 0, output: lines.join('\n') }
}

/** Like `run`, but a failure throws with the output and `cure`. Gives the output. */
export const runOrFail = async (command, { cure = '', ...options } = {}) => {
  const { ok, output } = await run(command, options)
  if (!ok) {
    throw new Failure(`${output}\n${cure}`.trim())
  }
  return output
}

/** Runs a script's work, and gives whether it succeeded. A failure also sets the exit status. */
export const main = async (work) => {
  const restoreSignals = forwardSignals()
  try {
    await work()
    return true
  } catch (error) {
    report(error instanceof Failure ? error.message : error)
    process.exitCode = 1
    return false
  } finally {
    restoreSignals()
  }
}

/** The `known` names that the script's arguments give, whole or up to a colon, or `fallback` without arguments. */
export const chosenNames = (known, fallback = known) => {
  const chosen = process.argv.slice(2).flatMap((argument) => {
    const matches = known.filter((name) => name === argument || name.startsWith(`${argument}:`))
    if (matches.length === 0) {
      throw new Failure(`"${argument}" is none of: ${known.join(', ')}`)
    }
    return matches
  })
  return chosen.length > 0 ? chosen : fallback
}
