import { buildTermGrid } from '@credit/engine'
import { useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import GridHeader from '@/components/dealTools/GridHeader'
import GridRow from '@/components/dealTools/GridRow'
import RatesBanner from '@/components/offline/RatesBanner'
import Screen, { type ScreenScroll } from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { COLUMN_WIDTH, SPACE } from '@/config/theme'
import { useDealTool } from '@/hooks/simulation/useDealTool'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/utils/routes'

/** At the normal text size. */
const TERM_WIDTH = 46
const MIN_CELL_WIDTH = 80
const CHARACTER_WIDTH = 8.5

/** The columns are paged, not scrolled sideways, so that the terms and the down payments both stay in view. */
const TermGridScreen = ({ route }: ScreenProps<'TermGrid'>) => {
  const tool = useDealTool(route.params.quoteId)
  const { t, money } = useLocale(tool?.deal.productType)
  const { width, height, fontScale } = useWindowDimensions()
  const [pagedTo, setPagedTo] = useState<number>()
  const scroll = useRef<ScreenScroll>(null)

  if (!tool) {
    return null
  }
  const { deal, book, options, apply } = tool
  const { downPayments, rows } = buildTermGrid(deal, book, options)
  const termWidth = TERM_WIDTH * fontScale
  const largest = Math.max(...rows.flatMap(({ cells }) => cells.map(({ best }) => best?.monthlyPayment ?? 0)))
  const cellWidth = Math.max(MIN_CELL_WIDTH, money(largest).length * CHARACTER_WIDTH) * fontScale
  const count = Math.max(1, Math.floor((Math.min(width - 2 * SPACE.md, COLUMN_WIDTH) - termWidth) / cellWidth))
  const first = Math.max(0, Math.min(pagedTo ?? downPayments.indexOf(deal.downPayment) - Math.floor(count / 2), downPayments.length - count))
  const end = first + count

  return (
    <Screen
      title={t('GRID')}
      testID="term-grid"
      scrollRef={scroll}
      banner={(
        <GridHeader
          downPayments={downPayments.slice(first, end)}
          termWidth={termWidth}
          onSmaller={first > 0 ? () => setPagedTo(first - count) : undefined}
          onLarger={end < downPayments.length ? () => setPagedTo(end) : undefined}
        />
      )}
      footer={(
        <Text variant="label" color="muted">
          {deal.balloon > 0 ? `${t('GRID_HELP')} ${t('OFFER_FINAL_PAYMENT', { amount: money(deal.balloon) })}.` : t('GRID_HELP')}
        </Text>
      )}
    >
      <RatesBanner />
      <View style={styles.rows}>
        {rows.map(({ termMonths, cells }) => (
          <GridRow
            key={termMonths}
            productType={deal.productType}
            termMonths={termMonths}
            cells={cells.slice(first, end)}
            termWidth={termWidth}
            currentDownPayment={termMonths === deal.termMonths ? deal.downPayment : undefined}
            onLayout={termMonths === deal.termMonths ? ({ nativeEvent }) => scroll.current?.scrollTo({ y: nativeEvent.layout.y - height / 4, animated: false }) : undefined}
            onApply={apply}
          />
        ))}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
})

export default TermGridScreen
