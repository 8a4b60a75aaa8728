import type { AccountGrant } from '@credit/types/back-office'
import Button from '@mui/material/Button'
import TextField from '@mui/material/TextField'
import Typography from '@mui/material/Typography'
import Modal from '@/components/ui/Modal'
import { useLocale } from '@/context/LocaleProvider'
import useAction from '@/hooks/useAction'

interface GrantDialogProps {
  grant: AccountGrant
  onClose: () => void
}

/** The one showing of a temporary password. */
const GrantDialog = ({ grant: { account, temporaryPassword }, onClose }: GrantDialogProps) => {
  const { t } = useLocale()
  const { run } = useAction()
  const copy = () => run(() => navigator.clipboard.writeText(temporaryPassword).then(() => t('COPIED')))

  return (
    <Modal title={t('ACCOUNT_GRANT', { name: account.name })} width="xs" actions={<Button variant="contained" onClick={copy}>{t('COPY')}</Button>} onClose={onClose}>
      <Typography>{t('ACCOUNT_GRANT_MESSAGE', { email: account.email })}</Typography>
      <TextField label={t('ACCOUNT_STATE.temporary')} value={temporaryPassword} slotProps={{ input: { readOnly: true, sx: styles.password } }} />
    </Modal>
  )
}

const styles = { password: { fontFamily: 'monospace', fontSize: '1.125rem' } }

export default GrantDialog
