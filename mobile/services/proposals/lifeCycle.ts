import type { Proposal } from '@credit/types'
import { api } from '@/services/api'
import { dropUploads } from '@/services/documents/uploadQueue'
import { newId } from '@/services/ids'
import { queryClient, refreshLists } from '@/services/queryClient'
import { queryKeys } from '@/services/queryKeys'
import { priceSimulation, todaysRates } from '@/services/simulation/pricing'
import { saveDraft } from './autosave'
import { currentProposal, draftOf, forgetDraft, isUnsaved } from './draftStore'
import { cacheProposal, refreshProposal } from './proposalCache'

const closeDraft = (id: string) => {
  dropUploads(id)
  forgetDraft(id)
  refreshLists()
}

/** After a failure the proposal is read again: it has changed elsewhere, or the answer was lost. */
const changeStatus = async (id: string, move: Promise<Proposal>) => {
  try {
    cacheProposal(await move)
    closeDraft(id)
  } catch (error) {
    void refreshProposal(id)
    throw error
  }
}

/** Submits the revision that the seller is looking at. False, with nothing submitted, if their changes cannot be saved first. */
export const submitProposal = async (id: string, keepOutOfDateQuote: boolean) => {
  await saveDraft(id)
  if (isUnsaved(draftOf(id))) {
    return false
  }
  await changeStatus(id, api.submitProposal(id, { revision: currentProposal(id)?.revision, keepOutOfDateQuote }))
  return true
}

/** A new, unsaved simulation of the proposal's deal and choices on today's rates. */
export const requoteProposal = ({ deal, offer, vehicleDescription, ownerId, companyId }: Proposal) => {
  const rates = todaysRates(companyId)
  const now = new Date().toISOString()
  const choices = { addOnIds: offer.addOnIds, selectedFinancierId: offer.financierId, customerName: null, sellerNotes: null }
  return rates && priceSimulation({ ...deal, ...choices, vehicleDescription, ownerId, companyId, id: newId(), revision: 0, createdAt: now, updatedAt: now }, rates)
}

export const cancelProposal = (id: string) => changeStatus(id, api.cancelProposal(id))

export const deleteDraft = async (id: string) => {
  try {
    await api.deleteProposal(id)
  } catch (error) {
    void refreshProposal(id)
    throw error
  }
  closeDraft(id)
  queryClient.removeQueries({ queryKey: queryKeys.proposal(id) })
}
