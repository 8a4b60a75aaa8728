import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'

interface IntroProps {
  icon: IconName
  title: string
  text?: string
}

const BADGE_SIZE = 72

/** The opening of a screen that stands between the seller and the app. */
const Intro = ({ icon, title, text }: IntroProps) => {
  const { colors } = useTheme()

  return (
    <View style={styles.intro}>
      <View style={[styles.badge, { backgroundColor: colors.brand }]}>
        <Icon name={icon} size={BADGE_SIZE / 2} color={colors.onBrand} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} style={styles.centred}>{title}</Text>
      {text !== undefined && <Text color="muted" style={styles.centred}>{text}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xl, paddingBottom: SPACE.md, paddingHorizontal: SPACE.md },
  badge: { width: BADGE_SIZE, height: BADGE_SIZE, borderRadius: BADGE_SIZE / 2, alignItems: 'center', justifyContent: 'center', marginBottom: SPACE.md },
  centred: { textAlign: 'center' },
})

export default Intro
