import BudgetScreen from '@/screens/dealTools/BudgetScreen'
import TermGridScreen from '@/screens/dealTools/TermGridScreen'
import type { Screens } from '@/utils/routes'

export default {
  Budget: { component: BudgetScreen },
  TermGrid: { component: TermGridScreen },
} satisfies Screens
