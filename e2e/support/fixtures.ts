import { test as base, expect } from '@playwright/test'
import { startDemoServer, startProductionServer, type ServerProcess } from '../../backend/__tests__/support/serverProcess'

export { DEMO_PASSWORD } from '../../backend/__tests__/support/serverProcess'
export { expect }

interface Fixtures {
  /** A demo server with a database of its own. The page's base URL points at it. */
  server: ServerProcess
  /** Set it with `test.use` to make `server` a production one: HTTPS and an empty database. */
  production: boolean
}

export const test = base.extend<Fixtures>({
  production: [false, { option: true }],

  server: async ({ production }, use, testInfo) => {
    const server = await (production ? startProductionServer({}, { https: true }) : startDemoServer())
    await use(server)
    const { output } = await server.stop('SIGKILL')
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: output.slice(-2000) })
    }
  },

  baseURL: ({ server }, use) => use(server.url),

  /** An uncaught error in the page fails the test. */
  page: async ({ page }, use) => {
    const errors: Error[] = []
    page.on('pageerror', (error) => errors.push(error))
    await use(page)
    expect(errors).toEqual([])
  },
})
