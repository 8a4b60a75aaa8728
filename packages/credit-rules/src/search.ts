/**
 * The words of a name, a vehicle or a query, without case or accents. A query matches when each of its words
 * starts one of the record's. Text with no letter or digit is a word as it stands, so `.*` does not match everything.
 */
export const searchWords = (text: string) => {
  const folded = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '').toLowerCase()
  return [...new Set(folded.match(/[\p{L}\p{N}]+/gu) ?? folded.match(/\S+/g))]
}

/** Whether each word of `query` starts a word of `text`. */
export const matchesSearch = (text: string, query: string) => {
  const words = searchWords(text)
  return searchWords(query).every((start) => words.some((word) => word.startsWith(start)))
}

/** The same for two names that differ only in case, accents or punctuation. */
export const nameKey = (name: string) => searchWords(name).join(' ')
