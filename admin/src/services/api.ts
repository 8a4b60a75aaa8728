import { ACCOUNT_PATHS, type BackOfficeApi } from '@credit/types/back-office'
import { download, get, post, put, remove, upload } from './http'

export const api: BackOfficeApi = {
  signIn: (credentials) => post('/sign-in', credentials),
  signOut: () => post('/sign-out'),
  getAdministrator: () => get('/me'),
  changePassword: (change) => post('/password', change),

  searchAccounts: (role, search) => post(`${ACCOUNT_PATHS[role]}/search`, search),
  createAccount: (role, input) => post(ACCOUNT_PATHS[role], input),
  updateAccount: (role, id, change) => put(`${ACCOUNT_PATHS[role]}/${id}`, change),
  setTemporaryPassword: (role, id) => post(`${ACCOUNT_PATHS[role]}/${id}/temporary-password`),
  endSessions: (role, id) => remove(`${ACCOUNT_PATHS[role]}/${id}/sessions`),

  listCompanies: () => get('/companies'),
  createCompany: (input) => post('/companies', input),
  updateCompany: (id, change) => put(`/companies/${id}`, change),
  prepareLogo: (file) => upload('/logos', file),

  listFinanciers: () => get('/financiers'),
  createFinancier: (input) => post('/financiers', input),
  updateFinancier: (id, change) => put(`/financiers/${id}`, change),
  createAddOn: (financierId, input) => post(`/financiers/${financierId}/add-ons`, input),
  updateAddOn: (id, change) => put(`/add-ons/${id}`, change),
  removeAddOn: (id) => remove(`/add-ons/${id}`),

  listRateTables: (query) => get('/rate-tables', query),
  searchRateTables: (search) => post('/rate-tables/search', search),
  createRateTable: (input) => post('/rate-tables', input),
  updateRateTable: (id, change) => put(`/rate-tables/${id}`, change),
  endRateTable: (id, end) => post(`/rate-tables/${id}/end`, end),
  listRateTableVersions: (id) => get(`/rate-tables/${id}/versions`),

  previewRateSheet: (file, options) => upload('/rate-sheets/preview', file, options),
  importRateSheet: (file, options) => upload('/rate-sheets/import', file, options),
  exportRateSheet: (params) => download({ url: '/rate-sheets/export', params }),

  searchProposals: (search) => post('/proposals/search', search),
  // This id comes from the address bar.
  getProposal: (id) => get(`/proposals/${encodeURIComponent(id)}`),
  moveProposal: (id, move) => post(`/proposals/${id}/status`, move),
  downloadDocument: (id) => download({ url: `/documents/${id}/file` }),

  searchCustomer: (search) => post('/customers/search', search),
  exportCustomer: (selection) => download({ method: 'POST', url: '/customers/export', data: selection }),
  eraseCustomer: (selection) => post('/customers/erase', selection),

  getSettings: () => get('/settings'),
  updateSettings: (settings) => put('/settings', settings),
  previewRetention: (retention, query) => post('/retention/preview', retention, query),

  searchAudit: (search) => post('/audit/search', search),
}
