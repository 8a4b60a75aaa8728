import type { Offer } from '@credit/types'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import { useLocale } from '@/hooks/useLocale'
import { reasonText } from '@/utils/dealText'

interface IneligibleListProps {
  offers: Offer[]
}

/** The financiers among `offers` that do not take the deal, each with its reason. */
const IneligibleList = ({ offers }: IneligibleListProps) => {
  const locale = useLocale()
  const ineligible = offers.filter((offer) => !offer.eligible)

  return ineligible.length > 0 && (
    <Card title={locale.t('COMPARISON_NOT_ELIGIBLE')} testID="not-eligible">
      {ineligible.map((offer) => <ListRow key={offer.financierId} icon="block" title={offer.financierName} detail={reasonText(offer, locale)} />)}
    </Card>
  )
}

export default IneligibleList
