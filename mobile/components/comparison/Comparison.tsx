import { findWaysToYes, type OfferOrder, rankOffers, type WayToYes } from '@credit/engine'
import { memo, useCallback, useRef, useState } from 'react'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'
import CustomerModeButton from '@/components/customerMode/CustomerModeButton'
import AdjustPanel from '@/components/dealTools/AdjustPanel'
import OfferTable from '@/components/dealTools/OfferTable'
import ToolBar from '@/components/dealTools/ToolBar'
import RatesBanner from '@/components/offline/RatesBanner'
import SimulationNotices from '@/components/offline/SimulationNotices'
import PdfButton from '@/components/pdf/PdfButton'
import DealSummary from '@/components/simulation/DealSummary'
import IconButton from '@/components/ui/IconButton'
import Screen, { type ScreenScroll } from '@/components/ui/Screen'
import { SPACE } from '@/config/theme'
import { useTodaysRates } from '@/hooks/simulation/useTodaysRates'
import { useLocale } from '@/hooks/useLocale'
import { changeQuote, type Quote, toggleAddOn } from '@/services/simulation/quotes'
import Commissions from './Commissions'
import OfferList from './OfferList'
import QuoteActions from './QuoteActions'
import QuoteOffers from './QuoteOffers'
import SellerNotes from './SellerNotes'

interface ComparisonProps {
  /** May be a moment old: the fields and the offers read the newest themselves. */
  quote: Quote
  onHome: () => void
}

const Comparison = ({ quote, onHome }: ComparisonProps) => {
  const { simulation } = quote
  const quoteId = simulation.id
  const { t } = useLocale()
  const { height } = useWindowDimensions()
  // A changed deal is priced on today's rates, so a way to yes must be found on them.
  const rates = useTodaysRates() ?? quote.rates
  const [order, setOrder] = useState<OfferOrder>('monthlyPayment')
  const [isAdjusting, setAdjusting] = useState(false)
  const scroll = useRef<ScreenScroll>(null)
  const offersTop = useRef(0)
  const select = useCallback((selectedFinancierId: string | null) => changeQuote(quoteId, { selectedFinancierId }), [quoteId])
  const toggle = useCallback((addOnId: string) => toggleAddOn(quoteId, addOnId), [quoteId])
  const startAdjusting = useCallback(() => {
    setAdjusting(true)
    scroll.current?.scrollTo({ y: offersTop.current - SPACE.md })
  }, [])
  const stopAdjusting = useCallback(() => {
    Keyboard.dismiss()
    setAdjusting(false)
  }, [])

  const waysToYes = simulation.offers.every((offer) => offer.eligible) ? undefined : {
    byFinancier: findWaysToYes(simulation, rates.book, { on: rates.on }),
    onApply: ({ field, value }: WayToYes) => {
      changeQuote(quoteId, { [field]: value }, rates)
      scroll.current?.scrollTo({ y: 0 })
    },
  }
  const list = { order, onSort: setOrder, onSelect: select, waysToYes }
  const asShown = { ...simulation, offers: rankOffers(simulation.offers, order).map(({ offer }) => offer) }

  return (
    <Screen
      title={t('COMPARISON_TITLE')}
      testID="comparison"
      scrollRef={scroll}
      actions={(
        <>
          <CustomerModeButton as="icon" simulation={asShown} />
          <PdfButton as="icon" record={asShown} />
          <IconButton icon="home" label={t('COMPARISON_HOME')} onPress={onHome} />
        </>
      )}
      footer={isAdjusting ? <AdjustPanel quoteId={quoteId} offers={simulation.offers} onDone={stopAdjusting} /> : <QuoteActions quote={quote} />}
    >
      <RatesBanner />
      <SimulationNotices simulation={simulation} onRequote={(accepted) => changeQuote(quoteId, {}, accepted)} />
      <DealSummary deal={simulation}>
        <ToolBar quoteId={quoteId} onAdjust={startAdjusting} />
      </DealSummary>
      {/* Tall enough that even a short table scrolls to the top, clear of the keypad. */}
      <View onLayout={({ nativeEvent }) => offersTop.current = nativeEvent.layout.y} style={[styles.offers, isAdjusting && { minHeight: height }]}>
        {isAdjusting
          ? <OfferList {...list} simulation={simulation} table={<OfferTable quoteId={quoteId} productType={simulation.productType} order={order} onSelect={select} />} />
          : <QuoteOffers {...list} quoteId={quoteId} onToggleAddOn={toggle} />}
        <SellerNotes quoteId={quoteId} />
        <Commissions offers={simulation.offers} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  offers: { gap: SPACE.md },
})

export default memo(Comparison)
