import { rankOffers, type OfferOrder } from '@credit/engine'
import type { ProductType, Simulation } from '@credit/types'
import { memo, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import { OfferContext } from '@/context/OfferContext'
import { usePriceColumns } from '@/hooks/simulation/usePriceColumns'
import { useQuote } from '@/hooks/simulation/useQuote'
import { useSteadyOrder } from '@/hooks/simulation/useSteadyOrder'
import { useLocale } from '@/hooks/useLocale'
import OfferRow from './OfferRow'

interface RowsProps {
  quoteId: string
  order: OfferOrder
  onSelect: (financierId: string | null) => void
}

const rank = (deal: Simulation | undefined, order: OfferOrder) => deal ? rankOffers(deal.offers, order).map((ranked) => ({ ...ranked, deal })) : []

/** They follow the quote ahead of the screen around them. */
const Rows = ({ quoteId, order, onSelect }: RowsProps) => {
  const simulation = useQuote(quoteId)?.simulation
  const ranked = useMemo(() => rank(simulation, order), [simulation, order])

  return useSteadyOrder(ranked).map((shown) => {
    const { financierId, financierName, addOns, addOnIds } = shown.offer
    return (
      <OfferContext key={financierId} value={shown}>
        <OfferRow
          financierId={financierId}
          financierName={financierName}
          addOns={addOns.filter(({ id }) => addOnIds.includes(id)).map(({ name }) => name).join(', ')}
          selected={financierId === simulation?.selectedFinancierId}
          hasRivals={ranked.length > 1}
          onSelect={onSelect}
        />
      </OfferContext>
    )
  })
}

interface OfferTableProps extends RowsProps {
  productType: ProductType
}

/** An open quote's eligible offers, a row each. Above a keypad there is room for five of these, and for only one card. */
const OfferTable = ({ productType, ...rows }: OfferTableProps) => {
  const { t } = useLocale(productType)
  const columns = usePriceColumns()

  return (
    <Card style={styles.table}>
      <View style={columns.row}>
        <View style={columns.name} />
        <Text variant="label" color="muted" style={columns.payment}>{t('OFFER_MONTHLY_PAYMENT')}</Text>
        <Text variant="label" color="muted" style={columns.total}>{t('OFFER_TOTAL_DUE')}</Text>
      </View>
      <Rows {...rows} />
    </Card>
  )
}

const styles = StyleSheet.create({
  table: { padding: 0, gap: 0 },
})

export default memo(OfferTable)
