import { PROPOSAL_STATUSES } from '@credit/types'
import { searchAudit } from '../../src/services/audit'
import { applyRetention } from '../../src/services/privacy/retention'
import { createSimulation } from '../../src/services/simulations'
import { database } from '../../src/utils/database'
import { makeAdmin, simulationInput } from '../support/factories'
import { makeSales, storedCounts, type Sales } from '../support/proposalFactories'
import { serveForTests } from '../support/testServer'

serveForTests()

const FOR_EVER = { drafts: null, simulations: null, closedProposals: null }
const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000)

let admin
let sales: Sales
beforeAll(async () => {
  [admin, sales] = [await makeAdmin(), await makeSales()]
})

const saveSettings = async (change: object) => {
  const { body: settings } = await admin.get('/back-office/settings').expect(200)
  return admin.put('/back-office/settings').send({ ...settings, ...change })
}

test('a new name or contact is a new notice, and an earlier consent keeps its version', async () => {
  await admin.get('/back-office/settings').expect(200, { groupName: '', privacyContact: '', retention: FOR_EVER, revision: 0 })
  const earlier = await sales.draft()
  const group = { groupName: 'Grupo Exemplo', privacyContact: 'dpo@test.example' }

  await saveSettings(group)
  await saveSettings({ retention: FOR_EVER })

  await sales.seller.get('/privacy-notice').expect(200, { version: 2, ...group })
  expect((await sales.edit(earlier, { customer: { consent: true } })).body.customer.noticeVersion).toBe(1)
  expect((await sales.draft()).customer.noticeVersion).toBe(2)
  expect((await saveSettings({ revision: 1 })).body.code).toBe('staleRevision')
})

test('nothing goes until a period is saved, and then exactly what the preview counted', async () => {
  const old = {}
  for (const status of PROPOSAL_STATUSES) {
    old[status] = await sales.proposalIn(status)
  }
  const input = { ...simulationInput(sales.company.id), customerName: null, addOnIds: [], selectedFinancierId: null, sellerNotes: null }
  const backlog = await Promise.all(Array.from({ length: 110 }, () => createSimulation(sales.seller, input as never, daysAgo(91))))
  const recent = await createSimulation(sales.seller, input as never, daysAgo(89))
  const edited = await sales.draft({ copyFromProposalId: old['rejected'].id })
  await database().collection('proposals').updateMany({ documentIds: { $exists: true } }, { $set: { updatedAt: daysAgo(400) } })
  await sales.edit(edited, { customer: { address: 'Still in use' } }).expect(200)
  const retention = { drafts: 30, simulations: 90, closedProposals: 365 }

  await admin.post('/back-office/retention/preview').send(retention).expect(200, { drafts: 1, simulations: 110, closedProposals: 3 })
  await admin.post('/back-office/retention/preview').query({ upTo: 2 }).send(retention).expect(200, { drafts: 1, simulations: 2, closedProposals: 2 })
  await admin.post('/back-office/retention/preview').send(FOR_EVER).expect(200, { drafts: 0, simulations: 0, closedProposals: 0 })
  expect(await applyRetention()).toBe(0)

  await saveSettings({ retention })
  const [here, elsewhere] = await Promise.all([applyRetention(), applyRetention()])

  expect(here + elsewhere).toBe(114)
  expect((await searchAudit({ action: 'retentionApplied' })).items.reduce((sum, { count }) => sum + count, 0)).toBe(114)
  const { body: home } = await sales.seller.get('/home').query({ companyId: sales.company.id })
  expect(home.counts).toEqual({ draft: 3, submitted: 1, underReview: 1, approved: 0, rejected: 0, cancelled: 0 })
  expect((await storedCounts()).files).toBe(12)
  await sales.download(edited.documents[0].id).expect(200)
  await sales.seller.get(`/simulations/${recent.id}`).expect(200)
  await sales.seller.get(`/simulations/${backlog[0].id}`).expect(404)
})

test('the audit trail is kept until it has a period of its own, of a year or more', async () => {
  const entries = database().collection('auditEntries')
  await entries.updateMany({}, { $set: { at: daysAgo(401) } })
  await entries.updateOne({}, { $set: { at: daysAgo(399) } })
  const expired = await entries.countDocuments() - 1
  expect(await applyRetention()).toBe(0)

  const retention = { ...FOR_EVER, auditEntries: 400 }
  await admin.post('/back-office/retention/preview').send(retention).expect(200, { drafts: 0, simulations: 0, closedProposals: 0, auditEntries: expired })
  expect((await saveSettings({ retention: { ...retention, auditEntries: 364 } })).status).toBe(400)
  expect((await saveSettings({ retention: { ...FOR_EVER, auditEntrys: 400 } })).status).toBe(400)
  await saveSettings({ retention })
  expect((await saveSettings({ retention: FOR_EVER })).body.retention).toEqual(retention)

  expect(await applyRetention()).toBe(expired)
  expect(await entries.countDocuments({ at: { $lt: daysAgo(1) } })).toBe(1)
})
