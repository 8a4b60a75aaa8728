import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import CrashBoundary from '@/components/crash/CrashBoundary'
import Showcase from '@/components/customerMode/Showcase'
import IdentityCheck from '@/components/session/IdentityCheck'
import BrandGradient from '@/components/ui/BrandGradient'
import IconButton from '@/components/ui/IconButton'
import Sheet from '@/components/ui/Sheet'
import Text from '@/components/ui/Text'
import { SPACE, TOUCH_TARGET } from '@/config/theme'
import useBackPress from '@/hooks/useBackPress'
import { useLocale } from '@/hooks/useLocale'
import useScreenCaptureBlock from '@/hooks/useScreenCaptureBlock'
import { useTheme } from '@/hooks/useTheme'
import { leaveCustomerMode, type Presentation } from '@/services/customerMode'
import { useSessionStore } from '@/services/session/sessionStore'

interface CustomerModeScreenProps {
  presentation: Presentation
}

/** What the customer holds. Every way out leads to the same check of the seller. */
const CustomerModeScreen = ({ presentation }: CustomerModeScreenProps) => {
  const { t } = useLocale()
  const { colors } = useTheme()
  const { top, left, right } = useSafeAreaInsets()
  const locked = useSessionStore((state) => state.status !== 'active')
  const [leaving, setLeaving] = useState(false)

  useScreenCaptureBlock()
  useBackPress(() => setLeaving(true))

  return (
    <BrandGradient testID="customer-mode" style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <CrashBoundary>
        <Showcase presentation={presentation} />
      </CrashBoundary>
      <View style={[styles.exit, { top: top + SPACE.lg, right: right + SPACE.lg, backgroundColor: colors.brand, borderColor: colors.onBrand }]}>
        <IconButton icon="lock-outline" label={t('CUSTOMER_MODE_LEAVE')} color={colors.onBrand} onPress={() => setLeaving(true)} />
      </View>
      <Sheet visible={leaving && !locked} title={t('CUSTOMER_MODE_LEAVE')} onClose={() => setLeaving(false)}>
        <Text color="muted">{t('CUSTOMER_MODE_LEAVE_TEXT')}</Text>
        <IdentityCheck prompt={t('CUSTOMER_MODE_LEAVE')} submitLabel={t('IDENTITY_CONFIRM')} onPassed={leaveCustomerMode} />
      </Sheet>
    </BrandGradient>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  exit: { position: 'absolute', borderWidth: 1, borderRadius: TOUCH_TARGET },
})

export default CustomerModeScreen
