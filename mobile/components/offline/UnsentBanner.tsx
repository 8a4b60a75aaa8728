import Banner from '@/components/ui/Banner'
import { useLocale } from '@/hooks/useLocale'
import type { UnsentSimulation } from '@/services/offline/outboxStore'

interface UnsentBannerProps {
  unsent: UnsentSimulation
}

/** Says how much of a waiting simulation is safe on the device. */
const UnsentBanner = ({ unsent: { writes, inMemoryOnly, lacksPersonal } }: UnsentBannerProps) => {
  const { t } = useLocale()
  const holdsPersonal = writes.some(({ fields }) => fields.customerName || fields.sellerNotes)
  const sentences = [t('UNSENT_TEXT'), holdsPersonal && t('UNSENT_PERSONAL'), lacksPersonal && t('UNSENT_LACKS_PERSONAL')]

  return inMemoryOnly
    ? <Banner tone="danger" title={t('UNSENT_TITLE')} text={t('UNSENT_NOT_STORED')} />
    : <Banner tone="info" icon="schedule" title={t('UNSENT_TITLE')} text={sentences.filter(Boolean).join(' ')} />
}

export default UnsentBanner
