import { useCallback } from 'react'
import { useConfirm } from '@/context/ConfirmProvider'
import { useLocale } from '@/context/LocaleProvider'

/** Asks whether unsaved edits may be thrown away. */
const useDiscardQuestion = () => {
  const { t } = useLocale()
  const confirm = useConfirm()
  return useCallback(
    () => confirm({ title: t('DISCARD_TITLE'), message: t('DISCARD_MESSAGE'), confirmLabel: t('DISCARD'), cancelLabel: t('KEEP_EDITING') }),
    [confirm, t],
  )
}

export default useDiscardQuestion
