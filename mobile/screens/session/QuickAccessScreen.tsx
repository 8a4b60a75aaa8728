import { useEffect, useState } from 'react'
import Intro from '@/components/session/Intro'
import PinSetup from '@/components/session/PinSetup'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Screen from '@/components/ui/Screen'
import useBiometrics from '@/hooks/session/useBiometrics'
import { useLocale } from '@/hooks/useLocale'
import { tryUpdateQuickAccess } from '@/services/session/quickAccess'
import { useSessionStore } from '@/services/session/sessionStore'
import { toast } from '@/services/toast'

const skip = () => void tryUpdateQuickAccess({ offered: true })

/** Offers biometrics after a sign-in, and a PIN to a seller who cannot or will not use them. */
const QuickAccessScreen = () => {
  const { t } = useLocale()
  const { support, busy, problem, setEnabled } = useBiometrics()
  const hasPin = useSessionStore((state) => state.quickAccess.pin !== null)
  const [prefersPin, setPrefersPin] = useState(false)
  const offersBiometrics = support === 'ready' && !prefersPin
  const offersPin = support !== undefined && !offersBiometrics

  useEffect(() => {
    if (offersPin && hasPin) {
      skip()
    }
  }, [offersPin, hasPin])

  return (
    <Screen title={t('APP_NAME')}>
      {offersBiometrics && (
        <>
          <Intro icon="fingerprint" title={t('QUICK_ACCESS_TITLE')} text={t('QUICK_ACCESS_BIOMETRICS')} />
          {problem && <Banner tone="danger" text={problem} />}
          <Button label={t('BIOMETRICS_TURN_ON')} loading={busy} onPress={() => setEnabled(true)} />
          {!hasPin && <Button variant="secondary" label={t('QUICK_ACCESS_PIN_INSTEAD')} disabled={busy} onPress={() => setPrefersPin(true)} />}
        </>
      )}
      {offersPin && (
        <>
          <Intro icon="dialpad" title={t('QUICK_ACCESS_TITLE')} text={t('QUICK_ACCESS_PIN')} />
          <PinSetup onDone={() => toast(t('PIN_SAVED'))} />
        </>
      )}
      {support && <Button variant="text" compact label={t('QUICK_ACCESS_SKIP')} disabled={busy} onPress={skip} />}
    </Screen>
  )
}

export default QuickAccessScreen
