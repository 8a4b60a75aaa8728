import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/config/theme'
import Text from './Text'
import Toggle from './Toggle'
import Touchable from './Touchable'

interface SwitchRowProps {
  label: string
  detail?: ReactNode
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
  testID?: string
}

const SwitchRow = ({ label, detail, value, onChange, ...props }: SwitchRowProps) => (
  <Touchable {...props} role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
    <View style={styles.texts}>
      <Text>{label}</Text>
      {detail !== undefined && <Text variant="label" color="muted">{detail}</Text>}
    </View>
    <Toggle value={value} />
  </Touchable>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  texts: { flex: 1 },
})

export default SwitchRow
