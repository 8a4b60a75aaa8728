import { dealOf } from '@credit/rules'
import type { Deal } from '@credit/types'
import { StackActions, useNavigation } from '@react-navigation/native'
import { newId } from '@/services/ids'
import type { QuoteInput } from '@/services/simulation/pricing'
import { prefills, type Prefill, type SavedQuote } from '@/services/simulation/quotes'

const useOpenForm = () => {
  const navigation = useNavigation()

  return (prefill: Prefill) => {
    const prefillId = newId()
    prefills.set(prefillId, prefill)
    navigation.dispatch(StackActions.push('SimulationForm', { prefillId }))
  }
}

/** Gives the function that pushes the form for a new simulation, filled in from a deal. Notes are not carried over. */
export const useStartSimulation = () => {
  const openForm = useOpenForm()

  return (from: Deal & Partial<QuoteInput>) => {
    const { vehicleDescription, customerName, addOnIds, selectedFinancierId } = from
    openForm({ input: { ...dealOf(from), vehicleDescription, customerName, addOnIds, selectedFinancierId } })
  }
}

/** Gives the function that pushes the form for a saved simulation, which the next save then replaces. */
export const useEditSimulation = () => {
  const openForm = useOpenForm()

  return (editing: SavedQuote) => openForm({ input: editing.simulation, editing })
}
