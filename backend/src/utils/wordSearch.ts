import { searchWords } from '@credit/rules'

/** For MongoDB's patterns, which cannot hold a NUL as it stands. */
export const escapeRegExp = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, (sign) => `\\x{${sign.codePointAt(0)?.toString(16)}}`)

/** The part of a filter that asks for each word of `text` to start one of the `searchWords` stored in `field`. */
export const hasWords = (field: string, text = '') => {
  const words = searchWords(text)
  return words.length > 0 ? { $and: words.map((word) => ({ [field]: { $regex: `^${escapeRegExp(word)}` } })) } : {}
}
