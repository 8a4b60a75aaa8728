import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN, RADIUS, SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import IconButton from './IconButton'
import Overlay from './Overlay'
import Text from './Text'

interface SheetProps {
  visible: boolean
  title: string
  onClose: () => void
  footer?: ReactNode
  /** Drawn outside the screen's tree: a context that the screen provides does not reach them. */
  children: ReactNode
}

const Sheet = ({ visible, title, onClose, footer, children }: SheetProps) => {
  const { t } = useLocale()
  const { bottom } = useSafeAreaInsets()

  return visible && (
    <Overlay label={title} role="dialog" placement="flex-end" onClose={onClose} style={[styles.sheet, { paddingBottom: bottom }]}>
      <View style={styles.head}>
        <Text variant="title" role="heading" aria-level={2} style={styles.title}>{title}</Text>
        <IconButton icon="close" label={t('CLOSE')} onPress={onClose} />
      </View>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>{children}</ScrollView>
      {footer ? <View style={[styles.body, styles.footer]}>{footer}</View> : null}
    </Overlay>
  )
}

const styles = StyleSheet.create({
  sheet: { width: '100%', maxWidth: COLUMN.maxWidth, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  head: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1 },
  body: { gap: SPACE.md, padding: SPACE.lg, paddingTop: 0 },
  footer: { gap: SPACE.sm },
})

export default Sheet
