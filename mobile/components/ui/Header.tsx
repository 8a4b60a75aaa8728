import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN, HEADER_HEIGHT, SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import IconButton, { IconColorContext } from './IconButton'
import Text from './Text'

interface HeaderProps {
  title: string
  actions?: ReactNode
  onBack?: (() => void) | null
}

const Header = ({ title, actions, onBack }: HeaderProps) => {
  const { t } = useLocale()
  const { colors } = useTheme()
  const { top, left, right } = useSafeAreaInsets()

  return (
    <View style={{ backgroundColor: colors.brand, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View style={styles.bar}>
        <IconColorContext value={colors.onBrand}>
          {onBack && <IconButton icon="arrow-back" label={t('BACK')} onPress={onBack} />}
          <Text variant="title" color="onBrand" role="heading" aria-level={1} numberOfLines={1} maxFontSizeMultiplier={1.5} style={[styles.title, !onBack && styles.first]}>
            {title}
          </Text>
          {actions}
        </IconColorContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, gap: 0 },
  title: { flex: 1, paddingHorizontal: SPACE.xs },
  first: { paddingLeft: SPACE.md },
})

export default Header
