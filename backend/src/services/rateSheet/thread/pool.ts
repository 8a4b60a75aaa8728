import { ApiError } from '@credit/types'
import workerpool from 'workerpool'
import { getSettings } from '../../../config/settings'
import { WORKER_FILE, type Jobs, type Outcome } from './worker'

/** Unbuilt, as in the tests, the thread's code is still TypeScript. */
const execArgv = WORKER_FILE.endsWith('.ts') ? ['--require', 'tsx/cjs'] : []

/** One thread, which starts with the first job, and again should it die. Jobs take turns, which bounds their memory. */
const pool = workerpool.pool(WORKER_FILE, { workerType: 'thread', maxWorkers: 1, workerThreadOpts: { execArgv } })

/** Does a sheet's whole job, its queries too, away from the thread that answers sellers. */
export const runSheetJob = async <Job extends keyof Jobs>(job: Job, ...input: Parameters<Jobs[Job]>) => {
  const outcome: Outcome = await pool.exec('work', [getSettings().mongodbUri, job, input])
  if ('refusal' in outcome) {
    throw new ApiError(outcome.refusal.code, outcome.refusal.message, outcome.refusal)
  }
  const { buffer, byteOffset, byteLength } = outcome.bytes
  return Buffer.from(buffer, byteOffset, byteLength)
}

/** Lets the job under way finish, then ends the thread and its connections to the database. */
export const stopSheetThread = async () => {
  await pool.terminate()
}
