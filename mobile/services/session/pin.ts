import { pbkdf2Async } from '@noble/hashes/pbkdf2.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { getRandomValues } from 'expo-crypto'
import { needsPassword, tryUpdateQuickAccess, updateQuickAccess } from './quickAccess'
import { useSessionStore } from './sessionStore'

export const PIN_LENGTH = 6

// No count makes six digits hard to guess from their hash: the keystore and the five tries are what guard a PIN.
const ITERATIONS = 2000
const SALT_BYTES = 16

const hashPin = async (pin: string, salt: string, iterations: number) => bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: iterations }))

/** Whether it is among the first that anyone would try: a run up or down, or a repeat such as 121212. */
export const isObviousPin = (pin: string) => '01234567890 09876543210'.includes(pin) || /^(\d{1,3})\1+$/.test(pin)

/** Rejects if it could not be stored, in which case it lasts until the app closes. */
export const setPin = async (pin: string) => {
  const salt = bytesToHex(getRandomValues(new Uint8Array(SALT_BYTES)))
  await updateQuickAccess({ pin: { salt, hash: await hashPin(pin, salt, ITERATIONS), iterations: ITERATIONS }, wrongPins: 0, offered: true })
}

export const removePin = () => updateQuickAccess({ pin: null })

/** Counts the try before judging it, so that closing the app cannot undo one, and rejects if it cannot be counted. */
export const checkPin = async (pin: string) => {
  const { quickAccess } = useSessionStore.getState()
  const { pin: stored, wrongPins } = quickAccess
  if (!stored || needsPassword(quickAccess)) {
    return false
  }
  await updateQuickAccess({ wrongPins: wrongPins + 1 })
  const right = await hashPin(pin, stored.salt, stored.iterations) === stored.hash
  if (right) {
    await tryUpdateQuickAccess({ wrongPins: 0 })
  }
  return right
}
