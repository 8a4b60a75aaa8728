import type { WayToYes } from '@credit/engine'
import type { Offer } from '@credit/types'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import type { Locale } from '@/lang/i18n'
import { reasonText } from '@/utils/dealText'

export interface WaysToYes {
  byFinancier: Map<string, WayToYes>
  onApply: (way: WayToYes) => void
}

interface IneligibleListProps {
  offers: Offer[]
  /** Only where the deal can still be changed. */
  waysToYes?: WaysToYes
}

const wayText = ({ field, value, difference }: WayToYes, { t, shortMoney }: Locale) => {
  switch (field) {
    case 'termMonths':
      return t('WAY_TERM', { term: t('MONTHS', { count: value }) })
    case 'downPayment':
      return t(difference > 0 ? 'WAY_MORE_DOWN' : 'WAY_LESS_DOWN', { amount: shortMoney(Math.abs(difference)) })
    case 'balloon':
      return t('WAY_BALLOON', { amount: shortMoney(value) })
  }
}

/** The financiers among `offers` that do not take the deal, each with its reason and the change that would win it over. */
const IneligibleList = ({ offers, waysToYes }: IneligibleListProps) => {
  const locale = useLocale()
  const ineligible = offers.filter((offer) => !offer.eligible)

  return ineligible.length > 0 && (
    <Card title={locale.t('COMPARISON_NOT_ELIGIBLE')} testID="not-eligible">
      {ineligible.map((offer) => {
        const way = waysToYes?.byFinancier.get(offer.financierId)
        return (
          <View key={offer.financierId}>
            <ListRow icon="block" title={offer.financierName} detail={reasonText(offer, locale)} />
            {way && (
              <Button
                label={wayText(way, locale)}
                accessibilityLabel={`${offer.financierName}: ${wayText(way, locale)}`}
                variant="secondary"
                compact
                onPress={() => waysToYes?.onApply(way)}
                style={styles.way}
              />
            )}
          </View>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  // In line with the row's text, past its icon.
  way: { marginTop: SPACE.xs, marginLeft: SPACE.xl + SPACE.md },
})

export default memo(IneligibleList)
