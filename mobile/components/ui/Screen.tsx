import { NavigationContext } from '@react-navigation/native'
import { use, useState, type ComponentRef, type ReactNode, type Ref } from 'react'
import { RefreshControl, StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN, SPACE } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import Header from './Header'

export type ScreenScroll = ComponentRef<typeof KeyboardAwareScrollView>

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string
  /** Icon buttons at the end of the header. */
  actions?: ReactNode
  /** Stays in view under the header. */
  banner?: ReactNode
  /** Spans the full width above the column, and scrolls with it. */
  hero?: ReactNode
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode
  /** False for a screen that brings its own list, which should take the `COLUMN` style. */
  scroll?: boolean
  scrollRef?: Ref<ScreenScroll>
  onRefresh?: () => void
  refreshing?: boolean
  testID?: string
  children?: ReactNode
}

/** The frame of every screen, inside the navigator or outside it. */
const Screen = ({ title, actions, banner, hero, footer, scroll = true, scrollRef, onRefresh, refreshing = false, testID, children }: ScreenProps) => {
  const { colors } = useTheme()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const navigation = use(NavigationContext)
  // Read once: later on, the answer is about whichever screen is on top.
  const [canGoBack] = useState(() => navigation?.canGoBack())
  const [footerHeight, setFooterHeight] = useState(0)
  const sides = { paddingLeft: left, paddingRight: right }
  const goBack = canGoBack ? () => navigation?.goBack() : null

  return (
    <View testID={testID} style={[styles.fill, { backgroundColor: colors.page, paddingTop: title === undefined ? top : 0 }]}>
      {title !== undefined && <Header title={title} actions={actions} onBack={goBack} />}
      {banner ? <View style={styles.banner}>{banner}</View> : null}
      {scroll
        ? (
            <KeyboardAwareScrollView
              ref={scrollRef}
              bottomOffset={(footer ? footerHeight : 0) + SPACE.xl * 2}
              extraKeyboardSpace={footer ? -bottom : 0}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.brandText} colors={[colors.brand]} />}
              style={styles.fill}
              contentContainerStyle={[styles.grow, sides, { paddingBottom: footer ? 0 : bottom }]}
            >
              {hero}
              <View style={[styles.column, styles.grow]}>{children}</View>
            </KeyboardAwareScrollView>
          )
        : <View style={[styles.fill, sides, { paddingBottom: footer ? 0 : bottom }]}>{children}</View>}
      {footer
        ? (
            <KeyboardStickyView offset={{ opened: bottom }} style={[styles.footer, sides, { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: bottom }]}>
              <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={[styles.column, styles.footerColumn]}>{footer}</View>
            </KeyboardStickyView>
          )
        : null}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: COLUMN,
  banner: { ...COLUMN, paddingBottom: 0 },
  footer: { borderTopWidth: 1 },
  footerColumn: { gap: SPACE.sm },
})

export default Screen
