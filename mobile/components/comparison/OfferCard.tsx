import type { ProductType } from '@credit/types'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import BreakdownButton from '@/components/breakdown/BreakdownButton'
import OfferFigures from '@/components/simulation/OfferFigures'
import Card from '@/components/ui/Card'
import Divider from '@/components/ui/Divider'
import { SPACE } from '@/config/theme'
import { useShownOffer } from '@/hooks/simulation/useShownOffer'
import AddOnRow from './AddOnRow'
import OfferHead from './OfferHead'
import PriceMarks from './PriceMarks'

interface AddOnsProps {
  /** Without it the add-ons cannot change, and only the chosen ones are listed. */
  onToggleAddOn?: (addOnId: string) => void
}

const AddOns = ({ onToggleAddOn }: AddOnsProps) => {
  const { addOns, addOnIds } = useShownOffer().offer

  return addOns
    .filter(({ id }) => onToggleAddOn ?? addOnIds.includes(id))
    .map(({ id, name }) => <AddOnRow key={id} id={id} name={name} chosen={addOnIds.includes(id)} onToggle={onToggleAddOn} />)
}

interface OfferCardProps extends AddOnsProps {
  financierId: string
  financierName: string
  productType: ProductType
  selected: boolean
  hasRivals: boolean
  hasAddOns: boolean
  onSelect: (financierId: string | null) => void
}

/** The card of the offer in the `OfferContext`. Its props hold no figure, so new figures redraw only their own text. */
const OfferCard = ({ productType, hasRivals, hasAddOns, onToggleAddOn, ...head }: OfferCardProps) => (
  <Card selected={head.selected} role="group" aria-label={head.financierName} testID="offer">
    <OfferHead {...head} />
    <OfferFigures>{hasRivals && <PriceMarks productType={productType} />}</OfferFigures>
    <BreakdownButton />
    {hasAddOns && (
      <View style={styles.addOns}>
        <Divider />
        <AddOns onToggleAddOn={onToggleAddOn} />
      </View>
    )}
  </Card>
)

const styles = StyleSheet.create({
  addOns: { gap: SPACE.xs, marginBottom: -SPACE.sm },
})

export default memo(OfferCard)
