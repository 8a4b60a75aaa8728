import { emailSchema } from '@credit/types'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import Intro from '@/components/session/Intro'
import PasswordField from '@/components/session/PasswordField'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import TextField from '@/components/ui/TextField'
import useAttempt from '@/hooks/session/useAttempt'
import { useLocale } from '@/hooks/useLocale'
import type { TextKey } from '@/lang/i18n'
import { setLanguage } from '@/services/language'
import { signIn } from '@/services/session/account'
import { type SignInNotice, useSessionStore } from '@/services/session/sessionStore'

const NOTICE_KEYS: Record<SignInNotice, TextKey> = {
  sessionEnded: 'SIGN_IN_SESSION_ENDED',
  accountDeactivated: 'ERROR_ACCOUNT_DEACTIVATED',
  storageUnreadable: 'SIGN_IN_STORAGE_UNREADABLE',
}

const SignInScreen = () => {
  const { t, language } = useLocale()
  const { attempt, busy, problem } = useAttempt()
  const notice = useSessionStore((state) => state.notice)
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { email: '', password: '' } })

  const submit = handleSubmit(({ email, password }) => attempt(() => signIn(emailSchema.parse(email), password)))

  return (
    <Screen title={t('APP_NAME')}>
      <Intro icon="directions-car" title={t('SIGN_IN_WELCOME')} text={t('SIGN_IN_INTRO')} />
      {notice && !problem && <Banner tone="warning" text={t(NOTICE_KEYS[notice])} />}
      <TextField
        control={control}
        name="email"
        label={t('SIGN_IN_EMAIL')}
        rules={{ validate: (email) => emailSchema.safeParse(email).success || 'SIGN_IN_EMAIL_INVALID' }}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" label={t('PASSWORD')} returnKeyType="go" onSubmitEditing={() => void submit()} />
      {problem && <Banner tone="danger" text={problem} />}
      <Button label={t('SIGN_IN')} loading={busy} onPress={submit} />
      <Text variant="label" color="muted" style={styles.help}>{t('SIGN_IN_HELP')}</Text>
      <Button
        variant="text"
        compact
        icon="language"
        label={t('SIGN_IN_OTHER_LANGUAGE')}
        onPress={() => setLanguage(language === 'pt' ? 'en' : 'pt')}
        style={styles.language}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  help: { textAlign: 'center' },
  language: { marginTop: 'auto', alignSelf: 'center' },
})

export default SignInScreen
