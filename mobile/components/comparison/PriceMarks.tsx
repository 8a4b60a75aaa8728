import { StyleSheet, View } from 'react-native'
import Figure from '@/components/simulation/Figure'
import Chip from '@/components/ui/Chip'
import { SPACE } from '@/config/theme'
import { useShownOffer } from '@/hooks/simulation/useShownOffer'
import { useLocale } from '@/hooks/useLocale'

const MARKS = {
  extraPayment: { lowest: 'COMPARISON_LOWEST_PAYMENT', dearer: <Figure text={({ extraPayment = 0 }, { t, money }) => t('COMPARISON_EXTRA_PAYMENT', { amount: money(extraPayment) })} /> },
  extraTotal: { lowest: 'COMPARISON_LOWEST_TOTAL', dearer: <Figure text={({ extraTotal = 0 }, { t, money }) => t('COMPARISON_EXTRA_TOTAL', { amount: money(extraTotal) })} /> },
} as const

interface MarkProps {
  extra: keyof typeof MARKS
}

const Mark = ({ extra }: MarkProps) => {
  const shown = useShownOffer()
  const { t } = useLocale(shown.deal.productType)

  return shown[extra] ? <Chip label={MARKS[extra].dearer} /> : <Chip tone="success" label={t(MARKS[extra].lowest)} />
}

/** Whether the offer has the lowest payment and the lowest total, or else how much more it costs. */
const PriceMarks = () => (
  <View style={styles.marks}>
    <Mark extra="extraPayment" />
    <Mark extra="extraTotal" />
  </View>
)

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
})

export default PriceMarks
