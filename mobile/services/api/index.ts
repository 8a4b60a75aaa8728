import type { Api } from '@credit/types'
import { API_URL } from '@/config/env'
import { createSessionLink } from '@/services/session/sessionLink'
import { createHttpApi } from './httpApi'

/** The server, as the signed-in seller. */
export const api: Api = createHttpApi(API_URL, createSessionLink((refreshToken) => api.refresh(refreshToken)))
