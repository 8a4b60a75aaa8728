import { canMove } from '@credit/rules'
import type { Proposal } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { StyleSheet, View } from 'react-native'
import StatusChip from '@/components/history/StatusChip'
import PdfButton from '@/components/pdf/PdfButton'
import DraftNotice from '@/components/proposal/DraftNotice'
import ProposalLoader from '@/components/proposal/ProposalLoader'
import ProposalSummary from '@/components/proposal/ProposalSummary'
import StatusTimeline from '@/components/proposal/StatusTimeline'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useProposalNavigation } from '@/hooks/proposal/useProposalNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { useLocale } from '@/hooks/useLocale'
import { useRefresh } from '@/hooks/useRefresh'
import { cancelProposal, deleteDraft } from '@/services/proposals/lifeCycle'
import { refreshProposal } from '@/services/proposals/proposalCache'
import { toast } from '@/services/toast'
import type { ScreenProps } from '@/utils/routes'

const ENDINGS = {
  DELETE: { act: deleteDraft, done: 'PROPOSAL_DELETED' },
  CANCEL: { act: cancelProposal, done: 'PROPOSAL_CANCELLED' },
} as const

interface DetailProps {
  proposal: Proposal
  /** Whether the last read failed, so that the status may be old. */
  stale: boolean
}

const Detail = ({ proposal, stale }: DetailProps) => {
  const { id, status, customer } = proposal
  const { t, errorText } = useLocale()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { chooseOffer } = useProposalNavigation()
  const isDraft = status === 'draft'
  const refresh = useRefresh(() => refreshProposal(id))
  const ending = useMutation({
    mutationFn: (kind: keyof typeof ENDINGS) => ENDINGS[kind].act(id),
    onSuccess: (_, kind) => {
      toast(t(ENDINGS[kind].done))
      if (kind === 'DELETE' && navigation.isFocused()) {
        navigation.goBack()
      }
    },
  })

  const endButton = (kind: keyof typeof ENDINGS, icon: 'delete-outline' | 'block') => {
    const label = t(`PROPOSAL_${kind}`)
    const ask = async () => {
      if (await confirm({ title: t(`PROPOSAL_${kind}_TITLE`), message: t(`PROPOSAL_${kind}_MESSAGE`), confirmLabel: kind === 'DELETE' ? t(kind) : label, cancelLabel: t('PROPOSAL_KEEP'), destructive: true })) {
        ending.mutate(kind)
      }
    }
    return <Button compact variant="danger" icon={icon} label={label} loading={ending.isPending && ending.variables === kind} onPress={ask} />
  }

  const duplicate = { icon: 'content-copy', label: t(status === 'rejected' ? 'PROPOSAL_TRY_ANOTHER' : 'PROPOSAL_DUPLICATE'), onPress: () => chooseOffer(proposal) } as const
  const footer = (
    <>
      {ending.isError && <Banner tone="danger" text={errorText(ending.error)} />}
      {isDraft && <Button icon="edit" label={t('PROPOSAL_EDIT')} onPress={() => navigation.navigate('ProposalForm', { id })} />}
      {status === 'rejected' && <Button {...duplicate} />}
      {!isDraft && status !== 'rejected' && <PdfButton record={proposal} />}
    </>
  )

  return (
    <Screen
      testID="proposal-detail"
      title={t('PROPOSAL_TITLE')}
      actions={(isDraft || status === 'rejected') && <PdfButton as="icon" record={proposal} />}
      footer={footer}
      {...refresh}
    >
      <View style={styles.head}>
        <Text variant="heading" style={styles.name}>{customer.fullName || proposal.vehicleDescription}</Text>
        <StatusChip status={status} />
      </View>
      {isDraft && <DraftNotice proposal={proposal} />}
      {stale && <Banner tone="warning" text={t('PROPOSAL_NOT_REFRESHED')} action={{ label: t('RETRY'), onPress: refresh.onRefresh }} />}
      {proposal.quoteOutOfDate && <Banner tone="warning" text={t('OUTDATED_AT_SUBMISSION')} />}
      <StatusTimeline events={proposal.statusHistory} />
      <ProposalSummary proposal={proposal} />
      {status !== 'rejected' && <Button compact variant="secondary" {...duplicate} />}
      {canMove(status, 'cancelled', 'seller') && endButton('CANCEL', 'block')}
      {isDraft && endButton('DELETE', 'delete-outline')}
    </Screen>
  )
}

const ProposalDetailScreen = ({ route: { params } }: ScreenProps<'ProposalDetail'>) =>
  <ProposalLoader id={params.id}>{(proposal, error) => <Detail proposal={proposal} stale={error !== null} />}</ProposalLoader>

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
  name: { flexShrink: 1 },
})

export default ProposalDetailScreen
