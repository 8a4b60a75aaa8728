import { randomUUID } from 'node:crypto'
import { applyCustomerChange, customerOfType, detailsOf, EMPTY_CUSTOMER, proposalQuoteOf } from '@credit/rules'
import type { CustomerChange, CustomerData, NewProposal, ProposalChange, ProposalQuery, ShownQuote } from '@credit/types'
import type { ClientSession } from 'mongoose'
import Proposals from '../../models/Proposal'
import { inTransaction } from '../../utils/database'
import { findPage } from '../../utils/paging'
import { nextRevision } from '../../utils/revisions'
import type { Seller } from '../actor'
import { assertCompany } from '../companies'
import { keepDocuments } from '../documents/documents'
import { discardFiles } from '../documents/fileStore'
import { getPrivacyNotice } from '../privacy/groupSettings'
import { getOffersAsShown, getSimulation } from '../simulations'
import { assertConsent, assertDraft } from './guards'
import { changeProposal, findProposal, insertProposal, ownProposal, removeProposals, requireProposal } from './proposalStore'
import { openProposal, toProposal, type HeldProposal } from './sealedProposal'

const copyQuote = async (seller: Seller, id: string, shown: ShownQuote | undefined, session: ClientSession) =>
  proposalQuoteOf(shown ? { ...shown, id, offers: await getOffersAsShown(seller, id, shown, session) } : await getSimulation(seller, id, session))

const changeCustomer = async (customer: CustomerData, change: CustomerChange, now: Date, session: ClientSession) => {
  const noticeVersion = customer.noticeVersion ?? (await getPrivacyNotice(session)).version
  return applyCustomerChange(customer, change, { at: now.toISOString(), noticeVersion })
}

/** What a duplicate takes from its original. Consent is not among it: the customer gives that again. */
const carryOver = async (seller: Seller, { copyFromProposalId, customer }: NewProposal, session: ClientSession) => {
  if (!copyFromProposalId) {
    return { details: {}, documents: [] }
  }
  const original = await requireProposal(ownProposal(seller, copyFromProposalId), session)
  assertConsent(customer)
  return {
    details: detailsOf(original.customer),
    documents: original.documents.filter(({ file }) => file).map((document) => ({ ...document, id: randomUUID() })),
  }
}

/** Sent again with the same `id`, it gives the proposal as it stands. */
export const createProposal = (seller: Seller, input: NewProposal, now = new Date()) => inTransaction(async (session) => {
  const existing = input.id && await findProposal(ownProposal(seller, input.id), session)
  if (existing) {
    return toProposal(existing)
  }
  const quote = await copyQuote(seller, input.simulationId, input.asShown, session)
  const { details, documents } = await carryOver(seller, input, session)
  const at = now.toISOString()
  const draft: HeldProposal = {
    id: input.id ?? randomUUID(),
    ownerId: seller.id,
    status: 'draft',
    ...quote,
    quoteOutOfDate: false,
    customer: customerOfType(await changeCustomer(EMPTY_CUSTOMER, { ...details, ...input.customer }, now, session), quote.deal),
    documents,
    removedDocumentIds: [],
    statusHistory: [{ status: 'draft', at, note: '' }],
    revision: 1,
    mutationIds: [],
    createdAt: at,
    updatedAt: at,
    submittedAt: null,
  }
  await insertProposal(draft, session)
  return toProposal(draft)
})

export const getProposal = async (seller: Seller, id: string) => toProposal(await requireProposal(ownProposal(seller, id)))

export const listProposals = (seller: Seller, { companyId, simulationId, cursor }: ProposalQuery) => {
  assertCompany(seller, companyId)
  return findPage(Proposals, {
    filter: { ownerId: seller.id, companyId, ...simulationId && { simulationId } },
    cursor,
    toItem: (stored) => toProposal(openProposal(stored)),
  })
}

/** Withdrawing consent erases the details and the files. */
export const updateProposal = async (seller: Seller, id: string, change: ProposalChange) =>
  toProposal(await changeProposal(ownProposal(seller, id), async (draft, session) => {
    if (!draft.mutationIds.includes(change.mutationId)) {
      assertDraft(draft)
    }
    const revised = nextRevision(draft, change)
    if (!revised) {
      return draft
    }
    const quote = change.simulationId ? await copyQuote(seller, change.simulationId, change.asShown, session) : undefined
    const customer = customerOfType(await changeCustomer(draft.customer, change.customer ?? {}, new Date(), session), (quote ?? draft).deal)
    return { ...keepDocuments(draft, () => customer.consent), ...quote, customer, ...revised }
  }))

/** Removes a draft and the files that no duplicate shares. */
export const deleteProposal = async (seller: Seller, id: string) => discardFiles(await inTransaction(async (session) => {
  const draft = await requireProposal(ownProposal(seller, id), session)
  assertDraft(draft)
  return removeProposals([draft], session)
}))
