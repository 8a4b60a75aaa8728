import { rankOffers, type OfferOrder } from '@credit/engine'
import type { Simulation } from '@credit/types'
import { useState } from 'react'
import Animated, { LinearTransition } from 'react-native-reanimated'
import Banner from '@/components/ui/Banner'
import Choice from '@/components/ui/Choice'
import Text from '@/components/ui/Text'
import { MOTION_MS } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import IneligibleList from './IneligibleList'
import OfferCard from './OfferCard'

const MOVE = LinearTransition.duration(MOTION_MS)

interface OfferListProps {
  simulation: Pick<Simulation, 'offers' | 'balloon' | 'selectedFinancierId'>
  onSelect: (financierId: string | null) => void
  onToggleAddOn?: (addOnId: string) => void
}

/** Every offer of a simulation: the eligible ones as cards, cheapest first, and then the others. */
const OfferList = ({ simulation: { offers, balloon, selectedFinancierId }, onSelect, onToggleAddOn }: OfferListProps) => {
  const { t } = useLocale()
  const [order, setOrder] = useState<OfferOrder>('monthlyPayment')
  const ranked = rankOffers(offers, order)
  const hasRivals = ranked.length > 1

  return (
    <>
      {ranked.length === 0 && (
        <Banner tone="info" title={t('COMPARISON_NO_OFFER_TITLE')} text={t(offers.length > 0 ? 'COMPARISON_NO_OFFER_TEXT' : 'COMPARISON_NO_FINANCIER_TEXT')} />
      )}
      {hasRivals && (
        <Choice
          label={t('COMPARISON_SORT')}
          options={[{ value: 'monthlyPayment', label: t('OFFER_MONTHLY_PAYMENT') }, { value: 'totalDue', label: t('OFFER_TOTAL_DUE') }]}
          value={order}
          onChange={setOrder}
        />
      )}
      {ranked.map(({ offer, extraPayment, extraTotal }) => (
        <Animated.View key={offer.financierId} layout={MOVE}>
          <OfferCard
            offer={offer}
            balloon={balloon}
            selected={offer.financierId === selectedFinancierId}
            lowestPayment={hasRivals && extraPayment === 0}
            lowestTotal={hasRivals && extraTotal === 0}
            onSelect={onSelect}
            onToggleAddOn={onToggleAddOn}
          />
        </Animated.View>
      ))}
      {ranked.length > 0 && <Text variant="caption" color="muted">{t('OFFER_SMALL_PRINT')}</Text>}
      <IneligibleList offers={offers} />
    </>
  )
}

export default OfferList
