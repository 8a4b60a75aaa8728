import { contrastRatio, MIN_CONTRAST } from '@credit/rules'
import type { Deal } from '@credit/types'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Divider from '@/components/ui/Divider'
import Text from '@/components/ui/Text'
import ValueRow from '@/components/ui/ValueRow'
import { RADIUS, SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import type { PresentedOffer } from '@/services/customerMode'
import Facts from './Facts'

interface OfferPanelProps {
  offer: PresentedOffer
  deal: Deal
  width: number
  /** The longest payment on the screen, so that every panel sets its own at the same size. */
  paymentLength: number
}

const PADDING = 20
const MAX_PAYMENT_SIZE = 96
const ROOMY_WIDTH = 440

/** The mean width of a character in an amount, as a share of the font size. */
const CHARACTER_WIDTH = 0.62

const OfferPanel = ({ offer, deal, width, paymentLength }: OfferPanelProps) => {
  const { t, money, shortMoney, percent } = useLocale(deal.productType)
  const { colors } = useTheme()
  const { height } = useWindowDimensions()
  const paymentSize = Math.floor(Math.min(MAX_PAYMENT_SIZE, height / 6, (width - 2 * PADDING) / (paymentLength * CHARACTER_WIDTH)))
  // A brand colour that has to be darkened to be read turns muddy at this size.
  const paymentColor = contrastRatio(colors.brand, colors.card) >= MIN_CONTRAST ? 'brandText' : 'text'
  const charges = [
    { label: t('OFFER_FINANCED'), euros: offer.financedAmount },
    { label: t('CUSTOMER_MODE_OPENING_FEE'), euros: offer.openingFee },
    { label: t('CUSTOMER_MODE_MONTHLY_FEE'), euros: offer.monthlyFee },
    { label: t('CUSTOMER_MODE_STAMP_DUTY'), euros: offer.stampDuty },
  ].filter(({ euros }) => euros > 0)

  return (
    <View style={[styles.panel, { width, backgroundColor: colors.card }]}>
      <Text variant="title" role="heading" aria-level={2}>{offer.financierName}</Text>
      <View accessible>
        {/* Already as large as the panel allows, so the system's text size is not applied on top. */}
        <Text variant="figure" color={paymentColor} allowFontScaling={false} style={{ fontSize: paymentSize, lineHeight: paymentSize * 1.15, letterSpacing: paymentSize / -40 }}>
          {money(offer.monthlyPayment)}
        </Text>
        <Text color="muted" style={styles.term}>{t('CUSTOMER_MODE_PER_MONTH', { count: deal.termMonths })}</Text>
        {deal.balloon > 0 && <Text style={styles.term}>{t('CUSTOMER_MODE_WITH_BALLOON', { amount: shortMoney(deal.balloon) })}</Text>}
      </View>
      <Divider />
      <Facts
        fontSize={width < ROOMY_WIDTH ? 20 : 26}
        facts={[
          { label: 'TAEG', value: percent(offer.taegPercent, 1) },
          { label: t('OFFER_TAN'), value: percent(offer.tanPercent, 2) },
          { label: t('OFFER_TOTAL_DUE'), value: money(offer.totalDue) },
        ]}
      />
      <Divider />
      <View style={styles.rows}>
        {charges.map(({ label, euros }) => <ValueRow key={label} label={label} value={money(euros)} />)}
      </View>
      {offer.addOns.length > 0 && (
        <View style={[styles.rows, styles.addOns, { backgroundColor: colors.page }]}>
          <Text variant="strong">{t('CUSTOMER_MODE_ADD_ONS')}</Text>
          {offer.addOns.map(({ id, name, monthlyPrice }) => <ValueRow key={id} label={name} value={money(monthlyPrice)} />)}
          <ValueRow label={t('CUSTOMER_MODE_WITHOUT_ADD_ONS')} value={money(offer.instalment)} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { padding: PADDING, gap: SPACE.md, borderRadius: RADIUS.sheet },
  term: { fontSize: 17, lineHeight: 24 },
  rows: { gap: SPACE.sm },
  addOns: { padding: SPACE.md, borderRadius: RADIUS.control },
})

export default OfferPanel
