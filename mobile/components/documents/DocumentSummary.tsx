import { DOCUMENT_KINDS, type Proposal } from '@credit/types'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useDocuments } from '@/hooks/proposal/useDocuments'
import { useLocale } from '@/hooks/useLocale'
import { documentKeys } from '@/lang/proposalLabels'
import DocumentRow from './DocumentRow'

interface DocumentSummaryProps {
  proposal: Proposal
}

const DocumentSummary = ({ proposal }: DocumentSummaryProps) => {
  const { t } = useLocale()
  const documents = useDocuments(proposal)
  const keys = documentKeys(proposal)

  return (
    <Card title={t('DOCUMENTS_TITLE')}>
      {documents.length === 0 && <Text color="muted">{t('DOCUMENTS_NONE')}</Text>}
      {DOCUMENT_KINDS.map((kind) => {
        const files = documents.filter((document) => document.kind === kind)
        return files.length > 0 && (
          <View key={kind} style={styles.item}>
            <Text variant="tag" color="muted" role="heading" aria-level={3}>{t(keys[kind])}</Text>
            {files.map((document) => <DocumentRow key={document.id} proposalId={proposal.id} document={document} />)}
          </View>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  item: { gap: SPACE.sm },
})

export default DocumentSummary
