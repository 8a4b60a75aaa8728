import type { GridCell } from '@credit/engine'
import type { ProductType } from '@credit/types'
import { StyleSheet, View, type ViewProps } from 'react-native'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { RADIUS, SPACE } from '@/config/theme'
import type { DealAnswer } from '@/hooks/simulation/useDealTool'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

interface GridRowProps extends Pick<ViewProps, 'onLayout'> {
  productType: ProductType
  termMonths: number
  cells: GridCell[]
  termWidth: number
  /** Marks the cell that the deal is at now, in its row only. */
  currentDownPayment?: number
  onApply: (answer: DealAnswer) => void
}

const GridRow = ({ productType, termMonths, cells, termWidth, currentDownPayment, onLayout, onApply }: GridRowProps) => {
  const { t, money, shortMoney } = useLocale(productType)
  const { colors } = useTheme()

  return (
    <View onLayout={onLayout} style={styles.row}>
      <Text aria-hidden variant="strong" tabular style={[styles.term, { width: termWidth }]}>{termMonths}</Text>
      {cells.map(({ downPayment, best }) => {
        const isCurrent = downPayment === currentDownPayment
        const offer = best ? t('GRID_OFFER', { payment: money(best.monthlyPayment), financier: best.financierName }) : t('GRID_NO_OFFER')
        return (
          <Touchable
            key={downPayment}
            aria-label={t('GRID_CELL', { term: t('MONTHS', { count: termMonths }), downPayment: shortMoney(downPayment), offer })}
            disabled={!best}
            onPress={() => best && onApply({ termMonths, downPayment, financierId: best.financierId })}
            style={[styles.cell, isCurrent ? { backgroundColor: colors.primary, borderColor: colors.primary } : { backgroundColor: colors.card, borderColor: colors.border }]}
          >
            <Text variant="tag" tabular style={isCurrent && { color: colors.onPrimary }}>{best ? money(best.monthlyPayment) : '–'}</Text>
            {best && <Text variant="caption" color="muted" numberOfLines={1} style={[styles.financier, isCurrent && { color: colors.onPrimary }]}>{best.financierName}</Text>}
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  term: { alignSelf: 'center', paddingLeft: SPACE.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2, paddingVertical: SPACE.xs, borderWidth: 1, borderRadius: RADIUS.card },
  financier: { maxWidth: '100%' },
})

export default GridRow
