import type { Company } from '@credit/types'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { ThemeProvider } from 'react-native-paper'
import BrandGradient from '@/components/ui/BrandGradient'
import Icon from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { createTheme, RADIUS, SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import CompanyLogo from './CompanyLogo'

interface CompanyCardProps {
  company: Company
  current: boolean
  onPress: () => void
}

const CompanyCard = ({ company, current, onPress }: CompanyCardProps) => {
  const { t } = useLocale()
  const { dark } = useTheme()
  const theme = useMemo(() => createTheme(company, dark), [company, dark])

  return (
    <ThemeProvider theme={theme}>
      <Touchable aria-label={current ? `${company.name}, ${t('COMPANY_CURRENT')}` : company.name} onPress={onPress}>
        <BrandGradient style={styles.card}>
          <CompanyLogo company={company} />
          <View style={styles.row}>
            <View style={styles.texts}>
              <Text variant="heading" color="onGradient">{company.name}</Text>
              {current && <Text variant="label" color="onGradient">{t('COMPANY_CURRENT')}</Text>}
            </View>
            <Icon name={current ? 'check-circle' : 'arrow-forward'} color={theme.colors.onGradient} />
          </View>
        </BrandGradient>
      </Touchable>
    </ThemeProvider>
  )
}

interface CompanyListProps {
  companies: Company[]
  currentId?: string
  onChoose: (companyId: string) => void
}

/** Each company in its own colours. */
const CompanyList = ({ companies, currentId, onChoose }: CompanyListProps) => (
  <>
    <Text color="muted" style={styles.intro}>{useLocale().t('COMPANY_PICKER_INTRO')}</Text>
    {companies.map((company) => (
      <CompanyCard key={company.id} company={company} current={company.id === currentId} onPress={() => onChoose(company.id)} />
    ))}
  </>
)

const styles = StyleSheet.create({
  intro: { padding: SPACE.xs },
  card: { gap: SPACE.xl, padding: SPACE.lg, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
})

export default CompanyList
