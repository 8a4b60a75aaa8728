import type { Page } from '@credit/types'
import type { DeskMove, DeskProposal, DeskRow, DeskSearch, DeskStatus, StatusMove } from '@credit/types/back-office'
import Proposals, { ON_DESK } from '../../models/Proposal'
import { withinDays } from '../../utils/dayRange'
import { findPage, newestFirst } from '../../utils/paging'
import { assertRevision } from '../../utils/revisions'
import { hasWords } from '../../utils/wordSearch'
import type { Actor } from '../actor'
import { audit } from '../audit'
import { loadDisplayNames } from '../displayNames'
import { openDocument } from '../documents/documents'
import { changeProposal, requireProposal } from './proposalStore'
import { openProposal, toProposal, type HeldProposal } from './sealedProposal'
import { withStatus } from './statusChanges'

const MOVE_ACTIONS = {
  underReview: 'proposalTakenUnderReview',
  approved: 'proposalApproved',
  rejected: 'proposalRejected',
} as const satisfies Record<DeskMove, string>

/** The latest submission first. */
export const searchDesk = async ({ status, companyId, financierId, from, to, text, cursor }: DeskSearch): Promise<Page<DeskRow>> => {
  const { items, nextCursor } = await findPage(Proposals, {
    filter: {
      ...ON_DESK,
      ...withinDays('submittedAt', from, to),
      ...status && { status },
      ...companyId && { companyId },
      ...financierId && { 'offer.financierId': financierId },
      ...hasWords('deskWords', text),
    },
    cursor,
    order: newestFirst('submittedAt'),
    toItem: openProposal,
  })
  const namesOf = await loadDisplayNames(items)
  const toRow = (proposal: HeldProposal): DeskRow => ({
    id: proposal.id,
    status: proposal.status as DeskStatus,
    customerName: proposal.customer.fullName,
    vehicleDescription: proposal.vehicleDescription,
    ...namesOf(proposal),
    financierName: proposal.offer.financierName,
    termMonths: proposal.deal.termMonths,
    monthlyPayment: proposal.offer.monthlyPayment,
    quoteOutOfDate: proposal.quoteOutOfDate,
    submittedAt: proposal.submittedAt as string,
  })
  return { items: items.map(toRow), nextCursor }
}

const toDeskProposal = async (proposal: HeldProposal): Promise<DeskProposal> =>
  ({ ...toProposal(proposal), ...(await loadDisplayNames([proposal]))(proposal) })

export const viewProposal = async (admin: Actor, id: string) => {
  const proposal = await requireProposal({ _id: id, ...ON_DESK })
  await audit({ action: 'proposalViewed', actor: admin, subject: id })
  return toDeskProposal(proposal)
}

/** The same move with the same note, sent again after a lost answer, changes nothing. */
export const moveProposal = async (admin: Actor | null, id: string, { status, note = '', revision }: StatusMove, now = new Date()) =>
  toDeskProposal(await changeProposal({ _id: id, ...ON_DESK }, async (proposal, session) => {
    if (proposal.status === status && proposal.revision === revision + 1 && proposal.statusHistory.at(-1)?.note === note) {
      return proposal
    }
    const moved = withStatus(proposal, status, 'backOffice', now, note)
    assertRevision(proposal, revision)
    await audit({ action: MOVE_ACTIONS[status], actor: admin, subject: id }, session)
    return moved
  }, now))

export const openDeskDocument = (admin: Actor, id: string) => openDocument(admin, id, ON_DESK)
