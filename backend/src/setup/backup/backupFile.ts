import { createReadStream, createWriteStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { constants, createGunzip, createGzip } from 'node:zlib'
import type { mongo } from 'mongoose'
import { SetupError } from '../SetupError'

// A backup is one gzip stream: SIGNATURE, then entries, each a byte for its kind and a BSON document.
// A header comes first, and each collection is followed by its records. Gzip's checksum covers it all.

const SIGNATURE = Buffer.from('credit-sales backup 1\n')

export const ENTRY = { header: 1, collection: 2, record: 3 } as const

/** The kind, and the length that starts every BSON document. */
const PREFIX_BYTES = 5
const CHUNK_BYTES = 1024 * 1024

export interface Entry {
  kind: number
  bson: Uint8Array
}

export interface Header {
  /** The database's format version. */
  format: number
  takenAt: Date
}

export interface CollectionEntry {
  name: string
  options: mongo.CreateCollectionOptions
  indexes: mongo.Document[]
}

export interface BackupSummary {
  takenAt: Date
  collections: number
  records: number
}

async function* encode(entries: AsyncIterable<Entry>) {
  let parts: Uint8Array[] = [SIGNATURE]
  let bytes = 0
  for await (const { kind, bson } of entries) {
    parts.push(Uint8Array.of(kind), bson)
    bytes += bson.length
    if (bytes >= CHUNK_BYTES) {
      yield Buffer.concat(parts)
      parts = []
      bytes = 0
    }
  }
  yield Buffer.concat(parts)
}

/** Writes a new file that only its owner can read, and flushes it to disk. */
export const writeEntries = (file: string, entries: AsyncIterable<Entry>) => pipeline(
  encode(entries),
  // Most of the bytes are encrypted files, which no level shrinks.
  createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES }),
  createWriteStream(file, { flags: 'wx', mode: 0o600, flush: true }),
)

/** Damage may show only after the last entry, so read a file to its end before acting on it. */
export async function* readEntries(file: string): AsyncGenerator<Entry> {
  const content = createGunzip({ chunkSize: CHUNK_BYTES })
  // A failure also destroys `content`, and is thrown where that is read.
  pipeline(createReadStream(file, { highWaterMark: CHUNK_BYTES }), content).catch(() => {})
  let pending = Buffer.alloc(0)
  let signed = false
  try {
    for await (const chunk of content) {
      pending = Buffer.concat([pending, chunk])
      if (!signed && pending.length >= SIGNATURE.length) {
        if (!SIGNATURE.equals(pending.subarray(0, SIGNATURE.length))) {
          break
        }
        signed = true
        pending = pending.subarray(SIGNATURE.length)
      }
      while (signed && pending.length >= PREFIX_BYTES && pending.length > pending.readUInt32LE(1)) {
        const end = 1 + pending.readUInt32LE(1)
        yield { kind: pending.readUInt8(0), bson: pending.subarray(1, end) }
        pending = pending.subarray(end)
      }
    }
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException
    throw new SetupError(syscall ? `Could not read the backup: ${message}` : `${file} is damaged, cut short or not a backup (${message}).`)
  }
  if (!signed || pending.length > 0) {
    throw new SetupError(`${file} is damaged, cut short or not a backup.`)
  }
}
