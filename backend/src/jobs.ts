import { sweepFiles } from './services/documents/fileStore'
import { applyRetention } from './services/privacy/retention'
import { logFailure } from './utils/logger'

interface Job {
  name: string
  everyMs: number
  /** Every server process runs it, so two runs at once must do no harm. */
  run: () => Promise<unknown>
}

const MINUTE_MS = 60_000

const JOBS: Job[] = [
  { name: 'sweepFiles', everyMs: 5 * MINUTE_MS, run: sweepFiles },
  { name: 'applyRetention', everyMs: 60 * MINUTE_MS, run: applyRetention },
]

const repeat = ({ name, everyMs, run }: Job) => {
  let running: Promise<unknown> | undefined
  const runUnlessBusy = () => {
    running ??= run().catch((error: unknown) => logFailure('A job failed', error, { job: name })).finally(() => {
      running = undefined
    })
  }
  runUnlessBusy()
  const timer = setInterval(runUnlessBusy, everyMs)
  return async () => {
    clearInterval(timer)
    await running
  }
}

/** Runs each job now and then at its interval. Gives the function that stops them and waits for those under way. */
export const startJobs = () => {
  const stops = JOBS.map(repeat)
  return () => Promise.all(stops.map((stop) => stop()))
}
