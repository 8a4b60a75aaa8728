import { findPasswordProblem, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '@credit/rules'
import { ApiError } from '@credit/types'
import { useForm } from 'react-hook-form'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import useAttempt from '@/hooks/session/useAttempt'
import { useLocale } from '@/hooks/useLocale'
import { changePassword, mayHaveActed } from '@/services/session/account'
import { toast } from '@/services/toast'
import PasswordField from './PasswordField'

interface PasswordChangeFormProps {
  onChanged?: () => void
}

const PROBLEM_KEYS = {
  passwordTooShort: 'PASSWORD_TOO_SHORT',
  passwordTooLong: 'PASSWORD_TOO_LONG',
  passwordUnchanged: 'PASSWORD_UNCHANGED',
} as const

const LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_BYTES }

const PasswordChangeForm = ({ onChanged }: PasswordChangeFormProps) => {
  const { t } = useLocale()
  const { attempt, busy, problem } = useAttempt()
  const { control, handleSubmit, setError, setFocus } = useForm({
    mode: 'onTouched',
    defaultValues: { currentPassword: '', newPassword: '', repeated: '' },
  })

  const submit = handleSubmit(({ repeated, ...change }) => attempt(async () => {
    try {
      await changePassword(change)
    } catch (error) {
      if (error instanceof ApiError && error.fields?.currentPassword) {
        return setError('currentPassword', { message: 'PASSWORD_WRONG' }, { shouldFocus: true })
      }
      if (mayHaveActed(error)) {
        return t('PASSWORD_CHANGE_UNANSWERED')
      }
      throw error
    }
    toast(t('PASSWORD_CHANGED'))
    onChanged?.()
  }))

  return (
    <>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('PASSWORD_CURRENT')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('PASSWORD_NEW')}
        hint={t('PASSWORD_HINT', LIMITS)}
        rules={{
          validate: (password, { currentPassword }) => {
            const found = findPasswordProblem(password, currentPassword)
            return found ? t(PROBLEM_KEYS[found], LIMITS) : true
          },
        }}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeated')}
      />
      <PasswordField
        control={control}
        name="repeated"
        label={t('PASSWORD_REPEAT')}
        rules={{ validate: (repeated, { newPassword }) => repeated === newPassword || 'PASSWORD_MISMATCH' }}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      {problem && <Banner tone="danger" text={problem} />}
      <Button label={t('PASSWORD_CHANGE')} loading={busy} onPress={submit} />
    </>
  )
}

export default PasswordChangeForm
