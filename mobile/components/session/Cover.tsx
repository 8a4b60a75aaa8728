import { type ReactNode, useEffect } from 'react'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'

interface CoverProps {
  /** What to show in place of the children, or nothing. */
  cover: ReactNode
  children: ReactNode
}

/** Keeps its children mounted, with all their state, but out of sight, touch, keyboard focus and screen readers. */
const Cover = ({ cover, children }: CoverProps) => {
  const covered = Boolean(cover)

  useEffect(() => {
    if (covered && Platform.OS !== 'web') {
      Keyboard.dismiss()
    }
  }, [covered])

  return (
    <View style={styles.fill}>
      <View aria-hidden={covered} collapsable={false} style={[styles.fill, covered && styles.hidden]}>{children}</View>
      {covered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS `display: none` destroys the native views, and a transparent view takes no focus anyway.
  hidden: Platform.select({ ios: { opacity: 0, pointerEvents: 'none' }, default: { display: 'none' } }),
})

export default Cover
