import { diffOffers } from '@credit/engine'
import { detailsOf, EMPTY_CUSTOMER, proposalQuoteOf } from '@credit/rules'
import type { CustomerChange, CustomerDetails, Proposal, Simulation } from '@credit/types'
import { dropUploads } from '@/services/documents/uploadQueue'
import { newId } from '@/services/ids'
import { saveDraft, saveDraftSoon } from './autosave'
import { allDrafts, currentProposal, type Draft, type DraftChange, draftOf, forgetDraft, isCreated, patchDraft, putDraft, UNCREATED } from './draftStore'
import { cachedProposal, cacheProposal, refreshProposal } from './proposalCache'

const openDraft = (simulation: Simulation, known: Pick<Draft, 'prefill' | 'original'>) => {
  const now = new Date().toISOString()
  const base: Proposal = {
    ...proposalQuoteOf(simulation),
    id: newId(),
    ownerId: simulation.ownerId,
    status: 'draft',
    quoteOutOfDate: false,
    customer: EMPTY_CUSTOMER,
    documents: [],
    statusHistory: [],
    revision: UNCREATED,
    createdAt: now,
    updatedAt: now,
    submittedAt: null,
  }
  putDraft({ ...known, base, changes: [{ mutationId: newId(), simulation }] })
  void saveDraft(base.id)
  return base.id
}

/** The first of a run of changes is made on the proposal that the seller is looking at. */
const rewriteChanges = (id: string, rewrite: (changes: DraftChange[], draft: Draft) => DraftChange[]) => {
  const held = draftOf(id)
  const base = held?.changes.length ? held.base : currentProposal(id)
  if (base) {
    const draft = { changes: [], ...held, base }
    putDraft({ ...draft, changes: rewrite(draft.changes, draft) })
  }
}

/** Joins the last change, unless that one is on its way or is a withdrawal, which must erase before more is added. */
const changeCustomer = (id: string, customer: CustomerChange) => rewriteChanges(id, (changes) => {
  const last = changes.at(-1)
  if (!last || last.sent || last.customer?.consent === false) {
    return [...changes, { mutationId: newId(), customer }]
  }
  return [...changes.slice(0, -1), { mutationId: newId(), customer: { ...last.customer, ...customer }, simulation: last.simulation }]
})

/**
 * Puts the simulation's deal and selected offer on the draft, which keeps its details and documents.
 * It goes first and replaces any offer that is waiting, since one that the server refuses holds up all behind it.
 */
export const changeOffer = (id: string, simulation: Simulation) => {
  rewriteChanges(id, (changes) => {
    const [next, ...later] = changes.filter(({ sent }) => !sent)
    return [
      ...changes.filter(({ sent }) => sent),
      { mutationId: newId(), customer: next?.customer, simulation },
      ...later.map(({ mutationId, customer }) => ({ mutationId, customer })),
    ]
  })
  void saveDraft(id)
}

const prefillOf = ({ customerName }: Simulation) => ({ fullName: customerName ?? '' })

/** Gives the id of a new draft on the simulation's selected offer, at once and with or without a network. */
export const startDraft = (simulation: Simulation) => openDraft(simulation, { prefill: prefillOf(simulation) })

const isSameSale = ({ id, customer, vehicleDescription, offer }: Proposal, simulation: Simulation) =>
  vehicleDescription === simulation.vehicleDescription
  && [customer.fullName, draftOf(id)?.prefill?.fullName].includes(prefillOf(simulation).fullName)
  && diffOffers([offer], [proposalQuoteOf(simulation).offer]).every(({ change }) => change === 'same')

/**
 * As `startDraft`, but a second tap, or a return to the same simulation, carries on the draft that it began. A simulation
 * that has changed may be another customer's by now, so `mayUpdate` is asked before a draft with personal data takes it.
 */
export const resumeOrStartDraft = async (simulation: Simulation, mayUpdate: (begun: Proposal) => Promise<boolean>) => {
  const begun = allDrafts()
    .map(({ base }) => currentProposal(base.id))
    .findLast((proposal) => proposal?.status === 'draft' && proposal.simulationId === simulation.id)
  const isBlank = begun && !begun.customer.consent && !draftOf(begun.id)?.original
  if (!begun || !(isBlank || isSameSale(begun, simulation) || await mayUpdate(begun))) {
    return startDraft(simulation)
  }
  patchDraft(begun.id, ({ original, prefill }) => ({ prefill: original ? prefill : prefillOf(simulation) }))
  changeOffer(begun.id, simulation)
  return begun.id
}

/** As `startDraft`, but the original's details and documents follow once the customer consents again. */
export const startDuplicate = (original: Proposal, simulation: Simulation) =>
  original.customer.consent ? openDraft(simulation, { original, prefill: detailsOf(original.customer) }) : startDraft(simulation)

export const editCustomer = (id: string, details: Partial<CustomerDetails>) => {
  if (currentProposal(id)?.customer.consent) {
    changeCustomer(id, details)
    saveDraftSoon(id)
  }
}

export const giveConsent = (id: string) => {
  changeCustomer(id, { ...draftOf(id)?.prefill, consent: true })
  void saveDraft(id)
}

/** Erases the details and files. Those that have not left the phone never do. */
export const withdrawConsent = (id: string) => {
  dropUploads(id)
  rewriteChanges(id, (changes, draft) => {
    const sent = changes.filter((change) => change.sent)
    const simulation = changes.findLast((change) => !change.sent && change.simulation)?.simulation
    const serverMayHoldData = isCreated(draft) || sent.length > 0
    return [...sent, { mutationId: newId(), simulation, customer: serverMayHoldData ? { consent: false } : undefined }]
  })
  patchDraft(id, (draft) => isCreated(draft) ? { prefill: undefined } : {})
  void saveDraft(id)
}

/** Edits cannot be put back on a draft whose consent was withdrawn elsewhere. */
export const canKeepMine = ({ base, theirs }: Draft) => !base.customer.consent || !!theirs?.customer.consent

/** Ends a conflict. With `mine`, only the fields that were edited here overwrite theirs. */
export const resolveConflict = (id: string, keep: 'mine' | 'theirs') => {
  const theirs = draftOf(id)?.theirs
  if (theirs) {
    cacheProposal(theirs)
    patchDraft(id, ({ changes }) => ({ base: theirs, theirs: undefined, changes: keep === 'mine' ? changes : [] }))
    void saveDraft(id)
    void refreshProposal(id)
  }
}

/** Gives up the changes that the server refuses, and the files that were waiting on them. */
export const discardDraft = (id: string) => {
  dropUploads(id)
  forgetDraft(id)
  if (cachedProposal(id)) {
    void refreshProposal(id)
  }
}
