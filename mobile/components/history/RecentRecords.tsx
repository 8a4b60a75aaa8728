import { HOME_RECENT_COUNT } from '@credit/types'
import { useQuery } from '@tanstack/react-query'
import EmptyState from '@/components/ui/EmptyState'
import ErrorState from '@/components/ui/ErrorState'
import LoadingState from '@/components/ui/LoadingState'
import Text from '@/components/ui/Text'
import { useCompany } from '@/hooks/useCompany'
import { useLocale } from '@/hooks/useLocale'
import { useRowsWithUnsent } from '@/hooks/useUnsentSimulations'
import { api } from '@/services/api'
import { queryKeys } from '@/services/queryKeys'
import RecordRow from './RecordRow'

const RecentRecords = () => {
  const { t } = useLocale()
  const companyId = useCompany().id
  const { data, error, refetch } = useQuery({ queryKey: queryKeys.home(companyId), queryFn: () => api.getHomeSummary(companyId) })
  const rows = useRowsWithUnsent(data?.recent).slice(0, HOME_RECENT_COUNT)

  if (rows.length > 0) {
    return (
      <>
        <Text variant="title" role="heading" aria-level={2}>{t('HOME_RECENT')}</Text>
        {rows.map((row) => <RecordRow key={row.id} row={row} />)}
      </>
    )
  }
  if (data) {
    return <EmptyState icon="directions-car" title={t('HISTORY_EMPTY')} text={t('HOME_EMPTY_TEXT')} />
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />
}

export default RecentRecords
