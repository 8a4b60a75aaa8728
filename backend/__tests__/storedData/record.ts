// Writes the fixture of a new format: npx jest --testMatch '**/storedData/record.ts'
import { randomUUID } from 'node:crypto'
import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { writeBackup } from '../../src/setup/backup/writeBackup'
import { DATABASE_FORMAT } from '../../src/setup/databaseFormat'
import { database } from '../../src/utils/database'
import { makeAdmin, PASSWORD } from '../support/factories'
import { makeSales } from '../support/proposalFactories'
import { pdfOfSize, samplePng } from '../support/sampleFiles'
import { newSecrets } from '../support/serverProcess'
import { signIn, signInPhone } from '../support/signIn'
import { serveForTests } from '../support/testServer'
import { ask, FIXTURES, goToFixtureTime, settingsFor } from './fixture'

/** Just over one chunk of an encrypted file. */
const TWO_CHUNKS = 262_000

const throwawayKeys = newSecrets()
serveForTests(settingsFor(throwawayKeys))

test(`records format ${DATABASE_FORMAT}`, async () => {
  const folder = join(FIXTURES, `format${DATABASE_FORMAT}`)
  mkdirSync(folder)
  goToFixtureTime()

  const { company, seller, simulate, draft, proposalIn, register, upload } = await makeSales()
  const { addOn, table } = company.financier
  const admin = await makeAdmin()
  const retention = { drafts: 90, simulations: 365, closedProposals: null }
  await admin.put('/back-office/settings').send({ groupName: 'Invented Group', privacyContact: 'privacy@test.example', retention, revision: 0 }).expect(200)
  const { body: { logoUrl } } = await admin.post('/back-office/logos').attach('file', await samplePng(6, 4), 'logo.png').expect(200)
  await admin.put(`/back-office/companies/${company.id}`).send({ ...company, logoUrl }).expect(200)

  const onEarlierRates = await simulate({ customerName: 'Inês Exemplo', sellerNotes: 'Volta no sábado', addOnIds: [addOn.id] })
  const approved = await proposalIn('approved')
  await admin.put(`/back-office/rate-tables/${table.id}`).send({ ...table, tanPercent: 7.125, openingFee: 250, maxFinancedPercent: 110 }).expect(200)

  const duplicate = await draft({ copyFromProposalId: approved.id })
  const { body: large } = await upload(duplicate.id, await pdfOfSize(TWO_CHUNKS), { kind: 'other', fileName: 'declaração.pdf' }).expect(201)
  const { body: pending } = await register(duplicate.id).expect(200)
  await draft({ customer: undefined })

  const { accessToken, refreshToken, deviceCredential } = await signInPhone(seller.email, randomUUID())
  await signIn(seller.email, { password: 'a wrong password' }).expect(401)
  await writeBackup(database(), join(folder, 'backup.gz'))

  const access = { email: seller.email, password: PASSWORD, accessToken, refreshToken, deviceCredential, adminCookie: admin.accessToken }
  const reads = []
  for (const read of [
    // First, since some of the other reads add to the trail.
    ...['audit', 'users', 'administrators', 'proposals'].map((list) => ({ path: `/back-office/${list}/search`, search: {} })),
    { path: '/back-office/customers/search', search: { text: '123 456 789' } },
    { path: '/back-office/proposals/search', search: { text: 'conceicao', status: 'approved' } },
    ...[{}, { text: 'ines' }, { status: 'draft' }].map((filters) => ({ path: '/history/search', search: { companyId: company.id, ...filters } })),
    ...[
      '/auth/me', '/companies', '/privacy-notice',
      ...['rate-tables', 'home', 'simulations', 'proposals'].map((list) => `/${list}?companyId=${company.id}`),
      ...['settings', 'companies', 'financiers', `rate-tables/${table.id}/versions`].map((path) => `/back-office/${path}`),
      ...[...approved.documents, ...duplicate.documents, large].map(({ storagePath }) => storagePath),
    ].map((path) => ({ path })),
  ]) {
    reads.push({ ...read, answer: await ask(access, read) })
  }

  const write = (name: string, content: object) => writeFileSync(join(folder, name), `${JSON.stringify(content, null, 2)}\n`)
  write('throwawayKeys.json', { note: 'Made for this fixture of invented data. They protect nothing: never use them on a server.', throwawayKeys, access })
  write('expected.json', { onEarlierRates: onEarlierRates.id, unfinished: { proposalId: duplicate.id, documentId: pending.id }, reads })
})
