import { ApiError, type DocumentMimeType, type Proposal } from '@credit/types'
import { useCallback } from 'react'
import ImageViewer from '@/components/documents/ImageViewer'
import PdfViewer from '@/components/documents/PdfViewer'
import ProposalLoader from '@/components/proposal/ProposalLoader'
import ErrorState from '@/components/ui/ErrorState'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import { useDocuments } from '@/hooks/proposal/useDocuments'
import { useLocale } from '@/hooks/useLocale'
import { useTemporaryFile } from '@/hooks/useTemporaryFile'
import { copyDocument } from '@/services/documents/documentCopies'
import type { ScreenProps } from '@/utils/routes'

const REMOVED = new ApiError('notFound', 'The document was removed.')

interface FileViewProps {
  id: string
  fileName: string
  mimeType: DocumentMimeType
}

const FileView = ({ id, fileName, mimeType }: FileViewProps) => {
  const { uri, error, retry } = useTemporaryFile(useCallback(() => copyDocument(id, mimeType), [id, mimeType]))
  if (!uri) {
    return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />
  }
  return mimeType === 'application/pdf' ? <PdfViewer uri={uri} title={fileName} /> : <ImageViewer uri={uri} title={fileName} />
}

interface DocumentViewProps {
  proposal: Proposal
  id: string
}

const DocumentView = ({ proposal, id }: DocumentViewProps) => {
  const { t } = useLocale()
  const document = useDocuments(proposal).find((listed) => listed.id === id)
  return (
    <Screen title={document?.fileName ?? t('DOCUMENTS_TITLE')} scroll={false}>
      {document?.mimeType ? <FileView id={id} fileName={document.fileName} mimeType={document.mimeType} /> : <ErrorState error={REMOVED} />}
    </Screen>
  )
}

const DocumentScreen = ({ route: { params } }: ScreenProps<'Document'>) =>
  <ProposalLoader id={params.proposalId}>{(proposal) => <DocumentView proposal={proposal} id={params.id} />}</ProposalLoader>

export default DocumentScreen
