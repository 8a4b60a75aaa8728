import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import Button, { type Action } from './Button'
import Icon, { type IconName } from './Icon'
import Text from './Text'

interface EmptyStateProps {
  icon: IconName
  title: string
  text?: string
  action?: Action
}

const EmptyState = ({ icon, title, text, action }: EmptyStateProps) => {
  const { colors } = useTheme()

  return (
    <View style={styles.state}>
      <View style={[styles.halo, { backgroundColor: colors.brandSoft }]}>
        <Icon name={icon} size={32} color={colors.brandText} />
      </View>
      <Text variant="title" role="heading" aria-level={2} style={styles.text}>{title}</Text>
      {text !== undefined && <Text color="muted" style={styles.text}>{text}</Text>}
      {action && <Button {...action} style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  halo: { padding: SPACE.lg, borderRadius: 32, marginBottom: SPACE.xs },
  text: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: SPACE.md, paddingHorizontal: SPACE.xl },
})

export default EmptyState
