import type { ReactNode } from 'react'
import Animated, { LinearTransition } from 'react-native-reanimated'
import { MOTION_MS } from '@/config/theme'

const MOVE = LinearTransition.duration(MOTION_MS)

export interface CardSlotProps {
  children: ReactNode
}

/** Slides to its new place when its list is sorted again. */
const CardSlot = ({ children }: CardSlotProps) => <Animated.View layout={MOVE}>{children}</Animated.View>

export default CardSlot
