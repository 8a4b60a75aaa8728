import type { ApiError, EligibleOffer, Proposal } from '@credit/types'
import { AppState } from 'react-native'
import { api } from '@/services/api'
import { isVerdict } from '@/services/api/isVerdict'
import { isOnline, onReconnect } from '@/services/connectivity'
import { refreshLists } from '@/services/queryClient'
import { onSessionEnd } from '@/services/session/sessionEnd'
import { whenSimulationSent } from '@/services/offline/outbox'
import { backOffMillis } from './backOff'
import { allDrafts, type Draft, type DraftChange, draftOf, isCreated, isUnsaved, patchDraft } from './draftStore'
import { cachedProposal, cacheProposal, refreshProposal } from './proposalCache'

const TYPING_PAUSE_MILLIS = 800

const timers = new Map<string, ReturnType<typeof setTimeout>>()
const saves = new Map<string, Promise<void>>()
const failureCounts = new Map<string, number>()

const quoteToSend = (draft: Draft) => draft.changes[0]?.quote ?? (isCreated(draft) ? undefined : draft.base)

const hasSameFigures = (one: EligibleOffer, other: EligibleOffer) =>
  one.financierId === other.financierId && one.monthlyPayment === other.monthlyPayment && one.totalDue === other.totalDue

const markFirst = ({ changes }: Draft, sent: boolean) => changes.map((change, index) => index === 0 ? { ...change, sent } : change)

const request = (draft: Draft, { mutationId, customer, quote }: DraftChange) => {
  const { id, revision, simulationId } = draft.base
  return isCreated(draft)
    ? api.updateProposal(id, { revision, mutationId, customer, simulationId: quote?.simulationId })
    : api.createProposal({ id, simulationId: quote?.simulationId ?? simulationId, customer, copyFromProposalId: draft.original?.id })
}

const confirm = (draft: Draft, { customer }: DraftChange, answer: Proposal) => {
  // An upload may have finished since the server wrote this answer.
  const keptDocuments = customer?.consent === undefined ? cachedProposal(answer.id)?.documents : undefined
  const saved = { ...answer, documents: keptDocuments ?? answer.documents }
  const shown = quoteToSend(draft)
  cacheProposal(saved)
  failureCounts.delete(saved.id)
  patchDraft(saved.id, ({ changes, offerDiffers }) => ({
    base: saved,
    changes: changes.slice(1),
    error: undefined,
    offerDiffers: shown ? !hasSameFigures(shown.offer, saved.offer) : offerDiffers,
  }))
  refreshLists()
}

const sendFirstChange = async (id: string, simulationId?: string) => {
  if (simulationId) {
    await whenSimulationSent(simulationId)
  }
  const draft = draftOf(id)
  const change = draft?.changes[0]
  if (!change || !isUnsaved(draft) || quoteToSend(draft)?.simulationId !== simulationId) {
    return
  }
  patchDraft(id, () => ({ changes: markFirst(draft, true) }))
  try {
    const answer = await request(draft, change)
    if (draftOf(id)) {
      confirm(draft, change, answer)
    }
  } catch (error) {
    if ((error as ApiError).code !== 'staleRevision') {
      throw error
    }
    const theirs = await api.getProposal(id)
    patchDraft(id, (current) => ({ theirs, error: undefined, changes: markFirst(current, false) }))
  }
}

const handleFailure = (id: string, error: ApiError) => {
  if (!draftOf(id)) {
    return
  }
  if (!isVerdict(error)) {
    const failures = (failureCounts.get(id) ?? 0) + 1
    failureCounts.set(id, failures)
    patchDraft(id, () => ({ error }))
    saveDraftSoon(id, backOffMillis(failures, error))
  } else {
    patchDraft(id, (draft) => ({ error, changes: markFirst(draft, false) }))
    void refreshProposal(id)
  }
}

const sendChanges = async (id: string) => {
  try {
    for (let draft = draftOf(id); draft && isUnsaved(draft) && !draft.theirs && isOnline(); draft = draftOf(id)) {
      await sendFirstChange(id, quoteToSend(draft)?.simulationId)
    }
  } catch (error) {
    handleFailure(id, error as ApiError)
  }
}

/** Sends the draft's changes now, one at a time. It never rejects: the draft says what became of them. */
export const saveDraft = (id: string) => {
  clearTimeout(timers.get(id))
  const save = saves.get(id) ?? sendChanges(id).finally(() => saves.delete(id))
  saves.set(id, save)
  return save
}

export const saveDraftSoon = (id: string, delayMillis = TYPING_PAUSE_MILLIS) => {
  clearTimeout(timers.get(id))
  timers.set(id, setTimeout(() => void saveDraft(id), delayMillis))
}

const saveAll = () => allDrafts().filter(isUnsaved).forEach(({ base }) => void saveDraft(base.id))

onReconnect(saveAll)
// The system may end an app in the background without warning.
AppState.addEventListener('change', saveAll)
onSessionEnd(() => timers.forEach((timer) => clearTimeout(timer)))
