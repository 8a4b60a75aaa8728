import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Icon from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

interface BreakdownLinkProps {
  onOpen: (isOpen: true) => void
}

const BreakdownLink = ({ onOpen }: BreakdownLinkProps) => {
  const { t } = useLocale()
  const { colors } = useTheme()

  return (
    <Touchable aria-label={t('BREAKDOWN')} onPress={() => onOpen(true)} style={styles.link}>
      <Text variant="tag" color="brandText" style={styles.label}>{t('BREAKDOWN')}</Text>
      <Icon name="chevron-right" size={20} color={colors.brandText} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', marginVertical: -SPACE.md },
  label: { flexShrink: 1 },
})

export default memo(BreakdownLink)
