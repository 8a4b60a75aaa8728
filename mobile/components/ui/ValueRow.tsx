import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/config/theme'
import Text from './Text'

interface ValueRowProps {
  label: string
  value: string
  strong?: boolean
  testID?: string
}

/** A label and its value, read out as one. A long value drops to a line of its own. */
const ValueRow = ({ label, value, strong, testID }: ValueRowProps) => (
  <View accessible style={styles.row}>
    <Text variant={strong ? 'strong' : 'body'} color={strong ? 'text' : 'muted'} style={styles.label}>{label}</Text>
    <Text variant={strong ? 'strong' : 'body'} tabular={!/[a-z]{3}/i.test(value)} testID={testID} style={styles.value}>{value}</Text>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
})

export default ValueRow
