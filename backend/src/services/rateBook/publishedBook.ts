import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import type { PublishedRateBook } from '@credit/types'
import type { Seller } from '../actor'
import { assertCompany } from '../companies'
import { getRateBook, type VersionedBook } from './books'

/** How long the same bytes are sent again, which is how far `cachedAt` may lag. A new version is never held back. */
const REUSE_MS = 2000

interface EncodedBook {
  madeAt: number
  json: Buffer
  gzipped: Promise<Buffer>
}

const encodedBooks = new WeakMap<VersionedBook, EncodedBook>()

const encode = (book: VersionedBook, now: Date): EncodedBook => {
  const published: PublishedRateBook = { ...book, cachedAt: now.toISOString() }
  const json = Buffer.from(JSON.stringify(published))
  return { madeAt: now.getTime(), json, gzipped: promisify(gzip)(json) }
}

/** The company's current `PublishedRateBook` as JSON, plain and compressed. */
export const getPublishedBook = async (seller: Seller, companyId: string) => {
  assertCompany(seller, companyId)
  const book = await getRateBook(companyId)
  const now = new Date()
  let encoded = encodedBooks.get(book)
  if (!encoded || Math.abs(now.getTime() - encoded.madeAt) > REUSE_MS) {
    encoded = encode(book, now)
    encodedBooks.set(book, encoded)
  }
  return encoded
}
