import * as ScreenCapture from 'expo-screen-capture'
import { Platform } from 'react-native'

const RETRY_MILLIS = 250
const FULL_BLUR = 1

let blockCount = 0

/** Blocks screenshots and recordings until the returned function is called. Blocks may overlap. */
export const blockScreenCapture = () => {
  const key = `block-${++blockCount}`
  let released = false
  let retry: ReturnType<typeof setTimeout> | undefined

  const block = () => {
    // It fails while the app has no window, as it does just after launch.
    ScreenCapture.preventScreenCaptureAsync(key).catch(() => {
      retry = released ? undefined : setTimeout(block, RETRY_MILLIS)
    })
  }
  block()

  return () => {
    released = true
    clearTimeout(retry)
    ScreenCapture.allowScreenCaptureAsync(key).catch(() => {})
  }
}

/**
 * Keeps the screen out of the app switcher until the returned function is called.
 * Android takes that picture before the app can react, and withholds it only from a window that blocks screenshots.
 */
export const hideFromAppSwitcher = () => {
  if (Platform.OS === 'android') {
    return blockScreenCapture()
  }
  void ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
  return () => void ScreenCapture.disableAppSwitcherProtectionAsync()
}
