import { createHash } from 'node:crypto'
import { join } from 'node:path'
import { readSettings } from '../../src/config/settings'
import { passTime } from '../support/clock'
import { cookieClient } from '../support/factories'
import { bearerClient, testEnvironment } from '../support/testServer'

export const FIXTURES = join(__dirname, '../fixtures/storedData')

/** MongoDB removes expired sessions by the real clock, so a fixture is written, and read, far in the future. */
export const goToFixtureTime = (minutesLater = 0) => passTime((Date.parse('2090-01-16T10:00:00Z') - Date.now()) / 1000 + minutesLater * 60)

export const settingsFor = (throwawayKeys, overrides = {}) => ({ ...readSettings({ ...testEnvironment(), ...throwawayKeys, ...overrides }), passwordCost: 4 })

/** What the server answers to a read: JSON without the moment of the answer, or a file's digest. */
export const ask = async ({ accessToken, adminCookie }, { path, search }) => {
  const caller = path.startsWith('/back-office/') ? cookieClient(adminCookie) : bearerClient(accessToken)
  if (path.endsWith('/file')) {
    return { sha256: createHash('sha256').update((await caller.get(path).responseType('blob').expect(200)).body).digest('hex') }
  }
  const { body } = await (search ? caller.post(path).send(search) : caller.get(path)).expect(200)
  delete body.cachedAt
  return body
}
