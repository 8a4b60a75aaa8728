import { accountChangeSchema, type Account, type AccountGrant, type AccountRole } from '@credit/types/back-office'
import CheckListField from '@/components/form/CheckListField'
import Field from '@/components/form/Field'
import FormDialog from '@/components/form/FormDialog'
import { useLocale } from '@/context/LocaleProvider'
import { useCompanies } from '@/hooks/useCatalogue'
import useEditor from '@/hooks/useEditor'
import { api } from '@/services/api'

const schema = accountChangeSchema.omit({ active: true, revision: true })

interface AccountDialogProps {
  accountRole: AccountRole
  /** Left out for a new one. */
  account?: Account
  onGrant: (grant: AccountGrant) => void
  onClose: () => void
}

const AccountDialog = ({ accountRole: role, account, onGrant, onClose }: AccountDialogProps) => {
  const { t } = useLocale()
  const companies = useCompanies()

  const { control, submission } = useEditor({
    schema,
    defaultValues: account ?? { name: '', email: '', companyIds: [] },
    save: (details): Promise<Account | AccountGrant> => account
      ? api.updateAccount(role, account.id, { ...details, active: account.active, revision: account.revision })
      : api.createAccount(role, details),
    savedText: account && 'SAVED',
    onSaved: (saved) => {
      onClose()
      if ('temporaryPassword' in saved) {
        onGrant(saved)
      }
    },
  })

  return (
    <FormDialog title={t(account ? 'ACCOUNT_EDIT' : `ACCOUNT_NEW.${role}`)} submission={submission} onClose={onClose}>
      <Field control={control} name="name" label={t('NAME')} autoFocus />
      <Field control={control} name="email" label={t('EMAIL')} type="email" />
      {role === 'salesperson' && (
        <CheckListField control={control} name="companyIds" label={t('COMPANIES')} choices={companies} hint={t('ACCOUNT_COMPANIES_HINT')} emptyText={t('COMPANIES_EMPTY')} />
      )}
    </FormDialog>
  )
}

export default AccountDialog
