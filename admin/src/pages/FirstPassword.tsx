import type { Account } from '@credit/types/back-office'
import Form from '@/components/form/Form'
import Doorway from '@/components/layout/Doorway'
import AccountMenu from '@/components/session/AccountMenu'
import PasswordFields from '@/components/session/PasswordFields'
import { useLocale } from '@/context/LocaleProvider'
import usePasswordEditor from '@/hooks/usePasswordEditor'

interface FirstPasswordProps {
  administrator: Account
}

const FirstPassword = ({ administrator }: FirstPasswordProps) => {
  const { t } = useLocale()
  const { control, submission } = usePasswordEditor()

  return (
    <Doorway title={t('PASSWORD_FIRST')} intro={t('PASSWORD_FIRST_INTRO')} headerEnd={<AccountMenu administrator={administrator} />}>
      <Form submission={submission} submitLabel={t('SAVE')}>
        <PasswordFields control={control} />
      </Form>
    </Doorway>
  )
}

export default FirstPassword
