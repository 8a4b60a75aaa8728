import { ApiError } from '@credit/types'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, within } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { api } from '@/services/api'
import { setPin } from '@/services/session/pin'
import { trackUnsentWork } from '@/services/session/sessionEnd'
import { choosePin, launch, PIN, recreateActivity, turnBiometricsOn, typePassword, typePin, typeSignIn } from '../support/access'
import { phone } from '../support/device/phone'
import { DAY, HOUR, MINUTE, passTime, setAppState, skewClock, stayAway, takeOverSystem } from '../support/device/system'
import { FAKE_PASSWORD, fakeBackend } from '../support/fakeApi'
import { goTo, reachHome, renderApp, setOffline } from '../support/renderApp'
import { signInForTest } from '../support/session'
import { press, type } from '../support/simulate'

const SELLER = 'new-seller@demo.example'

const expectLocked = async () => {
  expect(await screen.findByRole('button', { name: 'Use another account' })).toBeOnTheScreen()
  expect(screen.queryByTestId('home')).toBeNull()
}

const confirmSignOut = () => press('Sign out', 'button', within(screen.getByLabelText(/^(Sign out\?|Use another account)$/)))

beforeEach(takeOverSystem)

it('Acceptance check 1: Biometric sign-in', async () => {
  phone.biometrics = 'ready'
  await launch()
  await typeSignIn('seller@demo.example')
  await screen.findByText('Turn on biometrics')
  await press('Turn on biometrics')
  expect(phone.prompts).toHaveLength(1)
  await screen.findByText('Red Autos')
  await press(/Red Autos/)
  await reachHome()
  fakeBackend.calls = []

  await launch()
  await reachHome()
  expect(phone.prompts).toEqual(['Unlock the app'])
  expect(fakeBackend.calls).not.toContain('signIn')
  expect(screen.getByLabelText(/Red Autos/)).toBeOnTheScreen()
})

describe('sign-in', () => {
  it('names the cause of each failure', async () => {
    await launch()
    await typeSignIn('nobody')
    await screen.findByText(/Type your work email/)
    await typeSignIn(SELLER, 'not the password')
    await screen.findByText('Wrong email or password.')
    await typeSignIn('inactive@demo.example')
    await screen.findByText(/account is deactivated/)
    for (const [code, text] of [['tooManyRequests', 'Too many tries. Try again in 2 minutes.'], ['unavailable', /server is unavailable/]]) {
      jest.spyOn(api, 'signIn').mockRejectedValueOnce(new ApiError(code, 'Not now.', { retryAfterSeconds: 90 }))
      await typeSignIn()
      await screen.findByText(text)
    }
    await setOffline(true)
    await typeSignIn()
    expect(await screen.findByText(/out of reach/)).toBeOnTheScreen()
  })

  it('has a temporary password changed before anything else', async () => {
    fakeBackend.users[1].mustChangePassword = true
    await launch()
    await typeSignIn()
    await screen.findByText('Choose your password')
    for (const [current, chosen, answer] of [
      [FAKE_PASSWORD, 'short', 'Use at least 10 characters.'],
      [FAKE_PASSWORD, 'ç'.repeat(37), /Use at most 72/],
      ['mistyped', 'my own invented one', 'The password is wrong.'],
      [FAKE_PASSWORD, 'my own invented one', 'Quick access'],
    ]) {
      expect(fakeBackend.calls).not.toContain('getCompanies')
      await type('Current password', current)
      await type('New password', chosen)
      await type('Repeat the new password', chosen)
      await press('Change password')
      await screen.findByText(answer)
    }
  })

  it.each(['none', 'notEnrolled', Platform.OS === 'ios' ? 'denied' : 'weak'])('offers a PIN where biometrics are: %s', async (biometrics) => {
    phone.biometrics = biometrics
    await launch()
    await typeSignIn()
    expect(await screen.findByLabelText('Choose a PIN of 6 digits')).toBeOnTheScreen()
    expect(screen.queryByText('Turn on biometrics')).toBeNull()
  })

  it('ignores and removes a keychain left by an earlier install', async () => {
    await signInForTest(SELLER)
    await turnBiometricsOn()
    await AsyncStorage.clear()
    await launch()
    await screen.findByLabelText('Email')
    expect(phone.prompts).toEqual([])
    expect([...phone.keychain.keys()]).toEqual(['session/device-id'])
  })

  it('works when secure storage does not', async () => {
    await signInForTest(SELLER)
    Object.assign(phone, { keychainReadable: false, keychainWritable: false })
    await launch()
    await screen.findByText(/secure storage could not be read/)
    await typeSignIn()
    await screen.findByText('Not now')
    await press('Not now')
    await reachHome()
  })
})

describe('with biometrics on', () => {
  beforeEach(async () => {
    await signInForTest(SELLER)
    await turnBiometricsOn()
  })

  it('locks after 5 minutes away, not for a dialog or a picker, and unlocks offline with the work still there', async () => {
    await renderApp()
    expect(Platform.OS === 'ios' ? phone.switcherBlurred : phone.captureBlocked).toBe(true)
    await press('New simulation')
    await type('Customer name (optional)', 'Half typed')

    await setAppState('inactive')
    passTime(10 * MINUTE)
    await setAppState('active')
    await stayAway(4.9 * MINUTE)
    expect(phone.prompts).toEqual([])

    await setOffline(true)
    phone.answers = ['cancel']
    await stayAway(5 * MINUTE)
    await setAppState('inactive')
    await setAppState('active')
    expect(phone.prompts).toHaveLength(1)
    expect(screen.queryByDisplayValue('Half typed')).toBeNull()

    await press('Use biometrics')
    expect(await screen.findByDisplayValue('Half typed')).toBeOnTheScreen()

    phone.answers = ['cancel']
    await setAppState('background')
    skewClock(-2 * MINUTE)
    await setAppState('active')
    await expectLocked()
  })

  it('signs in again with one prompt after the 12 hours', async () => {
    passTime(13 * HOUR)
    await launch()
    await reachHome()
    expect(phone.prompts).toHaveLength(1)
    expect(fakeBackend.sessions).toHaveLength(2)
  })

  it.each([
    ['cancelled', 0, { answers: ['cancel'] }, 'Use biometrics'],
    ['cancelled after the 12 hours', DAY, { answers: ['cancel'] }, /session has ended/],
    ['locked out', 0, { biometrics: 'lockedOut' }, /locked after too many tries/],
    ['locked out after the 12 hours', DAY, { biometrics: 'lockedOut' }, /locked after too many tries|not recognised/],
    ['removed', 0, { biometrics: 'notEnrolled' }, /No fingerprint/],
    ['denied', 0, { biometrics: Platform.OS === 'ios' ? 'denied' : 'none' }, /do not allow/],
  ])('falls back to the password when they are %s', async (_case, millis, state, text) => {
    passTime(millis)
    Object.assign(phone, state)
    await launch()
    await screen.findByText(text)
    await typePassword('mistyped')
    await screen.findByText('The password is wrong.')
    await expectLocked()
    await typePassword()
    await reachHome()
    expect(phone.keychain.has('biometric/device-credential')).toBe(true)
  })

  it.each([
    ['the fingerprints have changed', DAY, 2, /have changed/],
    ['30 days have passed', 30 * DAY, 1, /every 30 days/],
  ])('asks for the password and offers them again when %s', async (_case, millis, enrolment, text) => {
    passTime(millis)
    phone.enrolment = enrolment
    await launch()
    await screen.findByText(text)
    await typePassword()
    expect(await screen.findByText('Turn on biometrics')).toBeOnTheScreen()
  })

  it('gives a dismissed seller nothing', async () => {
    passTime(DAY)
    fakeBackend.users[1].active = false
    await launch()
    await screen.findByLabelText('Email')
    expect(screen.getByText(/account is deactivated/)).toBeOnTheScreen()
    expect([...phone.keychain.keys()]).toEqual(['session/device-id'])
  })

  it('gives a second seller nothing of the first', async () => {
    phone.answers = ['cancel']
    await launch()
    await expectLocked()
    await press('Use another account')
    await confirmSignOut()
    await typeSignIn('seller@demo.example')
    await screen.findByText('Turn on biometrics')
    expect(phone.keychain.has('biometric/device-credential')).toBe(false)
    expect(fakeBackend.deviceCredentials).toEqual([])
  })
})

it('takes the PIN offline, and after five wrong ones across restarts only the password, wiping nothing', async () => {
  await signInForTest(SELLER)
  await setPin(PIN)
  await renderApp()
  await setOffline(true)
  await stayAway(HOUR)
  for (const left of [4, 3, 2, 1]) {
    await typePin('000111')
    await screen.findByText(new RegExp(`Wrong PIN. ${left}`))
  }
  await typePin()
  await screen.findByTestId('home')

  await setOffline(false)
  for (let tries = 0; tries < 5; tries += 1) {
    await launch()
    await typePin('000111')
  }
  await launch()
  await screen.findByText(/wrong five times/)
  expect(screen.queryByLabelText('Type your PIN')).toBeNull()
  await typePassword()
  await reachHome()
  await stayAway(HOUR)
  await typePin()
  await reachHome()
})

it.each(['background', 'active'])('counts the time away when the screens are torn down in the %s state', async (appState) => {
  await renderApp()
  await setAppState(appState)
  await recreateActivity(() => stayAway(5 * MINUTE))
  await expectLocked()
})

it('says why a refusal signed the seller out', async () => {
  await renderApp()
  fakeBackend.mode = 'unauthorized'
  await act(() => api.getCompanies().catch(() => {}))
  expect(await screen.findByText(/The server ended your session/)).toBeOnTheScreen()
})

it('has Profile set quick access, guard the PIN and biometrics, and warn of unsent work at sign-out', async () => {
  phone.biometrics = 'ready'
  await renderApp()
  await goTo('Profile')
  await press(/Set a PIN/)
  await typePin('123456', 'Choose a PIN of 6 digits')
  await screen.findByText(/too easy to guess/)
  await choosePin()

  await press(/Fingerprint or face/, 'switch')
  expect(screen.queryByLabelText('Type your PIN')).toBeNull()
  await typePassword('mistyped', 'Turn on biometrics')
  await screen.findByText('The password is wrong.')
  expect([phone.prompts, fakeBackend.deviceCredentials]).toEqual([[], []])
  await typePassword(FAKE_PASSWORD, 'Turn on biometrics')
  await screen.findByRole('switch', { name: /Fingerprint or face/, checked: true })
  expect(fakeBackend.deviceCredentials).toHaveLength(1)
  await press(/Fingerprint or face/, 'switch')
  expect(fakeBackend.deviceCredentials).toEqual([])

  await press(/Change PIN/)
  expect(screen.queryByText('Remove PIN')).toBeNull()
  await typePin()
  await press('Remove PIN')

  const stopTracking = trackUnsentWork(() => 2)
  await press('Sign out')
  stopTracking()
  await screen.findByText(/2 items have not reached the server/)
  await confirmSignOut()
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen()
})
