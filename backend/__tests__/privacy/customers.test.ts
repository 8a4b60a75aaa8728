import { customerMatchesSchema } from '@credit/types/back-office'
import JSZip from 'jszip'
import { searchAudit } from '../../src/services/audit'
import { makeAdmin } from '../support/factories'
import { collectionsHolding, CUSTOMER, makeSales, storedCounts, type Sales } from '../support/proposalFactories'
import { pdfOfSize } from '../support/sampleFiles'
import { serveForTests } from '../support/testServer'

serveForTests()

const OLIVIA = { ...CUSTOMER, fullName: 'Olívia Quaresma', taxId: '245678905' }

let admin
let first: Sales
let second: Sales
let bystander
let storedBefore
let pdf: Buffer
const hers: Record<string, { id: string }> = {}

beforeAll(async () => {
  [admin, first, second, pdf] = [await makeAdmin(), await makeSales(), await makeSales(), await pdfOfSize(600_000)]
  bystander = await first.proposalIn('submitted')
  storedBefore = await storedCounts()

  hers.unnamed = await first.simulate({ sellerNotes: 'Quaresma prefers the blue one' })
  hers.rejected = await first.proposalIn('rejected', { simulationId: hers.unnamed.id, customer: OLIVIA })
  hers.named = await first.simulate({ customerName: 'olivia quaresma' })
  hers.duplicate = await first.draft({ simulationId: hers.named.id, copyFromProposalId: hers.rejected.id, customer: { consent: true } })
  await first.upload(hers.duplicate.id, pdf, { fileName: 'Declaração nº 1' }).expect(201)
  await first.register(hers.duplicate.id).expect(200)
  hers.ofCompany = await second.simulate({ customerType: 'company' })
  hers.represented = await second.draft({
    simulationId: hers.ofCompany.id,
    customer: { consent: true, fullName: 'Padaria 24, Lda', representativeName: OLIVIA.fullName },
  })
})

const search = async (text: string) => (await admin.post('/back-office/customers/search').send({ text }).expect(200)).body
const idsFound = async (text: string) => (await search(text)).records.map(({ id }) => id)
const newestFirst = (...names: string[]) => names.map((name) => hers[name].id).reverse()

test('a tax ID in any typed form finds the proposals, and the simulations that they came from', async () => {
  const matches = await search('PT 245.678.905')

  expect(customerMatchesSchema.parse(matches)).toEqual(matches)
  expect(matches.records.map(({ id }) => id)).toEqual(newestFirst('unnamed', 'rejected', 'named', 'duplicate'))
  expect(matches.records[0]).toMatchObject({ status: 'draft', taxId: OLIVIA.taxId, documentCount: 6, companyName: first.company.name })
})

test('a name finds every seller\'s records, as customer or as representative', async () => {
  expect(await idsFound('QUARES oliv')).toEqual(newestFirst(...Object.keys(hers)))
  expect(await idsFound('padaria 24')).toEqual(newestFirst('ofCompany', 'represented'))
  for (const text of ['""', '.*', '\u0301\u0301', 'PT']) {
    expect(await idsFound(text)).toEqual([])
  }
})

test('a name is found in notes and in a vehicle, after the records that bear it, and can be erased', async () => {
  const named = await first.simulate({ customerName: 'Inês Mercedes Sá' })
  const inNotes = await second.simulate({ sellerNotes: 'Ligar à D. INÊS Sá/912000000\nNIF 198765436' })
  const inVehicle = await second.simulate({ vehicleDescription: 'Clio da Ines Sa' })
  const outlivesIt = await second.draft({ simulationId: inVehicle.id, customer: undefined })
  await second.seller.delete(`/simulations/${inVehicle.id}`).expect(204)
  const others = await first.simulate({ sellerNotes: 'A Inês vendeu a casa' })

  const matches = await search('inês sá')
  expect(matches.records).toMatchObject([{ id: named.id, matchingNotes: null }, { id: outlivesIt.id }, { id: inNotes.id, matchingNotes: inNotes.sellerNotes }])
  expect(matches.records.map(({ onlyMentioned }) => onlyMentioned)).toEqual([false, true, true])
  expect(await idsFound('PT 198.765.436')).toEqual([inNotes.id])

  await admin.post('/back-office/customers/erase').send(matches).expect(200, { simulations: 2, proposals: 1, documents: 0 })
  await first.seller.delete(`/simulations/${others.id}`).expect(204)
  expect(await collectionsHolding('INÊS', 'Inês', 'Ines')).toEqual([])
})

test('an export holds the records and every file, and no key or commission', async () => {
  const answer = await admin.post('/back-office/customers/export').send(await search('quaresma')).responseType('blob').expect(200)
  const zip = await JSZip.loadAsync(answer.body, { checkCRC32: true })
  const text = await zip.file('records.json').async('string')
  const { proposals, simulations } = JSON.parse(text)
  const duplicate = proposals.find(({ id }) => id === hers.duplicate.id)

  expect([proposals.length, simulations.length, Object.keys(zip.files).length]).toEqual([3, 3, 10])
  expect(duplicate.customer).toMatchObject(OLIVIA)
  expect(duplicate.documents[4].path).toBe(`documents/${duplicate.id}/5-Declaração nº 1.pdf`)
  expect((await zip.file(duplicate.documents[4].path).async('nodebuffer')).equals(pdf)).toBe(true)
  expect(text).toContain('prefers the blue one')
  expect(text).not.toMatch(/commission|"key"|Conceição/)
  expect((await searchAudit({ action: 'documentDownloaded' })).items).toHaveLength(9)
})

test('after an erasure the customer is in no collection and no stored file, and others are untouched', async () => {
  const selection = await search('quaresma')
  const traces = ['Quaresma', 'quaresma', 'Olívia', 'olivia', OLIVIA.taxId, ...Object.values(hers).map(({ id }) => id)]
  expect(await collectionsHolding(...traces)).toEqual(['auditEntries', 'documents.files', 'historyRows', 'proposals', 'simulations'])

  await admin.post('/back-office/customers/erase').send(selection).expect(200, { simulations: 3, proposals: 3, documents: 10 })

  expect(await collectionsHolding(...traces.slice(0, 5))).toEqual([])
  expect(await collectionsHolding(...traces)).toEqual(['auditEntries'])
  expect(await storedCounts()).toEqual(storedBefore)
  expect(await idsFound(OLIVIA.taxId)).toEqual([])
  expect(await first.read(bystander.id)).toEqual(bystander)
  await first.download(bystander.documents[0].id).expect(200)
  await admin.post('/back-office/customers/erase').send(selection).expect(200, { simulations: 0, proposals: 0, documents: 0 })
  await admin.post('/back-office/customers/export').send(selection).expect(404)
})
