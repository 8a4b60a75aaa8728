import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import App from '@/App'
import { useLanguage } from '@/services/language'
import { useOutbox } from '@/services/offline/outboxStore'
import { queryClient } from '@/services/queryClient'
import { queryKeys } from '@/services/queryKeys'
import { unlock } from '@/services/session/lock'
import { checkPin } from '@/services/session/pin'
import { useSessionStore } from '@/services/session/sessionStore'
import { readDeviceCredential, readDeviceId } from '@/services/session/vault'
import { phone } from '../support/device/phone'
import { fakeBackend } from '../support/fakeApi'
import { reachHome, setOffline } from '../support/renderApp'

const FIXTURES = join(__dirname, 'fixtures')
const HOUR_MS = 60 * 60 * 1000

const TIMERS = [
  'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'requestAnimationFrame', 'cancelAnimationFrame',
  'setImmediate', 'clearImmediate', 'setInterval', 'clearInterval', 'setTimeout', 'clearTimeout',
]

afterEach(() => jest.useRealTimers())

test.each(readdirSync(FIXTURES))('a phone that holds %s opens offline with all of it, and then sends its queue', async (name) => {
  const { recordedAt, pin, asyncStorage, secureStorage, server } = JSON.parse(readFileSync(join(FIXTURES, name), 'utf8'))
  jest.useFakeTimers({ now: recordedAt + HOUR_MS, advanceTimers: true, doNotFake: TIMERS })
  await AsyncStorage.multiSet(asyncStorage)
  Object.assign(phone, { keychain: new Map(secureStorage), biometrics: 'ready', answers: ['cancel'] })
  Object.assign(fakeBackend, server)
  await setOffline(true)

  render(<App />)
  await waitFor(() => expect(useSessionStore.getState().status).toBe('locked'))
  await act(async () => {
    expect(await checkPin(pin)).toBe(true)
    unlock()
  })
  await reachHome()

  expect(useLanguage.getState().language).toBe('pt')
  expect(await screen.findByText(/Sent hatchback/)).toBeOnTheScreen()
  expect(await screen.findByText(/Unsent estate/)).toBeOnTheScreen()
  expect(queryClient.getQueryData(queryKeys.companies())).toHaveLength(2)
  expect(queryClient.getQueryData(queryKeys.rateBook('red')).rateTables).toHaveLength(4)
  expect(queryClient.getQueryData(queryKeys.history({ companyId: 'red' })).pages[0].items).toHaveLength(1)

  phone.answers = []
  expect(useSessionStore.getState().quickAccess.biometrics).not.toBeNull()
  expect(server.deviceCredentials).toMatchObject([{ credential: await readDeviceCredential('Unlock'), deviceId: await readDeviceId() }])

  const [{ simulation: { id, offers } }] = Object.values(useOutbox.getState().unsent)
  await setOffline(false)
  await waitFor(() => expect(useOutbox.getState().unsent).toEqual({}))
  expect(fakeBackend.simulations).toHaveLength(2)
  expect(fakeBackend.simulations).toContainEqual(expect.objectContaining({ id, price: 31_500, offers }))
})
