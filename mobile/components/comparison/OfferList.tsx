import { rankOffers, type OfferOrder } from '@credit/engine'
import type { Simulation } from '@credit/types'
import { useDeferredValue, useMemo, useState } from 'react'
import Banner from '@/components/ui/Banner'
import Choice from '@/components/ui/Choice'
import Text from '@/components/ui/Text'
import { useSteadyOrder } from '@/hooks/simulation/useSteadyOrder'
import { useLocale } from '@/hooks/useLocale'
import CardSlot from './CardSlot'
import IneligibleList, { type WaysToYes } from './IneligibleList'
import OfferCard from './OfferCard'

export interface OfferListProps {
  simulation: Pick<Simulation, 'offers' | 'downPayment' | 'termMonths' | 'balloon' | 'productType' | 'selectedFinancierId'>
  onSelect: (financierId: string | null) => void
  onToggleAddOn?: (addOnId: string) => void
  onSort?: (order: OfferOrder) => void
  waysToYes?: WaysToYes
}

/** Every offer of a simulation: the eligible ones as cards, cheapest first, and then the others. */
const OfferList = ({ simulation, onSelect, onToggleAddOn, onSort, waysToYes }: OfferListProps) => {
  const { offers, downPayment, termMonths, balloon, productType, selectedFinancierId } = simulation
  const { t } = useLocale(productType)
  const [order, setOrder] = useState<OfferOrder>('monthlyPayment')
  const ranked = useMemo(() => {
    const deal = { downPayment, termMonths, balloon, productType }
    return rankOffers(offers, order).map((card) => ({ ...card, deal }))
  }, [offers, order, downPayment, termMonths, balloon, productType])
  const cards = useSteadyOrder(ranked)
  const settledOffers = useDeferredValue(offers)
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
      {cards.map((shown, place) => {
        const { financierId, financierName, addOns, addOnIds } = shown.offer
        return (
          <CardSlot key={financierId} shown={shown} place={place}>
            <OfferCard
              financierId={financierId}
              financierName={financierName}
              selected={financierId === selectedFinancierId}
              hasRivals={hasRivals}
              hasAddOns={(onToggleAddOn ? addOns : addOnIds).length > 0}
              onSelect={onSelect}
              onToggleAddOn={onToggleAddOn}
            />
          </CardSlot>
        )
      })}
      {ranked.length > 0 && <Text variant="caption" color="muted">{t('OFFER_SMALL_PRINT')}</Text>}
      <IneligibleList offers={settledOffers} waysToYes={waysToYes} />
    </>
  )
}

export default OfferList
