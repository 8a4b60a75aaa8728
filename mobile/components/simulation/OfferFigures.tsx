import type { EligibleOffer } from '@credit/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import Stats from './Stats'

interface OfferFiguresProps {
  offer: EligibleOffer
  /** The deal's balloon, which a monthly payment must never be shown without. */
  balloon: number
  /** Shown under the monthly payment. */
  children?: ReactNode
}

/** What a customer may see of an offer: the payment, the rates, the total and the fees. */
const OfferFigures = ({ offer, balloon, children }: OfferFiguresProps) => {
  const { t, money, percent } = useLocale()
  const charges = ([['OFFER_OPENING_FEE', offer.openingFee], ['OFFER_MONTHLY_FEE', offer.monthlyFee], ['OFFER_STAMP_DUTY', offer.stampDuty]] as const)
    .filter(([, euros]) => euros > 0)

  return (
    <>
      <View style={styles.headline}>
        <View accessible style={styles.payment}>
          <Text variant="figure" color="brandText" maxFontSizeMultiplier={1.4} testID="monthly-payment">{money(offer.monthlyPayment)}</Text>
          <Text color="muted">{t('OFFER_PER_MONTH')}</Text>
        </View>
        {balloon > 0 && <Text variant="label">{t('OFFER_FINAL_PAYMENT', { amount: money(balloon) })}</Text>}
        {children}
      </View>
      <Stats
        stats={[
          { label: t('OFFER_TAN'), value: percent(offer.tanPercent, 2) },
          { label: t('OFFER_TAEG'), value: percent(offer.taegPercent, 1) },
          { label: t('OFFER_TOTAL_DUE'), value: money(offer.totalDue), testID: 'total-due' },
        ]}
      />
      <View>
        {[['OFFER_FINANCED', offer.financedAmount] as const, ...charges].map(([key, euros]) => (
          <View key={key} accessible style={styles.charge}>
            <Text variant="label" color="muted">{t(key)}</Text>
            <Text variant="label" color="muted" tabular>{money(euros)}</Text>
          </View>
        ))}
        {charges.length === 0 && <Text variant="label" color="muted">{t('OFFER_NO_FEES')}</Text>}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  headline: { gap: SPACE.xs },
  payment: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
  charge: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
})

export default OfferFigures
