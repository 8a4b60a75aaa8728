import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { CONTROL_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

/** Two buttons share a row at the foot of a small phone, and beyond this a word would not fit in one. */
const MAX_FONT_SCALE = 1.5

export interface Action {
  label: string
  onPress: () => void
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'text' | 'danger'
  icon?: IconName
  /** Shows that the work is under way, and ignores presses meanwhile. */
  loading?: boolean
  disabled?: boolean
  /** For a button inside a card or a row. */
  compact?: boolean
  /** For when the label alone is ambiguous, as in a list. */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
  testID?: string
}

const Button = ({ label, onPress, variant = 'primary', icon, loading, disabled, compact, accessibilityLabel, style, testID }: ButtonProps) => {
  const { colors, dark } = useTheme()
  const { ink, ground, border } = {
    // A dark brand colour needs an edge on a dark page.
    primary: { ink: colors.onBrand, ground: colors.brand, border: dark ? colors.brandText : colors.brand },
    secondary: { ink: colors.brandText, ground: colors.card, border: colors.brandText },
    text: { ink: colors.brandText, ground: 'transparent', border: 'transparent' },
    danger: { ink: colors.error, ground: colors.card, border: colors.error },
  }[variant]

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, compact && styles.compact, loading && styles.loading, { backgroundColor: ground, borderColor: border }, style]}
    >
      {loading ? <ActivityIndicator color={ink} aria-hidden /> : icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
      <Text variant={compact ? 'tag' : 'strong'} maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.label, { color: ink }]}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET },
  loading: { opacity: 1 },
  label: { flexShrink: 1, textAlign: 'center', textTransform: 'uppercase', letterSpacing: 0.3 },
})

export default Button
