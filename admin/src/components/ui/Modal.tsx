import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Dialog from '@mui/material/Dialog'
import DialogActions from '@mui/material/DialogActions'
import DialogContent from '@mui/material/DialogContent'
import DialogTitle from '@mui/material/DialogTitle'
import Stack from '@mui/material/Stack'
import type { Breakpoint } from '@mui/material/styles'
import useMediaQuery from '@mui/material/useMediaQuery'
import type { PropsWithChildren, ReactNode, SyntheticEvent } from 'react'
import { useLocale } from '@/context/LocaleProvider'
import Failure from './Failure'

interface ModalProps extends PropsWithChildren {
  title: string
  width?: Breakpoint
  actions?: ReactNode
  /** Shown beside the buttons, where it cannot scroll out of sight. */
  error?: Error | null
  closeLabel?: string
  onClose: () => void
  /** Makes the dialog a form. */
  onSubmit?: (event: SyntheticEvent) => void
}

const Modal = ({ title, width = 'sm', actions, error, closeLabel, onClose, onSubmit, children }: ModalProps) => {
  const { t } = useLocale()
  const isPhone = useMediaQuery((theme) => theme.breakpoints.down('sm'))

  return (
    <Dialog open fullWidth fullScreen={isPhone} maxWidth={width} onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()}>
      <Box {...onSubmit && { component: 'form', noValidate: true, onSubmit }} sx={styles.frame}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent dividers tabIndex={0}>
          <Stack spacing={2.5} useFlexGap sx={styles.content}>{children}</Stack>
        </DialogContent>
        <Failure error={error} />
        <DialogActions sx={styles.actions}>
          <Button onClick={onClose}>{closeLabel ?? t('CLOSE')}</Button>
          {actions}
        </DialogActions>
      </Box>
    </Dialog>
  )
}

const styles = {
  frame: { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, overflowWrap: 'anywhere' },
  content: { py: 1 },
  actions: { px: 3, py: 1.5, flexWrap: 'wrap', rowGap: 1 },
}

export default Modal
