import AsyncStorage from '@react-native-async-storage/async-storage'
import { signIn, signOut } from '@/services/session/account'
import { updateQuickAccess } from '@/services/session/quickAccess'
import { useSessionStore } from '@/services/session/sessionStore'
import { dropTokens } from '@/services/session/tokens'
import { resetPhone } from './device/phone'
import { FAKE_PASSWORD } from './fakeApi'

/** Signs in to the fake server, past the offer of quick access. */
export const signInForTest = async (email = 'seller@demo.example') => {
  await signIn(email, FAKE_PASSWORD)
  await updateQuickAccess({ offered: true })
}

/** Loses all that the session holds in memory, as closing the app does. Storage stays. */
export const closeApp = () => {
  dropTokens()
  useSessionStore.setState(useSessionStore.getInitialState())
}

/** A phone on which the app has just been installed. */
export const resetSession = async () => {
  await signOut({ discardWork: true })
  closeApp()
  resetPhone()
  await AsyncStorage.clear()
}
