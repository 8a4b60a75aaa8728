import { client, serveForTests } from './support/testServer'

serveForTests()

test('/health answers without a session', async () => {
  await client().get('/health').expect(200, { status: 'ok' })
})
