import { useController, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form'
import { useLocale } from '@/hooks/useLocale'
import { isTextKey } from '@/lang/i18n'
import Input, { type InputProps } from './Input'

export type TextFieldProps<Values extends FieldValues, Output = Values>
  = Pick<UseControllerProps<Values, FieldPath<Values>, Output>, 'control' | 'name' | 'rules'> & Omit<InputProps, 'value' | 'ref'> & {
    /** Rewrites the text as the field is left. */
    tidy?: (text: string) => string
  }

/** An `Input` bound to a form. Its error's message may be a text key, or text that is already in the seller's language. */
const TextField = <Values extends FieldValues, Output = Values>({ control, name, rules, tidy, onChangeText, onBlur, ...props }: TextFieldProps<Values, Output>) => {
  const { t } = useLocale()
  const { field, fieldState } = useController({ control, name, rules })
  const message = fieldState.error?.message

  return (
    <Input
      error={message && isTextKey(message) ? t(message) : message}
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={(text: string) => {
        field.onChange(text)
        onChangeText?.(text)
      }}
      onBlur={(event) => {
        field.onBlur()
        if (tidy && tidy(field.value) !== field.value) {
          field.onChange(tidy(field.value))
        }
        onBlur?.(event)
      }}
    />
  )
}

export default TextField
