import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from '@/config/theme'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
const Touchable = ({ style, ...props }: TouchableProps) => (
  <Pressable role="button" {...props} style={({ pressed }) => [styles.target, pressed && styles.pressed, props.disabled && styles.disabled, style]} />
)

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
})

export default Touchable
