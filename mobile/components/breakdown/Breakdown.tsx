import { explainOffer } from '@credit/engine'
import type { Deal, EligibleOffer } from '@credit/types'
import { StyleSheet, View } from 'react-native'
import Accordion from '@/components/ui/Accordion'
import Divider from '@/components/ui/Divider'
import Text from '@/components/ui/Text'
import ValueRow from '@/components/ui/ValueRow'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import { signedMoney } from '@/utils/dealText'
import { listParts } from './breakdownParts'
import CostChart from './CostChart'
import ScheduleYear from './ScheduleYear'

export interface BreakdownProps {
  deal: Pick<Deal, 'downPayment' | 'termMonths' | 'balloon' | 'productType'>
  offer: EligibleOffer
}

/** What the total due is made of, and when it is paid. It reads the offer alone, so a saved one shows its own figures. */
const Breakdown = ({ deal, offer }: BreakdownProps) => {
  const locale = useLocale(deal.productType)
  const { t, money, shortMoney } = locale
  const { colors } = useTheme()
  const { breakdown, schedule } = explainOffer(deal, offer)
  const parts = listParts(breakdown, colors.brandText)
  const showsCharges = schedule.some((row) => row.charges > 0)
  const years = Array.from({ length: Math.ceil(schedule.length / 12) }, (_, year) => schedule.slice(year * 12, year * 12 + 12))

  return (
    <>
      <View accessible>
        <Text variant="label" color="muted">{t('OFFER_TOTAL_DUE')}</Text>
        <Text variant="heading" tabular>{money(offer.totalDue)}</Text>
      </View>
      <CostChart parts={parts} />
      <View style={styles.list} testID="breakdown">
        {parts.map(({ part, label, color, euros }) => (
          <View key={part} style={styles.part}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <View style={styles.fill}><ValueRow label={t(label)} value={part === 'rounding' ? signedMoney(euros, locale) : money(euros)} /></View>
          </View>
        ))}
      </View>
      {deal.downPayment > 0 && <Text variant="caption" color="muted">{t('BREAKDOWN_DOWN_PAYMENT', { amount: shortMoney(deal.downPayment) })}</Text>}
      <Divider />
      <Text variant="title" role="heading" aria-level={3}>{t('SCHEDULE')}</Text>
      <View style={styles.list}>
        {offer.stampDuty > 0 && <ValueRow label={t('SCHEDULE_AT_SIGNING')} value={money(offer.stampDuty)} />}
        <ValueRow label={t('SCHEDULE_PAYMENTS', { count: deal.termMonths })} value={money(offer.monthlyPayment)} />
        {deal.balloon > 0 && <ValueRow label={t('SCHEDULE_BALLOON')} value={money(deal.balloon)} />}
      </View>
      <View style={styles.list}>
        {years.map((rows, index) => (
          <Accordion key={index} bare initiallyOpen={index === 0} title={t('SCHEDULE_YEAR', { year: index + 1 })} summary={t('SCHEDULE_YEAR_END', { amount: money(rows[rows.length - 1]?.balance ?? 0) })}>
            <ScheduleYear rows={rows} showsCharges={showsCharges} />
          </Accordion>
        ))}
      </View>
      {showsCharges && <Text variant="caption" color="muted">{t('SCHEDULE_NOTE')}</Text>}
    </>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs + 2 },
  part: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  fill: { flex: 1 },
})

export default Breakdown
