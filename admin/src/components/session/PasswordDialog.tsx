import FormDialog from '@/components/form/FormDialog'
import { useLocale } from '@/context/LocaleProvider'
import usePasswordEditor from '@/hooks/usePasswordEditor'
import PasswordFields from './PasswordFields'

interface PasswordDialogProps {
  onClose: () => void
}

const PasswordDialog = ({ onClose }: PasswordDialogProps) => {
  const { t } = useLocale()
  const { control, submission } = usePasswordEditor(onClose)

  return (
    <FormDialog title={t('PASSWORD_CHANGE')} width="xs" submission={submission} onClose={onClose}>
      <PasswordFields control={control} />
    </FormDialog>
  )
}

export default PasswordDialog
