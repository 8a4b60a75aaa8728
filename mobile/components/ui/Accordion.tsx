import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { MOTION_MS, SPACE } from '@/config/theme'
import Card from './Card'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface AccordionProps {
  title: string
  /** What is inside, in a line, shown while it is closed. */
  summary?: string
  initiallyOpen?: boolean
  /** Without a card of its own, for use inside one. */
  bare?: boolean
  children: ReactNode
}

const Accordion = ({ title, summary, initiallyOpen = false, bare, children }: AccordionProps) => {
  const [open, setOpen] = useState(initiallyOpen)
  const Frame = bare ? View : Card

  return (
    <Frame style={styles.frame}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={[styles.head, !bare && styles.roomy]}>
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {!open && Boolean(summary) && <Text variant="label" color="muted" numberOfLines={2}>{summary}</Text>}
        </View>
        <Icon name={open ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {open && <Animated.View entering={FadeIn.duration(MOTION_MS)} style={[styles.body, !bare && styles.bodyInCard]}>{children}</Animated.View>}
    </Frame>
  )
}

const styles = StyleSheet.create({
  frame: { paddingVertical: 0, gap: 0 },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  roomy: { paddingVertical: SPACE.md },
  texts: { flex: 1 },
  body: { gap: SPACE.md },
  bodyInCard: { paddingBottom: SPACE.lg },
})

export default Accordion
