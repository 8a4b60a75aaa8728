import type { HistoryFilters } from '@credit/rules'
import { ApiError, type HistoryRow } from '@credit/types'
import { FlashList } from '@shopify/flash-list'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import FilterPanel from '@/components/history/FilterPanel'
import RecordRow from '@/components/history/RecordRow'
import SearchField from '@/components/history/SearchField'
import WhileLaidOut from '@/components/history/WhileLaidOut'
import Banner from '@/components/ui/Banner'
import EmptyState from '@/components/ui/EmptyState'
import ErrorState from '@/components/ui/ErrorState'
import IconButton from '@/components/ui/IconButton'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import { COLUMN, SPACE } from '@/config/theme'
import { useHistory } from '@/hooks/useHistory'
import { useLocale } from '@/hooks/useLocale'
import { useOnline } from '@/hooks/useOnline'
import { useRefresh } from '@/hooks/useRefresh'
import { hasFilters } from '@/services/history'
import type { ScreenProps } from '@/utils/routes'

const renderRow = ({ item }: { item: HistoryRow }) => <View style={styles.row}><RecordRow row={item} /></View>

const keyOf = ({ type, id }: HistoryRow) => `${type}:${id}`

/** The list reuses a row that has scrolled away for the next of its type, which then changes only its texts. */
const typeOf = ({ type }: HistoryRow) => type

/** A new record is shown at the top, and not hidden above the row that was first. */
const FROM_THE_TOP = { disabled: true }

const HistoryScreen = ({ navigation, route }: ScreenProps<'History'>) => {
  const { t, errorText } = useLocale()
  const online = useOnline()
  const [filters, setFilters] = useState<HistoryFilters>({ status: route.params?.status })
  // The fields hold their own text, so clearing mounts them afresh.
  const [timesCleared, setTimesCleared] = useState(0)
  const { rows, loadMore, query: { error, isPending, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch } } = useHistory(filters)
  const refresh = useRefresh(refetch)
  const change = useCallback((changed: HistoryFilters) => setFilters((current) => ({ ...current, ...changed })), [])
  const search = useCallback((text: string | undefined) => change({ text }), [change])
  const isFiltered = hasFilters(filters)
  const offline = !online || (error instanceof ApiError && error.status === 0)

  const clear = () => {
    setFilters({})
    setTimesCleared(timesCleared + 1)
  }

  const nothingToList = () => {
    if (isPending) {
      return <LoadingState />
    }
    if (error && !(offline && isFiltered)) {
      return <ErrorState error={error} onRetry={refetch} />
    }
    return isFiltered
      ? <EmptyState icon="search-off" title={t('HISTORY_NO_MATCH_TITLE')} text={t('HISTORY_NO_MATCH_TEXT')} action={{ label: t('HISTORY_CLEAR'), onPress: clear }} />
      : <EmptyState icon="history" title={t('HISTORY_EMPTY_TITLE')} text={t('HISTORY_EMPTY_TEXT')} action={{ label: t('NEW_SIMULATION'), onPress: () => navigation.navigate('SimulationForm') }} />
  }

  const failure = (retry: () => unknown) => <Banner tone="danger" text={errorText(error)} action={{ label: t('RETRY'), onPress: retry }} />

  return (
    <Screen testID="history" title={t('HOME_HISTORY')} scroll={false} actions={<IconButton icon="refresh" label={t('HISTORY_REFRESH')} onPress={refresh.onRefresh} />}>
      <WhileLaidOut>
        <FlashList
          {...refresh}
          testID="history-list"
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          maintainVisibleContentPosition={FROM_THE_TOP}
          onEndReached={loadMore}
          onEndReachedThreshold={1.5}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={styles.list}
          ListHeaderComponent={(isFiltered || rows.length > 0 || timesCleared > 0) ? (
            <View key={timesCleared} style={styles.header}>
              {offline && <Banner tone="warning" icon="cloud-off" title={t('OFFLINE_TITLE')} text={t('HISTORY_OFFLINE')} />}
              {error && !offline && !isFetchNextPageError && rows.length > 0 && failure(refetch)}
              <SearchField onSearch={search} />
              <FilterPanel filters={filters} onChange={change} onClear={clear} />
            </View>
          ) : null}
          ListEmptyComponent={nothingToList()}
          ListFooterComponent={isFetchingNextPage ? <LoadingState /> : isFetchNextPageError ? failure(fetchNextPage) : null}
        />
      </WhileLaidOut>
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { ...COLUMN, flexGrow: 1, gap: 0 },
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  row: { paddingBottom: SPACE.md },
})

export default HistoryScreen
