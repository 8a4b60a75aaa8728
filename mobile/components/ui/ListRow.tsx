import { StyleSheet, View } from 'react-native'
import { SPACE, TOUCH_TARGET } from '@/config/theme'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface ListRowProps {
  title: string
  detail?: string
  icon?: IconName
  onPress?: () => void
}

const ListRow = ({ title, detail, icon, onPress }: ListRowProps) => {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <Text>{title}</Text>
        {detail !== undefined && <Text variant="label" color="muted">{detail}</Text>}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </>
  )

  return onPress ? <Touchable onPress={() => onPress()} style={styles.row}>{content}</Touchable> : <View style={styles.row}>{content}</View>
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  texts: { flex: 1 },
})

export default ListRow
