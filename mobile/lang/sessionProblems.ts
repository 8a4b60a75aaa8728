import { ApiError } from '@credit/types'
import { IS_SERVER_ALLOWED } from '@/config/env'
import type { BiometricOutcome } from '@/services/session/biometricAccess'
import type { Locale, TextKey } from './i18n'

/** A cancelled prompt has no text: the seller knows what they did. */
export const BIOMETRIC_PROBLEM_KEYS: Partial<Record<BiometricOutcome, TextKey>> = {
  lockedOut: 'BIOMETRICS_LOCKED_OUT',
  notRecognised: 'BIOMETRICS_NOT_RECOGNISED',
  notEnrolled: 'BIOMETRICS_NOT_ENROLLED',
  unavailable: 'BIOMETRICS_UNAVAILABLE',
  changed: 'BIOMETRICS_CHANGED',
  lapsed: 'BIOMETRICS_LAPSED',
}

/** The cause and cure of a failure in the session's services, where only secure storage throws anything but an `ApiError`. */
export const sessionErrorText = ({ t, errorText }: Locale, error: unknown) => {
  if (!IS_SERVER_ALLOWED) {
    return t('SIGN_IN_INSECURE_SERVER')
  }
  if (!(error instanceof ApiError)) {
    return t('SECURE_STORAGE_FAILED')
  }
  const { code, retryAfterSeconds } = error
  return code === 'tooManyRequests' && retryAfterSeconds ? t('SIGN_IN_WAIT', { count: Math.ceil(retryAfterSeconds / 60) }) : errorText(error)
}
