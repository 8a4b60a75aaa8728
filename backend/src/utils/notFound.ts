import { ApiError } from '@credit/types'

/** Also the answer for someone else's record, since a 403 would sign the app out and admit that it exists. */
export const notFound = (what: string) => new ApiError('notFound', `No such ${what}.`)

/** What a query found. Throws `notFound` if it found nothing. */
export const orNotFound = <Found>(found: Found | null | undefined, what: string) => {
  if (!found) {
    throw notFound(what)
  }
  return found
}
