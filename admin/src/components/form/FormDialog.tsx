import Button from '@mui/material/Button'
import type { Breakpoint } from '@mui/material/styles'
import type { PropsWithChildren } from 'react'
import Modal from '@/components/ui/Modal'
import { useLocale } from '@/context/LocaleProvider'
import useDiscardQuestion from '@/hooks/useDiscardQuestion'
import type { Submission } from '@/hooks/useEditor'
import LeaveGuard from './LeaveGuard'

interface FormDialogProps extends PropsWithChildren {
  title: string
  submission: Submission
  submitLabel?: string
  destructive?: boolean
  width?: Breakpoint
  onClose: () => void
}

const FormDialog = ({ submission, submitLabel, destructive, onClose, children, ...modal }: FormDialogProps) => {
  const { t } = useLocale()
  const askToDiscard = useDiscardQuestion()
  const { submit, isDirty, isSaving, error } = submission

  const cancel = async () => {
    if (!isSaving && (!isDirty || await askToDiscard())) {
      onClose()
    }
  }

  return (
    <Modal
      {...modal}
      error={error}
      closeLabel={t('CANCEL')}
      onClose={cancel}
      onSubmit={submit}
      actions={<Button type="submit" variant="contained" color={destructive ? 'error' : 'primary'} loading={isSaving}>{submitLabel ?? t('SAVE')}</Button>}
    >
      {isDirty && <LeaveGuard />}
      {children}
    </Modal>
  )
}

export default FormDialog
