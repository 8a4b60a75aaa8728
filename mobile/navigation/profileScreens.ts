import ProfileScreen from '@/screens/ProfileScreen'
import PasswordChangeScreen from '@/screens/session/PasswordChangeScreen'
import type { Screens } from '@/utils/routes'

export default {
  Profile: { component: ProfileScreen },
  PasswordChange: { component: PasswordChangeScreen },
} satisfies Screens
