// A browser has no secure storage, so secrets last only as long as the page.
const secrets = new Map<string, string>()

export const readSecret = async (key: string) => secrets.get(key) ?? null

export const writeSecret = async (key: string, value: string) => {
  secrets.set(key, value)
}

export const deleteSecret = async (key: string) => {
  secrets.delete(key)
}

export const readGuardedSecret = async () => null

export const deleteGuardedSecret = async () => {}

export const writeGuardedSecret = () => Promise.reject(new Error('A browser has no biometric storage'))
