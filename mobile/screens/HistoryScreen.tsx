import { useInfiniteQuery } from '@tanstack/react-query'
import { FlatList } from 'react-native'
import RecordRow from '@/components/history/RecordRow'
import EmptyState from '@/components/ui/EmptyState'
import ErrorState from '@/components/ui/ErrorState'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import { COLUMN } from '@/config/theme'
import { useCompany } from '@/hooks/useCompany'
import { useLocale } from '@/hooks/useLocale'
import { useRowsWithUnsent } from '@/hooks/useUnsentSimulations'
import { api } from '@/services/api'
import { queryKeys } from '@/services/queryKeys'
import type { ScreenProps } from '@/utils/routes'

const HistoryScreen = ({ navigation }: ScreenProps<'History'>) => {
  const { t } = useLocale()
  const companyId = useCompany().id
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching } = useInfiniteQuery({
    queryKey: queryKeys.history({ companyId }),
    queryFn: ({ pageParam }) => api.searchHistory({ companyId, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  })
  const rows = useRowsWithUnsent(data?.pages.flatMap((page) => page.items))
  const pending = error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />

  return (
    <Screen title={t('HOME_HISTORY')} scroll={false}>
      <FlatList
        data={rows}
        renderItem={({ item }) => <RecordRow row={item} />}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        contentContainerStyle={COLUMN}
        ListEmptyComponent={data
          ? <EmptyState icon="history" title={t('HISTORY_EMPTY')} action={{ label: t('NEW_SIMULATION'), onPress: () => navigation.navigate('SimulationForm') }} />
          : pending}
      />
    </Screen>
  )
}

export default HistoryScreen
