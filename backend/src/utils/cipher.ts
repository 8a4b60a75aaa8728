import { createCipheriv, createDecipheriv, randomBytes, type CipherKey } from 'node:crypto'

const ALGORITHM = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

const encrypt = (key: CipherKey, nonce: Buffer, plain: Buffer[], context: string) => {
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(context))
  return Buffer.concat([...plain.map((part) => cipher.update(part)), cipher.final(), cipher.getAuthTag()])
}

const decrypt = (key: CipherKey, nonce: Buffer, sealed: Buffer, context: string) => {
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES })
  decipher.setAAD(Buffer.from(context)).setAuthTag(sealed.subarray(-TAG_BYTES))
  const plain = decipher.update(sealed.subarray(0, -TAG_BYTES))
  decipher.final()
  return plain
}

/** Encrypts text so that it opens only with the same `context`, which binds it to its record. */
export const sealText = (key: CipherKey, text: string, context: string) => {
  const nonce = randomBytes(NONCE_BYTES)
  return Buffer.concat([nonce, encrypt(key, nonce, [Buffer.from(text)], context)]).toString('base64')
}

/** Throws if the key, the context or any byte differs from what was sealed. */
export const openText = (key: CipherKey, sealed: string, context: string) => {
  const bytes = Buffer.from(sealed, 'base64')
  return decrypt(key, bytes.subarray(0, NONCE_BYTES), bytes.subarray(NONCE_BYTES), context).toString()
}

/** Part of the stored format. It is GridFS's usual chunk size, so each stored chunk is authenticated on its own. */
export const SEALED_CHUNK_BYTES = 255 * 1024

interface Chunk {
  parts: Buffer[]
  nonce: Buffer
}

/** A chunk opens only at its own place, and only the last opens as the last: the STREAM construction. */
const chunkNonce = (index: number, isLast: boolean) => {
  const nonce = Buffer.alloc(NONCE_BYTES)
  nonce.writeUInt32BE(index, NONCE_BYTES - 5)
  nonce.writeUInt8(Number(isLast), NONCE_BYTES - 1)
  return nonce
}

async function* cutChunks(source: AsyncIterable<Buffer>, size: number): AsyncGenerator<Chunk> {
  let parts: Buffer[] = []
  let room = size
  let index = 0
  for await (let bytes of source) {
    // A full chunk waits for one more byte, which shows that it is not the last.
    while (bytes.length > room) {
      yield { parts: [...parts, bytes.subarray(0, room)], nonce: chunkNonce(index++, false) }
      bytes = bytes.subarray(room)
      parts = []
      room = size
    }
    parts.push(bytes)
    room -= bytes.length
  }
  yield { parts, nonce: chunkNonce(index, true) }
}

/** Encrypts a file a chunk at a time. Nonces are counters, so `key` must be used for this one file only. */
export async function* sealChunks(key: CipherKey, source: AsyncIterable<Buffer>) {
  for await (const { parts, nonce } of cutChunks(source, SEALED_CHUNK_BYTES - TAG_BYTES)) {
    yield encrypt(key, nonce, parts, '')
  }
}

/** Yields only authenticated bytes. Throws at a chunk that was changed, moved or removed, the last ones included. */
export async function* openChunks(key: CipherKey, source: AsyncIterable<Buffer>) {
  for await (const { parts, nonce } of cutChunks(source, SEALED_CHUNK_BYTES)) {
    yield decrypt(key, nonce, Buffer.concat(parts), '')
  }
}
