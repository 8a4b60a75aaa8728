import type { ShownOffer } from '@/context/OfferContext'
import { useShownOffer } from '@/hooks/simulation/useShownOffer'
import { useLocale } from '@/hooks/useLocale'
import type { Locale } from '@/lang/i18n'

interface FigureProps {
  text: (shown: ShownOffer, locale: Locale) => string
}

/** Bare text from the offer that is shown. It goes inside a `Text`. */
const Figure = ({ text }: FigureProps) => text(useShownOffer(), useLocale())

export default Figure
