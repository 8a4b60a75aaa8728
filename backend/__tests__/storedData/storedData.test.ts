import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import mongoose from 'mongoose'
import { restoreBackup } from '../../src/setup/backup/restoreBackup'
import { DATABASE_FORMAT } from '../../src/setup/databaseFormat'
import { samplePdf } from '../support/sampleFiles'
import { signIn, statusesOf } from '../support/signIn'
import { newDatabaseUri, withDatabase } from '../support/testDatabase'
import { bearerClient, serveForTests } from '../support/testServer'
import { ask, FIXTURES, goToFixtureTime, settingsFor } from './fixture'

const backupOf = (format: string) => join(FIXTURES, format, 'backup.gz')

test('the present format has a fixture, with records in every collection', () => withDatabase(process.env.MONGODB_URI, async (db) => {
  await restoreBackup(db, backupOf(`format${DATABASE_FORMAT}`))
  for (const { collection: { name } } of Object.values(mongoose.models)) {
    expect([name, await db.collection(name).countDocuments()]).not.toEqual([name, 0])
  }
}))

describe.each(readdirSync(FIXTURES))('a backup in %s', (format) => {
  const { throwawayKeys, access } = require(join(FIXTURES, format, 'throwawayKeys.json'))
  const { reads, onEarlierRates, unfinished } = require(join(FIXTURES, format, 'expected.json'))
  const uri = newDatabaseUri()
  const seller = () => bearerClient(access.accessToken)

  beforeAll(async () => {
    await withDatabase(uri, (db) => restoreBackup(db, backupOf(format)))
    goToFixtureTime(5)
  })
  serveForTests(settingsFor(throwawayKeys, { MONGODB_URI: uri }))
  beforeEach(() => goToFixtureTime(5))

  test('gives every record, list, search and file as the release that wrote it did', async () => {
    for (const read of reads) {
      expect({ ...read, answer: await ask(access, read) }).toMatchObject(read)
    }
  })

  test('still takes its password, tokens and device credential', async () => {
    expect(await statusesOf(access)).toEqual([200, 200, 200])
    await signIn(access.email, { password: access.password }).expect(200)
  })

  test('prices a changed simulation on the earlier rates that it was quoted on', async () => {
    const change = { termMonths: 48, revision: 1, mutationId: crypto.randomUUID() }
    const { body } = await seller().put(`/simulations/${onEarlierRates}`).send(change).expect(200)
    // 20,000 euros at TAN 6% is 469.70 a month, and the add-on is 15.
    expect(body.offers[0].monthlyPayment).toBe(484.7)
  })

  test('lets an unfinished draft be completed and submitted', async () => {
    const { proposalId, documentId } = unfinished
    await seller().post(`/proposals/${proposalId}/submit`).expect(422)
    await seller().post(`/proposals/${proposalId}/documents`).field({ kind: 'payslip', id: documentId }).attach('file', await samplePdf(), 'page.pdf').expect(201)
    await seller().post(`/proposals/${proposalId}/submit`).expect(200)
  })
})
