import { dealOf } from '@credit/rules'
import type { Deal } from '@credit/types'
import { StackActions, useNavigation } from '@react-navigation/native'
import { newId } from '@/services/ids'
import type { QuoteInput } from '@/services/simulation/pricing'
import { prefills } from '@/services/simulation/quotes'

/** Gives the function that pushes the form for a new simulation, filled in from a deal. Notes are not carried over. */
export const useStartSimulation = () => {
  const navigation = useNavigation()

  return (from: Deal & Partial<QuoteInput>) => {
    const { vehicleDescription, customerName, addOnIds, selectedFinancierId } = from
    const prefillId = newId()
    prefills.set(prefillId, { ...dealOf(from), vehicleDescription, customerName, addOnIds, selectedFinancierId })
    navigation.dispatch(StackActions.push('SimulationForm', { prefillId }))
  }
}
