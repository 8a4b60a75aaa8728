import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import type { Action } from './Button'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

/** The colour of icon buttons on a coloured ground, such as the header. */
export const IconColorContext = createContext<string | undefined>(undefined)

export interface IconButtonProps extends Action {
  icon: IconName
  color?: string
  disabled?: boolean
  testID?: string
}

const IconButton = ({ icon, label, onPress, color, ...props }: IconButtonProps) => (
  <Touchable {...props} aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Icon name={icon} color={color ?? use(IconColorContext)} />
  </Touchable>
)

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
})

export default IconButton
