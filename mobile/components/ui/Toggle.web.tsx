import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/hooks/useTheme'
import type { ToggleProps } from './Toggle'

/** Drawn here, since the web's switch is a second control inside the row. */
const Toggle = ({ value }: ToggleProps) => {
  const { colors } = useTheme()

  return (
    <View style={[styles.track, value && styles.on, { backgroundColor: value ? colors.brandText : colors.inputBorder }]}>
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { width: 42, padding: 3, borderRadius: 12 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 18, height: 18, borderRadius: 9 },
})

export default Toggle
