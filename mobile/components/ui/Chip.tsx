import { memo, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { SPACE, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface ChipProps {
  label: ReactNode
  tone?: Tone
  icon?: IconName
  selected?: boolean
  onPress?: () => void
}

const Chip = ({ label, tone = 'neutral', icon, selected, onPress }: ChipProps) => {
  const { colors, tones } = useTheme()
  const { text, ground } = selected ? { text: colors.onPrimary, ground: colors.primary } : tones[tone]
  const chip = (
    <View style={[styles.chip, onPress && styles.pressable, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={16} color={text} />}
      <Text variant="tag" style={[styles.label, { color: text }]}>{label}</Text>
    </View>
  )
  // A button's on state has one name in a browser and another on a phone.
  const state = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected }

  return onPress ? <Touchable {...state} onPress={() => onPress()} style={styles.target}>{chip}</Touchable> : chip
}

const styles = StyleSheet.create({
  chip: { minHeight: 28, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: SPACE.xs, paddingHorizontal: 10, borderRadius: 18 },
  pressable: { minHeight: 36, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  target: { maxWidth: '100%', justifyContent: 'center' },
})

export default memo(Chip)
