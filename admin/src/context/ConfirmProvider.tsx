import Button from '@mui/material/Button'
import Dialog from '@mui/material/Dialog'
import DialogActions from '@mui/material/DialogActions'
import DialogContent from '@mui/material/DialogContent'
import DialogTitle from '@mui/material/DialogTitle'
import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react'
import { useLocale } from './LocaleProvider'

interface Question {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
}

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(() => Promise.resolve(false))

/** Asks before something that cannot be undone. */
export const useConfirm = () => use(ConfirmContext)

const ConfirmProvider = ({ children }: PropsWithChildren) => {
  const { t } = useLocale()
  const [asked, setAsked] = useState<Question & { resolve: (confirmed: boolean) => void }>()

  const confirm = useCallback((question: Question) => new Promise<boolean>((resolve) => setAsked({ ...question, resolve })), [])

  const answer = (confirmed: boolean) => () => {
    asked?.resolve(confirmed)
    setAsked(undefined)
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog open role="alertdialog" maxWidth="xs" fullWidth onClose={answer(false)} aria-describedby="question">
          <DialogTitle>{asked.title}</DialogTitle>
          <DialogContent id="question">{asked.message}</DialogContent>
          <DialogActions>
            <Button autoFocus onClick={answer(false)}>{asked.cancelLabel ?? t('CANCEL')}</Button>
            <Button variant="contained" color="error" onClick={answer(true)}>{asked.confirmLabel}</Button>
          </DialogActions>
        </Dialog>
      )}
    </ConfirmContext>
  )
}

export default ConfirmProvider
