import { randomUUID } from 'node:crypto'
import { addDays, lisbonDay } from '@credit/rules'
import { newSimulationSchema, simulationSchema } from '@credit/types'
import { createSimulation } from '../../src/services/simulations'
import { publish } from '../../src/services/rateBook/publish'
import { database } from '../../src/utils/database'
import { makeCompany, makeFinancier, makeSeller, makeSimulation, simulationInput } from '../support/factories'
import { serveForTests } from '../support/testServer'

serveForTests()

let company, seller
beforeEach(async () => {
  company = await makeCompany()
  seller = await makeSeller([company.id])
})

const daysAgo = (days: number) => addDays(lisbonDay(new Date()), -days)
const create = (fields = {}, by = seller) => by.post('/simulations').send(simulationInput(company.id, fields))
const edit = ({ id, revision }, change, by = seller) => by.put(`/simulations/${id}`).send({ revision, mutationId: randomUUID(), ...change })
const list = async (cursor?: string) => (await seller.get('/simulations').query({ companyId: company.id, cursor }).expect(200)).body
const historyRows = async () => (await seller.post('/history/search').send({ companyId: company.id }).expect(200)).body.items
const raiseRate = () => publish(null, () => ({ rateTables: [{ ...company.financier.table, tanPercent: 12 }] }))

test('the server prices the deal itself, and takes no figure or owner from the client', async () => {
  const { body } = await create({ offers: [{ monthlyPayment: 1 }], ownerId: 'someone else', revision: 9 }).expect(201)
  expect(simulationSchema.parse(body)).toEqual(body)
  expect(body).toMatchObject({
    ownerId: seller.id,
    revision: 1,
    quotedOn: daysAgo(0),
    offers: [{ monthlyPayment: 386.66, totalDue: 23_199.6 }],
    tableVersions: { [company.financier.table.id]: 1 },
  })
  await seller.get(`/simulations/${body.id.toUpperCase()}`).expect(200, body)
  expect(await historyRows()).toMatchObject([{ id: body.id, monthlyPayment: 386.66 }])
})

test.each([
  ['price', { price: 999.99 }],
  ['price', { price: 20_000.001 }],
  ['price', { price: '20000' }],
  ['downPayment', { downPayment: 19_501 }],
  ['termMonths', { termMonths: 61 }],
  ['balloon', { balloon: 100 }],
  ['vehicleDescription', { vehicleDescription: ' ' }],
  ['addOnIds', { addOnIds: ['unknown'] }],
  ['selectedFinancierId', { selectedFinancierId: 'unknown' }],
  ['rateBookVersion', { rateBookVersion: 1_000_000 }],
  ['quotedOn', { quotedOn: '2999-01-01' }],
])('names %s in %j, and stores nothing', async (field, fields) => {
  expect(Object.keys((await create(fields).expect(400)).body.fields)).toEqual([field])
  expect([...(await list()).items, ...await historyRows()]).toEqual([])
})

test('the same id gives the same simulation, sent at once or too late to save anew', async () => {
  const id = randomUUID()
  const answers = await Promise.all([1, 2, 3, 4].map(() => create({ id }).expect(201)))
  answers.push(await create({ id, quotedOn: daysAgo(31) }).expect(201))
  expect(answers.map(({ body }) => body)).toEqual(Array(5).fill(answers[0].body))
  expect((await list()).items).toHaveLength(1)
  expect(await historyRows()).toHaveLength(1)
})

test('among many saved at once, one with a taken id fails alone', async () => {
  const { id } = await makeSimulation(await makeSeller([company.id]), company)
  const answers = await Promise.all(Array.from({ length: 15 }, (_, index) => create(index === 9 ? { id } : {})))
  expect(answers.map(({ status }) => status)).toEqual(answers.map((_, index) => index === 9 ? 409 : 201))
  expect((await list()).items).toHaveLength(14)
  expect(await historyRows()).toHaveLength(14)
})

test('a save that waits on a dead server\'s transaction holds up nobody else\'s', async () => {
  const id = randomUUID()
  const abandoned = database().client.startSession()
  abandoned.startTransaction()
  await database().collection('simulations').insertOne({ _id: id }, { session: abandoned })

  const retried = createSimulation(seller, newSimulationSchema.parse(simulationInput(company.id, { id })))
  for (let round = 0; round < 3; round++) {
    await Promise.all([create().expect(201), create().expect(201)])
  }
  await abandoned.endSession()
  expect(await retried).toMatchObject({ id })
  expect(await historyRows()).toHaveLength(7)
})

test('a quote made offline is saved on the rates that it was made on, for 30 days', async () => {
  const { body: { version } } = await seller.get(`/rate-tables?companyId=${company.id}`)
  await raiseRate()
  expect((await create({ rateBookVersion: version, quotedOn: daysAgo(30) }).expect(201)).body.offers[0].monthlyPayment).toBe(386.66)
  expect((await create().expect(201)).body.offers[0].monthlyPayment).toBe(444.89)
  expect((await create({ rateBookVersion: version, quotedOn: daysAgo(31) }).expect(422)).body.code).toBe('quoteTooOld')
})

test('after a rate change, only an edit that names the new book takes the new rates', async () => {
  const saved = await makeSimulation(seller, company)
  await raiseRate()
  const { body: noted } = await edit(saved, { sellerNotes: 'Call on Friday', selectedFinancierId: null }).expect(200)
  expect(noted).toMatchObject({ offers: saved.offers, rateBookVersion: saved.rateBookVersion, sellerNotes: 'Call on Friday', revision: 2 })
  const { body: extended } = await edit(noted, { addOnIds: [company.financier.addOn.id] }).expect(200)
  expect(extended).toMatchObject({ offers: [{ monthlyPayment: 401.66 }], sellerNotes: 'Call on Friday' })
  const { body: requoted } = await edit(extended, { rateBookVersion: saved.rateBookVersion + 1 }).expect(200)
  expect(requoted).toMatchObject({ offers: [{ monthlyPayment: 459.89 }], tableVersions: { [company.financier.table.id]: 2 } })
  expect(await historyRows()).toMatchObject([{ monthlyPayment: 459.89 }])
})

test('a simulation too old to reprice can still be annotated', async () => {
  const input = simulationInput(company.id, { customerName: null, sellerNotes: null, selectedFinancierId: null, addOnIds: [] })
  const saved = await createSimulation(seller, input, new Date(daysAgo(90)))
  await edit(saved, { termMonths: 48 }).expect(422)
  await edit(saved, { termMonths: 60, customerName: 'Cliente Inventado' }).expect(200)
})

test('an offer that is not eligible cannot be selected', async () => {
  company = await makeCompany([await makeFinancier({ maxTermMonths: 48 })])
  seller = await makeSeller([company.id])
  const { body } = await create().expect(201)
  expect(body).toMatchObject({ offers: [{ eligible: false, reason: 'termTooLong', reasonLimit: 48 }], tableVersions: {} })
  await edit(body, { selectedFinancierId: company.financier.id }).expect(400)
})

test('of two edits at once one wins, and a retry conflicts with nothing, even after a later edit', async () => {
  const saved = await makeSimulation(seller, company)
  const changes = ['first', 'second'].map((sellerNotes) => ({ sellerNotes, mutationId: randomUUID() }))
  const answers = await Promise.all(changes.map((change) => edit(saved, change)))
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
  const winner = answers.findIndex(({ status }) => status === 200)
  const { body: latest } = await edit(answers[winner].body, { sellerNotes: 'third' }).expect(200)
  await edit(saved, changes[winner]).expect(200, latest)
})

test('another seller\'s simulation, and another company, do not exist', async () => {
  const saved = await makeSimulation(seller, company)
  const [colleague, outsider] = [await makeSeller([company.id]), await makeSeller()]
  await colleague.get(`/simulations/${saved.id}`).expect(404)
  await edit(saved, { sellerNotes: 'Mine now' }, colleague).expect(404)
  await colleague.delete(`/simulations/${saved.id}`).expect(404)
  await colleague.get(`/simulations?companyId=${company.id}`).expect(200, { items: [], nextCursor: null })
  await create({}, outsider).expect(404)
  await outsider.get(`/simulations?companyId=${company.id}`).expect(404)
  await seller.get(`/simulations/${saved.id}`).expect(200, saved)
})

test('pages neither repeat nor skip simulations of the same instant while others come and go', async () => {
  const now = new Date(Date.now() - 1000)
  const saved = await Promise.all(Array.from({ length: 25 }, () => createSimulation(seller, simulationInput(company.id), now)))
  const first = await list()
  await seller.delete(`/simulations/${first.items.at(-1).id}`).expect(204)
  await create().expect(201)
  const second = await list(first.nextCursor)
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(saved.map(({ id }) => id).sort().reverse())
  expect((await historyRows()).map(({ id }) => id)).not.toContain(first.items.at(-1).id)
  await seller.get('/simulations').query({ companyId: company.id, cursor: 'nonsense' }).expect(400)
})
