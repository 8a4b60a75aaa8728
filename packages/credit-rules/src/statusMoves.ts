import type { ProposalStatus } from '@credit/types'

export type Mover = 'seller' | 'backOffice'

const MOVES: Record<Mover, Partial<Record<ProposalStatus, readonly ProposalStatus[]>>> = {
  seller: { draft: ['submitted', 'cancelled'], submitted: ['cancelled'] },
  backOffice: { submitted: ['underReview'], underReview: ['approved', 'rejected'] },
}

const nextStatuses = (from: ProposalStatus, mover: Mover) => MOVES[mover][from] ?? []

/** Whether a submission stands: the proposal is with the desk, or the desk has decided. */
export const isSubmitted = (status: ProposalStatus) => status !== 'draft' && status !== 'cancelled'

export const canMove = (from: ProposalStatus, to: ProposalStatus, mover: Mover) => nextStatuses(from, mover).includes(to)
