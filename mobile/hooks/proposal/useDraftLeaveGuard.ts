import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useConfirm } from '@/hooks/useConfirm'
import { useLocale } from '@/hooks/useLocale'
import { saveDraft } from '@/services/proposals/autosave'
import { draftOf, isUnsaved, useDraftStore } from '@/services/proposals/draftStore'
import { waitAtMost } from '@/utils/waitAtMost'

const PATIENCE_MILLIS = 1500

/** Leaving just after typing saves and goes. It asks only when the save does not get through, or cannot hold all that was typed. */
export const useDraftLeaveGuard = (id: string, hasUnreadable: boolean) => {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { t } = useLocale()

  const mayLoseText = () =>
    confirm({ title: t('UNSAVED_TITLE'), message: t('PROPOSAL_LEAVE_UNREADABLE'), confirmLabel: t('PROPOSAL_LEAVE'), cancelLabel: t('KEEP_EDITING') })

  const mayLeave = async () => {
    if (hasUnreadable && !await mayLoseText()) {
      return false
    }
    await waitAtMost(PATIENCE_MILLIS, saveDraft(id))
    return !isUnsaved(draftOf(id))
      || confirm({ title: t('PROPOSAL_LEAVE_TITLE'), message: t('PROPOSAL_LEAVE_MESSAGE'), confirmLabel: t('PROPOSAL_LEAVE'), cancelLabel: t('KEEP_EDITING') })
  }

  usePreventRemove(useDraftStore((drafts) => isUnsaved(drafts[id])) || hasUnreadable, ({ data }) => {
    void mayLeave().then((leave) => leave && navigation.dispatch(data.action))
  })
}
