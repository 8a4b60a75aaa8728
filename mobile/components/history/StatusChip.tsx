import type { ProposalStatus } from '@credit/types'
import Chip from '@/components/ui/Chip'
import { STATUS_TONES } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { STATUS_KEYS } from '@/lang/proposalLabels'

interface StatusChipProps {
  status: ProposalStatus
}

const StatusChip = ({ status }: StatusChipProps) => <Chip tone={STATUS_TONES[status]} label={useLocale().t(STATUS_KEYS[status])} />

export default StatusChip
