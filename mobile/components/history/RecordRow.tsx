import type { HistoryRow } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import UnsentChip from '@/components/offline/UnsentChip'
import Card from '@/components/ui/Card'
import ListRow from '@/components/ui/ListRow'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'

interface RecordRowProps {
  row: HistoryRow
}

const RecordRow = ({ row }: RecordRowProps) => {
  const { instant, money } = useLocale()
  const navigation = useNavigation()

  return (
    <Card testID="record" onPress={() => navigation.navigate(row.type === 'simulation' ? 'SimulationDetail' : 'ProposalDetail', { id: row.id })}>
      <ListRow
        title={row.vehicleDescription}
        detail={[row.customerName, instant(row.createdAt)].filter(Boolean).join(' · ')}
        trailing={row.monthlyPayment !== null && <Text variant="title" tabular>{money(row.monthlyPayment)}</Text>}
      />
      <UnsentChip simulationId={row.id} />
    </Card>
  )
}

export default RecordRow
