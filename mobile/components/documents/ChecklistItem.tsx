import { findDocumentObstacle, REQUIRED_DOCUMENT_KINDS } from '@credit/rules'
import type { DocumentKind } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import type { Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import FieldMessage from '@/components/ui/FieldMessage'
import Icon from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import { RADIUS, SPACE } from '@/config/theme'
import { useFilePicking } from '@/hooks/proposal/useFilePicking'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import { OBSTACLE_KEYS } from '@/lang/proposalLabels'
import type { ListedDocument } from '@/services/documents/uploadStore'
import DocumentRow from './DocumentRow'

interface ChecklistItemProps {
  proposalId: string
  kind: DocumentKind
  title: string
  /** The files of this item only. */
  documents: ListedDocument[]
  /** Whether to mark the item if it blocks submission. */
  showObstacle: boolean
  ref: Ref<View>
}

const ChecklistItem = ({ proposalId, kind, title, documents, showObstacle, ref }: ChecklistItemProps) => {
  const { t } = useLocale()
  const { colors, tones } = useTheme()
  const navigation = useNavigation()
  const picking = useFilePicking(proposalId, kind)
  const obstacle = findDocumentObstacle(kind, documents)
  const marked = showObstacle && obstacle
  const complete = documents.length > 0 && !obstacle
  const note = kind === 'idCard' ? t('DOCUMENT_ID_CARD_HINT') : !REQUIRED_DOCUMENT_KINDS.includes(kind) && t('DOCUMENT_OPTIONAL')
  // An item that has its files keeps its buttons, but no longer calls for attention.
  const variant = documents.length > 0 ? 'text' : 'secondary'

  return (
    <View ref={ref} testID={`checklist-${kind}`} style={[styles.item, marked && styles.marked, { borderColor: marked ? colors.error : colors.border }]}>
      <View style={styles.head}>
        {marked
          ? <Icon name="error" size={22} color={colors.error} />
          : <Icon name={complete ? 'check-circle' : 'radio-button-unchecked'} size={22} color={complete ? tones.success.text : colors.inputBorder} />}
        <View style={styles.fill}>
          <Text variant="strong" role="heading" aria-level={3}>{title}</Text>
          {marked
            ? <Text variant="label" color="error">{t(OBSTACLE_KEYS[marked])}</Text>
            : note && <Text variant="label" color="muted">{note}</Text>}
        </View>
      </View>
      {documents.map((document) => <DocumentRow key={document.id} proposalId={proposalId} document={document} removable />)}
      <View style={styles.buttons}>
        <Button
          compact
          variant={variant}
          icon="photo-camera"
          label={t('DOCUMENT_CAMERA')}
          accessibilityLabel={t('DOCUMENT_CAMERA_FOR', { item: title })}
          onPress={() => navigation.navigate('Camera', { proposalId, kind })}
          style={styles.button}
        />
        <Button
          compact
          variant={variant}
          icon="attach-file"
          label={t('DOCUMENT_FILES')}
          accessibilityLabel={t('DOCUMENT_FILES_FOR', { item: title })}
          loading={picking.isPending}
          onPress={picking.mutate}
          style={styles.button}
        />
      </View>
      <FieldMessage error={picking.isError ? t('DOCUMENT_PICK_FAILED') : undefined} />
    </View>
  )
}

const styles = StyleSheet.create({
  item: { gap: SPACE.sm, padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.control },
  marked: { borderWidth: 2, padding: SPACE.md - 1 },
  head: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm },
})

export default ChecklistItem
