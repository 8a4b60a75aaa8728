import { StyleSheet, useWindowDimensions } from 'react-native'
import Icon from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'

/** On a narrower screen, or in larger text, the name needs the room of the word beside the mark. */
const MIN_WIDTH_FOR_WORD = 360

interface OfferHeadProps {
  financierId: string
  financierName: string
  selected: boolean
  /** Given null when the selected offer is tapped again. */
  onSelect: (financierId: string | null) => void
}

const OfferHead = ({ financierId, financierName, selected, onSelect }: OfferHeadProps) => {
  const { t } = useLocale()
  const { colors } = useTheme()
  const { width, fontScale } = useWindowDimensions()

  return (
    <Touchable role="radio" aria-checked={selected} aria-label={financierName} onPress={() => onSelect(selected ? null : financierId)} style={styles.head}>
      <Text variant="title" style={styles.name}>{financierName}</Text>
      {width / fontScale >= MIN_WIDTH_FOR_WORD && <Text variant="tag" color="brandText">{t(selected ? 'COMPARISON_SELECTED' : 'COMPARISON_SELECT')}</Text>}
      <Icon name={selected ? 'check-circle' : 'radio-button-unchecked'} color={colors.brandText} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginTop: -SPACE.sm, marginBottom: -SPACE.md },
  name: { flex: 1, paddingVertical: SPACE.sm },
})

export default OfferHead
