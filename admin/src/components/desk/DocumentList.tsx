import { incomeProofFor } from '@credit/rules'
import { DOCUMENT_KINDS, type Proposal, type ProposalDocument } from '@credit/types'
import List from '@mui/material/List'
import ListItem from '@mui/material/ListItem'
import ListItemButton from '@mui/material/ListItemButton'
import ListItemText from '@mui/material/ListItemText'
import Image from '@mui/icons-material/Image'
import PictureAsPdf from '@mui/icons-material/PictureAsPdf'
import { useState } from 'react'
import { useLocale } from '@/context/LocaleProvider'
import DocumentViewer from './DocumentViewer'

interface DocumentListProps {
  proposal: Proposal
}

const DocumentList = ({ proposal: { documents, deal, customer } }: DocumentListProps) => {
  const { t, fileSize } = useLocale()
  const [viewed, setViewed] = useState<ProposalDocument>()

  const titleOf = ({ kind }: ProposalDocument) => t(`DOCUMENT.${kind === 'payslip' ? incomeProofFor(deal.customerType, customer.employment) : kind}`)
  const inChecklistOrder = DOCUMENT_KINDS.flatMap((kind) => documents.filter((document) => document.kind === kind))

  return (
    <>
      <List disablePadding>
        {inChecklistOrder.map((document) => (
          <ListItem key={document.id} disablePadding>
            <ListItemButton onClick={() => setViewed(document)} sx={styles.item}>
              {document.mimeType === 'application/pdf' ? <PictureAsPdf color="action" /> : <Image color="action" />}
              <ListItemText primary={titleOf(document)} secondary={`${document.fileName} · ${fileSize(document.sizeBytes)}`} />
            </ListItemButton>
          </ListItem>
        ))}
      </List>
      {viewed && <DocumentViewer title={titleOf(viewed)} document={viewed} onClose={() => setViewed(undefined)} />}
    </>
  )
}

const styles = { item: { gap: 1.5, px: 1, py: 0, borderRadius: 1 } }

export default DocumentList
