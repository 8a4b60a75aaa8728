import { isOfferCurrent } from '@credit/engine'
import { canMove, findObstacles, isSubmitted, lisbonDay, type Mover } from '@credit/rules'
import { ApiError, type ProposalStatus, type Submission } from '@credit/types'
import { assertRevision } from '../../utils/revisions'
import type { Seller } from '../actor'
import { getRateBook } from '../rateBook/books'
import { changeProposal, ownProposal } from './proposalStore'
import { toProposal, type HeldProposal } from './sealedProposal'

/** The proposal in its new status, with the step on its timeline. Throws `statusForbids` for a move that is not the mover's. */
export const withStatus = (proposal: HeldProposal, status: ProposalStatus, mover: Mover, now: Date, note = ''): HeldProposal => {
  if (!canMove(proposal.status, status, mover)) {
    throw new ApiError('statusForbids', `A proposal that is ${proposal.status} cannot become ${status}.`)
  }
  return {
    ...proposal,
    status,
    statusHistory: [...proposal.statusHistory, { status, at: now.toISOString(), note }],
    revision: proposal.revision + 1,
  }
}

/** On a proposal that is already submitted, it changes nothing, however far the desk has taken it since. */
export const submitProposal = async (seller: Seller, id: string, { revision, keepOutOfDateQuote }: Submission = {}, now = new Date()) =>
  toProposal(await changeProposal(ownProposal(seller, id), async (proposal) => {
    if (isSubmitted(proposal.status)) {
      return proposal
    }
    const submitted = withStatus(proposal, 'submitted', 'seller', now)
    assertRevision(proposal, revision ?? proposal.revision)

    const today = lisbonDay(now)
    const fields = findObstacles(toProposal(proposal), today)
    if (Object.keys(fields).length > 0) {
      throw new ApiError('proposalIncomplete', `The proposal is incomplete: ${Object.keys(fields).join(', ')}.`, { fields })
    }
    const quoteOutOfDate = !isOfferCurrent(proposal.offer, proposal.deal, await getRateBook(proposal.companyId, undefined, today), today)
    if (quoteOutOfDate && !keepOutOfDateQuote) {
      throw new ApiError('quoteOutOfDate', 'The offer\'s rates have changed or expired. Take today\'s offer, or choose to keep this one.')
    }
    return { ...submitted, quoteOutOfDate, submittedAt: now.toISOString() }
  }, now))

/** On a proposal that is already cancelled, it changes nothing. */
export const cancelProposal = async (seller: Seller, id: string, now = new Date()) =>
  toProposal(await changeProposal(
    ownProposal(seller, id),
    (proposal) => proposal.status === 'cancelled' ? proposal : withStatus(proposal, 'cancelled', 'seller', now),
    now,
  ))
