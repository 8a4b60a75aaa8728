import { StyleSheet, View } from 'react-native'
import CompanyLogo from '@/components/company/CompanyLogo'
import RecentRecords from '@/components/history/RecentRecords'
import RatesBanner from '@/components/offline/RatesBanner'
import BrandGradient from '@/components/ui/BrandGradient'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { COLUMN, SPACE } from '@/config/theme'
import useUser from '@/hooks/session/useUser'
import { useCompany } from '@/hooks/useCompany'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/utils/routes'

const HomeScreen = ({ navigation }: ScreenProps<'Home'>) => {
  const { t } = useLocale()
  const user = useUser()
  const company = useCompany()

  return (
    <Screen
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
            <CompanyLogo company={company} />
            <Text variant="heading" color="onGradient">{t('HOME_GREETING', { name: user.name.split(' ')[0] ?? '' })}</Text>
          </View>
        </BrandGradient>
      )}
      footer={<Button label={t('NEW_SIMULATION')} icon="add" onPress={() => navigation.navigate('SimulationForm')} />}
    >
      <RatesBanner />
      <RecentRecords />
    </Screen>
  )
}

const styles = StyleSheet.create({
  hero: { ...COLUMN, gap: SPACE.lg, padding: SPACE.lg, paddingBottom: SPACE.xl },
})

export default HomeScreen
