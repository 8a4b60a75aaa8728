import type { Language } from '@credit/rules'
import { act, cleanupAsync, configure, render, screen, waitFor } from '@testing-library/react-native'
import App from '@/App'
import { rememberCompanyId } from '@/services/companies'
import { useUploadStore } from '@/services/documents/uploadStore'
import { setLanguage } from '@/services/language'
import { navigationRef } from '@/services/navigationRef'
import { useOutbox } from '@/services/offline/outboxStore'
import { useDraftStore } from '@/services/proposals/draftStore'
import { queryClient, useServerSilent } from '@/services/queryClient'
import { unlock } from '@/services/session/lock'
import { useSessionStore } from '@/services/session/sessionStore'
import { useQuotes } from '@/services/simulation/quotes'
import { setConnected } from './device/netInfo'
import { fakeBackend, resetFakeBackend } from './fakeApi'
import { closeApp, resetSession, signInForTest } from './session'

// The default second is too short on a busy machine.
configure({ asyncUtilTimeout: 10_000 })

interface RenderOptions {
  email?: string
  companyId?: string
  language?: Language
}

/** Turns airplane mode on or off, for the phone and the fake server alike. */
export const setOffline = (offline: boolean) => act(async () => {
  fakeBackend.mode = offline ? 'offline' : 'online'
  setConnected(!offline)
})

export const goTo = (route: string, params?: object) => act(async () => navigationRef.navigate(route, params))

/** Waits for Home, with its rate book and lists loaded. */
export const reachHome = async () => {
  await screen.findByTestId('home', {}, { timeout: 20_000 })
  await waitFor(() => expect(navigationRef.isReady() && queryClient.isFetching() === 0).toBe(true))
}

/** The whole app on the fake server, signed in (unless the test has done that) and showing Home. */
export const renderApp = async ({ email, companyId = 'blue', language = 'en' }: RenderOptions = {}) => {
  if (useSessionStore.getState().status !== 'active') {
    await signInForTest(email)
  }
  setLanguage(language)
  await rememberCompanyId(companyId)
  render(<App />)
  await reachHome()
}

/** Closes the app, so that only its storage is left, opens it again and unlocks it. */
export const restartApp = async () => {
  await cleanupAsync()
  closeApp()
  queryClient.clear()
  for (const store of [useOutbox, useQuotes, useServerSilent, useDraftStore, useUploadStore]) {
    store.setState(store.getInitialState(), true)
  }
  render(<App />)
  await waitFor(() => expect(useSessionStore.getState().status).toBe('locked'))
  await act(async () => unlock())
  await reachHome()
}

// Importing this file gives each test a new phone and a new server.
afterEach(async () => {
  await cleanupAsync()
  await setOffline(false)
  await resetSession()
  resetFakeBackend()
  useServerSilent.setState(false)
})
