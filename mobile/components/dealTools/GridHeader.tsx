import { StyleSheet, View } from 'react-native'
import IconButton from '@/components/ui/IconButton'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

interface GridHeaderProps {
  downPayments: number[]
  termWidth: number
  /** Left out where there are no more columns that way. */
  onSmaller?: () => void
  onLarger?: () => void
}

const GridHeader = ({ downPayments, termWidth, onSmaller, onLarger }: GridHeaderProps) => {
  const { t, shortMoney } = useLocale()
  const { colors } = useTheme()

  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      <View style={[styles.row, { marginLeft: termWidth }]}>
        <IconButton icon="chevron-left" label={t('GRID_SMALLER')} color={colors.brandText} disabled={!onSmaller} onPress={() => onSmaller?.()} />
        <Text variant="label" color="muted" style={styles.column}>{t('DEAL_DOWN_PAYMENT')}</Text>
        <IconButton icon="chevron-right" label={t('GRID_LARGER')} color={colors.brandText} disabled={!onLarger} onPress={() => onLarger?.()} />
      </View>
      {/* Each cell says its own term and down payment to a screen reader. */}
      <View aria-hidden style={styles.row}>
        <Text variant="caption" color="muted" style={{ width: termWidth }}>{t('GRID_MONTHS')}</Text>
        {downPayments.map((amount) => <Text key={amount} variant="tag" tabular style={styles.column}>{shortMoney(amount)}</Text>)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACE.sm, paddingBottom: SPACE.sm, borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  column: { flex: 1, textAlign: 'center' },
})

export default GridHeader
