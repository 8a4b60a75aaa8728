import { applyCustomerChange, proposalQuoteOf } from '@credit/rules'
import type { ApiError, CustomerChange, CustomerDetails, Proposal, Simulation } from '@credit/types'
import { create } from 'zustand'
import { onSessionEnd, trackUnsentWork } from '@/services/session/sessionEnd'
import { cachedProposal } from './proposalCache'

export interface DraftChange {
  mutationId: string
  customer?: CustomerChange
  /** The one whose selected offer the draft takes, as the seller saw it then. */
  simulation?: Simulation
  /** The server may have applied it, so it goes again exactly as it is until an answer comes. */
  sent?: boolean
}

/** What this phone has done to a draft. It holds personal data, so it lives in memory only. */
export interface Draft {
  /** The proposal that the changes were made on. */
  base: Proposal
  /** Not yet confirmed by the server, oldest first. */
  changes: DraftChange[]
  /** Details known beforehand, which enter the draft only with consent. */
  prefill?: Partial<CustomerDetails>
  /** The proposal that this one duplicates. */
  original?: Proposal
  /** Why the last save failed. */
  error?: ApiError
  /** The newer version that another device saved. Nothing is sent until the seller chooses. */
  theirs?: Proposal
}

/** The revision of a draft that the server does not have yet. */
export const UNCREATED = 0

export const useDraftStore = create<Record<string, Draft>>(() => ({}))

export const draftOf = (id: string) => useDraftStore.getState()[id]

export const allDrafts = () => Object.values(useDraftStore.getState())

export const putDraft = (draft: Draft) => useDraftStore.setState({ [draft.base.id]: draft })

/** Does nothing to a draft that was forgotten meanwhile. */
export const patchDraft = (id: string, patch: (draft: Draft) => Partial<Draft>) => {
  const draft = draftOf(id)
  if (draft) {
    putDraft({ ...draft, ...patch(draft) })
  }
}

export const forgetDraft = (id: string) => useDraftStore.setState(({ [id]: forgotten, ...rest }) => rest, true)

export const isCreated = ({ base }: Draft) => base.revision !== UNCREATED

/** A duplicate copies nothing, and is not even created, until the customer consents again. */
export const awaitsConsent = (draft: Draft) => !!draft.original && !isCreated(draft) && !draft.changes[0]?.customer?.consent

export const isUnsaved = (draft?: Draft) => !!draft && draft.changes.length > 0 && !awaitsConsent(draft)

/** Whether the server holds the draft and its consent as they stand here, and so takes its files. */
export const takesDocuments = (id: string) => {
  const draft = draftOf(id)
  return !draft || (isCreated(draft) && draft.changes.every(({ customer }) => customer?.consent === undefined))
}

// The server stamps the consent. This one is never shown or sent.
const LOCAL_STAMP = { at: '', noticeVersion: 0 }

const applyChange = (proposal: Proposal, { customer, simulation }: DraftChange): Proposal => ({
  ...proposal,
  ...simulation && proposalQuoteOf(simulation),
  customer: customer ? applyCustomerChange(proposal.customer, customer, LOCAL_STAMP) : proposal.customer,
  documents: customer?.consent === false ? [] : proposal.documents,
})

/** The proposal as the seller sees it: the server's, under this phone's unsaved changes. */
export const withChanges = (saved: Proposal | undefined, draft: Draft | undefined) => {
  if (!draft?.changes.length) {
    return saved ?? draft?.base
  }
  return draft.changes.reduce(applyChange, { ...draft.base, documents: (saved ?? draft.base).documents })
}

export const currentProposal = (id: string) => withChanges(cachedProposal(id), draftOf(id))

onSessionEnd(() => useDraftStore.setState({}, true))
trackUnsentWork(() => allDrafts().filter(isUnsaved).length)
