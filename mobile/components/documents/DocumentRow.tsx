import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SPACE } from '@/config/theme'
import { useConfirm } from '@/hooks/useConfirm'
import { useLocale } from '@/hooks/useLocale'
import { useOnline } from '@/hooks/useOnline'
import { useTheme } from '@/hooks/useTheme'
import { removeDocument, retryUpload } from '@/services/documents/uploadQueue'
import type { ListedDocument } from '@/services/documents/uploadStore'
import { describeUpload } from './describeUpload'
import Thumbnail from './Thumbnail'

interface DocumentRowProps {
  proposalId: string
  document: ListedDocument
  removable?: boolean
}

const DocumentRow = ({ proposalId, document, removable }: DocumentRowProps) => {
  const locale = useLocale()
  const { t } = locale
  const { colors } = useTheme()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { id, fileName: name, mimeType, uploadState, upload } = document
  const state = describeUpload(document, useOnline(), locale)
  const viewable = uploadState === 'done' || Boolean(mimeType && upload?.uri)
  const failed = uploadState === 'failed'
  const progress = Math.round((upload?.progress ?? 0) * 100)

  const remove = async () => {
    // A file that is neither on the server nor on the phone is no loss.
    if (!viewable || await confirm({ title: t('DOCUMENT_REMOVE_TITLE'), message: name, confirmLabel: t('DOCUMENT_REMOVE'), destructive: true })) {
      removeDocument(proposalId, id)
    }
  }

  const content = (
    <>
      <Thumbnail document={document} />
      <View style={styles.texts}>
        <Text numberOfLines={1} ellipsizeMode="middle">{name}</Text>
        <Text variant="label" color={failed ? 'error' : 'muted'}>{failed ? t('UPLOAD_FAILED') : state}</Text>
      </View>
    </>
  )

  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        {viewable
          ? <Touchable onPress={() => navigation.navigate('Document', { proposalId, id })} style={styles.file}>{content}</Touchable>
          : <View accessible style={styles.file}>{content}</View>}
        {removable && upload?.step !== 'remove' && <IconButton icon="delete-outline" label={t('DOCUMENT_REMOVE_NAMED', { name })} onPress={remove} />}
      </View>
      {uploadState === 'uploading' && (
        <View role="progressbar" aria-label={name} aria-valuemin={0} aria-valuemax={100} aria-valuenow={progress} style={[styles.track, { backgroundColor: colors.border }]}>
          <View style={[styles.track, { width: `${progress}%`, backgroundColor: colors.brandText }]} />
        </View>
      )}
      {failed && <Text variant="label" color="error" role="alert">{state}</Text>}
      {upload?.status === 'failed' && (
        <Button compact variant="danger" icon="refresh" label={t('RETRY')} accessibilityLabel={t('DOCUMENT_RETRY_NAMED', { name })} onPress={() => retryUpload(id)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
  track: { height: 4, borderRadius: 2 },
})

export default DocumentRow
