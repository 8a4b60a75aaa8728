import EmptyState from '@/components/ui/EmptyState'
import { useLocale } from '@/hooks/useLocale'

const UnreadableFile = () => {
  const { t } = useLocale()
  return <EmptyState icon="broken-image" title={t('VIEWER_UNREADABLE')} text={t('VIEWER_UNREADABLE_TEXT')} />
}

export default UnreadableFile
