import { newFinancierSchema, type ManagedFinancier } from '@credit/types/back-office'
import Field from '@/components/form/Field'
import FormDialog from '@/components/form/FormDialog'
import SwitchField from '@/components/form/SwitchField'
import { useLocale } from '@/context/LocaleProvider'
import useEditor from '@/hooks/useEditor'
import { api } from '@/services/api'

interface FinancierDialogProps {
  /** Left out for a new one. */
  financier?: ManagedFinancier
  onClose: () => void
}

const FinancierDialog = ({ financier, onClose }: FinancierDialogProps) => {
  const { t } = useLocale()
  const { control, submission } = useEditor({
    schema: newFinancierSchema,
    defaultValues: financier ?? { name: '', active: true },
    save: (details) => financier ? api.updateFinancier(financier.id, { ...details, revision: financier.revision }) : api.createFinancier(details),
    savedText: 'SAVED',
    onSaved: onClose,
  })

  return (
    <FormDialog title={t(financier ? 'FINANCIER_EDIT' : 'FINANCIER_NEW')} width="xs" submission={submission} onClose={onClose}>
      <Field control={control} name="name" label={t('NAME')} autoFocus />
      <SwitchField control={control} name="active" label={t('FINANCIER_ACTIVE')} hint={t('FINANCIER_ACTIVE_HINT')} />
    </FormDialog>
  )
}

export default FinancierDialog
