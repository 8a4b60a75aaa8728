import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useShownOffer } from '@/hooks/simulation/useShownOffer'
import { useLocale } from '@/hooks/useLocale'
import Figure from './Figure'

const LABEL_KEYS = { financedAmount: 'OFFER_FINANCED', openingFee: 'OFFER_OPENING_FEE', monthlyFee: 'OFFER_MONTHLY_FEE', stampDuty: 'OFFER_STAMP_DUTY' } as const
const FEES = ['openingFee', 'monthlyFee', 'stampDuty'] as const

interface ChargeProps {
  field: keyof typeof LABEL_KEYS
}

const Charge = memo(function Charge({ field }: ChargeProps) {
  const { t, money } = useLocale()

  return (
    <View accessible style={styles.charge}>
      <Text variant="label" color="muted">{t(LABEL_KEYS[field])}</Text>
      <Text variant="label" color="muted" tabular><Figure text={({ offer }) => money(offer[field])} /></Text>
    </View>
  )
})

/** The amount financed, and each fee or duty that the offer charges. */
const OfferCharges = () => {
  const { t } = useLocale()
  const { offer } = useShownOffer()
  const fees = FEES.filter((field) => offer[field] > 0)

  return (
    <>
      <Charge field="financedAmount" />
      {fees.map((field) => <Charge key={field} field={field} />)}
      {fees.length === 0 && <Text variant="label" color="muted">{t('OFFER_NO_FEES')}</Text>}
    </>
  )
}

const styles = StyleSheet.create({
  charge: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
})

export default OfferCharges
