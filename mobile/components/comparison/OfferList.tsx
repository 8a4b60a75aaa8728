import { rankOffers, type OfferOrder } from '@credit/engine'
import type { Simulation } from '@credit/types'
import { useDeferredValue, useMemo, useState } from 'react'
import Banner from '@/components/ui/Banner'
import Choice from '@/components/ui/Choice'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import IneligibleList, { type WaysToYes } from './IneligibleList'
import OfferCard from './OfferCard'

/** As many cards as a phone shows at once. */
const CARDS_IN_VIEW = 2

export interface OfferListProps {
  simulation: Pick<Simulation, 'offers' | 'downPayment' | 'termMonths' | 'balloon' | 'selectedFinancierId'>
  onSelect: (financierId: string | null) => void
  onToggleAddOn?: (addOnId: string) => void
  onSort?: (order: OfferOrder) => void
  waysToYes?: WaysToYes
}

/** Every offer of a simulation: the eligible ones as cards, cheapest first, and then the others. */
const OfferList = ({ simulation, onSelect, onToggleAddOn, onSort, waysToYes }: OfferListProps) => {
  const { t } = useLocale()
  const { offers, downPayment, termMonths, balloon, selectedFinancierId } = simulation
  const [order, setOrder] = useState<OfferOrder>('monthlyPayment')
  const ranked = useMemo(() => {
    const deal = { downPayment, termMonths, balloon }
    return rankOffers(offers, order).map((card) => ({ ...card, deal }))
  }, [offers, order, downPayment, termMonths, balloon])
  // The first cards follow a keystroke at once, and React redraws the rest straight after, without holding up the next.
  const settled = useDeferredValue(ranked)
  const settledOffers = useDeferredValue(offers)
  const first = ranked.slice(0, CARDS_IN_VIEW)
  const cards = [...first, ...settled.filter(({ offer }) => !first.some((card) => card.offer.financierId === offer.financierId))]
  const hasRivals = ranked.length > 1

  const sorter = useMemo(() => (
    <Choice
      label={t('COMPARISON_SORT')}
      options={[{ value: 'monthlyPayment', label: t('OFFER_MONTHLY_PAYMENT') }, { value: 'totalDue', label: t('OFFER_TOTAL_DUE') }]}
      value={order}
      onChange={(value) => {
        setOrder(value)
        onSort?.(value)
      }}
    />
  ), [t, order, onSort])

  return (
    <>
      {ranked.length === 0 && (
        <Banner tone="info" title={t('COMPARISON_NO_OFFER_TITLE')} text={t(offers.length > 0 ? 'COMPARISON_NO_OFFER_TEXT' : 'COMPARISON_NO_FINANCIER_TEXT')} />
      )}
      {hasRivals && sorter}
      {cards.map(({ offer, deal, extraPayment, extraTotal }) => (
        <OfferCard
          key={offer.financierId}
          offer={offer}
          deal={deal}
          selected={offer.financierId === selectedFinancierId}
          extraPayment={hasRivals ? extraPayment : undefined}
          extraTotal={hasRivals ? extraTotal : undefined}
          onSelect={onSelect}
          onToggleAddOn={onToggleAddOn}
        />
      ))}
      {ranked.length > 0 && <Text variant="caption" color="muted">{t('OFFER_SMALL_PRINT')}</Text>}
      <IneligibleList offers={settledOffers} waysToYes={waysToYes} />
    </>
  )
}

export default OfferList
