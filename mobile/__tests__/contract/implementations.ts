import { DEMO_PASSWORD, startDemoServer, type ServerProcess } from '../../../backend/__tests__/support/serverProcess'
import { createHttpApi } from '../../services/api/httpApi'
import { createFakeApi, FAKE_PASSWORD, resetFakeBackend } from '../support/fakeApi'

let server: ServerProcess

const IMPLEMENTATIONS = [
  {
    name: 'the server',
    password: DEMO_PASSWORD,
    createApi: (link) => createHttpApi(server.url, link),
    start: async () => {
      server = await startDemoServer()
    },
    stop: () => server.stop(),
  },
  { name: 'the fake', password: FAKE_PASSWORD, createApi: createFakeApi, start: resetFakeBackend, stop: () => {} },
]

/** Runs the same tests on each `Api`. `connect` gives one with a session of its own, which `signIn` then starts. */
export const describeEachApi = (defineTests) => describe.each(IMPLEMENTATIONS)('$name', ({ password, createApi, start, stop }) => {
  beforeAll(start)
  afterAll(stop)

  const connect = () => {
    const session = { grant: undefined, refusals: [] }
    const api = createApi({ getAccessToken: async () => session.grant.accessToken, onRefused: ({ code }) => session.refusals.push(code) })
    return Object.assign(session, { api })
  }
  const signIn = async (account: string, extra = {}) => {
    const session = connect()
    session.grant = await session.api.signIn({ email: `${account}@demo.example`, password, ...extra })
    return session
  }
  defineTests({ connect, signIn, password })
})

export const expectFailure = (call: Promise<unknown>, code: string, field?: string) =>
  expect(call).rejects.toMatchObject({ name: 'ApiError', code, ...field && { fields: { [field]: expect.any(String) } } })
