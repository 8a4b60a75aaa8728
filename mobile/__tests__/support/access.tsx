import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native'
import App from '@/App'
import { setLanguage } from '@/services/language'
import { enableBiometrics } from '@/services/session/biometricAccess'
import { useSessionStore } from '@/services/session/sessionStore'
import { phone } from './device/phone'
import { FAKE_PASSWORD } from './fakeApi'
import { closeApp } from './session'
import { press, type } from './simulate'

export const PIN = '482915'

/** Opens the app afresh, and stops at whatever it shows first. */
export const launch = async () => {
  await cleanupAsync()
  closeApp()
  setLanguage('en')
  phone.prompts = []
  render(<App />)
  await waitFor(() => expect(useSessionStore.getState().status).not.toBe('starting'), { timeout: 20_000 })
}

/** As Android does at a change of font size: the screens and the window go, and the JavaScript runtime stays. */
export const recreateActivity = async (meanwhile = async () => {}) => {
  await cleanupAsync()
  phone.captureBlocked = false
  await meanwhile()
  render(<App />)
}

export const typeSignIn = async (email = 'new-seller@demo.example', password = FAKE_PASSWORD) => {
  await type('Email', email)
  await type('Password', password)
  await press('Sign in')
}

export const typePassword = async (password = FAKE_PASSWORD, button = 'Unlock') => {
  await type('Password', password)
  await press(button)
}

/** Waits until the PIN has been judged, which empties the field or removes it. */
export const typePin = async (pin = PIN, label = 'Type your PIN') => {
  await type(label, pin)
  await waitFor(() => expect(screen.queryByDisplayValue(pin)).toBeNull(), { timeout: 20_000 })
}

export const choosePin = async (pin = PIN) => {
  await screen.findByLabelText('Choose a PIN of 6 digits')
  await typePin(pin, 'Choose a PIN of 6 digits')
  await typePin(pin, 'Repeat the PIN')
}

export const turnBiometricsOn = () => act(async () => {
  phone.biometrics = 'ready'
  await enableBiometrics({ title: 'Turn on', cancel: 'Cancel' })
  phone.prompts = []
})
