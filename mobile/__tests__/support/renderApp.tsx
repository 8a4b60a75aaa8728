import type { Language } from '@credit/rules'
import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native'
import App from '@/App'
import { rememberCompanyId } from '@/services/companies'
import { setLanguage } from '@/services/language'
import { navigationRef } from '@/services/navigationRef'
import { useServerSilent } from '@/services/queryClient'
import { useSessionStore } from '@/services/session/sessionStore'
import { setConnected } from './device/netInfo'
import { fakeBackend, resetFakeBackend } from './fakeApi'
import { resetSession, signInForTest } from './session'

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

/** The whole app on the fake server, signed in (unless the test has done that) and showing Home. */
export const renderApp = async ({ email, companyId = 'blue', language = 'en' }: RenderOptions = {}) => {
  if (useSessionStore.getState().status !== 'active') {
    await signInForTest(email)
  }
  setLanguage(language)
  await rememberCompanyId(companyId)
  render(<App />)
  await screen.findByTestId('home', {}, { timeout: 20_000 })
  await waitFor(() => expect(navigationRef.isReady()).toBe(true))
}

// Importing this file gives each test a new phone and a new server.
afterEach(async () => {
  cleanup()
  await setOffline(false)
  await resetSession()
  resetFakeBackend()
  useServerSilent.setState(false)
})
