import type { Deal, Simulation } from '@credit/types'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import { CUSTOMER_TYPE_KEYS, PRODUCT_KEYS } from '@/lang/labels'
import Stats from './Stats'

interface DealSummaryProps {
  deal: Deal & Pick<Simulation, 'vehicleDescription'> & Partial<Pick<Simulation, 'customerName'>>
  children?: ReactNode
}

/** Every input of a deal, in one card. */
const DealSummary = ({ deal, children }: DealSummaryProps) => {
  const { t, shortMoney } = useLocale()

  return (
    <Card>
      <View>
        <Text variant="title" role="heading" aria-level={2}>{deal.vehicleDescription}</Text>
        <Text variant="label" color="muted">
          {[deal.customerName, t(CUSTOMER_TYPE_KEYS[deal.customerType]), t(PRODUCT_KEYS[deal.productType])].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Stats
        stats={[
          { label: t('DEAL_PRICE'), value: shortMoney(deal.price) },
          { label: t('DEAL_DOWN_PAYMENT'), value: shortMoney(deal.downPayment) },
          { label: t('DEAL_TERM'), value: t('MONTHS', { count: deal.termMonths }) },
          ...deal.balloon > 0 ? [{ label: t('DEAL_BALLOON'), value: shortMoney(deal.balloon) }] : [],
        ]}
      />
      {children}
    </Card>
  )
}

export default DealSummary
