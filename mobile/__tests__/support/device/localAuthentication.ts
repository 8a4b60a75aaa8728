// expo-local-authentication, as its LocalAuthenticationModule.swift and LocalAuthenticationModule.kt behave.
import { Platform } from 'react-native'
import { phone, showPrompt } from './phone'

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 }

const isIos = () => Platform.OS === 'ios'

export const hasHardwareAsync = async () => phone.biometrics !== 'none' && !(isIos() && phone.biometrics === 'denied')

export const isEnrolledAsync = async () => ['ready', 'lockedOut', ...isIos() ? [] : ['weak']].includes(phone.biometrics)

export const getEnrolledLevelAsync = async () => {
  if (phone.biometrics === 'ready' || (phone.biometrics === 'lockedOut' && !isIos())) {
    return SecurityLevel.BIOMETRIC_STRONG
  }
  return phone.biometrics === 'weak' && !isIos() ? SecurityLevel.BIOMETRIC_WEAK : SecurityLevel.SECRET
}

export const authenticateAsync = async ({ promptMessage = 'Authenticate', biometricsSecurityLevel = 'weak', disableDeviceFallback = false }) => {
  const usable = await isEnrolledAsync() && (phone.biometrics !== 'weak' || biometricsSecurityLevel === 'weak')
  const answer = usable ? await showPrompt(promptMessage) : 'unusable'
  // Unless it is turned off, the phone's passcode stands in for biometrics.
  if (answer === 'pass' || (!disableDeviceFallback && answer !== 'cancel')) {
    return { success: true }
  }
  const errors: Record<string, string> = {
    cancel: 'user_cancel',
    fail: isIos() ? 'authentication_failed' : 'lockout',
    lockedOut: 'lockout',
    busy: 'app_cancel',
    unusable: isIos() && await hasHardwareAsync() ? 'not_enrolled' : 'not_available',
  }
  return { success: false, error: errors[answer] }
}
