import AppProviders from '@/components/AppProviders'
import SessionGate from '@/navigation/SessionGate'
import Workspace from '@/navigation/Workspace'

const App = () => (
  <AppProviders>
    <SessionGate>
      <Workspace />
    </SessionGate>
  </AppProviders>
)

export default App
