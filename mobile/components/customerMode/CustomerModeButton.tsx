import { isEligible } from '@credit/engine'
import { useState } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import PinSetup from '@/components/session/PinSetup'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import Sheet from '@/components/ui/Sheet'
import Text from '@/components/ui/Text'
import { useCompany } from '@/hooks/useCompany'
import { useLocale } from '@/hooks/useLocale'
import { canLeaveOffline, enterCustomerMode, type Presentable, toPresentation } from '@/services/customerMode'

interface CustomerModeButtonProps {
  /** Its offers are shown in the order given. */
  simulation: Presentable
  as?: 'button' | 'icon'
  compact?: boolean
  style?: StyleProp<ViewStyle>
}

const ICON = 'co-present'

/** Enters customer mode. A seller who would have no way out of it offline sets a PIN first. */
const CustomerModeButton = ({ simulation, as = 'button', ...look }: CustomerModeButtonProps) => {
  const { t } = useLocale()
  const company = useCompany()
  const [settingPin, setSettingPin] = useState(false)

  const enter = () => {
    setSettingPin(false)
    enterCustomerMode(toPresentation(simulation, company))
  }

  const action = {
    label: t('CUSTOMER_MODE'),
    disabled: !simulation.offers.some(isEligible),
    onPress: async () => (await canLeaveOffline() ? enter() : setSettingPin(true)),
  }

  return (
    <>
      {as === 'icon' ? <IconButton icon={ICON} {...action} /> : <Button variant="secondary" icon={ICON} {...action} {...look} />}
      <Sheet visible={settingPin} title={t('PIN_SET')} onClose={() => setSettingPin(false)}>
        <Text color="muted">{t('CUSTOMER_MODE_NEEDS_PIN')}</Text>
        <PinSetup onDone={enter} />
      </Sheet>
    </>
  )
}

export default CustomerModeButton
