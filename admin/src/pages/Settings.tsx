import { useQuery } from '@tanstack/react-query'
import Page from '@/components/layout/Page'
import SettingsForm from '@/components/privacy/SettingsForm'
import Loaded from '@/components/ui/Loaded'
import { useLocale } from '@/context/LocaleProvider'
import { api } from '@/services/api'

const Settings = () => {
  const { t } = useLocale()
  // The form keeps the settings that it opened with, so it must not open with an old copy.
  const query = useQuery({ queryKey: ['settings'], queryFn: api.getSettings, gcTime: 0 })

  return (
    <Page title={t('SETTINGS')}>
      <Loaded query={query}>{(settings) => <SettingsForm settings={settings} />}</Loaded>
    </Page>
  )
}

export default Settings
