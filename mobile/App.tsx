import AppProviders from '@/components/AppProviders'
import CrashGuard from '@/components/crash/CrashGuard'
import SessionGate from '@/navigation/SessionGate'
import Workspace from '@/navigation/Workspace'

const App = () => (
  <AppProviders>
    <CrashGuard>
      <SessionGate>
        <Workspace />
      </SessionGate>
    </CrashGuard>
  </AppProviders>
)

export default App
