import type { Offer } from '@credit/types'
import { useFormState, type Control } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import { offersText } from '@/utils/dealText'
import type { SimulationFormResult, SimulationFormValues } from '@/utils/simulationForm'

interface AdjustOutcomeProps {
  offers: Offer[]
  control: Control<SimulationFormValues, unknown, SimulationFormResult>
}

/** What the typed amounts lead to, in a line. */
const AdjustOutcome = ({ offers, control }: AdjustOutcomeProps) => {
  const locale = useLocale()
  const { errors } = useFormState({ control })

  return (
    <Text variant="strong" aria-live="polite" style={styles.outcome}>
      {errors.downPayment || errors.balloon ? locale.t('ADJUST_NOT_APPLIED') : offersText(offers, locale)}
    </Text>
  )
}

const styles = StyleSheet.create({
  outcome: { flex: 1 },
})

export default AdjustOutcome
