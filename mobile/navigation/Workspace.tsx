import CompanyGate from './CompanyGate'
import Navigator from './Navigator'

/** All that a signed-in seller sees. */
const Workspace = () => (
  <CompanyGate>
    <Navigator />
  </CompanyGate>
)

export default Workspace
