// npm run build [-- TARGET...]
import { buildTargets, SERVED, TARGETS } from './build/targets.mjs'
import { installDependencies } from './setup/dependencies.mjs'
import { chosenNames, main } from './setup/run.mjs'

await main(async () => {
  const names = chosenNames(Object.keys(TARGETS), SERVED)
  await installDependencies()
  await buildTargets(names)
})
