import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Divider from '@/components/ui/Divider'
import Icon, { type IconName } from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

interface ToolBarProps {
  quoteId: string
  onAdjust: () => void
}

/** The ways to change a deal without leaving its comparison. */
const ToolBar = ({ quoteId, onAdjust }: ToolBarProps) => {
  const { t } = useLocale()
  const { colors } = useTheme()
  const navigation = useNavigation()
  const tools: [string, IconName, () => void][] = [
    [t('ADJUST'), 'tune', onAdjust],
    [t('BUDGET'), 'savings', () => navigation.navigate('Budget', { quoteId })],
    [t('GRID'), 'grid-on', () => navigation.navigate('TermGrid', { quoteId })],
  ]

  return (
    <View style={styles.bar}>
      <Divider />
      <View style={styles.tools}>
        {tools.map(([label, icon, open]) => (
          <Touchable key={icon} aria-label={label} onPress={open} style={styles.tool}>
            <Icon name={icon} size={20} color={colors.brandText} />
            <Text variant="tag" color="brandText">{label}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { marginBottom: -SPACE.md, gap: SPACE.xs },
  tools: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  tool: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
})

export default memo(ToolBar)
