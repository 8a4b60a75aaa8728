import type { PropsWithChildren } from 'react'
import Animated, { LinearTransition } from 'react-native-reanimated'
import { MOTION_MS } from '@/config/theme'

const MOVE = LinearTransition.duration(MOTION_MS)

/** Slides a card to its new place when the list is sorted again. */
const CardSlot = ({ children }: PropsWithChildren) => <Animated.View layout={MOVE}>{children}</Animated.View>

export default CardSlot
