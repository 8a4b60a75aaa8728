import { ApiError } from '@credit/types'
import { isDuplicateKey } from './database'

export const alreadyTaken = (field: string) =>
  new ApiError('alreadyExists', `That ${field} is taken.`, { fields: { [field]: 'Already in use' } })

/** Awaits a write, and blames `field` if a unique index refuses it. */
export const withUnique = <Result>(field: string, write: Promise<Result>) => write.catch((error: unknown) => {
  throw isDuplicateKey(error) ? alreadyTaken(field) : error
})
