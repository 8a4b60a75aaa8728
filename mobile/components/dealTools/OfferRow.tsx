import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Figure from '@/components/simulation/Figure'
import IfLowest from '@/components/simulation/IfLowest'
import Icon from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SPACE } from '@/config/theme'
import { usePriceColumns } from '@/hooks/simulation/usePriceColumns'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

const MARK_SIZE = 20

interface OfferRowProps {
  financierId: string
  financierName: string
  /** The names of those that are chosen. */
  addOns: string
  selected: boolean
  hasRivals: boolean
  /** Given null when the selected offer is tapped again. */
  onSelect: (financierId: string | null) => void
}

/** The offer in the `OfferContext`, in brief. Its props hold no figure, so a keystroke does not redraw it. */
const OfferRow = ({ financierId, financierName, addOns, selected, hasRivals, onSelect }: OfferRowProps) => {
  const { t, money, percent } = useLocale()
  const { colors } = useTheme()
  const columns = usePriceColumns()
  const extraLine = (by: 'extraPayment' | 'extraTotal') => hasRivals && (
    <IfLowest by={by} otherwise={<Text variant="label" color="muted"><Figure text={(shown) => `\n+${money(shown[by] ?? 0)}`} /></Text>}>
      <Text variant="tag" color="success">{`\n${t('ADJUST_LOWEST')}`}</Text>
    </IfLowest>
  )

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      testID="offer"
      onPress={() => onSelect(selected ? null : financierId)}
      style={[columns.row, styles.row, { borderColor: colors.border }, selected && { backgroundColor: colors.brandSoft }]}
    >
      <View style={[columns.name, styles.name]}>
        <Icon name={selected ? 'check-circle' : 'radio-button-unchecked'} size={MARK_SIZE} color={colors.brandText} />
        <View style={styles.fill}>
          <Text variant="strong">{financierName}</Text>
          <Text variant="label" color="muted"><Figure text={({ offer }) => `${t('OFFER_TAEG')} ${percent(offer.taegPercent, 1)}`} /></Text>
        </View>
      </View>
      <Text variant="strong" color="brandText" tabular testID="monthly-payment" style={columns.payment}>
        <Figure text={({ offer }) => money(offer.monthlyPayment)} />
        {extraLine('extraPayment')}
      </Text>
      <Text variant="strong" tabular testID="total-due" style={columns.total}>
        <Figure text={({ offer }) => money(offer.totalDue)} />
        {extraLine('extraTotal')}
      </Text>
      {addOns !== '' && <Text variant="label" color="muted" style={styles.addOns}>{t('ADJUST_INCLUDES', { addOns })}</Text>}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  name: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
  addOns: { width: '100%', paddingLeft: MARK_SIZE + SPACE.sm },
})

export default memo(OfferRow)
