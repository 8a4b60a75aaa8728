// npm runs this after an install in the clone, before packing, and when it installs the project from a git URL.
import { isAbsolute, relative } from 'node:path'
import { buildTargets } from './build/targets.mjs'
import { installDependencies } from './setup/dependencies.mjs'
import { main, ROOT } from './setup/run.mjs'

const calledFrom = relative(ROOT, process.env.INIT_CWD ?? ROOT)
const installedElsewhere = calledFrom.startsWith('..') || isAbsolute(calledFrom)

await main(async () => {
  if (installedElsewhere || ['pack', 'publish'].includes(process.env.npm_command)) {
    await installDependencies()
    await buildTargets()
  } else {
    // Husky is absent where development dependencies were omitted.
    await import('husky').then(({ default: installHooks }) => installHooks(), () => {})
  }
})
