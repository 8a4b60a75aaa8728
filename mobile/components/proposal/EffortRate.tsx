import { effortPercent } from '@credit/rules'
import type { Proposal } from '@credit/types'
import { View } from 'react-native'
import Text from '@/components/ui/Text'
import ValueRow from '@/components/ui/ValueRow'
import { useLocale } from '@/hooks/useLocale'

interface EffortRateProps {
  proposal: Proposal
}

const EffortRate = ({ proposal: { deal, offer, customer } }: EffortRateProps) => {
  const { t, percent } = useLocale(deal.productType)
  const effort = effortPercent(offer.monthlyPayment, customer.monthlyIncome)
  return effort !== null && (
    <View>
      <ValueRow strong label={t('CUSTOMER_EFFORT')} value={percent(effort, 1)} testID="effort-rate" />
      <Text variant="label" color="muted">{t('CUSTOMER_EFFORT_NOTE')}</Text>
    </View>
  )
}

export default EffortRate
