import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import FieldMessage from './FieldMessage'
import Text from './Text'
import Touchable from './Touchable'

interface ChoiceProps<Value> {
  label: string
  /** Keeps the label for screen readers only, where the options explain themselves. */
  hideLabel?: boolean
  /** Packs short options, such as numbers, closer together. */
  dense?: boolean
  options: readonly { value: Value, label: string, accessibilityLabel?: string }[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  error?: string
}

/** One of a few options, all in view. They share a row, and wrap when the text needs it. */
const Choice = <Value extends string | number>({ label, hideLabel, dense, options, value, onChange, error }: ChoiceProps<Value>) => {
  const { colors } = useTheme()

  return (
    <View>
      {!hideLabel && <Text variant="label" color={error ? 'error' : 'muted'} style={styles.label}>{label}</Text>}
      <View role="radiogroup" aria-label={label} style={[styles.options, dense && styles.dense]}>
        {options.map((option) => {
          const checked = option.value === value
          const border = error ? colors.error : colors.inputBorder
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={checked}
              aria-label={option.accessibilityLabel ?? option.label}
              onPress={() => onChange(option.value)}
              style={[styles.option, checked && styles.checked, checked ? { borderColor: colors.brandText, backgroundColor: colors.brandSoft } : { borderColor: border, backgroundColor: colors.card }]}
            >
              <Text variant="tag" color={checked ? 'brandText' : 'text'} style={styles.text}>{option.label}</Text>
            </Touchable>
          )
        })}
      </View>
      <FieldMessage error={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  label: { paddingBottom: SPACE.xs + 2 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  dense: { gap: SPACE.xs },
  option: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: SPACE.sm, borderWidth: 1, borderRadius: RADIUS.control },
  checked: { borderWidth: 2, paddingHorizontal: SPACE.sm - 1 },
  text: { textAlign: 'center' },
})

export default Choice
