import PasswordChangeForm from '@/components/session/PasswordChangeForm'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/utils/routes'

const PasswordChangeScreen = ({ navigation }: ScreenProps<'PasswordChange'>) => {
  const { t } = useLocale()

  return (
    <Screen title={t('PASSWORD_CHANGE')}>
      <Text color="muted">{t('PASSWORD_CHANGE_EFFECT')}</Text>
      <PasswordChangeForm onChanged={() => navigation.goBack()} />
    </Screen>
  )
}

export default PasswordChangeScreen
