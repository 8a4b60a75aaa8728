import { HOME_RECENT_COUNT } from '@credit/types'
import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import CompanyLogo from '@/components/company/CompanyLogo'
import RecordRow from '@/components/history/RecordRow'
import StatusCounts from '@/components/history/StatusCounts'
import RatesBanner from '@/components/offline/RatesBanner'
import UnsentProposals from '@/components/proposal/UnsentProposals'
import BrandGradient from '@/components/ui/BrandGradient'
import Button from '@/components/ui/Button'
import EmptyState from '@/components/ui/EmptyState'
import ErrorState from '@/components/ui/ErrorState'
import IconButton from '@/components/ui/IconButton'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { COLUMN, SPACE } from '@/config/theme'
import useUser from '@/hooks/session/useUser'
import { useCompany } from '@/hooks/useCompany'
import { useLocale } from '@/hooks/useLocale'
import { useRateBook } from '@/hooks/useRateBook'
import { useRefresh } from '@/hooks/useRefresh'
import { useRowsWithUnsent } from '@/hooks/useUnsentSimulations'
import { homeQuery, keepHistoryAtHand } from '@/services/history'
import type { ScreenProps } from '@/utils/routes'

const HomeScreen = ({ navigation }: ScreenProps<'Home'>) => {
  const { t } = useLocale()
  const user = useUser()
  const company = useCompany()
  const { refetch: refetchRates } = useRateBook()
  const { data, error, refetch } = useQuery(homeQuery(company.id))
  const rows = useRowsWithUnsent(data?.recent).slice(0, HOME_RECENT_COUNT)
  const refresh = useRefresh(() => Promise.all([refetch(), refetchRates()]))
  useFocusEffect(useCallback(() => {
    // The desk moves proposals with no word to the phone.
    void refetch({ cancelRefetch: false })
    keepHistoryAtHand(company.id)
  }, [company.id, refetch]))

  return (
    <Screen
      {...refresh}
      testID="home"
      title={company.name}
      actions={(
        <>
          <IconButton icon="history" label={t('HOME_HISTORY')} onPress={() => navigation.navigate('History')} />
          <IconButton icon="account-circle" label={t('HOME_PROFILE')} onPress={() => navigation.navigate('Profile')} />
        </>
      )}
      hero={(
        <BrandGradient vertical>
          <View style={styles.hero}>
            <Text variant="heading" color="onGradient" style={styles.greeting}>{t('HOME_GREETING', { name: user.name.split(' ')[0] ?? '' })}</Text>
            <CompanyLogo company={company} height={52} />
          </View>
        </BrandGradient>
      )}
      footer={<Button label={t('NEW_SIMULATION')} icon="add" onPress={() => navigation.navigate('SimulationForm')} />}
    >
      <RatesBanner />
      <UnsentProposals />
      {data && rows.length > 0 && (
        <>
          <Text variant="title" role="heading" aria-level={2} style={styles.heading}>{t('HOME_PROPOSALS')}</Text>
          <StatusCounts counts={data.counts} />
        </>
      )}
      {rows.length > 0 && (
        <>
          <View style={styles.recent}>
            <Text variant="title" role="heading" aria-level={2}>{t('HOME_RECENT')}</Text>
            <Button label={t('HOME_SEE_ALL')} variant="text" compact onPress={() => navigation.navigate('History')} />
          </View>
          {rows.map((row) => <RecordRow key={row.id} row={row} />)}
        </>
      )}
      {rows.length === 0 && data && <EmptyState icon="directions-car" title={t('HOME_EMPTY_TITLE')} text={t('HOME_EMPTY_TEXT')} />}
      {rows.length === 0 && !data && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
    </Screen>
  )
}

const styles = StyleSheet.create({
  hero: { ...COLUMN, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACE.lg, paddingBottom: SPACE.xl },
  greeting: { flexGrow: 1, flexBasis: 130 },
  heading: { marginTop: SPACE.xs },
  recent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginBottom: -SPACE.sm, marginRight: -SPACE.sm },
})

export default HomeScreen
