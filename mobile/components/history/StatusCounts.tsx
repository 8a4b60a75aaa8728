import { PROPOSAL_STATUSES, type HomeSummary } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Card from '@/components/ui/Card'
import Text from '@/components/ui/Text'
import { SPACE, STATUS_TONES } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import { STATUS_KEYS } from '@/lang/proposalLabels'

const TILE_MIN_WIDTH = 92

interface StatusCountsProps {
  counts: HomeSummary['counts']
}

/** How many proposals have each status. A tap lists them. */
const StatusCounts = ({ counts }: StatusCountsProps) => {
  const { t } = useLocale()
  const { tones, colors } = useTheme()
  const navigation = useNavigation()
  const minWidth = TILE_MIN_WIDTH * useWindowDimensions().fontScale

  return (
    <View style={styles.grid}>
      {PROPOSAL_STATUSES.map((status) => (
        <Card
          key={status}
          aria-label={`${t(STATUS_KEYS[status])}: ${counts[status]}`}
          onPress={() => navigation.navigate('History', { status })}
          style={[styles.tile, { minWidth }]}
        >
          <Text variant="label" color="muted">{t(STATUS_KEYS[status])}</Text>
          <Text variant="heading" tabular style={{ color: counts[status] > 0 ? tones[STATUS_TONES[status]].text : colors.muted }}>{counts[status]}</Text>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, flexBasis: '30%', justifyContent: 'space-between', gap: 0, paddingVertical: SPACE.sm, paddingHorizontal: 10 },
})

export default StatusCounts
