import Chip from '@/components/ui/Chip'
import { useLocale } from '@/hooks/useLocale'
import { useUnsent } from '@/hooks/useUnsentSimulations'

interface UnsentChipProps {
  simulationId: string
}

/** Marks a row whose simulation the server does not have yet, and is otherwise nothing. */
const UnsentChip = ({ simulationId }: UnsentChipProps) => {
  const { t } = useLocale()
  const unsent = useUnsent(simulationId)

  return unsent && (unsent.refusal
    ? <Chip tone="danger" icon="error-outline" label={t('UNSENT_REFUSED_TITLE')} />
    : <Chip tone="warning" icon="schedule" label={t('UNSENT_TITLE')} />)
}

export default UnsentChip
