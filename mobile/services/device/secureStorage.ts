import * as SecureStore from 'expo-secure-store'

const ORDINARY = { keychainService: 'session', keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

// A service of its own, because Android discards a whole service's key when the fingerprints change.
const GUARDED = { ...ORDINARY, keychainService: 'biometric', requireAuthentication: true }

export const readSecret = (key: string) => SecureStore.getItemAsync(key, ORDINARY)

export const writeSecret = (key: string, value: string) => SecureStore.setItemAsync(key, value, ORDINARY)

export const deleteSecret = (key: string) => SecureStore.deleteItemAsync(key, ORDINARY)

/** Shows the biometric prompt, and rejects unless it passes. Null once the enrolled fingerprints or face have changed. */
export const readGuardedSecret = (key: string, prompt: string) => SecureStore.getItemAsync(key, { ...GUARDED, authenticationPrompt: prompt })

export const deleteGuardedSecret = (key: string) => SecureStore.deleteItemAsync(key, GUARDED)

/** Android shows the biometric prompt; iOS does so only when it overwrites, hence the removal. */
export const writeGuardedSecret = async (key: string, value: string, prompt: string) => {
  await deleteGuardedSecret(key)
  await SecureStore.setItemAsync(key, value, { ...GUARDED, authenticationPrompt: prompt })
}
