import { StyleSheet, View, type ViewProps } from 'react-native'
import { RADIUS, SPACE } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import Text from './Text'
import Touchable from './Touchable'

interface CardProps extends ViewProps {
  title?: string
  selected?: boolean
  /** Makes the whole card one button, so it should then hold no other control. */
  onPress?: () => void
}

const Card = ({ title, selected, onPress, style, children, ...props }: CardProps) => {
  const { colors } = useTheme()
  const look = [styles.card, selected && styles.selected, { backgroundColor: colors.card, borderColor: selected ? colors.brandText : colors.border }, style]
  const content = (
    <>
      {title !== undefined && <Text variant="title" role="heading" aria-level={2}>{title}</Text>}
      {children}
    </>
  )

  return onPress
    ? <Touchable {...props} onPress={() => onPress()} style={look}>{content}</Touchable>
    : <View {...props} style={look}>{content}</View>
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md },
  // The padding gives up what the border takes, so nothing moves.
  selected: { borderWidth: 2, padding: SPACE.lg - 1 },
})

export default Card
