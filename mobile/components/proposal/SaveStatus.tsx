import { use } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/ui/Icon'
import { IconColorContext } from '@/components/ui/IconButton'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useDraft } from '@/hooks/proposal/useProposal'
import { useLocale } from '@/hooks/useLocale'
import { useOnline } from '@/hooks/useOnline'
import { awaitsConsent, type Draft, isUnsaved } from '@/services/proposals/draftStore'

const LOOKS = {
  saved: { icon: 'cloud-done', key: 'PROPOSAL_SAVED' },
  saving: { icon: 'cloud-sync', key: 'PROPOSAL_SAVING' },
  stuck: { icon: 'cloud-off', key: 'PROPOSAL_NOT_SAVED' },
} as const

const stateOf = (draft: Draft | undefined, online: boolean) => {
  if (!draft || !isUnsaved(draft)) {
    return draft && awaitsConsent(draft) ? 'stuck' : 'saved'
  }
  return online && !draft.error && !draft.theirs ? 'saving' : 'stuck'
}

interface SaveStatusProps {
  id: string
  /** The form holds text that the draft cannot. */
  hasUnreadable: boolean
}

/** For the header. */
const SaveStatus = ({ id, hasUnreadable }: SaveStatusProps) => {
  const { t } = useLocale()
  const color = use(IconColorContext)
  const state = stateOf(useDraft(id), useOnline())
  const { icon, key } = LOOKS[hasUnreadable ? 'stuck' : state]
  return (
    <View style={styles.status}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" maxFontSizeMultiplier={1.3} testID="save-status" style={{ color }}>{t(key)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.sm },
})

export default SaveStatus
