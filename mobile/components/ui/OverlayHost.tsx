import { useMemo, useState, type ReactNode } from 'react'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { OverlayContext, type Overlays, type Question } from '@/context/OverlayContext'
import ConfirmDialog from './ConfirmDialog'

interface OverlayHostProps {
  children: ReactNode
}

interface OpenQuestion {
  question: Question
  answer: (confirmed: boolean) => void
}

/** Draws the dialogs and sheets of its children above them, and keeps the children out of reach meanwhile. */
const OverlayHost = ({ children }: OverlayHostProps) => {
  const [open, setOpen] = useState<OpenQuestion>()
  const [covers, setCovers] = useState(0)

  const overlays = useMemo<Overlays>(() => ({
    confirm: (question) => new Promise((answer) => {
      Keyboard.dismiss()
      setOpen((earlier) => {
        earlier?.answer(false)
        return { question, answer }
      })
    }),
    cover: () => {
      setCovers((count) => count + 1)
      return () => setCovers((count) => count - 1)
    },
  }), [])

  const covered = covers > 0

  return (
    <OverlayContext value={overlays}>
      <Portal.Host>
        <View aria-hidden={covered} {...(Platform.OS === 'web' && { inert: covered })} collapsable={false} style={styles.content}>{children}</View>
        {open && (
          <ConfirmDialog
            {...open.question}
            onAnswer={(confirmed) => {
              setOpen(undefined)
              open.answer(confirmed)
            }}
          />
        )}
      </Portal.Host>
    </OverlayContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})

export default OverlayHost
