import { StyleSheet, View } from 'react-native'
import Text from '@/components/ui/Text'
import { SPACE, type TextColor } from '@/config/theme'

interface FactsProps {
  facts: { label: string, value: string }[]
  fontSize: number
  /** For both label and value, on a coloured ground. */
  color?: TextColor
}

/** A few figures side by side, each under its name. They wrap instead of shrinking. */
const Facts = ({ facts, fontSize, color }: FactsProps) => (
  <View style={styles.facts}>
    {facts.map(({ label, value }) => (
      <View key={label} accessible>
        <Text color={color ?? 'muted'}>{label}</Text>
        <Text variant="title" color={color} style={{ fontSize, lineHeight: fontSize * 1.3 }}>{value}</Text>
      </View>
    ))}
  </View>
)

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, rowGap: SPACE.md },
})

export default Facts
