import { shownQuoteSchema, type ApiError, type Proposal, type Simulation } from '@credit/types'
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

const markFirst = ({ changes }: Draft, sent: boolean) => changes.map((change, index) => index === 0 ? { ...change, sent } : change)

const request = (draft: Draft, { mutationId, customer, simulation }: DraftChange) => {
  const { id, revision, simulationId } = draft.base
  const offer = simulation && { simulationId: simulation.id, asShown: shownQuoteSchema.parse(simulation) }
  return isCreated(draft)
    ? api.updateProposal(id, { revision, mutationId, customer, ...offer })
    : api.createProposal({ id, simulationId, customer, copyFromProposalId: draft.original?.id, ...offer })
}

const confirm = ({ customer }: DraftChange, answer: Proposal) => {
  // An upload may have finished since the server wrote this answer.
  const keptDocuments = customer?.consent === undefined ? cachedProposal(answer.id)?.documents : undefined
  const saved = { ...answer, documents: keptDocuments ?? answer.documents }
  cacheProposal(saved)
  failureCounts.delete(saved.id)
  patchDraft(saved.id, ({ changes }) => ({ base: saved, changes: changes.slice(1), error: undefined }))
  refreshLists()
}

const sendFirstChange = async (id: string, simulation?: Simulation) => {
  if (simulation) {
    // The change says which offer it means, so a simulation that is refused does not hold it up.
    await whenSimulationSent(simulation.id).catch((error) => isVerdict(error) || Promise.reject(error))
  }
  const draft = draftOf(id)
  const change = draft?.changes[0]
  if (!change || !isUnsaved(draft) || change.simulation !== simulation) {
    return
  }
  patchDraft(id, () => ({ changes: markFirst(draft, true) }))
  try {
    const answer = await request(draft, change)
    if (draftOf(id)) {
      confirm(change, answer)
    }
  } catch (error) {
    const { code } = error as ApiError
    if (code === 'staleRevision') {
      const theirs = await api.getProposal(id)
      patchDraft(id, (current) => ({ theirs, error: undefined, changes: markFirst(current, false) }))
    } else if (code === 'notFound' && draft.original && !isCreated(draft)) {
      // The original has gone. The change holds its details, so only its files cannot follow.
      patchDraft(id, () => ({ original: undefined }))
    } else {
      throw error
    }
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
      await sendFirstChange(id, draft.changes[0]?.simulation)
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
