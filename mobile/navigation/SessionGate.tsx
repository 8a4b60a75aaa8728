import { type ReactNode, useEffect } from 'react'
import CrashBoundary from '@/components/crash/CrashBoundary'
import Cover from '@/components/session/Cover'
import OverlayHost from '@/components/ui/OverlayHost'
import CustomerModeScreen from '@/screens/CustomerModeScreen'
import FirstPasswordScreen from '@/screens/session/FirstPasswordScreen'
import QuickAccessScreen from '@/screens/session/QuickAccessScreen'
import SignInScreen from '@/screens/session/SignInScreen'
import UnlockScreen from '@/screens/session/UnlockScreen'
import { useCustomerMode } from '@/services/customerMode'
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

/**
 * Mounts its children once a seller has got in, keeps them mounted under the lock, and unmounts them at sign-out.
 * Customer mode is a cover too, and not a route, so that no gesture, link or crash in the navigator can end it.
 */
const SessionGate = ({ children }: SessionGateProps) => {
  const Obstacle = useSessionStore(screenInTheWay)
  const sellerId = useSessionStore(({ opened, user }) => opened && !user?.mustChangePassword ? user?.id : undefined)
  const presentation = useCustomerMode((state) => state.presentation)

  useEffect(() => {
    if (useSessionStore.getState().status === 'starting') {
      void restoreSession()
    }
    return startAutoLock()
  }, [])

  useEffect(() => (sellerId ? hideFromAppSwitcher() : undefined), [sellerId])

  return (
    <Cover cover={Obstacle && <OverlayHost><Obstacle /></OverlayHost>}>
      {sellerId && (
        <Cover key={sellerId} cover={presentation && <OverlayHost><CustomerModeScreen presentation={presentation} /></OverlayHost>}>
          <CrashBoundary>
            <OverlayHost>{children}</OverlayHost>
          </CrashBoundary>
        </Cover>
      )}
    </Cover>
  )
}

export default SessionGate
