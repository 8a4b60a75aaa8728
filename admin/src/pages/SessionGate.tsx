import { useQuery } from '@tanstack/react-query'
import Shell from '@/components/layout/Shell'
import Loaded from '@/components/ui/Loaded'
import ConfirmProvider from '@/context/ConfirmProvider'
import { sessionQuery } from '@/services/queryClient'
import FirstPassword from './FirstPassword'
import SignIn from './SignIn'

/** Stands before every page, and keeps the address, so that signing in leads where the link pointed. */
const SessionGate = () => (
  <Loaded query={useQuery(sessionQuery)}>
    {({ administrator, interrupted }) => {
      if (!administrator) {
        return <SignIn interrupted={interrupted} />
      }
      // An open question may name customers, so it goes with the session.
      return (
        <ConfirmProvider>
          {administrator.mustChangePassword ? <FirstPassword administrator={administrator} /> : <Shell administrator={administrator} />}
        </ConfirmProvider>
      )
    }}
  </Loaded>
)

export default SessionGate
