import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { signOut } from '@/services/session/account'
import { choosePin, launch, PIN, turnBiometricsOn, typePin, typeSignIn } from '../support/access'
import { files } from '../support/device/fileSystem'
import { phone } from '../support/device/phone'
import { HOUR, stayAway, takeOverSystem } from '../support/device/system'
import { FAKE_PASSWORD, fakeBackend } from '../support/fakeApi'
import { addFiles, fillProposal, PDF } from '../support/proposal'
import { goTo, reachHome, setOffline } from '../support/renderApp'
import { press, simulate, type } from '../support/simulate'

const CUSTOMER = 'Conceição Albuquerque'
const NOTE = 'Haggles over the mats'

const plainStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))

const saveSimulation = async (vehicle) => {
  await simulate({ Vehicle: vehicle, 'Customer name (optional)': CUSTOMER })
  await press(/Plain Credit/, 'radio')
  await press(/Seller’s notes/)
  await type('Notes', NOTE)
  await press('Save')
}

it('leaves no secret and no customer in storage or in a log, at any moment of a full journey', async () => {
  takeOverSystem()
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level))
  const writes = jest.spyOn(AsyncStorage, 'multiSet')

  await launch()
  await typeSignIn()
  await choosePin()
  await turnBiometricsOn()
  await reachHome()
  await saveSimulation('Renault Clio')
  await press('Make proposal')
  await screen.findByTestId('proposal-form')
  await fillProposal(['ID card'])
  await setOffline(true)
  await addFiles('Payslip', [{ name: 'recibo-Albuquerque.pdf', bytes: PDF }])
  const filesKept = JSON.stringify([...files].map(([uri, bytes]) => [uri, Buffer.from(bytes).toString()]))
  await setOffline(false)
  await goTo('History')
  await screen.findAllByText(new RegExp(CUSTOMER))
  await waitFor(async () => expect(await plainStorage()).toContain('Renault Clio'), { timeout: 10_000 })

  phone.answers = ['cancel']
  await stayAway(HOUR)
  await typePin()
  await goTo('Home')
  await setOffline(true)
  await saveSimulation('Dacia Sandero')
  await waitFor(async () => expect(await plainStorage()).toContain('Dacia Sandero'))

  const secureStorage = JSON.stringify([...phone.keychain])
  await act(() => signOut({ discardWork: true }))

  const typed = [FAKE_PASSWORD, `"${PIN}`, 'Albuquerque', NOTE, 'Inventada', '123456789', '123 456 789', 'P1234567', '1990-01-31', '31/01/1990']
  const issued = [
    ...fakeBackend.sessions.flatMap(({ refreshTokens, accessExpiries }) => [...refreshTokens, ...Object.keys(accessExpiries)]),
    fakeBackend.deviceCredentials[0].credential,
  ]
  const written = JSON.stringify([writes, ...logs].map((spy) => spy.mock.calls)) + filesKept

  expect(written).toMatch(/Dacia Sandero.*%PDF/)
  expect([...typed, ...issued].filter((secret) => written.includes(secret))).toEqual([])
  expect(typed.filter((secret) => secureStorage.includes(secret))).toEqual([])
  expect(await plainStorage()).not.toMatch(/Clio|Sandero|Plain Credit/)
  expect([...files.keys()]).toEqual([])
})
