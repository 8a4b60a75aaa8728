import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { COLUMN_WIDTH, CONTROL_HEIGHT, RADIUS, SPACE } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import Icon from './Icon'
import Text from './Text'

/** Where `toast` shows its text: just above the main action. */
const Toasts = () => {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()

  return (
    <Toast
      position="bottom"
      bottomOffset={bottom + CONTROL_HEIGHT + 3 * SPACE.md}
      swipeable={false}
      config={{
        success: ({ text1, isVisible }) => isVisible && (
          <View role="status" aria-live="polite" style={[styles.toast, { backgroundColor: colors.text }]}>
            <Icon name="check-circle" size={20} color={colors.card} />
            <Text style={[styles.text, { color: colors.card }]}>{text1}</Text>
          </View>
        ),
      }}
    />
  )
}

const styles = StyleSheet.create({
  toast: { maxWidth: COLUMN_WIDTH, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginHorizontal: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.control, pointerEvents: 'none' },
  text: { flexShrink: 1 },
})

export default Toasts
