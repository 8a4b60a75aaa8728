import type { ReactNode } from 'react'
import { useShownOffer } from '@/hooks/simulation/useShownOffer'

interface IfLowestProps {
  by: 'extraPayment' | 'extraTotal'
  children: ReactNode
  otherwise: ReactNode
}

/** Picks by whether the offer that is shown costs no more than any rival. Neither choice is redrawn while that holds. */
const IfLowest = ({ by, children, otherwise }: IfLowestProps) => useShownOffer()[by] ? otherwise : children

export default IfLowest
