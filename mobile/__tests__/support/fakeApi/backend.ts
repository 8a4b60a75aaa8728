import type { Api, Proposal, RateBook, Simulation } from '@credit/types'
import { seedAddOns, seedCompanies, seedFinanciers, seedRateTables, seedUsers } from './seed'

export interface FakeSession {
  userId: string
  deviceId: string
  endsAt: number
  ended: boolean
  /** Oldest first. The last has not been used yet. */
  refreshTokens: string[]
  accessExpiries: Record<string, number>
}

const seed = () => ({
  /** `unauthorized` answers 401 to every call that needs a session. */
  mode: 'online' as 'online' | 'slow' | 'offline' | 'unauthorized',
  slowDelayMs: 2000,
  /** The server's clock. Replace it to keep it apart from the phone's. */
  now: () => Date.now(),
  /** Every call that reached the server. */
  calls: [] as (keyof Api)[],
  /** Methods whose next answer is lost after the server has acted. Each entry is used once. */
  lostAnswers: [] as (keyof Api)[],
  users: seedUsers(),
  companies: seedCompanies(),
  privacyNotice: { version: 1, groupName: 'Invented Group', privacyContact: 'privacy@demo.example' },
  /** Version n is at index n - 1. */
  rateBooks: [{ financiers: seedFinanciers(), rateTables: seedRateTables(), addOns: seedAddOns() }] as RateBook[],
  sessions: [] as FakeSession[],
  deviceCredentials: [] as { credential: string, userId: string, deviceId: string, expiresAt: number }[],
  simulations: [] as Simulation[],
  proposals: [] as Proposal[],
  /** The bytes of each finished document, by its id. */
  files: {} as Record<string, ArrayBuffer>,
  /** The last `mutationId` of each record, by its id. */
  mutations: {} as Record<string, string>,
})

// On the global, so that it outlives `jest.resetModules()` as a server outlives the app's restart.
const host = globalThis as { fakeBackend?: ReturnType<typeof seed> }

/** All that the fake server holds. A test may read it and change it. */
export const fakeBackend = host.fakeBackend ??= seed()

export const resetFakeBackend = () => {
  Object.assign(fakeBackend, seed())
}

export const nowInstant = () => new Date(fakeBackend.now()).toISOString()

/** A copy that shares nothing, as if it had crossed the network. */
export const overTheWire = <Value>(value: Value): Value =>
  value === undefined || (value && typeof value === 'object' && 'byteLength' in value) ? value : JSON.parse(JSON.stringify(value))

/** Makes a new version of the rate book, as the back office does. Raise the `version` of each table that you edit. */
export const publishFakeRates = (edit: (book: RateBook) => void) => {
  const book = overTheWire(fakeBackend.rateBooks[fakeBackend.rateBooks.length - 1])
  edit(book)
  fakeBackend.rateBooks.push(book)
}
