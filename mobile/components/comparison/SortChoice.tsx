import type { OfferOrder } from '@credit/engine'
import type { ProductType } from '@credit/types'
import { memo } from 'react'
import Choice from '@/components/ui/Choice'
import { useLocale } from '@/hooks/useLocale'

interface SortChoiceProps {
  productType: ProductType
  order: OfferOrder
  onSort: (order: OfferOrder) => void
}

const SortChoice = ({ productType, order, onSort }: SortChoiceProps) => {
  const { t } = useLocale(productType)

  return (
    <Choice
      label={t('COMPARISON_SORT')}
      options={[{ value: 'monthlyPayment', label: t('OFFER_MONTHLY_PAYMENT') }, { value: 'totalDue', label: t('OFFER_TOTAL_DUE') }]}
      value={order}
      onChange={onSort}
    />
  )
}

export default memo(SortChoice)
