import { availableParallelism } from 'node:os'
import { Failure, secondsSince } from '../setup/run.mjs'

/** More stages than this at once would want more memory than a laptop has. */
const MAX_AT_ONCE = 4
const QUIET_MS = 30_000

const outcome = ({ passed, failed }) => {
  if (failed > 0) {
    return passed > 0 ? `FAILED (${failed} of ${passed + failed} tests)` : 'FAILED'
  }
  return passed > 0 ? `ok (${passed} tests)` : 'ok'
}

/** Runs each stage when a core is free and the stages it needs have passed. Gives the results by name. */
export const runStages = async (stages) => {
  const atOnce = Number(process.env.TEST_JOBS) || Math.min(availableParallelism(), MAX_AT_ONCE)
  const width = Math.max(...stages.map(({ name }) => name.length))
  const waiting = new Set(stages)
  const running = new Map()
  const results = new Map()
  const reminder = setInterval(() => console.log(`Still running: ${[...running.keys()].join(', ')}`), QUIET_MS)

  const runStage = async ({ name, needs = [], run }) => {
    const tell = (text) => {
      console.log(`${name.padEnd(width)} | ${text}`)
      reminder.refresh()
    }
    const start = Date.now()
    const broken = needs.find((need) => results.get(need).failed > 0)
    tell('started')
    const result = await (broken ? Promise.reject(new Failure(`Not run, since ${broken} failed.`)) : run(tell))
      .catch((error) => ({ passed: 0, failed: 1, output: error instanceof Failure ? error.message : error.stack }))
    tell(`${outcome(result)} in ${secondsSince(start)}`)
    results.set(name, result)
    running.delete(name)
  }

  while (results.size < stages.length) {
    for (const stage of waiting) {
      if (running.size < atOnce && (stage.needs ?? []).every((need) => results.has(need))) {
        waiting.delete(stage)
        running.set(stage.name, runStage(stage))
      }
    }
    await Promise.race(running.values())
  }
  clearInterval(reminder)
  return results
}
