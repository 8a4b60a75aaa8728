import { randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { openChunks, openText, SEALED_CHUNK_BYTES, sealChunks, sealText } from '../../src/utils/cipher'
import { generateKeyEntry, keyringSchema } from '../../src/utils/keyring'

const key = randomBytes(32)
const PLAIN_CHUNK_BYTES = SEALED_CHUNK_BYTES - 16

const inPieces = (bytes: Buffer, size: number) =>
  Readable.from(Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) => bytes.subarray(index * size, (index + 1) * size)))
const seal = (bytes: Buffer): Promise<Buffer[]> => Readable.from(sealChunks(key, inPieces(bytes, 65_521))).toArray()
const open = (chunks: Buffer[], withKey = key) => buffer(openChunks(withKey, inPieces(Buffer.concat(chunks), 100_003)))

const flipBit = (bytes: Buffer) => Buffer.concat([bytes.subarray(0, 20), Buffer.of(bytes[20] ^ 1), bytes.subarray(21)])

test.each([0, 1, PLAIN_CHUNK_BYTES - 1, PLAIN_CHUNK_BYTES, PLAIN_CHUNK_BYTES + 1, 3 * PLAIN_CHUNK_BYTES])('a file of %i bytes opens whole', async (size) => {
  const plain = randomBytes(size)
  expect((await open(await seal(plain))).equals(plain)).toBe(true)
})

test.each([
  ['its last chunk removed', ([a, b]) => [a, b]],
  ['a middle chunk removed', ([a, , c]) => [a, c]],
  ['every chunk removed', () => []],
  ['its last byte removed', ([a, b, c]) => [a, b, c.subarray(0, -1)]],
  ['two chunks swapped', ([a, b, c]) => [b, a, c]],
  ['a chunk repeated', ([a, b, c]) => [a, b, c, c]],
  ['one bit changed', ([a, b, c]) => [a, flipBit(b), c]],
])('a file with %s does not open', async (_, damage) => {
  await expect(open(damage(await seal(randomBytes(3 * PLAIN_CHUNK_BYTES))))).rejects.toThrow()
})

test('a file does not open with another\'s key', async () => {
  await expect(open(await seal(randomBytes(10)), randomBytes(32))).rejects.toThrow()
})

test('sealed text differs each time, and opens only unchanged and in its own context', () => {
  const sealed = sealText(key, 'Conceição, 123456789', 'record 1')

  expect(sealText(key, 'Conceição, 123456789', 'record 1')).not.toBe(sealed)
  expect(openText(key, sealed, 'record 1')).toBe('Conceição, 123456789')
  expect(() => openText(key, sealed, 'record 2')).toThrow()
  expect(() => openText(key, flipBit(Buffer.from(sealed, 'base64')).toString('base64'), 'record 1')).toThrow()
})

test('the keys setting takes a list, and refuses a short key, a missing id and a repeated id', () => {
  const [first, second] = [generateKeyEntry(), generateKeyEntry()]

  expect(keyringSchema.parse(`${first}, ${second}`).map(({ id }) => id)).toEqual([first.slice(0, 8), second.slice(0, 8)])
  for (const text of ['', 'a:c2hvcnQ=', first.slice(9), `${first},${first}`, `${first},x`]) {
    expect(keyringSchema.safeParse(text).success).toBe(false)
  }
})
