import { ApiError, type Api, type DocumentUpload, type SessionLink } from '@credit/types'
import { createHttpClient } from './httpClient'

const toFormData = ({ id, kind, fileName, mimeType, content }: DocumentUpload) => {
  const form = new FormData()
  form.append('kind', kind)
  if (id) {
    form.append('id', id)
  }
  if (typeof content === 'string') {
    // React Native streams a part like this from disk.
    form.append('file', { uri: content, name: fileName, type: mimeType } as unknown as Blob)
  } else {
    form.append('file', content as Blob, fileName)
  }
  return form
}

/** The `Api` of the server at `baseUrl`. */
export const createHttpApi = (baseUrl: string, session: SessionLink): Api => {
  const { send, sendSignedIn, transfer } = createHttpClient(baseUrl, session)

  const get = <Answer>(url: string, params?: object) => sendSignedIn<Answer>({ url, params })
  const put = <Answer>(url: string, data: object) => sendSignedIn<Answer>({ method: 'put', url, data })
  const post = <Answer>(url: string, data: object = {}, once = false) => sendSignedIn<Answer>({ method: 'post', url, data, once })

  const remove = async (url: string) => {
    try {
      await sendSignedIn({ method: 'delete', url })
    } catch (error) {
      // What a retry gets after a lost answer: the record is gone, as asked.
      if (!(error instanceof ApiError && error.code === 'notFound')) {
        throw error
      }
    }
  }

  return {
    signIn: (data) => send({ method: 'post', url: '/auth/sign-in', data, once: true }),
    refresh: (refreshToken) => send({ method: 'post', url: '/auth/refresh', data: { refreshToken } }),
    signOut: async (accessToken) => {
      await send({ method: 'post', url: '/auth/sign-out', data: {} }, accessToken)
    },
    getUser: () => get('/auth/me'),
    changePassword: (change) => post('/auth/password', change, true),
    createDeviceCredential: () => post('/auth/device-credential'),
    revokeDeviceCredential: () => remove('/auth/device-credential'),

    getCompanies: () => get('/companies'),
    getRateBook: (companyId) => get('/rate-tables', { companyId }),
    getPrivacyNotice: () => get('/privacy-notice'),

    listSimulations: (query) => get('/simulations', query),
    createSimulation: (input) => post('/simulations', input, !input.id),
    getSimulation: (id) => get(`/simulations/${id}`),
    updateSimulation: (id, change) => put(`/simulations/${id}`, change),
    deleteSimulation: (id) => remove(`/simulations/${id}`),

    listProposals: (query) => get('/proposals', query),
    createProposal: (input) => post('/proposals', input, !input.id),
    getProposal: (id) => get(`/proposals/${id}`),
    updateProposal: (id, change) => put(`/proposals/${id}`, change),
    deleteProposal: (id) => remove(`/proposals/${id}`),
    submitProposal: (id, submission) => post(`/proposals/${id}/submit`, submission),
    cancelProposal: (id) => post(`/proposals/${id}/cancel`),

    registerDocument: (proposalId, documentId, document) => put(`/proposals/${proposalId}/documents/${documentId}`, document),
    uploadDocument: (proposalId, upload, options) =>
      transfer({ method: 'post', url: `/proposals/${proposalId}/documents`, data: toFormData(upload) }, options),
    downloadDocument: (id) => transfer({ url: `/documents/${id}/file`, responseType: 'arraybuffer' }),
    deleteDocument: (id) => remove(`/documents/${id}`),

    searchHistory: (search) => post('/history/search', search),
    getHomeSummary: (companyId) => get('/home', { companyId }),
  }
}
