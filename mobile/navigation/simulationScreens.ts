import CompanyPickerScreen from '@/screens/CompanyPickerScreen'
import ComparisonScreen from '@/screens/ComparisonScreen'
import SimulationFormScreen from '@/screens/SimulationFormScreen'
import type { Screens } from '@/utils/routes'

export default {
  CompanyPicker: { component: CompanyPickerScreen },
  SimulationForm: { component: SimulationFormScreen },
  Comparison: { component: ComparisonScreen },
} satisfies Screens
