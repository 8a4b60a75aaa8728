import { createHash, createHmac, randomBytes, subtle, type webcrypto } from 'node:crypto'
import type { AccountRole } from '@credit/types/back-office'
import { jwtVerify, SignJWT } from 'jose'
import { getSettings } from '../../config/settings'

const ALGORITHM = 'HS256'

export const newSecret = () => randomBytes(32).toString('base64url')

/** What is stored in place of a secret. With 256 random bits behind it, a fast hash is enough. */
export const digest = (secret: string) => createHash('sha256').update(secret).digest('base64url')

/** A digest that only this server can make, different for each `purpose`. */
export const keyedDigest = (purpose: string, ...parts: string[]) =>
  createHmac('sha256', getSettings().tokenSecret).update(JSON.stringify([purpose, ...parts])).digest('base64url')

let imported: { secret: string, key: Promise<webcrypto.CryptoKey> } | undefined

/** Importing the key costs more than checking a signature, so it is done once. */
const signingKey = () => {
  const secret = getSettings().tokenSecret
  if (imported?.secret !== secret) {
    const bytes = Buffer.from(keyedDigest('accessToken'), 'base64url')
    imported = { secret, key: subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']) }
  }
  return imported.key
}

/** Names a session and nothing about its owner. */
export const signAccessToken = async (sessionId: string, role: AccountRole, lifetimeSeconds: number) =>
  new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(sessionId)
    .setAudience(role)
    .setJti(randomBytes(9).toString('base64url'))
    .setExpirationTime(Math.ceil(Date.now() / 1000) + lifetimeSeconds)
    .sign(await signingKey())

/** The id of the token's session. Undefined when it is forged, expired or made for the other role. */
export const readAccessToken = async (token: string, role: AccountRole) => {
  const key = await signingKey()
  return jwtVerify(token, key, { algorithms: [ALGORITHM], audience: role }).then(({ payload }) => payload.sub, () => undefined)
}
