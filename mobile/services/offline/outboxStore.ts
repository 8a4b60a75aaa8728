import { simulationSchema, type ErrorCode, type Simulation } from '@credit/types'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { z } from 'zod'
import { create } from 'zustand'

const fieldsSchema = simulationSchema.omit({
  id: true, ownerId: true, companyId: true, offers: true, tableVersions: true, revision: true, createdAt: true, updatedAt: true,
})

/** What the seller decides of a simulation. The server works out the rest. */
export type SimulationFields = z.infer<typeof fieldsSchema>

export const SIMULATION_FIELDS = fieldsSchema.keyof().options

const storedSchema = z.object({
  /** As the seller last saved it. Its `revision` is the last that the server gave, and 0 before the first. */
  simulation: simulationSchema,
  /** One for each save, oldest first. Each is repeated unchanged until it is answered, so none is applied twice. */
  writes: z.array(z.object({ mutationId: z.string(), fields: fieldsSchema.partial() })),
  /** Whether a call has gone out, so that the server may hold the simulation without the phone knowing. */
  tried: z.boolean(),
})

export interface UnsentSimulation extends z.infer<typeof storedSchema> {
  /** Why the server turned it down. It then waits for the seller, and not for the network. */
  refusal?: ErrorCode
  /** The seller is still waiting on the Save button, so it is too early to call it unsent. */
  saving?: boolean
  /** The device failed to store it. */
  inMemoryOnly?: boolean
  /** It was read back without a name and notes, which the server may hold. An edit would write over them unseen. */
  lacksPersonal?: boolean
}

export const mayBeOnServer = ({ tried, simulation }: UnsentSimulation) => tried || simulation.revision > 0

interface Outbox {
  /** The seller whose work is loaded. */
  ownerId: string | null
  unsent: Record<string, UnsentSimulation>
}

export const useOutbox = create<Outbox>(() => ({ ownerId: null, unsent: {} }))

const PERSONAL_FIELDS: string[] = ['customerName', 'sellerNotes'] satisfies (keyof SimulationFields)[]

// A key for each simulation: Android cannot read back one large value, and a damaged one takes no other with it.
const keyPrefix = (ownerId: string) => `unsentSimulation:${ownerId}:`
const keyOf = ({ ownerId, id }: Simulation) => `${keyPrefix(ownerId)}${id}`

const keysOf = async (ownerId: string) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix(ownerId)))

/** A write loses its personal fields instead of blanking them, so that it never erases what the server holds. */
const serialize = ({ simulation, writes, tried }: UnsentSimulation) => JSON.stringify({
  simulation: { ...simulation, customerName: null, sellerNotes: null },
  writes: writes.map(({ mutationId, fields }) => ({
    mutationId,
    fields: Object.fromEntries(Object.entries(fields).filter(([field]) => !PERSONAL_FIELDS.includes(field))),
  })),
  tried,
})

const deserialize = (text: string | null): UnsentSimulation[] => {
  try {
    const entry = storedSchema.parse(JSON.parse(text ?? ''))
    return [{ ...entry, lacksPersonal: mayBeOnServer(entry) }]
  } catch {
    return []
  }
}

export const findUnsent = (id: string) => useOutbox.getState().unsent[id]

const hold = (entry: UnsentSimulation) => useOutbox.setState(({ unsent }) => ({ unsent: { ...unsent, [entry.simulation.id]: entry } }))

/** Shows at once, and gives whether the device stored it. If not, sending it is the only way to keep the work. */
export const putUnsent = async (entry: UnsentSimulation) => {
  hold(entry)
  const isStored = await AsyncStorage.setItem(keyOf(entry.simulation), serialize(entry)).then(() => true, () => false)
  const current = findUnsent(entry.simulation.id)
  if (current) {
    hold({ ...current, inMemoryOnly: !isStored })
  }
  return isStored
}

export const removeUnsent = async (id: string) => {
  const { [id]: entry, ...others } = useOutbox.getState().unsent
  if (entry) {
    useOutbox.setState({ unsent: others })
    await AsyncStorage.removeItem(keyOf(entry.simulation))
  }
}

export const readStoredUnsent = async (ownerId: string) => {
  const stored = await AsyncStorage.multiGet(await keysOf(ownerId))
  return Object.fromEntries(stored.flatMap(([, text]) => deserialize(text)).map((entry) => [entry.simulation.id, entry]))
}

export const eraseStoredUnsent = async (ownerId: string) => AsyncStorage.multiRemove(await keysOf(ownerId))
