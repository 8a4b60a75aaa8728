import { parseMoney } from '@credit/rules'
import type { FieldValues } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useLocale } from '@/hooks/useLocale'
import TextField, { type TextFieldProps } from './TextField'

/** Holds the typed text. On leaving, it writes the amount out in full, so that the seller sees how it was read. */
const MoneyField = <Values extends FieldValues, Output = Values>(props: TextFieldProps<Values, Output>) => {
  const { amount } = useLocale()
  const tidy = (text: string) => {
    const euros = parseMoney(text)
    return euros.ok ? amount(euros.value) : text
  }

  return <TextField inputMode="decimal" suffix="€" autoComplete="off" selectTextOnFocus contentStyle={styles.amount} tidy={tidy} {...props} />
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
})

export default MoneyField
