import { ApiError, type NewSimulation } from '@credit/types'
import { api } from '../api'
import { isVerdict } from '../api/isVerdict'
import { isOnline } from '../connectivity'
import { newId } from '../ids'
import { cacheWritten, refreshLists } from '../queryClient'
import { queryKeys } from '../queryKeys'
import { onSessionEnd, trackUnsentWork } from '../session/sessionEnd'
import { useSessionStore } from '../session/sessionStore'
import { eraseStoredUnsent, findUnsent, putUnsent, readStoredUnsent, removeUnsent, useOutbox, type UnsentSimulation } from './outboxStore'

const sending = new Map<string, Promise<void>>()

const isSignedIn = (userId: string | null) => useSessionStore.getState().user?.id === userId

/** Safe only once the first write is known to have been refused, since none of them can then have been applied. */
export const mergeWrites = (writes: UnsentSimulation['writes']): UnsentSimulation['writes'] =>
  [{ mutationId: newId(), fields: Object.assign({}, ...writes.map(({ fields }) => fields)) }]

export const updateUnsent = async (id: string, change: (entry: UnsentSimulation) => Partial<UnsentSimulation>) => {
  const entry = findUnsent(id)
  if (entry) {
    await putUnsent({ ...entry, ...change(entry) })
  }
}

const sendNextWrite = async ({ simulation: { id, companyId, revision, ownerId }, writes: [write], tried }: UnsentSimulation) => {
  if (!isOnline()) {
    throw new ApiError('network', 'The phone is offline.')
  }
  if (!tried) {
    await updateUnsent(id, () => ({ tried: true }))
  }
  if (!write || !isSignedIn(ownerId)) {
    throw new ApiError('notSignedIn', 'The seller of this simulation is not signed in.')
  }
  const answer = await (revision === 0
    ? api.createSimulation({ ...write.fields, id, companyId } as NewSimulation)
    : api.updateSimulation(id, { ...write.fields, revision, mutationId: write.mutationId }))
  if (!isSignedIn(ownerId)) {
    return
  }
  cacheWritten(queryKeys.simulation(id), () => answer)
  refreshLists()
  await (findUnsent(id)?.writes.length === 1
    ? Promise.allSettled([removeUnsent(id)])
    : updateUnsent(id, ({ simulation, writes }) => ({ simulation: { ...simulation, revision: answer.revision }, writes: writes.slice(1) })))
}

const sendAllWrites = async (id: string) => {
  for (let entry = findUnsent(id); entry; entry = findUnsent(id)) {
    if (entry.refusal) {
      throw new ApiError(entry.refusal, 'The server refused this simulation.')
    }
    try {
      await sendNextWrite(entry)
    } catch (error) {
      if (!isVerdict(error)) {
        throw error
      }
      // A later save, such as a requote, may already hold the cure.
      const refusal = (error as ApiError).code
      await updateUnsent(id, ({ writes }) => writes.length > 1 ? { writes: mergeWrites(writes) } : { refusal })
    }
  }
}

/**
 * Resolves once the server has all that was saved of that simulation, and at once if nothing is waiting.
 * Rejects as a call would: with a transient `ApiError` while offline, or with the server's refusal.
 */
export const whenSimulationSent = async (id: string) => {
  // A save may slip in as the round under way ends, so the queue is looked at again after it.
  while (findUnsent(id)) {
    const round = sending.get(id) ?? sendAllWrites(id).finally(() => sending.delete(id))
    sending.set(id, round)
    await round
  }
}

/** Resolves when no call about that simulation is under way. */
export const whenIdle = (id: string) => Promise.allSettled([sending.get(id)])

/** Tries all that waits for the network, oldest first. It stops at a failure that the rest would meet too. */
export const sendUnsent = async () => {
  const waiting = Object.values(useOutbox.getState().unsent)
    .filter(({ refusal }) => !refusal)
    .sort((a, b) => a.simulation.createdAt.localeCompare(b.simulation.createdAt))
  for (const { simulation } of waiting) {
    const unreachable = await whenSimulationSent(simulation.id).then(() => false, (error) => error instanceof ApiError && error.status === 0)
    if (unreachable) {
      return
    }
  }
}

/** Loads what this seller left unsent, unless that is done. Other sellers' work stays on the device, unread. */
export const openOutbox = async (ownerId: string) => {
  if (useOutbox.getState().ownerId !== ownerId) {
    const stored = await readStoredUnsent(ownerId)
    if (isSignedIn(ownerId)) {
      useOutbox.setState((outbox) => ({ ownerId, unsent: { ...stored, ...outbox.unsent } }))
    }
  }
}

trackUnsentWork(() => Object.keys(useOutbox.getState().unsent).length)

onSessionEnd(async ({ userId, discardWork }) => {
  // A queue that could not be read was not counted when the seller agreed to lose their work.
  const wasCounted = useOutbox.getState().ownerId === userId
  useOutbox.setState({ ownerId: null, unsent: {} })
  if (discardWork && wasCounted) {
    await eraseStoredUnsent(userId)
  }
})
