import { ScrollView, StyleSheet, View } from 'react-native'
import { RADIUS, SPACE } from '@/config/theme'
import type { Question } from '@/context/OverlayContext'
import { useLocale } from '@/hooks/useLocale'
import Button from './Button'
import Overlay from './Overlay'
import Text from './Text'

interface ConfirmDialogProps extends Question {
  onAnswer: (confirmed: boolean) => void
}

const ConfirmDialog = ({ title, message, confirmLabel, cancelLabel, destructive, onAnswer }: ConfirmDialogProps) => {
  const { t } = useLocale()

  return (
    <Overlay label={title} role="alertdialog" placement="center" onClose={() => onAnswer(false)} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.body}>
        <Text variant="title" role="heading" aria-level={2}>{title}</Text>
        {message !== undefined && <Text color="muted">{message}</Text>}
        <View style={styles.buttons}>
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
          <Button label={cancelLabel ?? t('CANCEL')} variant="text" compact onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 380, marginBottom: SPACE.xl, borderRadius: RADIUS.sheet },
  body: { gap: SPACE.sm, padding: SPACE.xl, paddingBottom: SPACE.md },
  buttons: { gap: SPACE.xs, paddingTop: SPACE.md },
})

export default ConfirmDialog
