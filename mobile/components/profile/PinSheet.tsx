import { useState } from 'react'
import IdentityCheck from '@/components/session/IdentityCheck'
import PinSetup from '@/components/session/PinSetup'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Sheet from '@/components/ui/Sheet'
import useAttempt from '@/hooks/session/useAttempt'
import { useLocale } from '@/hooks/useLocale'
import type { TextKey } from '@/lang/i18n'
import { removePin } from '@/services/session/pin'
import { useSessionStore } from '@/services/session/sessionStore'
import { toast } from '@/services/toast'

interface PinSheetProps {
  onClose: () => void
}

/** Sets, changes or removes the PIN. A seller who has quick access proves it first, so nobody adds a way in of their own. */
const PinSheet = ({ onClose }: PinSheetProps) => {
  const { t } = useLocale()
  const { attempt, problem } = useAttempt()
  const { pin, biometrics } = useSessionStore((state) => state.quickAccess)
  const [proved, setProved] = useState(!pin && !biometrics)

  const finish = (outcome: TextKey) => {
    toast(t(outcome))
    onClose()
  }

  return (
    <Sheet visible title={t(proved ? pin ? 'PIN_CHANGE' : 'PIN_SET' : 'IDENTITY_PROMPT')} onClose={onClose}>
      {proved
        ? <PinSetup onDone={() => finish('PIN_SAVED')} />
        : <IdentityCheck prompt={t('IDENTITY_PROMPT')} submitLabel={t('IDENTITY_CONFIRM')} onPassed={() => setProved(true)} />}
      {problem && <Banner tone="danger" text={problem} />}
      {proved && pin && <Button variant="text" compact label={t('PIN_REMOVE')} onPress={() => attempt(() => removePin().then(() => finish('PIN_REMOVED')))} />}
    </Sheet>
  )
}

export default PinSheet
