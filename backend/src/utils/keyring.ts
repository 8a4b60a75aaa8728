import { createSecretKey, hkdfSync, randomBytes, type KeyObject } from 'node:crypto'
import { z } from 'zod'

export const KEY_BYTES = 32

export interface MasterKey {
  id: string
  sealing: KeyObject
  hashing: KeyObject
}

/** The first key encrypts, and all of them decrypt. */
export type Keyring = readonly [MasterKey, ...MasterKey[]]

const ENTRY = /^[\w-]{1,16}:[A-Za-z0-9+/]{43}=$/

const derive = (secret: Buffer, purpose: string) => createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES)))

const readEntry = (entry: string): MasterKey => {
  const colon = entry.indexOf(':')
  const secret = Buffer.from(entry.slice(colon + 1), 'base64')
  return { id: entry.slice(0, colon), sealing: derive(secret, 'sealing'), hashing: derive(secret, 'hashing') }
}

const entrySchema = z.string().trim().regex(ENTRY, 'Each key is an id, a colon and 32 bytes in base64').transform(readEntry)

/** Reads `id:base64[,olderId:base64…]`. */
export const keyringSchema = z.string()
  .transform((text) => text.split(','))
  .pipe(z.tuple([entrySchema], entrySchema))
  .refine((keys) => new Set(keys.map((key) => key.id)).size === keys.length, 'Two keys have the same id')

/** A new random key, as the setting takes it. */
export const generateKeyEntry = () => `${randomBytes(4).toString('hex')}:${randomBytes(KEY_BYTES).toString('base64')}`
