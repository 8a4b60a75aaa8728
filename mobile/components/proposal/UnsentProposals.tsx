import { useNavigation } from '@react-navigation/native'
import { useShallow } from 'zustand/react/shallow'
import Banner from '@/components/ui/Banner'
import { useCompany } from '@/hooks/useCompany'
import { useLocale } from '@/hooks/useLocale'
import { useUploadStore } from '@/services/documents/uploadStore'
import { currentProposal, isUnsaved, useDraftStore } from '@/services/proposals/draftStore'

/** Leads back to each draft whose changes or files are on this phone only. History may not list it yet. */
const UnsentProposals = () => {
  const { t } = useLocale()
  const navigation = useNavigation()
  const company = useCompany()
  const edited = useDraftStore(useShallow((drafts) => Object.keys(drafts).filter((id) => isUnsaved(drafts[id]))))
  const uploading = useUploadStore(useShallow(({ uploads }) => uploads.filter(({ status }) => status !== 'refused').map(({ proposalId }) => proposalId)))

  return [...new Set([...edited, ...uploading])].map(currentProposal).map((proposal) => proposal?.companyId === company.id && (
    <Banner
      key={proposal.id}
      tone="warning"
      icon="cloud-upload"
      title={t('PROPOSAL_UNSENT_TITLE', { vehicle: proposal.vehicleDescription })}
      text={t('PROPOSAL_UNSENT_TEXT')}
      action={{ label: t('PROPOSAL_OPEN'), onPress: () => navigation.navigate('ProposalForm', { id: proposal.id }) }}
    />
  ))
}

export default UnsentProposals
