import type { ProposalStatus } from '@credit/types'

export type Mover = 'seller' | 'backOffice'

const MOVES: Record<Mover, Partial<Record<ProposalStatus, readonly ProposalStatus[]>>> = {
  seller: { draft: ['submitted', 'cancelled'], submitted: ['cancelled'] },
  backOffice: { submitted: ['underReview'], underReview: ['approved', 'rejected'] },
}

const nextStatuses = (from: ProposalStatus, mover: Mover) => MOVES[mover][from] ?? []

export const canMove = (from: ProposalStatus, to: ProposalStatus, mover: Mover) => nextStatuses(from, mover).includes(to)
