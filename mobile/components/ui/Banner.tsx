import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { Action } from './Button'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  warning: 'warning-amber',
  success: 'check-circle-outline',
  danger: 'error-outline',
}

interface BannerProps {
  tone: Tone
  text: string
  title?: string
  icon?: IconName
  action?: Action
  testID?: string
}

const Banner = ({ tone, text, title, icon = ICONS[tone], action, testID }: BannerProps) => {
  const { text: color, ground } = useTheme().tones[tone]

  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: ground }]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.body}>
        <View accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
          {title !== undefined && <Text variant="strong" style={{ color }}>{title}</Text>}
          <Text variant="label" style={{ color }}>{text}</Text>
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="tag" style={[styles.actionLabel, { color }]}>{action.label}</Text>
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: SPACE.md, borderRadius: RADIUS.card },
  body: { flex: 1, justifyContent: 'center' },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -SPACE.md },
  actionLabel: { textTransform: 'uppercase', textDecorationLine: 'underline' },
})

export default Banner
