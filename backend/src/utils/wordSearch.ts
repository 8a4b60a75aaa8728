import { searchWords } from '@credit/rules'

const allOf = <Condition>(text: string, condition: (word: string) => Condition) => {
  const words = searchWords(text)
  return words.length > 0 ? { $and: words.map(condition) } : {}
}

/** The part of a filter that asks each word of `text` to start one of the `searchWords` in the array `field`. */
export const hasWords = (field: string, text = '') =>
  allOf(text, (start) => ({ [field]: { $elemMatch: { $gte: start, $lt: `${start}\u{10FFFF}` } } }))

/** `searchWords` as one string, with a space before each. Unlike an array, it can be matched inside an index that sorts. */
export const joinWords = (text: string) => ['', ...searchWords(text)].join(' ')

/** A pattern for that very text. It escapes by code point, since MongoDB's patterns cannot hold a NUL or half a character. */
export const literally = (text: string) =>
  text.replace(/\p{Cs}/gu, '\ufffd').replace(/[^\p{L}\p{N}]/gu, (sign) => `\\x{${sign.codePointAt(0)?.toString(16)}}`)

/** As `hasWords`, for a `field` that `joinWords` made. */
export const hasJoinedWords = (field: string, text = '') =>
  allOf(text, (start) => ({ [field]: { $regex: ` ${literally(start)}` } }))

/** The options of a text index that drops no word and no ending, since any may be a name. It ignores case and accents. */
export const AS_WRITTEN = { default_language: 'none' }

/** The filter that asks a text index for all the words of `text`, at least one of them whole. Null if it has no letter or digit. */
export const mentionsWords = (text: string) => {
  const words = searchWords(text).filter((word) => /^[\p{L}\p{N}]/u.test(word))
  return words.length > 0 ? { $text: { $search: words.map((word) => `"${word}"`).join(' ') } } : null
}
