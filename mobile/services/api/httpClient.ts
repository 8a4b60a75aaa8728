import { ApiError, type SessionLink, type TransferOptions } from '@credit/types'
import axios, { type AxiosError, type AxiosProgressEvent, type AxiosRequestConfig } from 'axios'
import axiosRetry from 'axios-retry'
import { toApiError } from './httpError'

export const TIMEOUT_MS = 15_000

const SLOW_LINE_BYTES_PER_MS = 200

/** An upload reads 100% once the phone's buffer has its last byte, so the bytes may all have yet to travel. */
export const uploadAnswerMs = (bytes: number) => TIMEOUT_MS + Math.floor(bytes / SLOW_LINE_BYTES_PER_MS)

const RETRIES = 2
const RETRY_DELAY_MS = 300

export interface Call extends AxiosRequestConfig {
  /** Set where sending the call twice could act twice. */
  once?: boolean
}

const mayPassNextTime = ({ code, response }: AxiosError) =>
  response ? [502, 503, 504].includes(response.status) : code !== 'ETIMEDOUT' && code !== 'ERR_CANCELED'

/** Sends calls to the server. Retries share the call's 15 s, so nothing waits longer than that. */
export const createHttpClient = (baseUrl: string, session: SessionLink) => {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true },
    // A proxy's error page is not JSON, and its status still counts.
    transformResponse: function (data: unknown, headers, status = 0) {
      const isJson = this.responseType === 'json' && (status < 400 || String(headers['content-type']).includes('json'))
      return isJson && typeof data === 'string' && data !== '' ? JSON.parse(data) as unknown : data
    },
  })
  axiosRetry(client, { retryCondition: mayPassNextTime, retryDelay: (count) => count * RETRY_DELAY_MS })

  const send = async <Answer>({ once, ...call }: Call, accessToken?: string) => {
    try {
      const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {}
      const response = await client.request<Answer>({ ...call, headers, 'axios-retry': { retries: once ? 0 : RETRIES } })
      return response.data
    } catch (error) {
      throw toApiError(error)
    }
  }

  const withSession = async <Answer>(request: (accessToken: string) => Promise<Answer>) => {
    const accessToken = await session.getAccessToken()
    try {
      return await request(accessToken)
    } catch (error) {
      if (error instanceof ApiError && error.isRefusal) {
        session.onRefused(error, accessToken)
      }
      throw error
    }
  }

  const sendSignedIn = <Answer>(call: Call) => withSession((accessToken) => send<Answer>(call, accessToken))

  /** A file may take minutes on poor Wi-Fi, so it is timed by its last progress and not as a whole. */
  const transfer = <Answer>(call: Call, { onProgress, onStart }: TransferOptions = {}) => {
    const controller = new AbortController()
    onStart?.(() => controller.abort())

    return withSession(async (accessToken) => {
      let stalled = false
      let settled = false
      let timer: ReturnType<typeof setTimeout> | undefined
      const watch = (event?: AxiosProgressEvent) => {
        if (settled) {
          return
        }
        clearTimeout(timer)
        timer = setTimeout(() => {
          stalled = true
          controller.abort()
        }, event?.upload && event.progress === 1 ? uploadAnswerMs(event.loaded) : TIMEOUT_MS)
        if (event?.progress !== undefined) {
          onProgress?.(event.progress)
        }
      }

      watch()
      try {
        const listener = call.data ? { onUploadProgress: watch } : { onDownloadProgress: watch }
        return await send<Answer>({ ...call, ...listener, once: true, timeout: 0, signal: controller.signal }, accessToken)
      } catch (error) {
        throw stalled ? new ApiError('timeout', 'The transfer stopped moving.') : error
      } finally {
        settled = true
        clearTimeout(timer)
      }
    })
  }

  return { send, sendSignedIn, transfer }
}
