import type { EligibleOffer } from '@credit/types'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import OfferFigures from '@/components/simulation/OfferFigures'
import Card from '@/components/ui/Card'
import Chip from '@/components/ui/Chip'
import Divider from '@/components/ui/Divider'
import Icon from '@/components/ui/Icon'
import SwitchRow from '@/components/ui/SwitchRow'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

interface OfferCardProps {
  offer: EligibleOffer
  balloon: number
  selected: boolean
  lowestPayment?: boolean
  lowestTotal?: boolean
  /** Given null when the selected offer is tapped again. */
  onSelect: (financierId: string | null) => void
  /** Without it the add-ons cannot change, and only the chosen ones are listed. */
  onToggleAddOn?: (addOnId: string) => void
}

const OfferCard = ({ offer, balloon, selected, lowestPayment, lowestTotal, onSelect, onToggleAddOn }: OfferCardProps) => {
  const { t, money } = useLocale()
  const { colors } = useTheme()
  const addOns = offer.addOns.filter(({ id }) => onToggleAddOn ?? offer.addOnIds.includes(id))

  return (
    <Card selected={selected} role="group" aria-label={offer.financierName} testID="offer">
      <Touchable role="radio" aria-checked={selected} aria-label={offer.financierName} onPress={() => onSelect(selected ? null : offer.financierId)} style={styles.head}>
        <Text variant="title" style={styles.name}>{offer.financierName}</Text>
        <Text variant="tag" color="brandText">{t(selected ? 'COMPARISON_SELECTED' : 'COMPARISON_SELECT')}</Text>
        <Icon name={selected ? 'check-circle' : 'radio-button-unchecked'} color={colors.brandText} />
      </Touchable>
      <OfferFigures offer={offer} balloon={balloon}>
        {(lowestPayment || lowestTotal) && (
          <View style={styles.marks}>
            {lowestPayment && <Chip tone="success" label={t('COMPARISON_LOWEST_PAYMENT')} />}
            {lowestTotal && <Chip tone="success" label={t('COMPARISON_LOWEST_TOTAL')} />}
          </View>
        )}
      </OfferFigures>
      {addOns.length > 0 && (
        <View style={styles.addOns}>
          <Divider />
          {addOns.map(({ id, name, monthlyPrice }) => {
            const price = t('OFFER_ADD_ON_PRICE', { amount: money(monthlyPrice) })
            return onToggleAddOn
              ? <SwitchRow key={id} label={name} detail={price} value={offer.addOnIds.includes(id)} onChange={() => onToggleAddOn(id)} />
              : <Text key={id} variant="label" style={styles.chosen}>{`${name}: ${money(monthlyPrice)}${t('OFFER_PER_MONTH')}`}</Text>
          })}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginTop: -SPACE.sm, marginBottom: -SPACE.md },
  name: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  addOns: { gap: SPACE.xs, marginBottom: -SPACE.sm },
  chosen: { paddingVertical: SPACE.xs },
})

export default memo(OfferCard)
