import type { Proposal } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import Banner from '@/components/ui/Banner'
import { useDraft } from '@/hooks/proposal/useProposal'
import { useProposalNavigation } from '@/hooks/proposal/useProposalNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { useLocale } from '@/hooks/useLocale'
import { useOnline } from '@/hooks/useOnline'
import { isVerdict } from '@/services/api/isVerdict'
import { saveDraft } from '@/services/proposals/autosave'
import { discardDraft } from '@/services/proposals/draftEdits'
import { type Draft, isCreated } from '@/services/proposals/draftStore'
import ConflictSheet from './ConflictSheet'

interface DraftNoticeProps {
  proposal: Proposal
}

/** Says why a draft is not saved, and offers the cure. */
const DraftNotice = ({ proposal }: DraftNoticeProps) => {
  const { t, errorText } = useLocale()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const online = useOnline()
  const { chooseOffer } = useProposalNavigation()
  const draft = useDraft(proposal.id)
  const [compared, setCompared] = useState<Proposal>()

  const discard = async (refused: Draft) => {
    if (await confirm({ title: t('PROPOSAL_DISCARD_CHANGES'), message: t('UNSAVED_MESSAGE'), confirmLabel: t('DISCARD'), destructive: true })) {
      discardDraft(proposal.id)
      if (!isCreated(refused)) {
        navigation.goBack()
      }
    }
  }

  if (draft?.theirs) {
    const { theirs } = draft
    return (
      <>
        <Banner tone="danger" icon="sync-problem" text={t('CONFLICT_TITLE')} action={{ label: t('CONFLICT_REVIEW'), onPress: () => setCompared(theirs) }} />
        {compared === theirs && <ConflictSheet draft={draft} mine={proposal} theirs={theirs} onClose={() => setCompared(undefined)} />}
      </>
    )
  }
  if (!online) {
    return <Banner tone="warning" icon="cloud-off" text={t('PROPOSAL_KEEP_OPEN')} />
  }
  if (!draft?.error) {
    return null
  }
  const failure = { title: t('PROPOSAL_SAVE_FAILED'), text: errorText(draft.error) }
  if (!isVerdict(draft.error)) {
    return <Banner tone="warning" {...failure} action={{ label: t('RETRY'), onPress: () => saveDraft(proposal.id) }} />
  }
  const cure = draft.error.code === 'quoteTooOld'
    ? { label: t('PROPOSAL_CHANGE_OFFER'), onPress: () => chooseOffer(proposal) }
    : { label: t('PROPOSAL_DISCARD_CHANGES'), onPress: () => discard(draft) }
  return <Banner tone="danger" {...failure} action={cure} />
}

export default DraftNotice
