// npm test [-- STAGE...]
import { mkdirSync } from 'node:fs'
import { installDependencies } from './setup/dependencies.mjs'
import { chosenNames, main, secondsSince } from './setup/run.mjs'
import { runStages } from './test/runStages.mjs'
import { listStages, RESULTS } from './test/stages.mjs'

await main(async () => {
  const start = Date.now()
  await installDependencies()
  mkdirSync(RESULTS, { recursive: true })

  const stages = listStages()
  const chosen = chosenNames(stages.map(({ name }) => name))
  const needed = stages.flatMap(({ name, needs = [] }) => chosen.includes(name) ? [name, ...needs] : [])
  const results = await runStages(stages.filter(({ name }) => needed.includes(name)))

  const failures = [...results].filter(([, { failed }]) => failed > 0)
  for (const [name, { output }] of failures) {
    console.log(`\n===== ${name} =====\n${output}`)
  }
  if (failures.length > 0) {
    console.log(`\nTo run these stages alone: npm test -- ${failures.map(([name]) => name).join(' ')}`)
    process.exitCode = 1
  }
  const total = (count) => [...results.values()].reduce((sum, result) => sum + result[count], 0)
  console.log(`\nFinished in ${secondsSince(start)}\n${total('passed')} passed, ${total('failed')} failed`)
})
