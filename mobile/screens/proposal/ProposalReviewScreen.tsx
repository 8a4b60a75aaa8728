import { isOfferCurrent } from '@credit/engine'
import { ApiError, type Proposal, type Simulation } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import DraftNotice from '@/components/proposal/DraftNotice'
import ObstacleSummary from '@/components/proposal/ObstacleSummary'
import OutOfDateSheet from '@/components/proposal/OutOfDateSheet'
import ProposalLoader from '@/components/proposal/ProposalLoader'
import ProposalSummary from '@/components/proposal/ProposalSummary'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { useObstacles } from '@/hooks/proposal/useObstacles'
import { useProposalNavigation } from '@/hooks/proposal/useProposalNavigation'
import { useLocale } from '@/hooks/useLocale'
import { useOnline } from '@/hooks/useOnline'
import { useRateBook } from '@/hooks/useRateBook'
import { requoteProposal, submitProposal } from '@/services/proposals/lifeCycle'
import { todaysRates } from '@/services/simulation/pricing'
import { toast } from '@/services/toast'
import type { ScreenProps } from '@/utils/routes'

interface ReviewProps {
  proposal: Proposal
}

const Review = ({ proposal }: ReviewProps) => {
  const { t, errorText } = useLocale()
  const navigation = useNavigation()
  const { showDetail, chooseOffer } = useProposalNavigation()
  const online = useOnline()
  const obstacles = useObstacles(proposal)
  const rateBook = useRateBook()
  const rates = rateBook.data && todaysRates(proposal.companyId)
  const [requoted, setRequoted] = useState<Simulation>()

  const submission = useMutation({
    mutationFn: async (keepOutOfDateQuote: boolean) => {
      setRequoted(undefined)
      try {
        if (await submitProposal(proposal.id, keepOutOfDateQuote)) {
          toast(t('PROPOSAL_SUBMITTED'))
          showDetail(proposal.id)
          return 'submitted'
        }
        return 'unsaved'
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'quoteOutOfDate')) {
          throw error
        }
        await rateBook.refetch({ throwOnError: true })
        setRequoted(requoteProposal(proposal))
        return 'outOfDate'
      }
    },
  })

  const findProblem = () => {
    const { error, data } = submission
    if (!online) {
      return t('PROPOSAL_SUBMIT_OFFLINE')
    }
    if (error) {
      return error instanceof ApiError && error.code === 'staleRevision' ? t('PROPOSAL_SUBMIT_STALE') : errorText(error)
    }
    return data === 'unsaved' && t('PROPOSAL_SUBMIT_UNSAVED')
  }
  const problem = findProblem()

  const changeOffer = () => {
    navigation.goBack()
    chooseOffer(proposal)
  }

  const footer = (
    <>
      {problem && <Banner tone="danger" text={problem} />}
      <ObstacleSummary proposal={proposal} obstacles={obstacles} />
      <Button label={t('REVIEW_CONFIRM')} disabled={!online || Object.keys(obstacles).length > 0} loading={submission.isPending} onPress={() => submission.mutate(false)} />
    </>
  )

  return (
    <Screen testID="proposal-review" title={t('REVIEW_TITLE')} footer={footer}>
      {online && <DraftNotice proposal={proposal} />}
      {rates && !isOfferCurrent(proposal.offer, proposal.deal, rates.book, rates.on) && <Banner tone="warning" text={t('OUTDATED_NOTICE')} />}
      <Text color="muted">{t('REVIEW_INTRO')}</Text>
      <ProposalSummary proposal={proposal} />
      {requoted && (
        <OutOfDateSheet proposal={proposal} requoted={requoted} onKeep={() => submission.mutate(true)} onChooseOffer={changeOffer} onClose={() => setRequoted(undefined)} />
      )}
    </Screen>
  )
}

const ProposalReviewScreen = ({ route: { params } }: ScreenProps<'ProposalReview'>) =>
  <ProposalLoader id={params.id} draftOnly>{(proposal) => <Review proposal={proposal} />}</ProposalLoader>

export default ProposalReviewScreen
