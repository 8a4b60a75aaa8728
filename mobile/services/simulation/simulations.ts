import { changesPricing, dealOf } from '@credit/rules'
import type { Simulation } from '@credit/types'
import { queryOptions } from '@tanstack/react-query'
import { waitAtMost } from '@/utils/waitAtMost'
import { api } from '../api'
import { isVerdict } from '../api/isVerdict'
import { newId } from '../ids'
import { mergeWrites, updateUnsent, whenIdle, whenSimulationSent } from '../offline/outbox'
import { findUnsent, mayBeOnServer, putUnsent, removeUnsent, SIMULATION_FIELDS, type SimulationFields } from '../offline/outboxStore'
import { queryClient, refreshLists } from '../queryClient'
import { queryKeys } from '../queryKeys'

/** How long a save waits for the server. It is on the device by then, and the sending goes on. */
const PATIENCE_MS = 3000

export const simulationQuery = (id: string) => queryOptions({ queryKey: queryKeys.simulation(id), queryFn: () => api.getSimulation(id) })

/** A simulation as it was last saved, sent or not, if this launch has seen it. */
export const findSimulation = (id: string) => findUnsent(id)?.simulation ?? queryClient.getQueryData(simulationQuery(id).queryKey)

/** Any change to the figures names the rate book and day, so that the server prices on the rates that were shown. */
export const changedFields = (before: Simulation | undefined, after: Simulation): Partial<SimulationFields> => {
  const { addOnIds, rateBookVersion, quotedOn, selectedFinancierId } = after
  const changed = SIMULATION_FIELDS.filter((field) => !before || (field !== 'addOnIds' && before[field] !== after[field]))
  return {
    ...Object.fromEntries(changed.map((field) => [field, after[field]])),
    ...before && changesPricing(before, after) && { ...dealOf(after), addOnIds, rateBookVersion, quotedOn, selectedFinancierId },
  }
}

/**
 * Saves a new simulation (revision 0) or the changes to one, with or without a network. It resolves once the work is
 * safe on the device or the server, and `findUnsent` tells which. A refusal rejects, and the work stays in the queue.
 * `base` is the state that a long edit began from: if another device has changed that since, the save is a conflict.
 */
export const saveSimulation = async (simulation: Simulation, base?: Simulation): Promise<Simulation> => {
  const { id } = simulation
  const waiting = findUnsent(id)
  const latest = findSimulation(id)
  const isOvertaken = base && latest && !waiting && Object.keys(changedFields(base, latest)).length > 0
  const before = isOvertaken ? { ...base, revision: Math.max(1, base.revision) } : latest
  const fields = changedFields(before, simulation)
  let stored = true

  if (Object.keys(fields).length > 0 || waiting) {
    const writes = [...waiting?.writes ?? [], ...Object.keys(fields).length > 0 ? [{ mutationId: newId(), fields }] : []]
    stored = await putUnsent({
      simulation: { ...simulation, revision: (before ?? simulation).revision },
      writes: waiting && (waiting.refusal || !waiting.tried) ? mergeWrites(writes) : writes,
      tried: waiting?.tried ?? false,
      saving: !waiting,
      lacksPersonal: waiting?.lacksPersonal,
    })
  }

  try {
    await (stored ? waitAtMost(PATIENCE_MS, whenSimulationSent(id)) : whenSimulationSent(id))
  } catch (error) {
    if (!stored || isVerdict(error)) {
      throw error
    }
  } finally {
    await updateUnsent(id, () => ({ saving: false }))
  }
  return findSimulation(id) ?? simulation
}

/** Drops what has not been sent. Whatever the server holds stays as it is. */
const discardUnsent = async (id: string) => {
  await whenIdle(id)
  await removeUnsent(id)
  void queryClient.invalidateQueries({ queryKey: queryKeys.simulation(id) })
}

/** For work that the server will not take under its own id. Gives the copy, which waits in the queue if it is refused too. */
export const saveAsNewSimulation = async (simulation: Simulation) => {
  const copy = { ...simulation, id: newId(), revision: 0 }
  try {
    await saveSimulation(copy)
  } catch (error) {
    if (!isVerdict(error)) {
      // The device could not store the copy, so the original stays the only one.
      await Promise.allSettled([removeUnsent(copy.id)])
      throw error
    }
  }
  await discardUnsent(simulation.id)
  return copy
}

/** Works offline only for a simulation that has never left the phone. */
export const deleteSimulation = async (id: string) => {
  await whenIdle(id)
  const waiting = findUnsent(id)
  if (!waiting || mayBeOnServer(waiting)) {
    await api.deleteSimulation(id)
  }
  await removeUnsent(id)
  queryClient.removeQueries({ queryKey: queryKeys.simulation(id) })
  refreshLists()
}
