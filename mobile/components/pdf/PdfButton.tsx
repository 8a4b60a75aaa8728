import { isEligible } from '@credit/engine'
import type { Proposal } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import type { StyleProp, ViewStyle } from 'react-native'
import Button from '@/components/ui/Button'
import IconButton from '@/components/ui/IconButton'
import { useCompany } from '@/hooks/useCompany'
import { useLocale } from '@/hooks/useLocale'
import type { Presentable } from '@/services/customerMode'
import { proposalPdf, simulationPdf } from '@/services/pdf/documents'
import { previewPdf } from '@/services/pdf/previewStore'

interface PdfButtonProps {
  /** A proposal, or a simulation with its offers in the order to print. */
  record: Proposal | Presentable
  as?: 'button' | 'icon'
  compact?: boolean
  style?: StyleProp<ViewStyle>
}

const ICON = 'picture-as-pdf'

/** Opens the record's PDF, from where it is shared. */
const PdfButton = ({ record, as = 'button', ...look }: PdfButtonProps) => {
  const locale = useLocale('offers' in record ? record.productType : record.deal.productType)
  const company = useCompany()
  const navigation = useNavigation()

  const action = {
    label: locale.t('PDF_ACTION'),
    disabled: 'offers' in record && !record.offers.some(isEligible),
    onPress: () => {
      previewPdf('offers' in record ? simulationPdf(record, company, locale) : proposalPdf(record, company, locale))
      navigation.navigate('PdfPreview')
    },
  }

  return as === 'icon' ? <IconButton icon={ICON} {...action} /> : <Button variant="secondary" icon={ICON} {...action} {...look} />
}

export default PdfButton
