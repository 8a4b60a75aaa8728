import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { RADIUS, SPACE } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import FieldMessage from './FieldMessage'
import Text from './Text'
import Touchable from './Touchable'

/** Up to this many options take equal columns, and their text wraps. More are each as wide as their text. */
const MAX_EQUAL_COLUMNS = 3
const COLUMN_MIN_WIDTH = 80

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
  const { fontScale } = useWindowDimensions()
  const equalShare = options.length <= MAX_EQUAL_COLUMNS && { flexBasis: COLUMN_MIN_WIDTH * fontScale }

  return (
    <View>
      {!hideLabel && <Text variant="label" color={error ? 'error' : 'muted'} style={styles.label}>{label}</Text>}
      <View role="radiogroup" aria-label={label} style={[styles.options, dense && styles.dense]}>
        {options.map((option) => {
          const checked = option.value === value
          const look = checked
            ? { borderColor: colors.brandText, backgroundColor: colors.brandSoft }
            : { borderColor: error ? colors.error : colors.inputBorder, backgroundColor: colors.card }
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={checked}
              aria-label={option.accessibilityLabel ?? option.label}
              onPress={() => onChange(option.value)}
              style={[styles.option, equalShare, checked && styles.checked, look]}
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
  option: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: SPACE.sm, paddingVertical: 2, borderWidth: 1, borderRadius: RADIUS.control },
  checked: { borderWidth: 2, paddingHorizontal: SPACE.sm - 1, paddingVertical: 1 },
  text: { textAlign: 'center' },
})

export default Choice
