import { errorBodySchema } from '@credit/types'
import fc from 'fast-check'
import { ROUTES } from '../../src/routes'
import { database } from '../../src/utils/database'
import { spoilersFor, toWire, type Wire } from '../support/badInput/spoilers'
import { makeWorld, VALID_REQUESTS } from '../support/badInput/validRequests'
import { client, serveForTests } from '../support/testServer'

const SEED = Number(process.env.SEED ?? 1)

/** How many requests of each kind a route gets. `CASES=Infinity` sends them all, which takes some minutes. */
const CASES = Number(process.env.CASES ?? 5)

/** A wrong password is counted and audited, as it should be. */
const RECORDS_OF_A_GUESS = ['auditEntries', 'guessCounts']

jest.setTimeout(CASES > 20 ? 600_000 : 60_000)
serveForTests()

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`
const takesInput = ({ path, body, query, multipart }) => path.includes(':') || body || query || multipart
const ROUTES_WITH_INPUT = ROUTES.filter(takesInput)

let world
beforeAll(async () => {
  world = await makeWorld()
})

const send = (route, caller, { params, query, headers, payload }: Wire) =>
  (caller ?? { open: client(), seller: world.seller, admin: world.admin }[route.access])[route.method](
    `${route.path.replace(/:(\w+)/g, (_, name) => params[name])}?${query}`,
  ).set(headers).serialize((given) => given).send(payload)

const hashCollections = async () => (await database().command({ dbHash: 1 })).collections

/** Each route gets a sample of its own, so that together they cover more. */
const pick = (spoilers, route) => {
  const length = Math.min(CASES, spoilers.length)
  return fc.sample(fc.shuffledSubarray(spoilers, { minLength: length, maxLength: length }), { seed: SEED * 1000 + ROUTES.indexOf(route), numRuns: 1 })[0]
}

/** What is wrong with an answer, if anything. */
const judge = (route, { status, body }, changed: string[]) => {
  if (status < 400) {
    return route.response?.safeParse(body).error?.message
  }
  if (status >= 500 || !errorBodySchema.safeParse(body).success) {
    return `answered ${status} ${JSON.stringify(body)}`
  }
  const stored = changed.filter((name) => !(/sign-in|password$/.test(route.path) && RECORDS_OF_A_GUESS.includes(name)))
  return stored.length > 0 ? `refused with ${body.code}, and wrote to ${stored}` : undefined
}

test('every route that takes input has a valid request to start from', () => {
  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(ROUTES_WITH_INPUT.map(nameOf).sort())
})

test.each(ROUTES_WITH_INPUT.map((route) => [nameOf(route), route]))('%s never fails on bad input, and stores none that it refuses', async (name, route) => {
  const makeValid = () => VALID_REQUESTS[name](world)
  let valid = await makeValid()
  let before = await hashCollections()
  const faults = []

  for (const { name: spoiling, spoil } of spoilersFor(valid, SEED).flatMap((kind) => pick(kind, route))) {
    const answer = await send(route, valid.caller, { ...toWire(valid), ...spoil(valid) })
    const after = await hashCollections()
    const changed = Object.keys(after).filter((collection) => after[collection] !== before[collection])
    const fault = judge(route, answer, changed)
    if (fault) {
      faults.push(`${spoiling}: ${fault}`)
    }
    if (changed.length > 0) {
      await database().collection('guessCounts').deleteMany({})
      valid = await makeValid()
      before = await hashCollections()
    }
  }

  expect(faults).toEqual([])
  // So each refusal was for what had been spoilt, and none of them did harm.
  expect(await send(route, valid.caller, toWire(valid)).then(({ ok, text }) => ok || text)).toBe(true)
})

test('whatever was accepted can be read back', async () => {
  const { seller, admin, company } = world
  const lists = [
    ...['/simulations', '/proposals'].map((path) => (cursor) => seller.get(path).query({ companyId: company.id, cursor })),
    (cursor) => seller.post('/history/search').send({ companyId: company.id, cursor }),
    ...['users', 'administrators', 'proposals', 'audit'].map((list) => (cursor) => admin.post(`/back-office/${list}/search`).send({ cursor })),
    ...['financiers', 'companies', 'rate-tables', 'rate-sheets/export?format=csv&period=all', 'rate-sheets/export?format=xlsx&period=all']
      .map((path) => () => admin.get(`/back-office/${path}`)),
  ]
  for (const readPage of lists) {
    let cursor
    do {
      cursor = (await readPage(cursor).expect(200)).body.nextCursor
    } while (cursor)
  }

  for (const { _id: id, documentIds = [] } of await database().collection('proposals').find().toArray()) {
    await admin.post('/back-office/customers/export').send({ records: [{ type: 'proposal', id }] }).expect(200)
    if (documentIds.length === 1) {
      expect([200, 404]).toContain((await world.download(documentIds[0])).status)
    }
  }
})
