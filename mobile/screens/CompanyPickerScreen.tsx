import CompanyList from '@/components/company/CompanyList'
import Screen from '@/components/ui/Screen'
import { useCompanies } from '@/hooks/useCompanies'
import { useCompanyChoice } from '@/hooks/useCompany'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/utils/routes'

/** For switching. The first choice is made in the `CompanyGate`, before there is a navigator. */
const CompanyPickerScreen = ({ navigation }: ScreenProps<'CompanyPicker'>) => {
  const { t } = useLocale()
  const { company, chooseCompany } = useCompanyChoice()
  const { data: companies = [company] } = useCompanies()

  const choose = (companyId: string) => {
    navigation.popToTop()
    chooseCompany(companyId)
  }

  return (
    <Screen title={t('COMPANY_PICKER_TITLE')}>
      <CompanyList companies={companies} currentId={company.id} onChoose={choose} />
    </Screen>
  )
}

export default CompanyPickerScreen
