import Banner from '@/components/ui/Banner'
import { useLocale } from '@/hooks/useLocale'
import { useMinute } from '@/hooks/useMinute'
import { useOnline } from '@/hooks/useOnline'
import { useRateBook } from '@/hooks/useRateBook'
import { useServerSilent } from '@/services/queryClient'

const STALE_AFTER_MS = 24 * 60 * 60 * 1000

/** Warns while the app is offline or its rate tables are over a day old, and is otherwise nothing. */
const RatesBanner = () => {
  const { t, instant } = useLocale()
  const { data: book, dataUpdatedAt, refetch } = useRateBook()
  const online = useOnline()
  const offline = useServerSilent() || !online
  useMinute()
  // A clock that was put back leaves the age unknown, which counts as stale too.
  const stale = book !== undefined && Math.abs(Date.now() - dataUpdatedAt) > STALE_AFTER_MS

  return (offline || stale) && (
    <Banner
      testID="rates-banner"
      tone="warning"
      icon={offline ? 'cloud-off' : 'update'}
      title={t(offline ? 'OFFLINE_TITLE' : 'OFFLINE_STALE_TITLE')}
      text={book ? t('OFFLINE_RATES_FROM', { time: instant(book.cachedAt) }) : t('OFFLINE_NO_RATES')}
      action={online ? { label: t('OFFLINE_UPDATE'), onPress: refetch } : undefined}
    />
  )
}

export default RatesBanner
