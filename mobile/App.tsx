import AppProviders from '@/components/AppProviders'
import Workspace from '@/navigation/Workspace'

const App = () => (
  <AppProviders>
    <Workspace />
  </AppProviders>
)

export default App
