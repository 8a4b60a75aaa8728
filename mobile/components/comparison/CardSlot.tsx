import type { ReactNode } from 'react'
import Animated, { LinearTransition } from 'react-native-reanimated'
import { MOTION_MS } from '@/config/theme'
import { OfferContext, type ShownOffer } from '@/context/OfferContext'

const MOVE = LinearTransition.duration(MOTION_MS)

export interface CardSlotProps {
  shown: ShownOffer
  /** From the top of the list. */
  place: number
  children: ReactNode
}

/** Gives a card its offer, and slides it to its new place when the list is sorted again. */
const CardSlot = ({ shown, children }: CardSlotProps) => (
  <Animated.View layout={MOVE}>
    <OfferContext value={shown}>{children}</OfferContext>
  </Animated.View>
)

export default CardSlot
