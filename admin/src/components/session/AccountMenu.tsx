import type { Account } from '@credit/types/back-office'
import AccountCircle from '@mui/icons-material/AccountCircle'
import { useState } from 'react'
import { hasUnsavedEdits } from '@/components/form/LeaveGuard'
import ActionMenu from '@/components/ui/ActionMenu'
import { useLocale } from '@/context/LocaleProvider'
import useAction from '@/hooks/useAction'
import useDiscardQuestion from '@/hooks/useDiscardQuestion'
import { api } from '@/services/api'
import { setSession } from '@/services/queryClient'
import PasswordDialog from './PasswordDialog'

interface AccountMenuProps {
  administrator: Account
}

const AccountMenu = ({ administrator }: AccountMenuProps) => {
  const { t } = useLocale()
  const { run } = useAction()
  const askToDiscard = useDiscardQuestion()
  const [isChangingPassword, setChangingPassword] = useState(false)

  const signOut = async () => {
    if (!hasUnsavedEdits() || await askToDiscard()) {
      // Only the server can clear the cookie, so a sign-out that failed must not look like one that worked.
      run(() => api.signOut().then(() => setSession({ administrator: null })))
    }
  }

  return (
    <>
      <ActionMenu
        label={t('MY_ACCOUNT', { name: administrator.name })}
        icon={<AccountCircle />}
        actions={[
          !administrator.mustChangePassword && { label: t('PASSWORD_CHANGE'), onClick: () => setChangingPassword(true) },
          { label: t('SIGN_OUT_AS', { email: administrator.email }), onClick: signOut },
        ]}
      />
      {isChangingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
    </>
  )
}

export default AccountMenu
