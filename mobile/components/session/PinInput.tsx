import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import Text from '@/components/ui/Text'
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { PIN_LENGTH } from '@/services/session/pin'

interface PinInputProps {
  label: string
  autoFocus?: boolean
  /** Called at the last digit. The boxes empty once it has settled. */
  onComplete: (pin: string) => unknown
}

const BOXES = Array.from({ length: PIN_LENGTH }, (_, index) => index)
const DOT_SIZE = 12

/** One box a digit, under a see-through field that brings the system's keypad and screen reader support. */
const PinInput = ({ label, autoFocus = true, onComplete }: PinInputProps) => {
  const { colors, dark } = useTheme()
  const [digits, setDigits] = useState('')
  const [focused, setFocused] = useState(false)

  const type = async (text: string) => {
    if (digits.length === PIN_LENGTH) {
      return
    }
    const typed = text.replace(/\D/g, '').slice(0, PIN_LENGTH)
    setDigits(typed)
    if (typed.length === PIN_LENGTH) {
      await onComplete(typed)
      setDigits('')
    }
  }

  return (
    <View style={styles.field}>
      <Text variant="strong" aria-live="polite" style={styles.label}>{label}</Text>
      <View style={styles.boxes}>
        {BOXES.map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.card, borderColor: colors.inputBorder },
              focused && index === digits.length && [styles.current, { borderColor: colors.brandText }],
            ]}
          >
            {index < digits.length && <View style={[styles.dot, { backgroundColor: colors.text }]} />}
          </View>
        ))}
        <TextInput
          aria-label={label}
          value={digits}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          keyboardAppearance={dark ? 'dark' : 'light'}
          autoComplete="off"
          secureTextEntry
          caretHidden
          contextMenuHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACE.md, paddingVertical: SPACE.xs },
  label: { textAlign: 'center' },
  boxes: { flexDirection: 'row', gap: SPACE.sm, width: '100%', maxWidth: 340, alignSelf: 'center' },
  box: { flex: 1, height: CONTROL_HEIGHT, borderWidth: 1, borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
  current: { borderWidth: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  // iOS sends no touches to a view that is any more transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
})

export default PinInput
