import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'

interface StatsProps {
  stats: { label: string, value: ReactNode, testID?: string }[]
}

/** A few figures side by side, each under its label. */
const Stats = ({ stats }: StatsProps) => (
  <View style={styles.row}>
    {stats.map(({ label, value, testID }) => (
      <View key={label} accessible style={[styles.stat, stats.length === 4 && styles.half]}>
        <Text variant="label" color="muted">{label}</Text>
        <Text variant="strong" tabular testID={testID}>{value}</Text>
      </View>
    ))}
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.sm },
  stat: { flexGrow: 1, minWidth: '24%' },
  half: { flexBasis: '40%' },
})

export default Stats
