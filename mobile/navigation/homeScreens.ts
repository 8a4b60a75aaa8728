import HistoryScreen from '@/screens/HistoryScreen'
import HomeScreen from '@/screens/HomeScreen'
import SimulationDetailScreen from '@/screens/SimulationDetailScreen'
import type { Screens } from '@/utils/routes'

export default {
  Home: { component: HomeScreen },
  History: { component: HistoryScreen },
  SimulationDetail: { component: SimulationDetailScreen },
} satisfies Screens
