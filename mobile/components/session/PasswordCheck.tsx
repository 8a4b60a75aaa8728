import { ApiError } from '@credit/types'
import { useForm } from 'react-hook-form'
import Button from '@/components/ui/Button'
import { useLocale } from '@/hooks/useLocale'
import { signInAgain } from '@/services/session/account'
import PasswordField from './PasswordField'

interface PasswordCheckProps {
  submitLabel: string
  busy: boolean
  attempt: (action: () => Promise<unknown>) => Promise<void>
  onPassed: () => void
}

/** The server judges the password, since the phone keeps nothing to compare it with. */
const PasswordCheck = ({ submitLabel, busy, attempt, onPassed }: PasswordCheckProps) => {
  const { t } = useLocale()
  const { control, handleSubmit, setError } = useForm({ defaultValues: { password: '' } })

  const submit = handleSubmit((proof) => attempt(() => signInAgain(proof).then(onPassed, (error: unknown) => {
    if (!(error instanceof ApiError && error.code === 'wrongCredentials')) {
      throw error
    }
    setError('password', { message: 'PASSWORD_WRONG' }, { shouldFocus: true })
  })))

  return (
    <>
      <PasswordField control={control} name="password" label={t('PASSWORD')} returnKeyType="go" onSubmitEditing={() => void submit()} />
      <Button label={submitLabel} loading={busy} onPress={submit} />
    </>
  )
}

export default PasswordCheck
