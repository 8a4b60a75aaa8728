import type { EligibleOffer } from '@credit/types'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { BreakdownProps } from '@/components/breakdown/Breakdown'
import BreakdownButton from '@/components/breakdown/BreakdownButton'
import OfferFigures from '@/components/simulation/OfferFigures'
import Card from '@/components/ui/Card'
import Chip from '@/components/ui/Chip'
import Divider from '@/components/ui/Divider'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import AddOnRow from './AddOnRow'
import CardSlot from './CardSlot'
import OfferHead from './OfferHead'

interface OfferCardProps {
  offer: EligibleOffer
  deal: BreakdownProps['deal']
  selected: boolean
  /** How much more it costs than the lowest offer, which has 0. Left out for an offer with no rival. */
  extraPayment?: number
  extraTotal?: number
  onSelect: (financierId: string | null) => void
  /** Without it the add-ons cannot change, and only the chosen ones are listed. */
  onToggleAddOn?: (addOnId: string) => void
}

const OfferCard = ({ offer, deal, selected, extraPayment, extraTotal, onSelect, onToggleAddOn }: OfferCardProps) => {
  const { t, money } = useLocale()
  const addOns = offer.addOns.filter(({ id }) => onToggleAddOn ?? offer.addOnIds.includes(id))

  return (
    <CardSlot>
      <Card selected={selected} role="group" aria-label={offer.financierName} testID="offer">
        <OfferHead financierId={offer.financierId} financierName={offer.financierName} selected={selected} onSelect={onSelect} />
        <OfferFigures offer={offer} balloon={deal.balloon}>
          {extraPayment !== undefined && extraTotal !== undefined && (
            <View style={styles.marks}>
              <Chip tone={extraPayment ? 'neutral' : 'success'} label={extraPayment ? t('COMPARISON_EXTRA_PAYMENT', { amount: money(extraPayment) }) : t('COMPARISON_LOWEST_PAYMENT')} />
              <Chip tone={extraTotal ? 'neutral' : 'success'} label={extraTotal ? t('COMPARISON_EXTRA_TOTAL', { amount: money(extraTotal) }) : t('COMPARISON_LOWEST_TOTAL')} />
            </View>
          )}
        </OfferFigures>
        <BreakdownButton deal={deal} offer={offer} />
        {addOns.length > 0 && (
          <View style={styles.addOns}>
            <Divider />
            {addOns.map((addOn) => <AddOnRow key={addOn.id} {...addOn} chosen={offer.addOnIds.includes(addOn.id)} onToggle={onToggleAddOn} />)}
          </View>
        )}
      </Card>
    </CardSlot>
  )
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  addOns: { gap: SPACE.xs, marginBottom: -SPACE.sm },
})

export default memo(OfferCard)
