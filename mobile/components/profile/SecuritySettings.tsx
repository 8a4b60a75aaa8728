import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import Banner from '@/components/ui/Banner'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import SwitchRow from '@/components/ui/SwitchRow'
import useBiometrics from '@/hooks/session/useBiometrics'
import { useLocale } from '@/hooks/useLocale'
import { BIOMETRIC_PROBLEM_KEYS } from '@/lang/sessionProblems'
import { useSessionStore } from '@/services/session/sessionStore'
import BiometricsSheet from './BiometricsSheet'
import PinSheet from './PinSheet'

const SecuritySettings = () => {
  const { t } = useLocale()
  const navigation = useNavigation()
  const { support, enabled, busy, problem, setEnabled } = useBiometrics()
  const hasPin = useSessionStore((state) => state.quickAccess.pin !== null)
  const [editingPin, setEditingPin] = useState(false)
  const [askingPassword, setAskingPassword] = useState(false)
  const unsupportedKey = support && support !== 'ready' ? BIOMETRIC_PROBLEM_KEYS[support] : undefined

  const switchBiometrics = (on: boolean) => on ? setAskingPassword(true) : setEnabled(false)

  const turnBiometricsOn = () => {
    setAskingPassword(false)
    setEnabled(true)
  }

  return (
    <Card title={t('PROFILE_SECURITY')}>
      {unsupportedKey && !enabled
        ? <ListRow icon="fingerprint" title={t('BIOMETRICS')} detail={t(unsupportedKey)} />
        : <SwitchRow label={t('BIOMETRICS')} detail={t(unsupportedKey ?? 'BIOMETRICS_DETAIL')} value={enabled} disabled={busy} onChange={switchBiometrics} />}
      {problem && <Banner tone="danger" text={problem} />}
      <ListRow icon="dialpad" title={t(hasPin ? 'PIN_CHANGE' : 'PIN_SET')} detail={t('PIN_DETAIL')} onPress={() => setEditingPin(true)} />
      <ListRow icon="key" title={t('PASSWORD_CHANGE')} onPress={() => navigation.navigate('PasswordChange')} />
      {askingPassword && <BiometricsSheet onPassed={turnBiometricsOn} onClose={() => setAskingPassword(false)} />}
      {editingPin && <PinSheet onClose={() => setEditingPin(false)} />}
    </Card>
  )
}

export default SecuritySettings
