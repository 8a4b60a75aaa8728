import type { ProductType } from '@credit/types'
import { StyleSheet, View } from 'react-native'
import Figure from '@/components/simulation/Figure'
import IfLowest from '@/components/simulation/IfLowest'
import Chip from '@/components/ui/Chip'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'

const MARKS = [
  { by: 'extraPayment', lowest: 'COMPARISON_LOWEST_PAYMENT', dearer: 'COMPARISON_EXTRA_PAYMENT' },
  { by: 'extraTotal', lowest: 'COMPARISON_LOWEST_TOTAL', dearer: 'COMPARISON_EXTRA_TOTAL' },
] as const

interface PriceMarksProps {
  productType: ProductType
}

/** Whether the offer has the lowest payment and the lowest total, or else how much more it costs. */
const PriceMarks = ({ productType }: PriceMarksProps) => {
  const { t, money } = useLocale(productType)

  return (
    <View style={styles.marks}>
      {MARKS.map(({ by, lowest, dearer }) => (
        <IfLowest key={by} by={by} otherwise={<Chip label={<Figure text={(shown) => t(dearer, { amount: money(shown[by] ?? 0) })} />} />}>
          <Chip tone="success" label={t(lowest)} />
        </IfLowest>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
})

export default PriceMarks
