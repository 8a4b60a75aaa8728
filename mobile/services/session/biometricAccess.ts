import { Platform } from 'react-native'
import { api } from '@/services/api'
import { type BiometricFailure, getBiometricSupport, guardedFailure, promptBiometrics, type PromptTexts } from '@/services/device/biometrics'
import { signInAgain } from './account'
import { now, secondsLeft } from './clock'
import { lockIfExpired } from './lock'
import { forgetDeviceCredential, needsPassword, updateQuickAccess } from './quickAccess'
import { useSessionStore } from './sessionStore'
import { deleteDeviceCredential, readDeviceCredential, writeDeviceCredential } from './vault'

/** `changed` is for other fingerprints or another face, and `lapsed` for a device credential past its 30 days. */
export type BiometricOutcome = 'passed' | BiometricFailure | 'changed' | 'lapsed'

/** So that the credential does not run out between the prompt and the server. */
const MARGIN_SECONDS = 300

const signInWithCredential = async (texts: PromptTexts): Promise<BiometricOutcome> => {
  let deviceCredential
  try {
    deviceCredential = await readDeviceCredential(texts.title)
  } catch (error) {
    return guardedFailure(error)
  }
  if (deviceCredential === null) {
    await forgetDeviceCredential()
    return 'changed'
  }
  await signInAgain({ deviceCredential })
  return 'passed'
}

/**
 * Shows one biometric prompt. Within the 12 hours it needs no network; after them it releases the device credential
 * and signs in with it, and may reject with an `ApiError`.
 */
export const checkBiometrics = async (texts: PromptTexts): Promise<BiometricOutcome> => {
  const { quickAccess } = useSessionStore.getState()
  if (!quickAccess.biometrics || needsPassword(quickAccess)) {
    return 'unavailable'
  }
  const support = await getBiometricSupport()
  if (support !== 'ready') {
    return support
  }
  if (!lockIfExpired()) {
    return promptBiometrics(texts)
  }
  if (secondsLeft(quickAccess.biometrics) <= MARGIN_SECONDS) {
    await forgetDeviceCredential()
    return 'lapsed'
  }
  return signInWithCredential(texts)
}

/** Shows one prompt, and keeps a new device credential behind it. Rejects with an `ApiError` when offline. */
export const enableBiometrics = async (texts: PromptTexts): Promise<BiometricOutcome> => {
  // Android prompts as it stores. iOS does not, so there the seller proves first that biometrics work for them.
  const outcome = Platform.OS === 'ios' ? await promptBiometrics(texts) : 'passed'
  if (outcome !== 'passed') {
    return outcome
  }
  const from = { wall: now().wall }
  const { deviceCredential, expiresIn } = await api.createDeviceCredential()
  try {
    await writeDeviceCredential(deviceCredential, texts.title)
  } catch (error) {
    api.revokeDeviceCredential().catch(() => {})
    return guardedFailure(error)
  }
  await updateQuickAccess({ biometrics: { from, seconds: expiresIn }, offered: true })
  return 'passed'
}

/** Works offline, since the phone held the only copy of the credential. */
export const disableBiometrics = async () => {
  await Promise.all([updateQuickAccess({ biometrics: null }), deleteDeviceCredential()])
  api.revokeDeviceCredential().catch(() => {})
}
