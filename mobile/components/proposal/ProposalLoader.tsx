import type { Proposal } from '@credit/types'
import type { ReactNode } from 'react'
import EmptyState from '@/components/ui/EmptyState'
import ErrorState from '@/components/ui/ErrorState'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import { useProposal } from '@/hooks/proposal/useProposal'
import { useProposalNavigation } from '@/hooks/proposal/useProposalNavigation'
import { useLocale } from '@/hooks/useLocale'
import useScreenCaptureBlock from '@/hooks/useScreenCaptureBlock'
import { STATUS_KEYS } from '@/lang/proposalLabels'

interface ProposalLoaderProps {
  id: string
  /** For a screen that only makes sense for a draft. */
  draftOnly?: boolean
  /** `error` is set when the proposal shown could not be read again. */
  children: (proposal: Proposal, error: Error | null) => ReactNode
}

/** The root of every proposal screen: it blocks screenshots, and stands in until the proposal is there. */
const ProposalLoader = ({ id, draftOnly, children }: ProposalLoaderProps) => {
  useScreenCaptureBlock()
  const { t } = useLocale()
  const { proposal, error, refetch } = useProposal(id)
  const { showDetail } = useProposalNavigation()

  if (draftOnly && proposal && proposal.status !== 'draft') {
    const action = { label: t('PROPOSAL_OPEN'), onPress: () => showDetail(id) }
    return (
      <Screen title={t('PROPOSAL_TITLE')}>
        <EmptyState icon="task" title={t(STATUS_KEYS[proposal.status])} text={t('PROPOSAL_NO_LONGER_DRAFT')} action={action} />
      </Screen>
    )
  }
  return proposal
    ? children(proposal, error)
    : <Screen title={t('PROPOSAL_TITLE')}>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Screen>
}

export default ProposalLoader
