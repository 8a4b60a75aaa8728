// Writes a release's fixture: npx jest --selectProjects ios --testMatch '**/storedData/record.tsx'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import { setLanguage } from '@/services/language'
import { setPin } from '@/services/session/pin'
import { version } from '../../../package.json'
import { PIN, turnBiometricsOn } from '../support/access'
import { phone } from '../support/device/phone'
import { fakeBackend } from '../support/fakeApi'
import { goTo, reachHome, renderApp, setOffline } from '../support/renderApp'
import { press, simulate } from '../support/simulate'

const saveSimulation = async (fields) => {
  await simulate(fields)
  await press('Save')
  await screen.findByRole('button', { name: 'Saved' })
}

test(`records release ${version}`, async () => {
  await renderApp({ companyId: 'red' })
  await act(() => setPin(PIN))
  await turnBiometricsOn()
  await saveSimulation({ Vehicle: 'Sent hatchback' })
  await goTo('History')
  await screen.findAllByText(/Sent hatchback/)
  await goTo('Home')
  await reachHome()
  await setOffline(true)
  await saveSimulation({ Vehicle: 'Unsent estate', 'Price with VAT': '31500' })
  await act(async () => setLanguage('pt'))

  const { sessions, deviceCredentials, simulations } = fakeBackend
  const fixture = {
    note: 'Invented data. Its PIN and tokens are throwaways, which only the fake server knows.',
    recordedAt: Date.now(),
    pin: PIN,
    asyncStorage: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    secureStorage: [...phone.keychain],
    server: { sessions, deviceCredentials, simulations },
  }
  writeFileSync(join(__dirname, 'fixtures', `${version}.json`), `${JSON.stringify(fixture, null, 2)}\n`, { flag: 'wx' })
})
