import { StyleSheet, View } from 'react-native'
import CompanyLogo from '@/components/company/CompanyLogo'
import SecuritySettings from '@/components/profile/SecuritySettings'
import LanguageChoice from '@/components/profile/LanguageChoice'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { APP_VERSION } from '@/config/env'
import { SPACE } from '@/config/theme'
import useUser from '@/hooks/session/useUser'
import { useCompanies } from '@/hooks/useCompanies'
import { useCompany } from '@/hooks/useCompany'
import { useConfirm } from '@/hooks/useConfirm'
import { useLocale } from '@/hooks/useLocale'
import { useRateBook } from '@/hooks/useRateBook'
import { signOut } from '@/services/session/account'
import { countUnsentWork } from '@/services/session/sessionEnd'
import type { ScreenProps } from '@/utils/routes'

const ProfileScreen = ({ navigation }: ScreenProps<'Profile'>) => {
  const { t, instant } = useLocale()
  const confirm = useConfirm()
  const user = useUser()
  const company = useCompany()
  const { data: companies = [] } = useCompanies()
  const { dataUpdatedAt } = useRateBook()

  const leave = async () => {
    const count = countUnsentWork()
    const confirmed = await confirm({
      title: t('SIGN_OUT_QUESTION'),
      message: count > 0 ? t('SIGN_OUT_UNSENT', { count }) : t('SIGN_OUT_MESSAGE'),
      confirmLabel: t('SIGN_OUT'),
      destructive: count > 0,
    })
    if (confirmed) {
      await signOut({ discardWork: true })
    }
  }

  return (
    <Screen title={t('PROFILE_TITLE')}>
      <Card>
        <ListRow icon="account-circle" title={user.name} detail={user.email} />
      </Card>
      <Card title={t('PROFILE_COMPANY')}>
        <View style={styles.company}>
          <CompanyLogo company={company} height={48} />
          <Text variant="strong" style={styles.companyName}>{company.name}</Text>
        </View>
        <ListRow icon="update" title={t('PROFILE_RATES_UPDATED')} detail={dataUpdatedAt ? instant(new Date(dataUpdatedAt)) : t('PROFILE_RATES_NEVER')} />
        {companies.length > 1 && <ListRow icon="swap-horiz" title={t('PROFILE_SWITCH_COMPANY')} onPress={() => navigation.navigate('CompanyPicker')} />}
      </Card>
      <SecuritySettings />
      <Card>
        <LanguageChoice />
      </Card>
      <Button variant="danger" icon="logout" label={t('SIGN_OUT')} onPress={leave} />
      {APP_VERSION && <Text variant="caption" color="muted" style={styles.version}>{t('PROFILE_VERSION', { version: APP_VERSION })}</Text>}
    </Screen>
  )
}

const styles = StyleSheet.create({
  company: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  companyName: { flex: 1 },
  version: { textAlign: 'center' },
})

export default ProfileScreen
