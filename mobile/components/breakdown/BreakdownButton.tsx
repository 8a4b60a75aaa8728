import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Icon from '@/components/ui/Icon'
import Sheet from '@/components/ui/Sheet'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SPACE } from '@/config/theme'
import { useShownOffer } from '@/hooks/simulation/useShownOffer'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import Breakdown from './Breakdown'

interface BreakdownSheetProps {
  onClose: () => void
}

const BreakdownSheet = ({ onClose }: BreakdownSheetProps) => {
  const { deal, offer } = useShownOffer()

  return (
    <Sheet visible title={offer.financierName} onClose={onClose}>
      <Breakdown deal={deal} offer={offer} />
    </Sheet>
  )
}

/** A link that opens the breakdown and schedule of the offer in the `OfferContext`. */
const BreakdownButton = () => {
  const { t } = useLocale()
  const { colors } = useTheme()
  const [isOpen, setOpen] = useState(false)

  return (
    <>
      <Touchable aria-label={t('BREAKDOWN')} onPress={() => setOpen(true)} style={styles.link}>
        <Text variant="tag" color="brandText" style={styles.label}>{t('BREAKDOWN')}</Text>
        <Icon name="chevron-right" size={20} color={colors.brandText} />
      </Touchable>
      {isOpen && <BreakdownSheet onClose={() => setOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', marginVertical: -SPACE.md },
  label: { flexShrink: 1 },
})

export default BreakdownButton
