import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import CompanyLogo from '@/components/company/CompanyLogo'
import Text from '@/components/ui/Text'
import { SPACE, TOUCH_TARGET } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { PRODUCT_KEYS } from '@/lang/labels'
import type { Presentation } from '@/services/customerMode'
import Facts from './Facts'
import OfferPanel from './OfferPanel'

interface ShowcaseProps {
  presentation: Presentation
}

const MAX_WIDTH = 1200
const MIN_PANEL_WIDTH = 310
const TABLET_SIDE = 600

/** One offer sits beside the vehicle on a wide screen. Several form as many even columns as fit, under a one-line banner. */
const useLayout = (offerCount: number) => {
  const { width, height, fontScale } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  const tablet = Math.min(width, height) >= TABLET_SIDE
  const gutter = tablet ? SPACE.xl * 2 : SPACE.lg
  const gap = tablet ? SPACE.xl : SPACE.lg
  const landscape = width > height
  // On its side, a screen has width to spare, so the exit button gets a margin of its own.
  const exitMargin = landscape ? TOUCH_TARGET + SPACE.md : 0
  const room = Math.min(MAX_WIDTH, width - left - right - 2 * gutter - exitMargin)
  const fitting = Math.max(1, Math.floor((room + gap) / (MIN_PANEL_WIDTH * fontScale + gap)))
  const beside = offerCount === 1 && fitting > 1 && landscape
  const columns = beside ? 2 : Math.ceil(offerCount / Math.ceil(offerCount / fitting))

  return { tablet, gutter, gap, room, exitMargin, beside, banner: landscape && fitting > 1 && !beside, panelWidth: Math.floor((room - gap * (columns - 1)) / columns) }
}

/** The vehicle and its offers, in type that reads from across a desk. */
const Showcase = ({ presentation: { company, vehicleDescription, quotedOn, deal, offers } }: ShowcaseProps) => {
  const { t, money, shortMoney, day } = useLocale()
  const { tablet, gutter, gap, room, exitMargin, beside, banner, panelWidth } = useLayout(offers.length)
  const { bottom } = useSafeAreaInsets()
  const paymentLength = Math.max(...offers.map(({ monthlyPayment }) => money(monthlyPayment).length))
  const vehicleSize = (tablet ? 44 : 28) * (banner ? 0.75 : 1)
  const notice = <Text variant="label" color="onGradient">{t('CUSTOMER_MODE_NOTICE', { day: day(quotedOn) })}</Text>

  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.page, tablet && styles.centred, { paddingTop: gutter, paddingBottom: gutter + bottom, paddingRight: exitMargin }]}>
      <View style={[{ width: room, gap: SPACE.xl }, beside && [styles.beside, { gap }]]}>
        <View style={[{ gap }, beside && styles.half, banner && styles.banner]}>
          <CompanyLogo company={company} height={tablet ? 72 : 48} />
          <View style={banner && styles.half}>
            <Text variant="strong" color="onGradient">{t(PRODUCT_KEYS[deal.productType])}</Text>
            <Text variant="figure" tabular={false} color="onGradient" role="heading" aria-level={1} style={{ fontSize: vehicleSize, lineHeight: vehicleSize * 1.2 }}>
              {vehicleDescription}
            </Text>
          </View>
          <Facts
            color="onGradient"
            fontSize={tablet ? 26 : 20}
            facts={[
              { label: t('DEAL_PRICE'), value: shortMoney(deal.price) },
              { label: t('DEAL_DOWN_PAYMENT'), value: shortMoney(deal.downPayment) },
            ]}
          />
          {beside && notice}
        </View>
        <View style={[styles.offers, { gap }]}>
          {offers.map((offer) => <OfferPanel key={offer.financierId} offer={offer} deal={deal} width={panelWidth} paymentLength={paymentLength} />)}
        </View>
        {!beside && notice}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center' },
  centred: { justifyContent: 'center' },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
  banner: { flexDirection: 'row', alignItems: 'center' },
  offers: { flexDirection: 'row', flexWrap: 'wrap' },
})

export default Showcase
