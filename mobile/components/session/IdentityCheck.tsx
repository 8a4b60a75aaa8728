import { useEffect, useEffectEvent, useRef, useState } from 'react'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import useAppState from '@/hooks/session/useAppState'
import useAttempt from '@/hooks/session/useAttempt'
import { useLocale } from '@/hooks/useLocale'
import { BIOMETRIC_PROBLEM_KEYS } from '@/lang/sessionProblems'
import { checkBiometrics } from '@/services/session/biometricAccess'
import { checkPin } from '@/services/session/pin'
import { MAX_WRONG_PINS, needsPassword } from '@/services/session/quickAccess'
import { useSessionStore } from '@/services/session/sessionStore'
import PasswordCheck from './PasswordCheck'
import PinInput from './PinInput'

interface IdentityCheckProps {
  /** The title of the system's biometric prompt. */
  prompt: string
  submitLabel: string
  onPassed: () => void
}

/** Has the seller prove who they are: biometrics at once where they are on, else the PIN, and always the password. */
const IdentityCheck = ({ prompt, submitLabel, onPassed }: IdentityCheckProps) => {
  const { t } = useLocale()
  const { attempt, busy, problem } = useAttempt()
  const quickAccess = useSessionStore((state) => state.quickAccess)
  const expired = useSessionStore((state) => state.expired)
  const appState = useAppState()
  const prompted = useRef(false)
  const [prefersPassword, setPrefersPassword] = useState(false)
  const [checkingPin, setCheckingPin] = useState(false)

  // A try is counted before it is judged, and the fifth may still be right.
  const blocked = needsPassword(quickAccess) && !checkingPin
  const hasBiometrics = quickAccess.biometrics !== null && !blocked
  const hasPin = quickAccess.pin !== null && !blocked && !expired
  const showsPin = hasPin && !prefersPassword

  const tryBiometrics = () => attempt(async () => {
    const outcome = await checkBiometrics({ title: prompt, cancel: t('CANCEL') })
    const key = BIOMETRIC_PROBLEM_KEYS[outcome]
    return outcome === 'passed' ? onPassed() : key && t(key)
  })

  const tryPin = (pin: string) => attempt(async () => {
    const triesLeft = MAX_WRONG_PINS - quickAccess.wrongPins - 1
    setCheckingPin(true)
    const right = await checkPin(pin).finally(() => setCheckingPin(false))
    return right ? onPassed() : triesLeft > 0 && t('PIN_WRONG', { count: triesLeft })
  })

  // Once only, since the prompt itself makes the app inactive and then active again.
  const promptOnce = useEffectEvent(() => {
    if (!prompted.current && hasBiometrics) {
      prompted.current = true
      void tryBiometrics()
    }
  })

  useEffect(() => {
    if (appState !== 'background' && appState !== 'inactive') {
      promptOnce()
    }
  }, [appState])

  return (
    <>
      {blocked && <Banner tone="warning" text={t('PIN_BLOCKED')} />}
      {problem && <Banner tone="danger" text={problem} />}
      {showsPin
        ? <PinInput label={t('PIN_ENTER')} autoFocus={!hasBiometrics} onComplete={tryPin} />
        : <PasswordCheck submitLabel={submitLabel} busy={busy} attempt={attempt} onPassed={onPassed} />}
      {hasBiometrics && <Button variant="secondary" icon="fingerprint" label={t('IDENTITY_USE_BIOMETRICS')} disabled={busy} onPress={tryBiometrics} />}
      {hasPin && <Button variant="text" compact label={t(showsPin ? 'IDENTITY_USE_PASSWORD' : 'IDENTITY_USE_PIN')} onPress={() => setPrefersPassword(showsPin)} />}
    </>
  )
}

export default IdentityCheck
