import Page from '@/components/layout/Page'
import { useLocale } from '@/context/LocaleProvider'

const NoMatch = () => {
  const { t } = useLocale()
  return <Page title={t('NO_MATCH')} intro={t('NO_MATCH_INTRO')} />
}

export default NoMatch
