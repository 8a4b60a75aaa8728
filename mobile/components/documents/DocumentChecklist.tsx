import { DOCUMENT_KINDS, type Proposal } from '@credit/types'
import Banner from '@/components/ui/Banner'
import Text from '@/components/ui/Text'
import type { Anchors } from '@/hooks/proposal/useAnchors'
import { useDocuments } from '@/hooks/proposal/useDocuments'
import { useDraft } from '@/hooks/proposal/useProposal'
import { useLocale } from '@/hooks/useLocale'
import { documentKeys } from '@/lang/proposalLabels'
import { isCreated } from '@/services/proposals/draftStore'
import ChecklistItem from './ChecklistItem'

interface DocumentChecklistProps {
  proposal: Proposal
  showObstacles: boolean
  anchors: Anchors
}

const DocumentChecklist = ({ proposal, showObstacles, anchors }: DocumentChecklistProps) => {
  const { t } = useLocale()
  const documents = useDocuments(proposal)
  const draft = useDraft(proposal.id)
  const keys = documentKeys(proposal)

  return (
    <>
      <Text variant="label" color="muted">{t('DOCUMENTS_NOTE')}</Text>
      {draft?.original && !isCreated(draft) && <Banner tone="info" text={t('DOCUMENTS_TO_COPY')} />}
      {DOCUMENT_KINDS.map((kind) => (
        <ChecklistItem
          key={kind}
          ref={anchors.at(`documents.${kind}`)}
          proposalId={proposal.id}
          kind={kind}
          title={t(keys[kind])}
          documents={documents.filter((document) => document.kind === kind)}
          showObstacle={showObstacles}
        />
      ))}
    </>
  )
}

export default DocumentChecklist
