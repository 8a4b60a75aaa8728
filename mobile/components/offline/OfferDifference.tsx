import { chosenAddOns, type OfferChange } from '@credit/engine'
import type { EligibleOffer, ProductType } from '@credit/types'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Chip from '@/components/ui/Chip'
import Text from '@/components/ui/Text'
import { SPACE, type Tone } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import type { Locale } from '@/lang/i18n'
import { signedMoney } from '@/utils/dealText'

const verdictOf = ({ change, difference }: OfferChange, locale: Locale): { tone: Tone, label: string } => {
  if (!difference) {
    return change === 'gained' ? { tone: 'info', label: locale.t('REQUOTE_GAINED') } : { tone: 'danger', label: locale.t('REQUOTE_LOST') }
  }
  const euros = difference.monthlyPayment || difference.totalDue
  if (euros === 0) {
    return { tone: 'neutral', label: locale.t('REQUOTE_SAME') }
  }
  return {
    tone: euros > 0 ? 'warning' : 'success',
    label: locale.t(difference.monthlyPayment ? 'REQUOTE_PER_MONTH' : 'REQUOTE_IN_TOTAL', { amount: signedMoney(euros, locale) }),
  }
}

interface OfferDifferenceProps {
  change: OfferChange
  productType: ProductType
  selected?: boolean
}

/** One financier's quoted offer beside today's. */
const OfferDifference = ({ change, productType, selected }: OfferDifferenceProps) => {
  const locale = useLocale(productType)
  const { t, money, percent } = locale
  const { financierName, before, after } = change
  const withdrawn = after && before && chosenAddOns(before).filter(({ id }) => !after.addOnIds.includes(id))
  const rows: [string, (offer: EligibleOffer) => string][] = [
    [t('OFFER_MONTHLY_PAYMENT'), (offer) => money(offer.monthlyPayment)],
    [t('OFFER_TAN'), (offer) => percent(offer.tanPercent, 2)],
    [t('OFFER_TAEG'), (offer) => percent(offer.taegPercent, 1)],
    [t('OFFER_TOTAL_DUE'), (offer) => money(offer.totalDue)],
  ]

  return (
    <Card selected={selected} testID="offer-difference">
      <View style={styles.head}>
        <Text variant="strong">{financierName}</Text>
        <Chip {...verdictOf(change, locale)} />
      </View>
      {change.change !== 'same' && (
        <View style={styles.table}>
          <View aria-hidden style={styles.row}>
            <View style={styles.label} />
            <Text variant="caption" color="muted" style={styles.figure}>{t('REQUOTE_BEFORE')}</Text>
            <Text variant="caption" color="muted" style={styles.figure}>{t('REQUOTE_AFTER')}</Text>
          </View>
          {rows.map(([label, read]) => {
            const [then, now] = [before, after].map((offer) => offer ? read(offer) : '–')
            return (
              <View key={label} accessible role="group" aria-label={`${label}. ${t('REQUOTE_BEFORE')}: ${then}. ${t('REQUOTE_AFTER')}: ${now}`} style={styles.row}>
                <Text variant="label" color="muted" style={styles.label}>{label}</Text>
                <Text variant="label" color="muted" tabular style={styles.figure}>{then}</Text>
                <Text variant="tag" tabular style={styles.figure}>{now}</Text>
              </View>
            )
          })}
        </View>
      )}
      {withdrawn?.map(({ id, name }) => <Text key={id} variant="label">{t('REQUOTE_ADD_ON_GONE', { name })}</Text>)}
    </Card>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
  table: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.xs },
  label: { flex: 1.2 },
  figure: { flex: 1, minWidth: 92, textAlign: 'right' },
})

export default OfferDifference
