import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Figure from '@/components/simulation/Figure'
import SwitchRow from '@/components/ui/SwitchRow'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import type { ShownOffer } from '@/context/OfferContext'
import { useLocale } from '@/hooks/useLocale'

interface AddOnRowProps {
  id: string
  name: string
  chosen: boolean
  onToggle?: (addOnId: string) => void
}

const AddOnRow = ({ id, name, chosen, onToggle }: AddOnRowProps) => {
  const { t, money } = useLocale()
  const price = ({ offer }: ShownOffer) => money(offer.addOns.find((addOn) => addOn.id === id)?.monthlyPrice ?? Number.NaN)

  return onToggle
    ? <SwitchRow label={name} detail={<Figure text={(shown) => t('OFFER_ADD_ON_PRICE', { amount: price(shown) })} />} value={chosen} onChange={() => onToggle(id)} />
    : <Text variant="label" style={styles.fixed}><Figure text={(shown) => `${name}: ${price(shown)}${t('OFFER_PER_MONTH')}`} /></Text>
}

const styles = StyleSheet.create({
  fixed: { paddingVertical: SPACE.xs },
})

export default memo(AddOnRow)
