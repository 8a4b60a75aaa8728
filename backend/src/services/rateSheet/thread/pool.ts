import { ApiError } from '@credit/types'
import workerpool from 'workerpool'
import { getSettings } from '../../../config/settings'
import { WORKER_FILE, type Jobs, type Outcome } from './worker'

/** Unbuilt, as in the tests, the thread's code is still TypeScript. */
const execArgv = WORKER_FILE.endsWith('.ts') ? ['--require', 'tsx/cjs'] : []

/** One thread, which starts with the first job, and again should it die. Jobs take turns, which bounds their memory. */
const pool = workerpool.pool(WORKER_FILE, { workerType: 'thread', maxWorkers: 1, workerThreadOpts: { execArgv } })

/** It counts from a job's turn, and ends the thread. A publication gives up well before, since a killed one would keep the book locked. */
const JOB_MS = 120_000

const explainTimeout = (error: unknown) => {
  throw error instanceof workerpool.Promise.TimeoutError
    ? new ApiError('unavailable', 'The sheet took over two minutes, and was given up. Try again, or split it.', { retryAfterSeconds: 2 })
    : error
}

/** Does a sheet's whole job, its queries too, away from the thread that answers sellers. */
export const runSheetJob = async <Job extends keyof Jobs>(job: Job, ...input: Parameters<Jobs[Job]>) => {
  const outcome: Outcome = await pool.exec('work', [getSettings().mongodbUri, job, input]).timeout(JOB_MS).catch(explainTimeout)
  if ('refusal' in outcome) {
    throw new ApiError(outcome.refusal.code, outcome.refusal.message, outcome.refusal)
  }
  const { buffer, byteOffset, byteLength } = outcome.bytes
  return Buffer.from(buffer, byteOffset, byteLength)
}

/** Ends the thread and its connections to the database. Nobody awaits a job by then, and an import is all or nothing. */
export const stopSheetThread = async () => {
  await pool.terminate(true)
}
