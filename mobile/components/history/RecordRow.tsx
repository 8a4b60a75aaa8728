import type { HistoryRow } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import UnsentChip from '@/components/offline/UnsentChip'
import Card from '@/components/ui/Card'
import Chip from '@/components/ui/Chip'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import StatusChip from './StatusChip'

/** With less room than this beside the figures, they move below the vehicle. */
const SUBJECT_MIN_WIDTH = 130

interface RecordRowProps {
  row: HistoryRow
}

const RecordRow = ({ row }: RecordRowProps) => {
  const { t, instant, money } = useLocale()
  const navigation = useNavigation()
  const { fontScale } = useWindowDimensions()
  const isSimulation = row.type === 'simulation'

  return (
    <Card testID="record" onPress={() => navigation.navigate(isSimulation ? 'SimulationDetail' : 'ProposalDetail', { id: row.id })} style={styles.card}>
      <View style={styles.main}>
        <View style={[styles.subject, { flexBasis: SUBJECT_MIN_WIDTH * fontScale }]}>
          <Text variant="strong" numberOfLines={2}>{row.vehicleDescription}</Text>
          <Text variant="label" color="muted" numberOfLines={2}>
            {[row.customerName, row.financierName ?? t('RECORD_NO_OFFER')].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.figures}>
          {row.monthlyPayment !== null && <Text variant="title" color="brandText" tabular>{money(row.monthlyPayment)}</Text>}
          <Text variant="label" color="muted">{t('MONTHS', { count: row.termMonths })}</Text>
        </View>
      </View>
      <View style={styles.foot}>
        {row.status ? <StatusChip status={row.status} /> : <Chip icon="calculate" label={t('RECORD_SIMULATION')} />}
        {isSimulation && <UnsentChip simulationId={row.id} />}
        <Text variant="caption" color="muted" style={styles.time}>{instant(row.createdAt)}</Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  main: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACE.md },
  subject: { flexGrow: 1, flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  time: { flexGrow: 1, textAlign: 'right' },
})

export default memo(RecordRow)
