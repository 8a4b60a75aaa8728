import { randomUUID } from 'node:crypto'
import { isOfferCurrent } from '@credit/engine'
import { applyCustomerChange, canMove, customerOfType, detailsOf, EMPTY_CUSTOMER, findObstacles, isSubmitted, proposalQuoteOf, type Mover } from '@credit/rules'
import {
  ApiError, newProposalSchema, parseInput, proposalChangeSchema,
  type NewProposal, type Proposal, type ProposalChange, type ProposalStatus, type ShownQuote, type Submission, type User,
} from '@credit/types'
import { fakeBackend, nowInstant, overTheWire } from './backend'
import { findOwn, found, rateBookOf, revise, today } from './records'
import { getOffersAsShown, getSimulation } from './simulations'

const consentStamp = () => ({ at: nowInstant(), noticeVersion: fakeBackend.privacyNotice.version })

const copyQuote = (user: User, id: string, shown?: ShownQuote) =>
  proposalQuoteOf(overTheWire(shown ? { ...shown, id, offers: getOffersAsShown(user, id, shown) } : getSimulation(user, id)))

export const getProposal = (user: User, id: string) => found(findOwn(user, fakeBackend.proposals, id))

export const asDraft = (proposal: Proposal) => {
  if (proposal.status !== 'draft') {
    throw new ApiError('statusForbids', 'Only a draft can be changed.')
  }
  return proposal
}

export const assertConsent = ({ consent }: { consent: boolean }) => {
  if (!consent) {
    throw new ApiError('consentRequired', 'The customer has not given consent.')
  }
}

export const removeFiles = (proposal: Proposal, documents = proposal.documents) => {
  documents.forEach(({ id }) => Reflect.deleteProperty(fakeBackend.files, id))
  proposal.documents = proposal.documents.filter((document) => !documents.includes(document))
}

const copyFiles = ({ documents }: Proposal) => documents.filter(({ uploadState }) => uploadState === 'done').map((document) => {
  const id = randomUUID()
  fakeBackend.files[id] = fakeBackend.files[document.id]
  return { ...document, id, storagePath: `/documents/${id}/file` }
})

export const createProposal = (user: User, body: NewProposal) => {
  const input = parseInput(newProposalSchema, body)
  const existing = findOwn(user, fakeBackend.proposals, input.id)
  if (existing) {
    return existing
  }
  const source = input.copyFromProposalId ? getProposal(user, input.copyFromProposalId) : null
  if (source) {
    assertConsent({ consent: input.customer?.consent ?? false })
  }
  const at = nowInstant()
  const proposal: Proposal = {
    ...copyQuote(user, input.simulationId, input.asShown),
    id: input.id ?? randomUUID(),
    ownerId: user.id,
    status: 'draft',
    quoteOutOfDate: false,
    customer: applyCustomerChange(EMPTY_CUSTOMER, { ...(source && detailsOf(source.customer)), ...input.customer }, consentStamp()),
    documents: source ? copyFiles(source) : [],
    statusHistory: [{ status: 'draft', at, note: '' }],
    revision: 1,
    createdAt: at,
    updatedAt: at,
    submittedAt: null,
  }
  proposal.customer = customerOfType(proposal.customer, proposal.deal)
  fakeBackend.proposals.push(proposal)
  return proposal
}

export const updateProposal = (user: User, id: string, body: ProposalChange) => {
  const change = parseInput(proposalChangeSchema, body)
  const draft = asDraft(getProposal(user, id))
  return revise(draft, change, () => {
    const quote = change.simulationId ? copyQuote(user, change.simulationId, change.asShown) : undefined
    const customer = applyCustomerChange(draft.customer, change.customer ?? {}, consentStamp())
    if (!customer.consent) {
      removeFiles(draft)
    }
    return { ...quote, customer: customerOfType(customer, (quote ?? draft).deal) }
  })
}

export const deleteProposal = (user: User, id: string) => {
  const proposal = findOwn(user, fakeBackend.proposals, id)
  if (proposal) {
    removeFiles(asDraft(proposal))
    fakeBackend.proposals = fakeBackend.proposals.filter((other) => other !== proposal)
  }
}

const move = (proposal: Proposal, status: ProposalStatus, mover: Mover, note = '') => {
  if (!canMove(proposal.status, status, mover)) {
    throw new ApiError('statusForbids', `A proposal that is ${proposal.status} cannot become ${status}.`)
  }
  const at = nowInstant()
  proposal.statusHistory.push({ status, at, note })
  return Object.assign(proposal, { status, revision: proposal.revision + 1, updatedAt: at })
}

export const submitProposal = (user: User, id: string, { revision, keepOutOfDateQuote }: Submission = {}) => {
  const proposal = getProposal(user, id)
  if (isSubmitted(proposal.status)) {
    return proposal
  }
  if (asDraft(proposal).revision !== (revision ?? proposal.revision)) {
    throw new ApiError('staleRevision', 'This proposal has changed since it was read.')
  }
  const fields = findObstacles(proposal, today())
  if (Object.keys(fields).length > 0) {
    throw new ApiError('proposalIncomplete', 'The proposal is incomplete.', { fields })
  }
  const quoteOutOfDate = !isOfferCurrent(proposal.offer, proposal.deal, rateBookOf(user, proposal.companyId), today())
  if (quoteOutOfDate && !keepOutOfDateQuote) {
    throw new ApiError('quoteOutOfDate', 'The offer\'s table has changed or expired.')
  }
  return Object.assign(move(proposal, 'submitted', 'seller'), { quoteOutOfDate, submittedAt: nowInstant() })
}

export const cancelProposal = (user: User, id: string) => {
  const proposal = getProposal(user, id)
  return proposal.status === 'cancelled' ? proposal : move(proposal, 'cancelled', 'seller')
}

/** Moves a proposal as the back office's desk does. */
export const decideFakeProposal = (id: string, status: ProposalStatus, note = '') =>
  move(found(fakeBackend.proposals.find((proposal) => proposal.id === id)), status, 'backOffice', note)
