import { ApiError } from '@credit/types'
import type { AccountRole } from '@credit/types/back-office'
import { ipKeyGenerator } from 'express-rate-limit'
import GuessCounts, { type StoredGuessCount } from '../../models/GuessCount'
import type { StoredUser } from '../../models/User'
import { rawCollection } from '../../utils/database'
import { audit } from '../audit'
import { matchesPassword } from './passwords'
import { keyedDigest } from './tokens'

/** How many wrong passwords each count allows, in a window that opens with the first. Right ones are never counted. */
export const GUESS_LIMITS = {
  /** One account, from one address or one familiar phone. */
  source: { failures: 5, seconds: 5 * 60 },
  /** One account, from all the addresses that it has not signed in from. */
  account: { failures: 20, seconds: 15 * 60 },
  /** All accounts, from one address. */
  address: { failures: 100, seconds: 5 * 60 },
}

export interface Attempt {
  role: AccountRole
  email: string
  password: string
  address: string | null
  device: string
}

interface Counter {
  key: string
  failures: number
  seconds: number
}

/** An IPv6 subscriber holds a whole subnet, which counts as one address. */
const addressSource = ({ address }: Pick<Attempt, 'address'>) => keyedDigest('address', ipKeyGenerator(address ?? ''))

/** What an account remembers of a sign-in that succeeded. */
export const sourcesOf = (attempt: Pick<Attempt, 'address' | 'device'>) => [addressSource(attempt), attempt.device]

/** The count of the attempt's own source comes first. */
const countersFor = (attempt: Attempt, familiarSources: string[]): [Counter, ...Counter[]] => {
  const counter = (scope: keyof typeof GUESS_LIMITS, ...parts: string[]) => ({ key: keyedDigest(scope, ...parts), ...GUESS_LIMITS[scope] })
  const { role, email, device } = attempt
  if (familiarSources.includes(device)) {
    return [counter('source', role, email, device)]
  }
  const address = addressSource(attempt)
  const accountWide = familiarSources.includes(address) ? [] : [counter('account', role, email)]
  return [counter('source', role, email, address), counter('address', address), ...accountWide]
}

/** Throws 429 if any count has reached its limit. */
const assertBelowLimits = (counters: Counter[], counts: (StoredGuessCount | null)[]) => {
  const waits = counters.map(({ key, failures }) => {
    const count = counts.find((candidate) => candidate?._id === key)
    return count && count.failures >= failures ? Math.ceil((count.expiresAt.getTime() - Date.now()) / 1000) : 0
  })
  const retryAfterSeconds = Math.max(...waits)
  if (retryAfterSeconds > 0) {
    throw new ApiError('tooManyRequests', `Too many wrong passwords. Try again in ${retryAfterSeconds} seconds.`, { retryAfterSeconds })
  }
}

const readCounts = (counters: Counter[]) => rawCollection(GuessCounts).find({ _id: { $in: counters.map(({ key }) => key) } }).toArray()

/** Gives the count as it was before this failure. */
const countFailure = ({ key, seconds }: Counter) => {
  const now = new Date()
  const isOpen = { $gt: ['$expiresAt', now] }
  return rawCollection(GuessCounts).findOneAndUpdate({ _id: key }, [{
    $set: {
      failures: { $cond: [isOpen, { $add: ['$failures', 1] }, 1] },
      expiresAt: { $cond: [isOpen, '$expiresAt', new Date(now.getTime() + seconds * 1000)] },
    },
  }], { upsert: true })
}

/**
 * Whether the password is that account's, with the same work and the same limits when there is no such account.
 * The limits are read again after the slow hash, so that guesses sent all at once learn no more than guesses sent in turn.
 */
export const tryPassword = async (attempt: Attempt, user: StoredUser | null) => {
  const counters = countersFor(attempt, user?.familiarSources ?? [])
  assertBelowLimits(counters, await readCounts(counters))

  if (await matchesPassword(attempt.password, user?.passwordHash)) {
    assertBelowLimits(counters, await readCounts(counters))
    await rawCollection(GuessCounts).deleteOne({ _id: counters[0].key })
    return true
  }

  const earlier = await Promise.all(counters.map(countFailure))
  assertBelowLimits(counters, earlier)
  // An unknown email stays out of the trail: it is often a password typed in the wrong field.
  const event = { actor: user && { role: user.role, email: user.email, address: attempt.address }, address: attempt.address }
  await audit({ action: 'signInFailed', ...event })
  if (counters.some(({ failures }, index) => earlier[index]?.failures === failures - 1 && earlier[index].expiresAt > new Date())) {
    await audit({ action: 'signInThrottled', ...event })
  }
  return false
}
