import ProposalForm from '@/components/proposal/ProposalForm'
import ProposalLoader from '@/components/proposal/ProposalLoader'
import type { ScreenProps } from '@/utils/routes'

const ProposalFormScreen = ({ route: { params } }: ScreenProps<'ProposalForm'>) =>
  <ProposalLoader id={params.id} draftOnly>{(proposal) => <ProposalForm key={proposal.id} proposal={proposal} />}</ProposalLoader>

export default ProposalFormScreen
