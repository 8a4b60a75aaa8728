import { isEligible } from '@credit/engine'
import type { Offer } from '@credit/types'
import Accordion from '@/components/ui/Accordion'
import Text from '@/components/ui/Text'
import ValueRow from '@/components/ui/ValueRow'
import { useLocale } from '@/hooks/useLocale'

interface CommissionsProps {
  offers: Offer[]
}

/** Closed until tapped, since the customer is often looking at the same screen. */
const Commissions = ({ offers }: CommissionsProps) => {
  const { t, money } = useLocale()
  const eligible = offers.filter(isEligible)

  return eligible.length > 0 && (
    <Accordion title={t('COMPARISON_COMMISSION')}>
      {eligible.map(({ financierId, financierName, commission }) => (
        <ValueRow key={financierId} label={financierName} value={commission === null ? t('COMPARISON_NO_COMMISSION') : money(commission)} />
      ))}
      <Text variant="caption" color="muted">{t('COMPARISON_SELLER_ONLY')}</Text>
    </Accordion>
  )
}

export default Commissions
