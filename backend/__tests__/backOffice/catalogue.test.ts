import { addDays, lisbonDay } from '@credit/rules'
import { publish } from '../../src/services/rateBook/publish'
import { makeAdmin, makeCompany, makeFinancier, makeSeller, makeSimulation, tableFor } from '../support/factories'
import { serveForTests } from '../support/testServer'

serveForTests()

let admin
beforeAll(async () => {
  admin = await makeAdmin()
})

const TODAY = lisbonDay(new Date())
const NEXT_MONTH = addDays(TODAY, 30)

const tablesOf = async (financier, period = 'all') => (await admin.get('/back-office/rate-tables').query({ financierId: financier.id, period }).expect(200)).body

test('a financier and its add-ons are created, changed and removed, and sellers see each step', async () => {
  const { body: financier } = await admin.post('/back-office/financiers').send({ name: ' Crédito Teste ', active: true }).expect(201)
  const company = await makeCompany([financier])
  const seller = await makeSeller([company.id])
  const book = async () => (await seller.get('/rate-tables').query({ companyId: company.id })).body

  const { body: addOn } = await admin.post(`/back-office/financiers/${financier.id}/add-ons`).send({ name: 'Seguro', pricing: 'monthlyFixed', value: 15 }).expect(201)
  await admin.put(`/back-office/add-ons/${addOn.id}`).send({ ...addOn, pricing: 'percentOfFinanced', value: 0.05 }).expect(200)
  await admin.put(`/back-office/add-ons/${addOn.id}`).send(addOn).expect(409)
  expect((await book()).addOns).toEqual([{ id: addOn.id, financierId: financier.id, name: 'Seguro', pricing: 'percentOfFinanced', value: 0.05 }])

  await admin.delete(`/back-office/add-ons/${addOn.id}`).expect(204)
  await admin.put(`/back-office/financiers/${financier.id}`).send({ ...financier, active: false }).expect(200)
  await admin.put(`/back-office/financiers/${financier.id}`).send(financier).expect(409)
  expect(await book()).toMatchObject({ financiers: [{ name: 'Crédito Teste', active: false }], addOns: [] })

  const twin = await admin.post('/back-office/financiers').send({ name: 'CREDITO-TESTE', active: true }).expect(409)
  expect(Object.keys(twin.body.fields)).toEqual(['name'])
})

test('an edit writes a new version, keeps the old, and leaves saved simulations as they were', async () => {
  const company = await makeCompany()
  const { table } = company.financier
  const seller = await makeSeller([company.id])
  const saved = await makeSimulation(seller, company)

  await admin.put(`/back-office/rate-tables/${table.id}`).send({ ...table, tanPercent: 7 }).expect(200)
  await admin.put(`/back-office/rate-tables/${table.id}`).send({ ...table, tanPercent: 8 }).expect(409)

  const { body: versions } = await admin.get(`/back-office/rate-tables/${table.id}/versions`).expect(200)
  expect(versions).toMatchObject([{ version: 2, tanPercent: 7, savedBy: admin.email }, { version: 1, tanPercent: 6 }])
  expect((await seller.get(`/simulations/${saved.id}`)).body).toEqual(saved)
  expect((await makeSimulation(seller, company)).offers[0].monthlyPayment).toBe(396.02)
})

test('a new table ends an earlier one that it covers, and leaves one that it only overlaps', async () => {
  const financier = await makeFinancier()
  const create = (terms) => admin.post('/back-office/rate-tables').send(tableFor(financier.id, terms))

  await create({ validFrom: TODAY, maxTermMonths: 24, tanPercent: 0 }).expect(201)
  expect((await tablesOf(financier)).map(({ validTo }) => validTo)).toEqual([null, null])

  await create({ validFrom: NEXT_MONTH }).expect(201)
  expect((await tablesOf(financier)).map(({ validTo }) => validTo)).toEqual([addDays(NEXT_MONTH, -1), addDays(NEXT_MONTH, -1), null])
  await create({ validFrom: NEXT_MONTH, tanPercent: 9 }).expect(409)
})

test('a table is ended, or withdrawn before it starts and then written again', async () => {
  const financier = await makeFinancier({ validFrom: NEXT_MONTH })
  const end = (validTo, version) => admin.post(`/back-office/rate-tables/${financier.table.id}/end`).send({ validTo, version })

  await end(addDays(NEXT_MONTH, -2), 1).expect(400)
  await end(addDays(NEXT_MONTH, -1), 1).expect(200)
  expect(await tablesOf(financier, 'open')).toEqual([])

  await admin.post('/back-office/rate-tables').send({ ...financier.table, tanPercent: 5 }).expect(201)
  expect(await tablesOf(financier)).toEqual([{ ...financier.table, tanPercent: 5, version: 3 }])
})

describe('a table that a later one ended', () => {
  let financier
  beforeEach(async () => {
    financier = await makeFinancier({ validTo: addDays(TODAY, 365) })
  })
  const create = async (days, terms = {}) =>
    (await admin.post('/back-office/rate-tables').send(tableFor(financier.id, { validFrom: addDays(TODAY, days), ...terms })).expect(201)).body
  const latest = async ({ id }) => (await tablesOf(financier)).find((table) => table.id === id)
  const edit = async (table, terms) => admin.put(`/back-office/rate-tables/${table.id}`).send({ ...await latest(table), ...terms }).expect(200)
  const withdraw = async (table) =>
    admin.post(`/back-office/rate-tables/${table.id}/end`).send({ validTo: addDays(table.validFrom, -1), version: (await latest(table)).version }).expect(200)
  const expectLastDay = async (table, days) => expect((await latest(table)).validTo).toBe(days === null ? null : addDays(TODAY, days))

  test('runs on until the next, and then to its own last day, as each is withdrawn', async () => {
    const [second, third] = [await create(30), await create(60)]
    await edit(financier.table, { tanPercent: 5 })
    await withdraw(second)
    await expectLastDay(financier.table, 59)
    await withdraw(third)
    await expectLastDay(financier.table, 365)
  })

  test('follows when that one is put off or moved to another product, and not when its rate changes', async () => {
    const next = await create(30)
    await edit(next, { tanPercent: 7 })
    await expectLastDay(financier.table, 29)
    await edit(next, { validFrom: addDays(TODAY, 40) })
    await expectLastDay(financier.table, 39)
    await edit(next, { productType: 'leasing' })
    await expectLastDay(financier.table, 365)
  })

  test('is reopened also when it was cut short as it was written', async () => {
    const [later, earlier] = [await create(60), await create(30)]
    await withdraw(later)
    await expectLastDay(earlier, null)
  })

  test('stays ended on a day that was typed for it, or once the later one has begun', async () => {
    await edit(financier.table, { validTo: addDays(TODAY, 29) })
    await withdraw(await create(30))
    await expectLastDay(financier.table, 29)

    await withdraw(await create(-1))
    await expectLastDay(financier.table, -2)
  })
})

test('all tables come a page at a time, the latest first day first, and an edit meanwhile repeats none', async () => {
  const financier = await makeFinancier({ productType: 'leasing' })
  const rateTables = Array.from({ length: 45 }, (_, index) =>
    tableFor(financier.id, { validFrom: `${2019 - Math.floor(index / 15)}-01-01`, validTo: '2019-12-31', minAmount: index }))
  await publish(null, () => ({ rateTables: rateTables.toReversed() }))
  const search = (cursor?: string) => admin.post('/back-office/rate-tables/search').send({ financierId: financier.id, productType: 'loan', cursor })

  const { body: first } = await search().expect(200)
  await admin.put(`/back-office/rate-tables/${first.items[19].id}`).send({ ...first.items[19], tanPercent: 7 }).expect(200)
  const { body: second } = await search(first.nextCursor).expect(200)
  const { body: third } = await search(second.nextCursor).expect(200)

  expect([first, second, third].flatMap(({ items }) => items.map(({ id }) => id))).toEqual(rateTables.map(({ id }) => id))
  expect(third.nextCursor).toBeNull()
  await search('unknown').expect(400)
})

test.each([
  [{ maxTermMonths: 6 }, 'maxTermMonths'],
  [{ tanPercent: 6.12345 }, 'tanPercent'],
  [{ openingFee: -1 }, 'openingFee'],
  [{ validTo: '2019-01-01' }, 'validTo'],
])('a table with %j is refused on %s', async (terms, field) => {
  const financier = await makeFinancier()
  const { body } = await admin.post('/back-office/rate-tables').send(tableFor(financier.id, { validFrom: TODAY, ...terms })).expect(400)
  expect(Object.keys(body.fields)).toEqual([field])
  expect(await tablesOf(financier)).toEqual([financier.table])
})
