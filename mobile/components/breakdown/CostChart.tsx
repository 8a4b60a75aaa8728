import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { RADIUS } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import type { ShownPart } from './breakdownParts'

const HEIGHT = 28

interface CostChartProps {
  parts: ShownPart[]
}

/** The total due as one bar, with each part to scale. */
const CostChart = ({ parts }: CostChartProps) => {
  const { t, percent } = useLocale()
  const { colors } = useTheme()
  const drawn = parts.filter(({ part }) => part !== 'rounding')
  const sumOf = (some: ShownPart[]) => some.reduce((sum, { euros }) => sum + euros, 0)
  const slices = drawn.map((part, index) => ({ ...part, start: 100 * sumOf(drawn.slice(0, index)) / sumOf(drawn), share: 100 * part.euros / sumOf(drawn) }))
  const description = slices.map(({ label, share }) => `${t(label)} ${percent(Math.round(share * 10) / 10)}`).join(', ')

  return (
    <View accessible role="img" aria-label={t('BREAKDOWN_CHART', { parts: description })} style={styles.bar}>
      <Svg width="100%" height={HEIGHT}>
        {slices.map(({ part, color, start, share }) => (
          <Rect key={part} x={`${start}%`} y={-1} width={`${share}%`} height={HEIGHT + 2} fill={color} stroke={colors.card} />
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.card, overflow: 'hidden' },
})

export default CostChart
