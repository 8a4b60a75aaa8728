import PasswordCheck from '@/components/session/PasswordCheck'
import Banner from '@/components/ui/Banner'
import Sheet from '@/components/ui/Sheet'
import Text from '@/components/ui/Text'
import useAttempt from '@/hooks/session/useAttempt'
import { useLocale } from '@/hooks/useLocale'

interface BiometricsSheetProps {
  onPassed: () => void
  onClose: () => void
}

/** Asks for the password before biometrics go on. A PIN will not do, since whoever holds the open app can set the first one. */
const BiometricsSheet = ({ onPassed, onClose }: BiometricsSheetProps) => {
  const { t } = useLocale()
  const { attempt, busy, problem } = useAttempt()

  return (
    <Sheet visible title={t('IDENTITY_PROMPT')} onClose={onClose}>
      <Text color="muted">{t('QUICK_ACCESS_BIOMETRICS')}</Text>
      {problem && <Banner tone="danger" text={problem} />}
      <PasswordCheck submitLabel={t('BIOMETRICS_TURN_ON')} busy={busy} attempt={attempt} onPassed={onPassed} />
    </Sheet>
  )
}

export default BiometricsSheet
