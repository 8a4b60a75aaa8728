// npm start
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { buildTargets, COMMAND_FILE } from './build/targets.mjs'
import { installDependencies } from './setup/dependencies.mjs'
import { main, ROOT } from './setup/run.mjs'

// npm passes signals on, but cannot when it is killed outright.
const npm = process.ppid
setInterval(() => process.ppid !== npm && process.kill(process.pid, 'SIGTERM'), 500).unref()

const ready = await main(async () => {
  await installDependencies()
  await buildTargets()
})

if (ready) {
  // In this process, so that every signal meant for `npm start` reaches the server itself.
  process.argv.splice(2, 0, 'demo')
  createRequire(import.meta.url)(join(ROOT, COMMAND_FILE))
}
