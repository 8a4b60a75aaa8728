import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react'
import CompanyList from '@/components/company/CompanyList'
import EmptyState from '@/components/ui/EmptyState'
import ErrorState from '@/components/ui/ErrorState'
import IconButton from '@/components/ui/IconButton'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import { DEFAULT_BRAND } from '@/config/theme'
import { CompanyContext } from '@/context/CompanyContext'
import { useCompanies } from '@/hooks/useCompanies'
import { useLocale } from '@/hooks/useLocale'
import { useBrand } from '@/services/brand'
import { readLastCompanyId, rememberCompanyId } from '@/services/companies'
import { signOut } from '@/services/session/account'

interface CompanyGateProps {
  children: ReactNode
}

/**
 * Shows its children once there is a company: the only one, the one chosen last time, or the one picked now.
 * If the seller loses that company, the children unmount, so that no screen carries its records into another.
 */
const CompanyGate = ({ children }: CompanyGateProps) => {
  const { t } = useLocale()
  const { data: companies, error, refetch } = useCompanies()
  const [chosenId, setChosenId] = useState<string | null>()
  const onlyId = companies?.length === 1 ? companies[0]?.id : undefined
  const company = companies?.find(({ id }) => id === chosenId)
  const companyId = company?.id
  const { primaryColor, secondaryColor } = company ?? DEFAULT_BRAND
  const choice = useMemo(() => company && { company, chooseCompany: setChosenId }, [company])

  useEffect(() => {
    readLastCompanyId().then(setChosenId, () => setChosenId(null))
  }, [])

  useEffect(() => {
    if (onlyId && chosenId !== undefined) {
      setChosenId(onlyId)
    }
  }, [onlyId, chosenId])

  useEffect(() => {
    if (companyId) {
      void rememberCompanyId(companyId)
    }
  }, [companyId])

  useLayoutEffect(() => {
    useBrand.setState({ primaryColor, secondaryColor })
    return () => useBrand.setState(DEFAULT_BRAND)
  }, [primaryColor, secondaryColor])

  if (choice) {
    return <CompanyContext value={choice}>{children}</CompanyContext>
  }
  if (chosenId === undefined || onlyId || (!companies && !error)) {
    return <Screen title={t('APP_NAME')}><LoadingState /></Screen>
  }
  return (
    <Screen
      title={t('COMPANY_PICKER_TITLE')}
      actions={<IconButton icon="logout" label={t('SIGN_OUT')} onPress={() => void signOut({ discardWork: false })} />}
    >
      {!companies && <ErrorState error={error} onRetry={refetch} />}
      {companies?.length === 0 && (
        <EmptyState icon="storefront" title={t('COMPANY_NONE_TITLE')} text={t('COMPANY_NONE_TEXT')} action={{ label: t('RETRY'), onPress: refetch }} />
      )}
      {companies && companies.length > 0 && <CompanyList companies={companies} onChoose={setChosenId} />}
    </Screen>
  )
}

export default CompanyGate
