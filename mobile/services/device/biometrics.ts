import * as LocalAuthentication from 'expo-local-authentication'
import { Platform } from 'react-native'

/** iOS reports a denied Face ID permission as `unavailable`, just as it does a missing sensor. */
export type BiometricSupport = 'ready' | 'notEnrolled' | 'unavailable'

export type BiometricFailure = 'cancelled' | 'lockedOut' | 'notRecognised' | 'notEnrolled' | 'unavailable'

export interface PromptTexts {
  title: string
  cancel: string
}

const FAILURE_BY_ERROR: Partial<Record<LocalAuthentication.LocalAuthenticationError, BiometricFailure>> = {
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
  lockout: 'lockedOut',
  authentication_failed: 'notRecognised',
  unable_to_process: 'notRecognised',
  not_enrolled: 'notEnrolled',
  passcode_not_set: 'notEnrolled',
}

/** Only strong biometrics count: a face unlock that a photograph passes cannot guard a key. */
export const getBiometricSupport = async (): Promise<BiometricSupport> => {
  if (!await LocalAuthentication.hasHardwareAsync()) {
    return 'unavailable'
  }
  // iOS has no weak biometrics, and its level drops during a lockout.
  const enrolled = Platform.OS === 'ios'
    ? await LocalAuthentication.isEnrolledAsync()
    : await LocalAuthentication.getEnrolledLevelAsync() === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG
  return enrolled ? 'ready' : 'notEnrolled'
}

/** The phone's own passcode is not accepted, since a shared phone's is known to many. */
export const promptBiometrics = async ({ title, cancel }: PromptTexts): Promise<'passed' | BiometricFailure> => {
  try {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: title,
      cancelLabel: cancel,
      fallbackLabel: '',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    })
    return result.success ? 'passed' : FAILURE_BY_ERROR[result.error] ?? 'unavailable'
  } catch {
    return 'unavailable'
  }
}

/** Why secure storage's own prompt did not pass. It gives the cause only in words, which are never translated. */
export const guardedFailure = (error: unknown): BiometricFailure => {
  const message = String(error)
  if (/user canceled/i.test(message)) {
    return 'cancelled'
  }
  if (/lockout/i.test(message)) {
    return 'lockedOut'
  }
  return /authentication failed/i.test(message) ? 'notRecognised' : 'unavailable'
}
