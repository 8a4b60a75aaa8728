import { BackHandler } from 'react-native'
import IdentityCheck from '@/components/session/IdentityCheck'
import Intro from '@/components/session/Intro'
import OtherAccountButton from '@/components/session/OtherAccountButton'
import Banner from '@/components/ui/Banner'
import Screen from '@/components/ui/Screen'
import useUser from '@/hooks/session/useUser'
import useBackPress from '@/hooks/useBackPress'
import { useLocale } from '@/hooks/useLocale'
import { unlock } from '@/services/session/lock'
import { useSessionStore } from '@/services/session/sessionStore'

const UnlockScreen = () => {
  const { t } = useLocale()
  const { name, email } = useUser()
  const expired = useSessionStore((state) => state.expired)

  useBackPress(() => BackHandler.exitApp())

  return (
    <Screen title={t('APP_NAME')}>
      <Intro icon="lock" title={name} text={email} />
      {expired && <Banner tone="info" text={t('UNLOCK_EXPIRED')} />}
      <IdentityCheck prompt={t('UNLOCK_PROMPT')} submitLabel={t('UNLOCK')} onPassed={unlock} />
      <OtherAccountButton />
    </Screen>
  )
}

export default UnlockScreen
