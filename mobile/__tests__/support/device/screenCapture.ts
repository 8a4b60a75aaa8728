// expo-screen-capture, as its ScreenCapture.ts and native modules behave.
import { phone } from './phone'

const keys = new Set<string>()

export const preventScreenCaptureAsync = async (key = 'default') => {
  if (!phone.hasWindow) {
    throw new Error('Screenshots cannot be prevented because the app has no key window yet.')
  }
  keys.add(key)
  phone.captureBlocked = true
}

export const allowScreenCaptureAsync = async (key = 'default') => {
  keys.delete(key)
  phone.captureBlocked = keys.size > 0
}

export const enableAppSwitcherProtectionAsync = async () => {
  phone.switcherBlurred = true
}

export const disableAppSwitcherProtectionAsync = async () => {
  phone.switcherBlurred = false
}
