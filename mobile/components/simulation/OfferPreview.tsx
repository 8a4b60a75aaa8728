import { compareOffers, rankOffers } from '@credit/engine'
import { useWatch, type Control } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import type { Rates } from '@/services/simulation/pricing'
import { readDeal, type SimulationFormResult, type SimulationFormValues } from '@/utils/simulationForm'

interface OfferPreviewProps {
  control: Control<SimulationFormValues, unknown, SimulationFormResult>
  rates: Rates
  addOnIds?: string[]
}

/** The lowest payment for what has been typed so far, so that the seller can answer before leaving the form. */
const OfferPreview = ({ control, rates: { book, on }, addOnIds }: OfferPreviewProps) => {
  const locale = useLocale()
  const { deal, isValid } = readDeal(useWatch({ control }) as SimulationFormValues, locale)
  if (!isValid) {
    return null
  }
  const ranked = rankOffers(compareOffers(deal, book, { on, addOnIds }), 'monthlyPayment')
  const [lowest] = ranked

  return (
    <Text variant="strong" color={lowest ? 'text' : 'muted'} style={styles.preview}>
      {lowest ? locale.t('SIMULATION_FORM_FROM', { count: ranked.length, payment: locale.money(lowest.offer.monthlyPayment) }) : locale.t('SIMULATION_FORM_NO_OFFER')}
    </Text>
  )
}

const styles = StyleSheet.create({
  preview: { textAlign: 'center' },
})

export default OfferPreview
