import CompanyPickerScreen from '@/screens/CompanyPickerScreen'
import type { Screens } from '@/utils/routes'

export default {
  CompanyPicker: { component: CompanyPickerScreen },
} satisfies Screens
