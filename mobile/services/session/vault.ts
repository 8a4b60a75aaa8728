import { userSchema } from '@credit/types'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import { z } from 'zod'
import {
  deleteGuardedSecret,
  deleteSecret,
  readGuardedSecret,
  readSecret,
  writeGuardedSecret,
  writeSecret,
} from '@/services/device/secureStorage'

const SESSION_KEY = 'session'
const QUICK_ACCESS_KEY = 'quick-access'
const CREDENTIAL_KEY = 'device-credential'
const DEVICE_ID_KEY = 'device-id'
const OWNER_KEY = 'session-owner'

// Parsing drops the steady time, which means nothing to another process.
const leaseSchema = z.object({ from: z.object({ wall: z.number() }), seconds: z.number() })

const sessionSchema = z.object({ user: userSchema, refreshToken: z.string(), lease: leaseSchema })
export type StoredSession = z.infer<typeof sessionSchema>

const quickAccessSchema = z.object({
  /** The life of the device credential. Null while biometrics are off. */
  biometrics: leaseSchema.nullable(),
  pin: z.object({ salt: z.string(), hash: z.string(), iterations: z.int() }).nullable(),
  wrongPins: z.int(),
  /** The seller has answered the offer of biometrics or a PIN. */
  offered: z.boolean(),
})
export type QuickAccess = z.infer<typeof quickAccessSchema>

export const NO_QUICK_ACCESS: QuickAccess = { biometrics: null, pin: null, wrongPins: 0, offered: false }

/**
 * The id of the seller whose data is on this phone. It is kept outside secure storage, so that it goes with an
 * uninstall, which the iOS keychain outlives: secrets without an owner are leftovers.
 */
export const readOwner = () => AsyncStorage.getItem(OWNER_KEY)

export const writeOwner = (userId: string) => AsyncStorage.setItem(OWNER_KEY, userId)

export const deleteOwner = () => AsyncStorage.removeItem(OWNER_KEY)

/** Tells the server which sessions and device credential are this phone's. It opens nothing, and outlives a sign-out. */
export const readDeviceId = async () => {
  try {
    const deviceId = await readSecret(DEVICE_ID_KEY) ?? randomUUID()
    await writeSecret(DEVICE_ID_KEY, deviceId)
    return deviceId
  } catch {
    return undefined
  }
}

/** Rejects when the storage or its content is unreadable. */
export const readSession = async () => {
  const text = await readSecret(SESSION_KEY)
  return text === null ? null : sessionSchema.parse(JSON.parse(text))
}

/** When it cannot be written, the older one goes: presenting its spent token at the next launch would look like theft. */
export const writeSession = async (session: StoredSession) => {
  try {
    await writeSecret(SESSION_KEY, JSON.stringify(session))
  } catch {
    await Promise.allSettled([deleteSecret(SESSION_KEY)])
  }
}

/** Gives nothing of another seller's, should removing it have failed. */
export const readQuickAccess = async (userId: string) => {
  const stored = JSON.parse(await readSecret(QUICK_ACCESS_KEY) ?? '{}')
  return stored.userId === userId ? quickAccessSchema.parse(stored) : NO_QUICK_ACCESS
}

export const writeQuickAccess = (userId: string, quickAccess: QuickAccess) =>
  writeSecret(QUICK_ACCESS_KEY, JSON.stringify({ ...quickAccess, userId }))

export const readDeviceCredential = (prompt: string) => readGuardedSecret(CREDENTIAL_KEY, prompt)

export const writeDeviceCredential = (credential: string, prompt: string) => writeGuardedSecret(CREDENTIAL_KEY, credential, prompt)

export const deleteDeviceCredential = () => deleteGuardedSecret(CREDENTIAL_KEY)

/** Never rejects: what cannot be removed now has no owner at the next launch, and is removed then. */
export const deleteSecrets = () =>
  Promise.allSettled([deleteSecret(SESSION_KEY), deleteSecret(QUICK_ACCESS_KEY), deleteDeviceCredential()])
