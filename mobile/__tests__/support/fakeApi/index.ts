import { ApiError, type Api, type SessionLink, type User } from '@credit/types'
import * as auth from './auth'
import { fakeBackend, nowInstant, overTheWire, type FakeSession } from './backend'
import * as documents from './documents'
import * as history from './history'
import * as proposals from './proposals'
import { inCompany, pageOf, rateBookOf } from './records'
import * as simulations from './simulations'

export { fakeBackend, publishFakeRates, resetFakeBackend } from './backend'
export { decideFakeProposal } from './proposals'
export { FAKE_PASSWORD } from './seed'

const unreachable = () => new ApiError('network', 'The server could not be reached.')

const crossNetwork = async <Answer>(method: keyof Api, act: () => Answer | Promise<Answer>) => {
  if (fakeBackend.mode === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, fakeBackend.slowDelayMs))
  }
  if (fakeBackend.mode === 'offline') {
    throw unreachable()
  }
  fakeBackend.calls.push(method)
  if (fakeBackend.mode === 'unauthorized' && method !== 'signIn') {
    throw new ApiError('sessionEnded', 'The session has ended.')
  }
  const answer = overTheWire(await act())
  if (fakeBackend.lostAnswers.includes(method)) {
    fakeBackend.lostAnswers.splice(fakeBackend.lostAnswers.indexOf(method), 1)
    throw unreachable()
  }
  return answer
}

/** The `Api` in memory, over `fakeBackend`. */
export const createFakeApi = (link: SessionLink): Api => {
  const inSession = async <Answer>(method: keyof Api, act: (session: FakeSession) => Answer | Promise<Answer>) => {
    const accessToken = await link.getAccessToken()
    try {
      return await crossNetwork(method, () => act(auth.authenticate(accessToken)))
    } catch (error) {
      if (error instanceof ApiError && error.isRefusal) {
        link.onRefused(error, accessToken)
      }
      throw error
    }
  }

  const asSeller = <Answer>(method: keyof Api, act: (user: User) => Answer | Promise<Answer>) => inSession(method, (session) => {
    const user = auth.userOf(session)
    if (user.mustChangePassword) {
      throw new ApiError('passwordChangeRequired', 'Change the password first.')
    }
    return act(user)
  })

  return {
    signIn: (input) => crossNetwork('signIn', () => auth.signIn(input)),
    refresh: (refreshToken) => crossNetwork('refresh', () => auth.refresh(refreshToken)),
    signOut: (accessToken) => crossNetwork('signOut', () => auth.signOut(auth.authenticate(accessToken))),
    getUser: () => inSession('getUser', auth.userOf),
    changePassword: (change) => inSession('changePassword', (session) => auth.changePassword(session, change)),
    createDeviceCredential: () => inSession('createDeviceCredential', auth.createDeviceCredential),
    revokeDeviceCredential: () => inSession('revokeDeviceCredential', auth.revokeDeviceCredential),

    getCompanies: () => asSeller('getCompanies', (user) => fakeBackend.companies.filter(({ id }) => user.companyIds.includes(id))),
    getRateBook: (companyId) => asSeller('getRateBook', (user) =>
      ({ ...rateBookOf(user, companyId), version: fakeBackend.rateBooks.length, cachedAt: nowInstant() })),
    getPrivacyNotice: () => asSeller('getPrivacyNotice', () => fakeBackend.privacyNotice),

    listSimulations: ({ companyId, cursor }) => asSeller('listSimulations', (user) =>
      pageOf(inCompany(user, fakeBackend.simulations, companyId), cursor)),
    createSimulation: (input) => asSeller('createSimulation', (user) => simulations.createSimulation(user, overTheWire(input))),
    getSimulation: (id) => asSeller('getSimulation', (user) => simulations.getSimulation(user, id)),
    updateSimulation: (id, change) => asSeller('updateSimulation', (user) => simulations.updateSimulation(user, id, overTheWire(change))),
    deleteSimulation: (id) => asSeller('deleteSimulation', (user) => simulations.deleteSimulation(user, id)),

    listProposals: ({ companyId, simulationId, cursor }) => asSeller('listProposals', (user) =>
      pageOf(inCompany(user, fakeBackend.proposals, companyId).filter((item) => !simulationId || item.simulationId === simulationId), cursor)),
    createProposal: (input) => asSeller('createProposal', (user) => proposals.createProposal(user, overTheWire(input))),
    getProposal: (id) => asSeller('getProposal', (user) => proposals.getProposal(user, id)),
    updateProposal: (id, change) => asSeller('updateProposal', (user) => proposals.updateProposal(user, id, overTheWire(change))),
    deleteProposal: (id) => asSeller('deleteProposal', (user) => proposals.deleteProposal(user, id)),
    submitProposal: (id, submission) => asSeller('submitProposal', (user) => proposals.submitProposal(user, id, submission)),
    cancelProposal: (id) => asSeller('cancelProposal', (user) => proposals.cancelProposal(user, id)),

    registerDocument: (proposalId, id, document) => asSeller('registerDocument', (user) => documents.registerDocument(user, proposalId, id, document)),
    uploadDocument: (proposalId, upload, { onStart, onProgress } = {}) => {
      let cancelled = false
      onStart?.(() => {
        cancelled = true
      })
      return asSeller('uploadDocument', (user) => {
        if (cancelled) {
          throw unreachable()
        }
        onProgress?.(1)
        return documents.uploadDocument(user, proposalId, upload)
      })
    },
    downloadDocument: (id) => asSeller('downloadDocument', (user) => documents.downloadDocument(user, id)),
    deleteDocument: (id) => asSeller('deleteDocument', (user) => documents.deleteDocument(user, id)),

    searchHistory: (search) => asSeller('searchHistory', (user) => history.searchHistory(user, search)),
    getHomeSummary: (companyId) => asSeller('getHomeSummary', (user) => history.getHomeSummary(user, companyId)),
  }
}
