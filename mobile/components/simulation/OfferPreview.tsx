import { compareOffers, isEligible } from '@credit/engine'
import type { Deal } from '@credit/types'
import { useWatch, type Control } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import type { Rates } from '@/services/simulation/pricing'
import { offersText } from '@/utils/dealText'
import { readDeal, type SimulationFormResult, type SimulationFormValues } from '@/utils/simulationForm'

interface OfferPreviewProps {
  control: Control<SimulationFormValues, unknown, SimulationFormResult>
  /** Those that Comparison would price it on. */
  ratesFor: (deal: Deal) => Rates
  addOnIds?: string[]
}

/** The lowest payment for what has been typed so far, so that the seller can answer before leaving the form. */
const OfferPreview = ({ control, ratesFor, addOnIds }: OfferPreviewProps) => {
  const locale = useLocale()
  const { deal, isValid } = readDeal(useWatch({ control }) as SimulationFormValues, locale)
  if (!isValid) {
    return null
  }
  const { book, on } = ratesFor(deal)
  const offers = compareOffers(deal, book, { on, addOnIds })

  return <Text variant="strong" color={offers.some(isEligible) ? 'text' : 'muted'} style={styles.preview}>{offersText(offers, locale)}</Text>
}

const styles = StyleSheet.create({
  preview: { textAlign: 'center' },
})

export default OfferPreview
