// npm run faults [-- SEED...]
import { installDependencies } from './setup/dependencies.mjs'
import { Failure, main, run } from './setup/run.mjs'

await main(async () => {
  const seeds = process.argv.length > 2 ? process.argv.slice(2) : ['1']
  await installDependencies()

  for (const seed of seeds) {
    console.log(`\nSeed ${seed}`)
    const { ok } = await run([process.execPath, '--import', 'tsx', 'faults/run.ts', seed], { attached: true })
    if (!ok) {
      throw new Failure(`\nFailed with seed ${seed}.`)
    }
  }
})
