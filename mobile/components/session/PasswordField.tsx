import { MAX_SECRET_LENGTH } from '@credit/types'
import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import TextField, { type TextFieldProps } from '@/components/ui/TextField'
import { useLocale } from '@/hooks/useLocale'

const PasswordField = <Values extends FieldValues>(props: TextFieldProps<Values>) => {
  const { t } = useLocale()
  const [shown, setShown] = useState(false)

  return (
    <TextField
      autoComplete="current-password"
      rules={{ required: 'PASSWORD_REQUIRED' }}
      {...props}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      maxLength={MAX_SECRET_LENGTH}
      action={{ icon: shown ? 'visibility-off' : 'visibility', label: t(shown ? 'PASSWORD_HIDE' : 'PASSWORD_SHOW'), onPress: () => setShown(!shown) }}
    />
  )
}

export default PasswordField
