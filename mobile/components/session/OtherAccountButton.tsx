import Button from '@/components/ui/Button'
import useUser from '@/hooks/session/useUser'
import { useConfirm } from '@/hooks/useConfirm'
import { useLocale } from '@/hooks/useLocale'
import { signOut } from '@/services/session/account'

/** Anyone can press it, so it keeps the seller's unsent work for their return. */
const OtherAccountButton = () => {
  const { t } = useLocale()
  const confirm = useConfirm()
  const { name } = useUser()

  const leave = async () => {
    if (await confirm({ title: t('UNLOCK_OTHER_ACCOUNT'), message: t('UNLOCK_OTHER_ACCOUNT_MESSAGE', { name }), confirmLabel: t('SIGN_OUT') })) {
      await signOut({ discardWork: false })
    }
  }

  return <Button variant="text" compact label={t('UNLOCK_OTHER_ACCOUNT')} onPress={leave} />
}

export default OtherAccountButton
