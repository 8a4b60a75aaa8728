import { memo } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { TYPE, type TextColor } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE
  color?: TextColor
  /** For amounts, so that their digits line up from one row to the next. */
  tabular?: boolean
}

const Text = ({ variant = 'body', color = 'text', tabular = variant === 'figure', style, ...props }: TextProps) => {
  const { inks } = useTheme()

  return <NativeText {...props} style={[styles[variant], tabular && styles.tabular, inks[color], style]} />
}

const styles = StyleSheet.create({
  ...TYPE,
  tabular: { fontVariant: ['tabular-nums'] },
})

// Most texts on a screen are labels, which stay the same while the figures beside them change.
export default memo(Text)
