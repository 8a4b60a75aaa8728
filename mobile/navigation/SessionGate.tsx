import { type ReactNode, useEffect } from 'react'
import Cover from '@/components/session/Cover'
import OverlayHost from '@/components/ui/OverlayHost'
import FirstPasswordScreen from '@/screens/session/FirstPasswordScreen'
import QuickAccessScreen from '@/screens/session/QuickAccessScreen'
import SignInScreen from '@/screens/session/SignInScreen'
import UnlockScreen from '@/screens/session/UnlockScreen'
import { hideFromAppSwitcher } from '@/services/device/screenCapture'
import { restoreSession } from '@/services/session/launch'
import { startAutoLock } from '@/services/session/lock'
import { type SessionState, useSessionStore } from '@/services/session/sessionStore'

interface SessionGateProps {
  children: ReactNode
}

const screenInTheWay = ({ status, user, quickAccess }: SessionState) => {
  if (status === 'signedOut') {
    return SignInScreen
  }
  if (status === 'locked') {
    return UnlockScreen
  }
  if (user?.mustChangePassword) {
    return FirstPasswordScreen
  }
  return user && !quickAccess.offered ? QuickAccessScreen : null
}

/** Mounts its children once a seller has got in, keeps them mounted under the lock, and unmounts them at sign-out. */
const SessionGate = ({ children }: SessionGateProps) => {
  const Obstacle = useSessionStore(screenInTheWay)
  const sellerId = useSessionStore(({ opened, user }) => opened && !user?.mustChangePassword ? user?.id : undefined)

  useEffect(() => {
    if (useSessionStore.getState().status === 'starting') {
      void restoreSession()
    }
    return startAutoLock()
  }, [])

  useEffect(() => (sellerId ? hideFromAppSwitcher() : undefined), [sellerId])

  return (
    <Cover cover={Obstacle && <OverlayHost><Obstacle /></OverlayHost>}>
      {sellerId && <OverlayHost key={sellerId}>{children}</OverlayHost>}
    </Cover>
  )
}

export default SessionGate
