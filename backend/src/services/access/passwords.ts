import { randomInt } from 'node:crypto'
import { findPasswordProblem, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH, type PasswordProblem } from '@credit/rules'
import { invalidInput } from '@credit/types'
import bcrypt from 'bcrypt'
import { getSettings } from '../../config/settings'

const CAUSES: Record<PasswordProblem, string> = {
  passwordTooShort: `At least ${MIN_PASSWORD_LENGTH} characters`,
  passwordTooLong: `At most ${MAX_PASSWORD_BYTES} bytes; an accented letter counts as two`,
  passwordUnchanged: 'The same as the current password',
}

/** No two of them look alike when read out or copied by hand. */
const READABLE_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789'

/** Keyboards send "é" as one code point or as two. */
const canonical = (password: string) => password.normalize('NFC')

/** Throws `invalidInput` on `field` for a password that may not be set. */
export const hashNewPassword = (password: string, field: string, currentPassword?: string) => {
  const problem = findPasswordProblem(canonical(password), currentPassword && canonical(currentPassword))
  if (problem) {
    throw invalidInput({ [field]: CAUSES[problem] })
  }
  return bcrypt.hash(canonical(password), getSettings().passwordCost)
}

/** Without a hash it does the same work against one that nothing matches, so that an unknown email takes as long. */
export const matchesPassword = async (password: string, hash?: string) => {
  const typed = canonical(password)
  const matches = await bcrypt.compare(typed, hash ?? bcrypt.genSaltSync(getSettings().passwordCost).padEnd(60, '.'))
  return matches && Buffer.byteLength(typed) <= MAX_PASSWORD_BYTES
}

/** Four groups of four characters: about 79 bits. */
export const newTemporaryPassword = () => Array.from({ length: 4 }, () =>
  Array.from({ length: 4 }, () => READABLE_CHARACTERS[randomInt(READABLE_CHARACTERS.length)]).join('')).join('-')
