import { type ReactNode, use, useEffect } from 'react'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { CollapsedContext } from '@/context/CollapsedContext'

/** On iOS `display: none` destroys the native views, and a transparent view takes no focus anyway. */
const COLLAPSES = Platform.OS !== 'ios'

interface CoverProps {
  /** What to show in place of the children, or nothing. */
  cover: ReactNode
  children: ReactNode
}

/** Keeps its children mounted, with all their state, but out of sight, touch, keyboard focus and screen readers. */
const Cover = ({ cover, children }: CoverProps) => {
  const covered = Boolean(cover)
  const isCollapsed = use(CollapsedContext) || (covered && COLLAPSES)

  useEffect(() => {
    if (covered && Platform.OS !== 'web') {
      Keyboard.dismiss()
    }
  }, [covered])

  return (
    <View style={styles.fill}>
      <View aria-hidden={covered} collapsable={false} style={[styles.fill, covered && styles.hidden]}>
        <CollapsedContext value={isCollapsed}>{children}</CollapsedContext>
      </View>
      {covered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: COLLAPSES ? { display: 'none' } : { opacity: 0, pointerEvents: 'none' },
})

export default Cover
