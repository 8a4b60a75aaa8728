import type { ProposalStatus } from '@credit/types'
import Tag from '@/components/ui/Tag'
import type { Tone } from '@/config/theme'
import { useLocale } from '@/context/LocaleProvider'

const STATUS_TONES: Record<ProposalStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  underReview: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
}

interface StatusTagProps {
  status: ProposalStatus
}

const StatusTag = ({ status }: StatusTagProps) => {
  const { t } = useLocale()
  return <Tag label={t(`STATUS.${status}`)} tone={STATUS_TONES[status]} />
}

export default StatusTag
