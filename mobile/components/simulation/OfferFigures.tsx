import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useShownOffer } from '@/hooks/simulation/useShownOffer'
import { useLocale } from '@/hooks/useLocale'
import Figure from './Figure'
import OfferCharges from './OfferCharges'
import Stats from './Stats'

/** A monthly payment is never shown without the deal's balloon. */
const FinalPayment = () => {
  const { t, money } = useLocale()
  const { balloon } = useShownOffer().deal

  return balloon > 0 && <Text variant="label">{t('OFFER_FINAL_PAYMENT', { amount: money(balloon) })}</Text>
}

interface OfferFiguresProps {
  /** Shown under the monthly payment. */
  children?: ReactNode
}

/** What a customer may see of the offer in the `OfferContext`: the payment, the rates, the total and the fees. */
const OfferFigures = ({ children }: OfferFiguresProps) => {
  const { t, money, percent } = useLocale()

  return (
    <>
      <View style={styles.headline}>
        <View accessible style={styles.payment}>
          <Text variant="figure" color="brandText" maxFontSizeMultiplier={1.4} testID="monthly-payment">
            <Figure text={({ offer }) => money(offer.monthlyPayment)} />
          </Text>
          <Text color="muted">{t('OFFER_PER_MONTH')}</Text>
        </View>
        <FinalPayment />
        {children}
      </View>
      <Stats
        stats={[
          { label: t('OFFER_TAN'), value: <Figure text={({ offer }) => percent(offer.tanPercent, 2)} /> },
          { label: t('OFFER_TAEG'), value: <Figure text={({ offer }) => percent(offer.taegPercent, 1)} /> },
          { label: t('OFFER_TOTAL_DUE'), value: <Figure text={({ offer }) => money(offer.totalDue)} />, testID: 'total-due' },
        ]}
      />
      <View><OfferCharges /></View>
    </>
  )
}

const styles = StyleSheet.create({
  headline: { gap: SPACE.xs },
  payment: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
})

export default OfferFigures
