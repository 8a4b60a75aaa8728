import { randomUUID } from 'node:crypto'
import { matchesFilters, proposalRow, simulationRow } from '@credit/rules'
import { PROPOSAL_STATUSES, type HistoryRow } from '@credit/types'
import HistoryRows from '../../src/models/HistoryRow'
import { historyRowRecord } from '../../src/services/history/historyRows'
import { database } from '../../src/utils/database'
import { makeSeller } from '../support/factories'
import { makeSales, type Sales } from '../support/proposalFactories'
import { serveForTests } from '../support/testServer'

serveForTests()

const page = async ({ seller, company }: Sales, filters = {}) =>
  (await seller.post('/history/search').send({ companyId: company.id, ...filters }).expect(200)).body

const everyPage = async (sales: Sales, filters = {}, cursor?: string) => {
  const { items, nextCursor } = await page(sales, { ...filters, cursor })
  return nextCursor ? [...items, ...await everyPage(sales, filters, nextCursor)] : items
}

const home = ({ seller, company }) => seller.get('/home').query({ companyId: company.id })
const NO_COUNTS = Object.fromEntries(PROPOSAL_STATUSES.map((status) => [status, 0]))

test('Acceptance check 9: History filters', async () => {
  const sales = await makeSales()
  const proposals = []
  for (const status of ['approved', 'draft', 'approved', 'draft', 'approved']) {
    proposals.unshift(await sales.proposalIn(status))
  }
  const simulation = await sales.simulate()

  expect((await page(sales, { status: 'approved' })).items).toEqual([0, 2, 4].map((index) => proposalRow(proposals[index])))
  const { body } = await home(sales).expect(200)
  expect(body).toEqual({ recent: (await page(sales)).items.slice(0, 5), counts: { ...NO_COUNTS, approved: 3, draft: 2 } })
  expect(body.recent[0]).toEqual(simulationRow(simulation))

  const colleague = { ...sales, seller: await makeSeller([sales.company.id]) }
  expect(await page(colleague)).toEqual({ items: [], nextCursor: null })
  await home(colleague).expect(200, { recent: [], counts: NO_COUNTS })

  const outsider = await makeSeller([])
  await home({ ...sales, seller: outsider }).expect(404)
  await outsider.post('/history/search').send({ companyId: sales.company.id }).expect(404)
})

describe('with many rows', () => {
  const NAMES = ['João Conceição', 'Joana Sá', null, 'Ana D\'Ávila', 'Мария 王']
  const VEHICLES = ['Citroën C3 1.2', 'Van (long)', 'ID.4']
  let sales: Sales
  let rows: HistoryRow[]

  beforeAll(async () => {
    sales = await makeSales()
    // Three to an instant, half an hour apart, across midnight in Lisbon's summer time.
    rows = Array.from({ length: 240 }, (_, index) => ({
      id: randomUUID(),
      type: index % 7 < 3 ? 'simulation' as const : 'proposal' as const,
      status: index % 7 < 3 ? null : PROPOSAL_STATUSES[index % 6],
      customerName: NAMES[index % 5],
      vehicleDescription: VEHICLES[index % 3],
      price: 20_000,
      termMonths: 60,
      financierId: `financier-${index % 4}`,
      financierName: 'Financier',
      monthlyPayment: 386.66,
      createdAt: new Date(Date.parse('2026-07-01T20:00:00Z') + Math.floor(index / 3) * 1_800_000).toISOString(),
    })).sort((a, b) => a.createdAt + a.id < b.createdAt + b.id ? 1 : -1)
    await HistoryRows.collection.insertMany(rows.map((row) => historyRowRecord(row, { ownerId: sales.seller.id, companyId: sales.company.id })) as never)
  })

  test.each([
    [{}, 240],
    [{ type: 'simulation' }, 104],
    [{ financierId: 'financier-1' }, 60],
    [{ from: '2026-07-02', to: '2026-07-02' }, 144],
    [{ to: '2026-07-01' }, 18],
    [{ from: '2026-07-03', to: '2026-07-01' }, 0],
    [{ text: 'JOÃO' }, 48],
    [{ text: 'joa' }, 96],
    [{ text: 'citroen conc' }, 16],
    [{ text: 'avila' }, 48],
    [{ text: 'мар' }, 48],
    [{ text: '(long' }, 80],
    [{ text: 'oao' }, 0],
    [{ text: '.*' }, 0],
    [{ text: '\\ [ \u0000 \ud800 🚗' }, 0],
    [{ type: 'proposal', status: 'draft', financierId: 'financier-0', text: 'c3' }, 12],
  ] as const)('%j pages through the same %i rows as the app\'s offline filter', async (filters, count) => {
    const found = await everyPage(sales, filters)
    expect(found).toEqual(rows.filter((row) => matchesFilters(row, filters)))
    expect(found).toHaveLength(count)
  })

  test('a search sorts nothing and reads only its own rows and those at its cursor\'s instant', async () => {
    await database().command({ profile: 2 })
    const { nextCursor: cursor } = await page(sales, { text: 'joa' })
    await page(sales, { text: 'joa', cursor })
    await page(sales, { text: 'ana sa', status: 'approved', financierId: 'financier-1', from: '2026-07-02' })
    await page(sales, { text: 'joa van', type: 'simulation', cursor })
    await database().command({ profile: 0 })

    const queries = await database().collection('system.profile').find({ 'command.find': 'historyRows' }).toArray()
    expect(queries.map(({ hasSortStage, docsExamined, nreturned }) => [hasSortStage, docsExamined - nreturned <= 3])).toEqual(Array(4).fill([undefined, true]))
  })
})
