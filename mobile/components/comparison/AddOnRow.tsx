import type { PricedAddOn } from '@credit/types'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import SwitchRow from '@/components/ui/SwitchRow'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'

interface AddOnRowProps extends PricedAddOn {
  chosen: boolean
  onToggle?: (addOnId: string) => void
}

const AddOnRow = ({ id, name, monthlyPrice, chosen, onToggle }: AddOnRowProps) => {
  const { t, money } = useLocale()

  return onToggle
    ? <SwitchRow label={name} detail={t('OFFER_ADD_ON_PRICE', { amount: money(monthlyPrice) })} value={chosen} onChange={() => onToggle(id)} />
    : <Text variant="label" style={styles.fixed}>{`${name}: ${money(monthlyPrice)}${t('OFFER_PER_MONTH')}`}</Text>
}

const styles = StyleSheet.create({
  fixed: { paddingVertical: SPACE.xs },
})

export default memo(AddOnRow)
