import { parseMoney } from '@credit/rules'
import { useController, type FieldValues } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useLocale } from '@/hooks/useLocale'
import TextField, { type TextFieldProps } from './TextField'

/** Holds the typed text. On leaving, it writes the amount out in full, so that the seller sees how it was read. */
const MoneyField = <Values extends FieldValues, Output = Values>({ onBlur, ...props }: TextFieldProps<Values, Output>) => {
  const { amount } = useLocale()
  const { field } = useController({ control: props.control, name: props.name, rules: props.rules })

  return (
    <TextField
      inputMode="decimal"
      suffix="€"
      autoComplete="off"
      selectTextOnFocus
      contentStyle={styles.amount}
      {...props}
      onBlur={(event) => {
        const euros = parseMoney(field.value)
        if (euros.ok && amount(euros.value) !== field.value) {
          field.onChange(amount(euros.value))
        }
        onBlur?.(event)
      }}
    />
  )
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
})

export default MoneyField
