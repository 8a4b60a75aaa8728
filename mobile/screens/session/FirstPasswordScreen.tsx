import Intro from '@/components/session/Intro'
import OtherAccountButton from '@/components/session/OtherAccountButton'
import PasswordChangeForm from '@/components/session/PasswordChangeForm'
import Screen from '@/components/ui/Screen'
import { useLocale } from '@/hooks/useLocale'

/** For a password that the back office set, and so knows. */
const FirstPasswordScreen = () => {
  const { t } = useLocale()

  return (
    <Screen title={t('APP_NAME')}>
      <Intro icon="key" title={t('PASSWORD_FIRST_TITLE')} text={t('PASSWORD_FIRST_INTRO')} />
      <PasswordChangeForm />
      <OtherAccountButton />
    </Screen>
  )
}

export default FirstPasswordScreen
