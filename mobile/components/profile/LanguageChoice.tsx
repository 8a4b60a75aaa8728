import Choice from '@/components/ui/Choice'
import { useLocale } from '@/hooks/useLocale'
import { setLanguage } from '@/services/language'

// Each in its own words, so that anyone finds theirs.
const LANGUAGES = [{ value: 'pt' as const, label: 'Português' }, { value: 'en' as const, label: 'English' }]

const LanguageChoice = () => {
  const { t, language } = useLocale()

  return <Choice label={t('PROFILE_LANGUAGE')} options={LANGUAGES} value={language} onChange={setLanguage} />
}

export default LanguageChoice
