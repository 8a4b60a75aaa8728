import type { ShownOffer } from '@/context/OfferContext'
import { useShownOffer } from '@/hooks/simulation/useShownOffer'

interface FigureProps {
  text: (shown: ShownOffer) => string
}

/** Bare text from the offer that is shown. It goes inside a `Text`. */
const Figure = ({ text }: FigureProps) => text(useShownOffer())

export default Figure
