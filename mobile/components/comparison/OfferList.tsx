import { rankOffers, type OfferOrder, type RankedOffer } from '@credit/engine'
import type { Simulation } from '@credit/types'
import type { ReactNode } from 'react'
import Banner from '@/components/ui/Banner'
import Text from '@/components/ui/Text'
import { OfferContext } from '@/context/OfferContext'
import { useLocale } from '@/hooks/useLocale'
import CardSlot from './CardSlot'
import IneligibleList, { type WaysToYes } from './IneligibleList'
import OfferCard from './OfferCard'
import SortChoice from './SortChoice'

export interface OfferListProps {
  simulation: Pick<Simulation, 'offers' | 'downPayment' | 'termMonths' | 'balloon' | 'productType' | 'selectedFinancierId'>
  onSelect: (financierId: string | null) => void
  onToggleAddOn?: (addOnId: string) => void
  order: OfferOrder
  onSort: (order: OfferOrder) => void
  waysToYes?: WaysToYes
  /** Shown in place of the cards. */
  table?: ReactNode
}

/** Every offer of a simulation: the eligible ones as cards, cheapest first, and then the others. */
const OfferList = ({ simulation, onSelect, onToggleAddOn, order, onSort, waysToYes, table }: OfferListProps) => {
  const { offers, productType, selectedFinancierId } = simulation
  const { t } = useLocale(productType)
  const ranked = rankOffers(offers, order)
  const hasRivals = ranked.length > 1

  const toCard = (card: RankedOffer) => {
    const { financierId, financierName, addOns, addOnIds } = card.offer
    return (
      <CardSlot key={financierId}>
        <OfferContext value={{ ...card, deal: simulation }}>
          <OfferCard
            financierId={financierId}
            financierName={financierName}
            productType={productType}
            selected={financierId === selectedFinancierId}
            hasRivals={hasRivals}
            hasAddOns={(onToggleAddOn ? addOns : addOnIds).length > 0}
            onSelect={onSelect}
            onToggleAddOn={onToggleAddOn}
          />
        </OfferContext>
      </CardSlot>
    )
  }

  return (
    <>
      {hasRivals && <SortChoice productType={productType} order={order} onSort={onSort} />}
      {ranked.length > 0
        ? (
            <>
              {table ?? ranked.map(toCard)}
              <Text variant="caption" color="muted">{t('OFFER_SMALL_PRINT')}</Text>
            </>
          )
        : <Banner tone="info" title={t('COMPARISON_NO_OFFER_TITLE')} text={t(offers.length > 0 ? 'COMPARISON_NO_OFFER_TEXT' : 'COMPARISON_NO_FINANCIER_TEXT')} />}
      <IneligibleList offers={offers} waysToYes={waysToYes} />
    </>
  )
}

export default OfferList
