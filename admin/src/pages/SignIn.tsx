import { passwordSignInSchema } from '@credit/types'
import Alert from '@mui/material/Alert'
import Field from '@/components/form/Field'
import Form from '@/components/form/Form'
import Doorway from '@/components/layout/Doorway'
import { useLocale } from '@/context/LocaleProvider'
import useEditor from '@/hooks/useEditor'
import { api } from '@/services/api'
import { setSession } from '@/services/queryClient'

interface SignInProps {
  interrupted?: boolean
}

const SignIn = ({ interrupted }: SignInProps) => {
  const { t } = useLocale()
  const { control, submission } = useEditor({
    schema: passwordSignInSchema,
    defaultValues: { email: '', password: '' },
    save: async (credentials) => setSession({ administrator: await api.signIn(credentials) }),
  })

  return (
    <Doorway title={t('SIGN_IN')} intro={t('SIGN_IN_INTRO')}>
      {interrupted && <Alert severity="info">{t('ERROR.sessionEnded')}</Alert>}
      <Form submission={submission} submitLabel={t('SIGN_IN')}>
        <Field control={control} name="email" label={t('EMAIL')} type="email" autoComplete="username" autoFocus />
        <Field control={control} name="password" label={t('PASSWORD')} type="password" autoComplete="current-password" />
      </Form>
    </Doorway>
  )
}

export default SignIn
