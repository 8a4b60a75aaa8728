import Alert from '@mui/material/Alert'
import Portal from '@mui/material/Portal'
import Snackbar from '@mui/material/Snackbar'
import { createContext, use, useMemo, useState, type PropsWithChildren } from 'react'
import { useLocale } from './LocaleProvider'

const TOAST_MS = 3000

interface Toaster {
  success: (text: string) => void
  /** Stays until it is closed. */
  failure: (error: unknown) => void
}

const ToastContext = createContext<Toaster>({ success: () => {}, failure: () => {} })

export const useToast = () => use(ToastContext)

const ToastProvider = ({ children }: PropsWithChildren) => {
  const { t, errorText } = useLocale()
  const [toast, setToast] = useState<{ text: string, severity: 'success' | 'error' } | null>(null)
  const close = () => setToast(null)

  const toaster = useMemo<Toaster>(() => ({
    success: (text) => setToast({ text, severity: 'success' }),
    failure: (error) => setToast({ text: errorText(error), severity: 'error' }),
  }), [errorText])

  return (
    <ToastContext value={toaster}>
      {children}
      {/* An open dialog hides the page from screen readers, but not what is added after it. */}
      {toast && (
        <Portal key={toast.text}>
          <Snackbar open autoHideDuration={toast.severity === 'success' ? TOAST_MS : null} onClose={close}>
            <Alert severity={toast.severity} variant="filled" closeText={t('DISMISS')} onClose={close}>{toast.text}</Alert>
          </Snackbar>
        </Portal>
      )}
    </ToastContext>
  )
}

export default ToastProvider
