import CompanyGate from './CompanyGate'
import Navigator from './Navigator'
import OfflineGate from './OfflineGate'

/** All that a signed-in seller sees. */
const Workspace = () => (
  <OfflineGate>
    <CompanyGate>
      <Navigator />
    </CompanyGate>
  </OfflineGate>
)

export default Workspace
