import { randomBytes, randomUUID } from 'node:crypto'
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose'
import { createApp } from '../../src/app'
import { ROUTES } from '../../src/routes'
import { signAccessToken } from '../../src/services/access/tokens'
import { cookieClient, makeAdmin, makeSeller } from '../support/factories'
import { dumpDatabase } from '../support/signIn'
import { bearerClient, client, serveForTests, testSettings } from '../support/testServer'

serveForTests()

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`
const call = (caller, { method, path }) => caller[method](path.replace(/:\w+/g, () => randomUUID()))

/** The routes whose status is not the expected one. */
const exceptions = async (routes, send, isExpected: (status: number) => boolean) => {
  const answers = await Promise.all(routes.map(send))
  return routes.flatMap((route, index) => isExpected(answers[index].status) ? [] : `${nameOf(route)}: ${answers[index].status}`)
}

const SIDES = {
  seller: { make: makeSeller, carry: bearerClient, other: makeAdmin, carryOtherWay: cookieClient, signOut: '/auth/sign-out' },
  admin: { make: makeAdmin, carry: cookieClient, other: makeSeller, carryOtherWay: bearerClient, signOut: '/back-office/sign-out' },
}

test('Express serves the route table and nothing else, and four routes are open', () => {
  const served = createApp(testSettings()).router.stack.flatMap(({ route }) => route ? nameOf({ method: route.stack[0].method, path: route.path }) : [])
  expect(served).toEqual([...new Set(ROUTES.map(nameOf))])
  expect(ROUTES.filter(({ access }) => access === 'open').map(nameOf).sort())
    .toEqual(['GET /health', 'POST /auth/refresh', 'POST /auth/sign-in', 'POST /back-office/sign-in'])
  expect(ROUTES.filter(({ access, path }) => access !== 'open' && (access === 'admin') !== path.startsWith('/back-office/'))).toEqual([])
})

describe.each(Object.entries(SIDES))('every %s route', (access, { make, carry, other, carryOtherWay, signOut }) => {
  const routes = ROUTES.filter((route) => route.access === access)
  const claimsOfLiveSession = async () => decodeJwt((await make()).accessToken)

  test.each(Object.entries({
    'a missing token': () => client(),
    'an expired token': async () => {
      const { sub, aud } = await claimsOfLiveSession()
      return carry(await signAccessToken(sub, aud, -5))
    },
    'a token signed with another key': async () =>
      carry(await new SignJWT(await claimsOfLiveSession()).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(randomBytes(32)))),
    'an unsigned token': async () => carry(new UnsecuredJWT(await claimsOfLiveSession()).encode()),
    'a signed-out token': async () => {
      const account = await make()
      await account.post(signOut).expect(204)
      return account
    },
    'the other role\'s token': async () => carry((await other()).accessToken),
    'its own token carried the other role\'s way': async () => carryOtherWay((await make()).accessToken),
  }))('refuses %s', async (_name, makeCaller) => {
    const caller = await makeCaller()
    expect(await exceptions(routes, (route) => call(caller, route), (status) => status === 401)).toEqual([])
  })

  test('waits for a temporary password to be replaced, but for those about the account itself', async () => {
    const caller = await make(...access === 'seller' ? [[]] : [], { mustChangePassword: true })
    const others = routes.filter(({ path }) => !/^\/auth\/|^\/back-office\/(me|password|sign-out)$/.test(path))
    expect(await exceptions(others, (route) => call(caller, route), (status) => status === 428)).toEqual([])
  })

  test('answers a broken, oversized or ill-typed body with a 4xx, and stores nothing', async () => {
    const caller = await make()
    const before = await dumpDatabase()
    const withBody = routes.filter(({ body }) => body)
    const send = (text) => (route) => call(caller, route).type('json').send(text(route))
    const operators = ({ body }) => JSON.stringify(Object.fromEntries(Object.keys(body.shape ?? {}).map((field) => [field, { $ne: null }])))
    const oversized = ({ bodyLimit = 102_400 }) => JSON.stringify({ text: 'x'.repeat(bodyLimit) })

    for (const text of [() => '{"cut":', () => `${'['.repeat(20_000)}${']'.repeat(20_000)}`, operators]) {
      expect(await exceptions(withBody, send(text), (status) => status === 400)).toEqual([])
    }
    expect(await exceptions(withBody, send(oversized), (status) => status === 413)).toEqual([])
    expect(await dumpDatabase()).toBe(before)
  })
})

test('the back office refuses other sites, signing in included', async () => {
  const admin = await makeAdmin()
  const routes = ROUTES.filter(({ path }) => path.startsWith('/back-office/'))
  for (const headers of [{ 'Sec-Fetch-Site': 'cross-site' }, { 'Sec-Fetch-Site': 'same-site' }, { Origin: 'https://other.example' }, { Origin: 'null' }]) {
    expect(await exceptions(routes, (route) => call(admin, route).set(headers), (status) => status === 403)).toEqual([])
  }
  await admin.get('/back-office/me').set('Sec-Fetch-Site', 'same-origin').expect(200)
})

test.each(['/sign-up', '/simulations/%E0%A4%A'])('%s is a coded 404', async (path) => {
  expect((await client().get(path).expect(404)).body.code).toBe('notFound')
})
