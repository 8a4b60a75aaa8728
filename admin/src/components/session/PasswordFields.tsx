import { MIN_PASSWORD_LENGTH } from '@credit/rules'
import Field from '@/components/form/Field'
import { useLocale } from '@/context/LocaleProvider'
import type usePasswordEditor from '@/hooks/usePasswordEditor'

type PasswordFieldsProps = Pick<ReturnType<typeof usePasswordEditor>, 'control'>

const PasswordFields = ({ control }: PasswordFieldsProps) => {
  const { t } = useLocale()
  const hint = t('PASSWORD_PROBLEM.passwordTooShort', { least: MIN_PASSWORD_LENGTH })

  return (
    <>
      <Field control={control} name="currentPassword" label={t('PASSWORD_CURRENT')} type="password" autoComplete="current-password" autoFocus />
      <Field control={control} name="newPassword" label={t('PASSWORD_NEW')} type="password" autoComplete="new-password" hint={hint} />
      <Field control={control} name="repeated" label={t('PASSWORD_REPEAT')} type="password" autoComplete="new-password" />
    </>
  )
}

export default PasswordFields
