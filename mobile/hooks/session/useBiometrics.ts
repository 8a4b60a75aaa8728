import { useEffect, useState } from 'react'
import { useLocale } from '@/hooks/useLocale'
import { BIOMETRIC_PROBLEM_KEYS } from '@/lang/sessionProblems'
import { type BiometricSupport, getBiometricSupport } from '@/services/device/biometrics'
import { disableBiometrics, enableBiometrics } from '@/services/session/biometricAccess'
import { useSessionStore } from '@/services/session/sessionStore'
import { toast } from '@/services/toast'
import useAttempt from './useAttempt'
import useAppState from './useAppState'

/** The biometrics setting. `support` is undefined at first, and is read again on a return from the phone's settings. */
const useBiometrics = () => {
  const { t } = useLocale()
  const { attempt, busy, problem } = useAttempt()
  const enabled = useSessionStore((state) => state.quickAccess.biometrics !== null)
  const appState = useAppState()
  const [support, setSupport] = useState<BiometricSupport>()

  useEffect(() => {
    getBiometricSupport().then(setSupport, () => setSupport('unavailable'))
  }, [appState])

  const enable = async () => {
    const outcome = await enableBiometrics({ title: t('BIOMETRICS_PROMPT'), cancel: t('CANCEL') })
    if (outcome === 'passed') {
      toast(t('BIOMETRICS_TURNED_ON'))
    }
    const key = BIOMETRIC_PROBLEM_KEYS[outcome]
    return key && t(key)
  }

  return { support, enabled, busy, problem, setEnabled: (on: boolean) => void attempt(on ? enable : disableBiometrics) }
}

export default useBiometrics
