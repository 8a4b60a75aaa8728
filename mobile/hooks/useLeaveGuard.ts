import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import type { Question } from '@/context/OverlayContext'
import { useConfirm } from './useConfirm'
import { useLocale } from './useLocale'

/**
 * Asks before the screen is closed with unsaved work. It returns `leave`, which runs a navigation
 * without the question, for when the work was saved a moment ago.
 */
export const useLeaveGuard = (unsaved: boolean, wording?: Partial<Question>) => {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { t } = useLocale()
  const leaving = useRef(false)

  usePreventRemove(unsaved, ({ data }) => {
    if (leaving.current) {
      navigation.dispatch(data.action)
      return
    }
    void confirm({
      title: t('UNSAVED_TITLE'),
      message: t('UNSAVED_MESSAGE'),
      confirmLabel: t('DISCARD'),
      cancelLabel: t('KEEP_EDITING'),
      destructive: true,
      ...wording,
    }).then((confirmed) => confirmed && navigation.dispatch(data.action))
  })

  return (navigate: () => void) => {
    leaving.current = true
    navigate()
    leaving.current = false
  }
}
