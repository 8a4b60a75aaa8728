import type { Proposal } from '@credit/types'
import { api } from '@/services/api'
import { dropUploads } from '@/services/documents/uploadQueue'
import { queryClient, refreshLists } from '@/services/queryClient'
import { queryKeys } from '@/services/queryKeys'
import { priceSimulation, todaysRates } from '@/services/simulation/pricing'
import { saveDraft } from './autosave'
import { currentProposal, draftOf, forgetDraft, isUnsaved } from './draftStore'
import { cacheProposal, refreshProposal } from './proposalCache'

/** Awaits the call that ends a draft or moves a proposal on. After a failure it is read again: it has changed elsewhere, or the answer was lost. */
const closeWith = async (id: string, call: Promise<unknown>) => {
  try {
    await call
  } catch (error) {
    void refreshProposal(id)
    throw error
  }
  dropUploads(id)
  forgetDraft(id)
  refreshLists()
}

/** Submits the revision that the seller is looking at. False, with nothing submitted, if their changes cannot be saved first. */
export const submitProposal = async (id: string, keepOutOfDateQuote: boolean) => {
  await saveDraft(id)
  if (isUnsaved(draftOf(id))) {
    return false
  }
  await closeWith(id, api.submitProposal(id, { revision: currentProposal(id)?.revision, keepOutOfDateQuote }).then(cacheProposal))
  return true
}

/** The proposal's deal and choices on today's rates, for `changeOffer`. It keeps its simulation's id, and is never saved over that one. */
export const requoteProposal = ({ deal, offer, vehicleDescription, ownerId, companyId, simulationId }: Proposal) => {
  const rates = todaysRates(companyId)
  const now = new Date().toISOString()
  const choices = { addOnIds: offer.addOnIds, selectedFinancierId: offer.financierId, customerName: null, sellerNotes: null }
  return rates && priceSimulation({ ...deal, ...choices, vehicleDescription, ownerId, companyId, id: simulationId, revision: 0, createdAt: now, updatedAt: now }, rates)
}

export const cancelProposal = (id: string) => closeWith(id, api.cancelProposal(id).then(cacheProposal))

export const deleteDraft = async (id: string) => {
  await closeWith(id, api.deleteProposal(id))
  queryClient.removeQueries({ queryKey: queryKeys.proposal(id) })
}
