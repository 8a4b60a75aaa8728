import { isMainThread } from 'node:worker_threads'
import { ApiError } from '@credit/types'
import workerpool from 'workerpool'
import { connectDatabase, databaseDown, isDatabaseDown } from '../../../utils/database'
import { exportSheet, importSheet, previewSheet } from '..'

/** This module's own file or, once built, the command's, which loads this module when it runs as a thread. */
export const WORKER_FILE = __filename

const asJson = (answer: object) => Buffer.from(JSON.stringify(answer))

/** Each gives bytes that are ready to send, since even copying a large report from thread to thread would hold sellers up. */
const JOBS = {
  preview: async (...input: Parameters<typeof previewSheet>) => asJson(await previewSheet(...input)),
  import: async (...input: Parameters<typeof importSheet>) => asJson(await importSheet(...input)),
  export: exportSheet,
}

export type Jobs = typeof JOBS

/** An error loses its class on the way to another thread. */
export type Outcome = { bytes: Uint8Array } | { refusal: Pick<ApiError, 'code' | 'message' | 'fields' | 'retryAfterSeconds'> }

let isConnected = false

const connect = async (mongodbUri: string) => {
  await connectDatabase(mongodbUri).catch(() => {
    throw databaseDown()
  })
  isConnected = true
}

const work = async (mongodbUri: string, job: keyof Jobs, input: unknown[]): Promise<Outcome> => {
  try {
    if (!isConnected) {
      await connect(mongodbUri)
    }
    return { bytes: await (JOBS[job] as (...input: unknown[]) => Promise<Buffer>)(...input) }
  } catch (error) {
    const refusal = isDatabaseDown(error) ? databaseDown() : error
    if (!(refusal instanceof ApiError)) {
      throw error
    }
    const { code, message, fields, retryAfterSeconds } = refusal
    return { refusal: { code, message, fields, retryAfterSeconds } }
  }
}

if (!isMainThread) {
  workerpool.worker({ work })
}
