import HomeScreen from '@/screens/HomeScreen'
import type { Screens } from '@/utils/routes'

export default {
  Home: { component: HomeScreen },
} satisfies Screens
