import type { Account, AccountGrant } from '@credit/types/back-office'
import { useQuery } from '@tanstack/react-query'
import ActionMenu from '@/components/ui/ActionMenu'
import { useConfirm } from '@/context/ConfirmProvider'
import { useLocale } from '@/context/LocaleProvider'
import useAction from '@/hooks/useAction'
import type { TextKey } from '@/lang/i18n'
import { api } from '@/services/api'
import { sessionQuery } from '@/services/queryClient'

interface AccountActionsProps {
  account: Account
  onEdit: () => void
  onGrant: (grant: AccountGrant) => void
}

const AccountActions = ({ account, onEdit, onGrant }: AccountActionsProps) => {
  const { t } = useLocale()
  const confirm = useConfirm()
  const { run } = useAction()
  const { id, role, name, email, companyIds, revision } = account
  const isOwn = useQuery(sessionQuery).data?.administrator?.id === id

  const confirmed = (label: TextKey, message: TextKey, action: () => Promise<unknown>) => ({
    label: t(label),
    onClick: async () => await confirm({ title: t(label), message: t(message, { name }), confirmLabel: t(label) }) && run(action),
  })

  const setActive = (active: boolean) => () => api.updateAccount(role, id, { name, email, companyIds, revision, active }).then(() => t('SAVED'))
  const grantPassword = () => api.setTemporaryPassword(role, id).then(onGrant)
  const endSessions = () => api.endSessions(role, id).then(() => t('ACCOUNT_SESSIONS_ENDED'))

  return (
    <ActionMenu
      label={t('ACTIONS_FOR', { name })}
      actions={[
        { label: t('EDIT'), onClick: onEdit },
        !isOwn && confirmed('ACCOUNT_SET_PASSWORD', 'ACCOUNT_SET_PASSWORD_MESSAGE', grantPassword),
        account.active && confirmed('ACCOUNT_END_SESSIONS', 'ACCOUNT_END_SESSIONS_MESSAGE', endSessions),
        account.active && !isOwn && confirmed('ACCOUNT_DEACTIVATE', 'ACCOUNT_DEACTIVATE_MESSAGE', setActive(false)),
        !account.active && { label: t('ACCOUNT_REACTIVATE'), onClick: () => run(setActive(true)) },
      ]}
    />
  )
}

export default AccountActions
