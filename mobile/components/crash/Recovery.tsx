import EmptyState from '@/components/ui/EmptyState'
import Screen from '@/components/ui/Screen'
import { useLocale } from '@/hooks/useLocale'

interface RecoveryProps {
  onContinue: () => void
}

/** Shows nothing of the error, since a customer may be the one looking. */
const Recovery = ({ onContinue }: RecoveryProps) => {
  const { t } = useLocale()

  return (
    <Screen title={t('APP_NAME')}>
      <EmptyState icon="error-outline" title={t('CRASH_TITLE')} text={t('CRASH_TEXT')} action={{ label: t('CONTINUE'), onPress: onContinue }} />
    </Screen>
  )
}

export default Recovery
