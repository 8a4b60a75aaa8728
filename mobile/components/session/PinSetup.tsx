import { useState } from 'react'
import Banner from '@/components/ui/Banner'
import useAttempt from '@/hooks/session/useAttempt'
import { useLocale } from '@/hooks/useLocale'
import { isObviousPin, PIN_LENGTH, setPin } from '@/services/session/pin'
import PinInput from './PinInput'

interface PinSetupProps {
  onDone: () => void
}

/** Asks for a new PIN twice, and saves it. */
const PinSetup = ({ onDone }: PinSetupProps) => {
  const { t } = useLocale()
  const { attempt, problem } = useAttempt()
  const [first, setFirst] = useState<string>()

  const take = async (pin: string) => {
    if (first === undefined) {
      return isObviousPin(pin) ? t('PIN_OBVIOUS') : setFirst(pin)
    }
    setFirst(undefined)
    if (pin !== first) {
      return t('PIN_MISMATCH')
    }
    await setPin(pin)
    onDone()
  }

  return (
    <>
      <PinInput label={first === undefined ? t('PIN_CHOOSE', { length: PIN_LENGTH }) : t('PIN_REPEAT')} onComplete={(pin) => attempt(() => take(pin))} />
      {problem && <Banner tone="danger" text={problem} />}
    </>
  )
}

export default PinSetup
