import { useQuote } from '@/hooks/simulation/useQuote'
import OfferList, { type OfferListProps } from './OfferList'

interface QuoteOffersProps extends Omit<OfferListProps, 'simulation'> {
  quoteId: string
}

/** An open quote's offers, which follow its changes ahead of the screen around them. */
const QuoteOffers = ({ quoteId, ...props }: QuoteOffersProps) => {
  const quote = useQuote(quoteId)

  return quote && <OfferList simulation={quote.simulation} {...props} />
}

export default QuoteOffers
