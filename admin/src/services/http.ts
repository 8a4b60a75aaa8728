import { ApiError, errorBodySchema, type FileBytes } from '@credit/types'
import type { Download } from '@credit/types/back-office'
import axios, { AxiosError, type AxiosRequestConfig } from 'axios'
import { parse } from 'content-disposition'

const TIMEOUT_MS = 15_000
const TRANSFER_TIMEOUT_MS = 120_000

const client = axios.create({ baseURL: '/back-office', timeout: TIMEOUT_MS })

const toApiError = async ({ response, code, message }: AxiosError) => {
  if (!response) {
    return new ApiError(code === AxiosError.ECONNABORTED ? 'timeout' : 'network', message)
  }
  // A failed download's body arrives as bytes, like the file that it stands for.
  const data = response.data instanceof ArrayBuffer ? await new Response(response.data).json().catch(() => null) : response.data
  const { data: body } = errorBodySchema.safeParse(data)
  return body ? new ApiError(body.code, body.message, body) : new ApiError(response.status === 413 ? 'tooLarge' : 'unavailable', message)
}

client.interceptors.response.use(undefined, async (error: AxiosError) => {
  throw await toApiError(error)
})

const send = async <Answer>(config: AxiosRequestConfig) => (await client.request<Answer>(config)).data

export const get = <Answer>(url: string, params?: object) => send<Answer>({ url, params })
export const post = <Answer>(url: string, data: object = {}, params?: object) => send<Answer>({ method: 'POST', url, data, params })
export const put = <Answer>(url: string, data: object) => send<Answer>({ method: 'PUT', url, data })
export const remove = <Answer>(url: string) => send<Answer>({ method: 'DELETE', url })

/** Posts `fields`, then `file`, as multipart. */
export const upload = <Answer>(url: string, file: FileBytes, fields: object = {}) =>
  send<Answer>({ method: 'POST', url, data: axios.toFormData({ ...fields, file }), timeout: TRANSFER_TIMEOUT_MS })

export const download = async (config: AxiosRequestConfig): Promise<Download> => {
  const { data, headers } = await client.request<ArrayBuffer>({ ...config, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS })
  const fileName = parse(String(headers['content-disposition'])).parameters.filename ?? ''
  return { fileName, mimeType: String(headers['content-type']), bytes: data }
}
