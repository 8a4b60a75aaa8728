import { act, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { useCustomerMode } from '@/services/customerMode'
import { blockScreenCapture } from '@/services/device/screenCapture'
import { useQuotes } from '@/services/simulation/quotes'
import { choosePin, recreateActivity, turnBiometricsOn, typePin } from '../support/access'
import { phone } from '../support/device/phone'
import { HOUR, pressBack, stayAway, takeOverSystem } from '../support/device/system'
import { renderApp, setOffline } from '../support/renderApp'
import { press, simulate, type } from '../support/simulate'

const expectInCustomerMode = () => {
  expect(screen.getByTestId('customer-mode', { includeHiddenElements: true })).toBeOnTheScreen()
  expect(screen.queryByTestId('comparison')).toBeNull()
}

const enter = async () => {
  await press('Customer mode')
  await screen.findByTestId('customer-mode')
}

beforeEach(async () => {
  takeOverSystem()
  await renderApp()
  await simulate({ 'Term in months': '48' })
})

it('Acceptance check 6: Leaving customer mode', async () => {
  await turnBiometricsOn()
  await press(/Seller’s notes/)
  await type('Notes', 'Haggles over the mats')
  await setOffline(true)
  await enter()

  expect(screen.getAllByText('a month for 48 months')).toHaveLength(3)
  expect(JSON.stringify(useCustomerMode.getState())).not.toMatch(/commission|notes|Haggles/i)
  expect(screen.queryByText(/commission|notes/i)).toBeNull()
  expect(phone.captureBlocked).toBe(true)

  phone.answers = ['cancel', 'fail']
  await pressBack()
  await press('Use biometrics')
  await pressBack()
  expect(phone.prompts).toEqual(['Leave customer mode', 'Leave customer mode'])
  expectInCustomerMode()

  await pressBack()
  expect(await screen.findByDisplayValue('Haggles over the mats')).toBeOnTheScreen()
  expect(phone.captureBlocked).toBe(Platform.OS === 'android')
})

it('has a seller with no way out set a PIN first, shows only the selected offer, and outlasts the lock', async () => {
  await press(/Plain Credit/, 'radio')
  await press('Customer mode')
  expect(screen.queryByTestId('customer-mode')).toBeNull()
  await choosePin()
  expect(screen.getByText('€469.70')).toBeOnTheScreen()
  expect(screen.queryByText('Shared Bank')).toBeNull()

  await stayAway(HOUR)
  await typePin()
  await press('Leave customer mode')
  await typePin('000111')
  expectInCustomerMode()
  await typePin()
  expect(await screen.findByTestId('comparison')).toBeOnTheScreen()
})

it('stays on in a new activity, whose window blocks screenshots too', async () => {
  await turnBiometricsOn()
  await enter()
  await recreateActivity()
  await screen.findByTestId('home', { includeHiddenElements: true })
  expect(screen.getByTestId('customer-mode')).toBeVisible()
  expect(screen.queryByTestId('home')).toBeNull()
  expect(phone.captureBlocked).toBe(true)
})

it('is not ended by a crash in it, under it or outside any component', async () => {
  await turnBiometricsOn()
  await enter()
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  const { presentation } = useCustomerMode.getState()

  await act(async () => useQuotes.setState(null, true))
  expect(screen.getByText('Something went wrong', { includeHiddenElements: true })).toBeOnTheScreen()
  expect(screen.getByText('Renault Clio')).toBeOnTheScreen()
  useQuotes.setState(useQuotes.getInitialState(), true)

  await act(async () => useCustomerMode.setState({ presentation: { ...presentation, deal: null } }))
  await screen.findByText('Something went wrong')
  await act(async () => useCustomerMode.setState({ presentation }))
  await press('Continue')
  expect(screen.getByText('Renault Clio')).toBeOnTheScreen()

  globalThis.__DEV__ = false
  await act(async () => ErrorUtils.reportFatalError(new Error('In a timer')))
  globalThis.__DEV__ = true
  await press('Continue')
  expectInCustomerMode()

  await press('Leave customer mode')
  await press('Continue')
  expect(await screen.findByTestId('home')).toBeOnTheScreen()
  logged.mockRestore()
})

it('blocks screenshots as soon as the app has a window', async () => {
  phone.hasWindow = false
  const release = blockScreenCapture()
  phone.hasWindow = true
  await waitFor(() => expect(phone.captureBlocked).toBe(true))
  release()
})
