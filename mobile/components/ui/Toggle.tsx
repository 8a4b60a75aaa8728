import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

export interface ToggleProps {
  value: boolean
}

/** The picture of a switch. The row that holds it takes the tap and the label. */
const Toggle = ({ value }: ToggleProps) => (
  <View aria-hidden style={styles.picture}>
    <Switch value={value} />
  </View>
)

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
})

export default Toggle
