import { memo, type Ref } from 'react'
import { StyleSheet, View, type StyleProp, type TextInput as NativeInput, type ViewStyle } from 'react-native'
import { TextInput } from 'react-native-paper'
import { CONTROL_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import FieldMessage from './FieldMessage'
import IconButton, { type IconButtonProps } from './IconButton'
import NativeField, { type NativeFieldProps } from './NativeField'
import Text from './Text'

const SUFFIX_WIDTH = 30

export interface InputFrameProps {
  label: string
  /** It has the focus or a text, so its label floats. */
  inUse: boolean
  onFocusChange: (isFocused: boolean) => void
  placeholder?: string
  multiline?: boolean
  error?: string
  hint?: string
  /** A unit at the end of the field. */
  suffix?: string
  /** A button at the end of the field. */
  action?: IconButtonProps
  style?: StyleProp<ViewStyle>
  ref?: Ref<NativeInput>
}

const renderField = (props: NativeFieldProps) => <NativeField {...props} />

/** All of an `Input` but its text: the outline, the floating label, the end and the message. */
const InputFrame = ({ label, inUse, onFocusChange, error, hint, suffix, action, style, ...props }: InputFrameProps) => {
  const { colors, dark } = useTheme()
  // An unused field needs its whole width for the label.
  const hasEnd = Boolean(action ?? (suffix && inUse))

  return (
    <View style={style}>
      <View>
        <TextInput
          mode="outlined"
          label={label}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          error={Boolean(error)}
          keyboardAppearance={dark ? 'dark' : 'light'}
          // Paper asks only whether there is a text, to float the label.
          value={inUse ? ' ' : ''}
          render={renderField}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          {...props}
          outlineStyle={styles.outline}
          contentStyle={hasEnd && (action ? styles.beforeAction : styles.beforeSuffix)}
          style={[props.multiline && styles.multiline, { backgroundColor: colors.card }]}
        />
        {hasEnd && (
          <View style={[styles.end, !action && styles.untouchable]}>
            {action ? <IconButton {...action} /> : <Text color="muted" aria-hidden>{suffix}</Text>}
          </View>
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  )
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  multiline: { minHeight: CONTROL_HEIGHT * 1.6 },
  beforeAction: { paddingRight: TOUCH_TARGET + SPACE.xs },
  beforeSuffix: { paddingRight: SUFFIX_WIDTH },
  end: { position: 'absolute', right: SPACE.xs, bottom: 0, height: CONTROL_HEIGHT, minWidth: SUFFIX_WIDTH, alignItems: 'center', justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
})

export default memo(InputFrame)
