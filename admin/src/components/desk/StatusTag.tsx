import { STATUS_TONES } from '@credit/rules'
import type { ProposalStatus } from '@credit/types'
import Tag from '@/components/ui/Tag'
import { useLocale } from '@/context/LocaleProvider'

interface StatusTagProps {
  status: ProposalStatus
}

const StatusTag = ({ status }: StatusTagProps) => {
  const { t } = useLocale()
  return <Tag label={t(`STATUS.${status}`)} tone={STATUS_TONES[status]} />
}

export default StatusTag
