export const MIN_PASSWORD_LENGTH = 10

/** bcrypt ignores whatever follows. */
export const MAX_PASSWORD_BYTES = 72

export type PasswordProblem = 'passwordTooShort' | 'passwordTooLong' | 'passwordUnchanged'

// Hermes, browsers and Node all have it, but no ECMAScript library declares it.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array }

/** Why a new password cannot be set, or null. */
export const findPasswordProblem = (password: string, currentPassword?: string): PasswordProblem | null => {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return 'passwordTooShort'
  }
  if (new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES) {
    return 'passwordTooLong'
  }
  return password === currentPassword ? 'passwordUnchanged' : null
}
