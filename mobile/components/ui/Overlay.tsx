import { use, useEffect, useRef, type ReactNode } from 'react'
import { BackHandler, Platform, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/config/theme'
import { OverlayContext } from '@/context/OverlayContext'
import { useTheme } from '@/hooks/useTheme'

interface OverlayProps {
  label: string
  role: 'dialog' | 'alertdialog'
  placement: 'center' | 'flex-end'
  onClose: () => void
  style: StyleProp<ViewStyle>
  children: ReactNode
}

const Layer = ({ label, role, placement, onClose, style, children }: OverlayProps) => {
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()
  const { cover } = use(OverlayContext)
  const panel = useRef<View>(null)
  const close = useRef(onClose)

  useEffect(() => {
    close.current = onClose
  })

  useEffect(cover, [cover])

  useEffect(() => {
    if (Platform.OS !== 'web') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close.current()
        return true
      })
      return () => subscription.remove()
    }
    const element = panel.current as unknown as HTMLElement
    element.onkeydown = (event) => event.key === 'Escape' && close.current()
    if (!element.contains(document.activeElement)) {
      element.focus()
    }
  }, [])

  return (
    <View style={StyleSheet.absoluteFill} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]} />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { justifyContent: placement, paddingTop: top + SPACE.xl }]}>
        <View ref={panel} role={role} aria-modal aria-label={label} tabIndex={-1} style={[styles.panel, { backgroundColor: colors.card }, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}

/** A panel over the screen, for as long as it is mounted. Unlike a native modal, it stays under the lock screen. */
const Overlay = (props: OverlayProps) => <Portal><Layer {...props} /></Portal>

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
})

export default Overlay
