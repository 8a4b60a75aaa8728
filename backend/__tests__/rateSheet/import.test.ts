import { MAX_SHEET_BYTES } from '@credit/types/back-office'
import { publish } from '../../src/services/rateBook/publish'
import { runSheetJob } from '../../src/services/rateSheet/thread/pool'
import { makeAdmin, makeCompany, makeFinancier, makeSeller, makeSimulation, tableFor } from '../support/factories'
import { serveForTests } from '../support/testServer'

serveForTests()

let admin
let financier
beforeAll(async () => {
  admin = await makeAdmin()
})
beforeEach(async () => {
  financier = await makeFinancier({ productType: 'leasing', commissionPercent: 2 })
})

const HEADER = 'Produto;Cliente;Prazo mínimo;Prazo máximo;Montante mínimo;Montante máximo;TAN;Comissão de abertura;Comissão mensal;Imposto do selo;Financiamento máximo;Valor residual máximo;Válido desde;Válido até'

const row = ({ product = 'Crédito', customer = 'Todos', terms = '12;120', amounts = '0;500.000', tan = '6', from = '01/01/2027', to = '' } = {}) =>
  `${product};${customer};${terms};${amounts};${tan};0;0;0;100;0;${from};${to}`

const send = (action, content, fields = {}) =>
  admin.post(`/back-office/rate-sheets/${action}`).field(fields).attach('file', Buffer.from(content), 'taxas.csv')
const sendRows = (action, rows, fields = {}) => send(action, [HEADER, ...rows].join('\r\n'), { financierId: financier.id, ...fields })
const outcomesOf = async (action, rows) => (await sendRows(action, rows).expect(200)).body.entries.map(({ outcome }) => outcome)

const store = (...tables) => publish(null, () => ({ rateTables: tables.map((terms) => tableFor(financier.id, { validFrom: '2026-01-01', ...terms })) }))
const stored = async () => (await admin.get('/back-office/rate-tables').query({ financierId: financier.id, period: 'all' })).body
const loans = async () => (await stored()).filter(({ productType }) => productType === 'loan')
const periods = async () => (await loans()).map(({ minTermMonths, validFrom, validTo }) => `${minTermMonths} ${validFrom} ${validTo}`)

test('the preview stores nothing, the import applies it, and the same file twice changes nothing', async () => {
  const rows = [row(), row({ product: 'Leasing', from: '01/01/2020', tan: '4,5%' })]
  const { body: preview } = await sendRows('preview', rows).expect(200)
  expect(preview.entries).toMatchObject([{ outcome: 'added', row: 2 }, { outcome: 'changed', row: 3, previous: { tanPercent: 6 } }])
  expect(await stored()).toEqual([financier.table])

  const { rateBookVersion } = preview
  expect((await sendRows('import', rows, { rateBookVersion }).expect(200)).body).toEqual(preview)
  const imported = await stored()
  // The sheet has no commission column, so the stored commission stays.
  expect(imported).toMatchObject([{ ...financier.table, tanPercent: 4.5, version: 2 }, { productType: 'loan', tanPercent: 6, version: 1 }])

  const { body: again } = await sendRows('import', rows, { rateBookVersion }).expect(200)
  expect(again).toMatchObject({ rateBookVersion: rateBookVersion + 1, entries: [{ outcome: 'unchanged' }, { outcome: 'unchanged' }] })
  expect(await stored()).toEqual(imported)
})

test('one bad row stops the whole import, and is named in the language asked for', async () => {
  const rows = [row(), row({ product: 'Balão', tan: '0,065' })]
  const { body } = await sendRows('preview', rows, { language: 'pt' }).expect(200)
  expect(body).toMatchObject({ entries: [], problemCount: 1, problems: [{ row: 3, column: 'TAN', value: '0,065', message: expect.stringContaining('sinal %') }] })

  expect(Object.keys((await sendRows('import', rows).expect(400)).body.fields)).toEqual(['row 3, TAN'])
  expect(await stored()).toEqual([financier.table])
})

test('an import is refused when the rates have changed since its preview', async () => {
  const { rateBookVersion } = (await sendRows('preview', [row()])).body
  await makeFinancier()
  await sendRows('import', [row()], { rateBookVersion }).expect(409)
  expect(await loans()).toEqual([])
})

test('a later sheet ends the tables that it replaces on the day before, and the earlier sheet cannot reopen them', async () => {
  const january = [row({ terms: '12;48' }), row({ terms: '54;84' }), row({ terms: '90;120' })]
  await sendRows('import', january).expect(200)

  expect(await outcomesOf('import', [row({ terms: '12;60', from: '01/02/2027' })])).toEqual(['added', 'ended', 'ended'])
  expect(await periods()).toEqual(['12 2027-01-01 2027-01-31', '54 2027-01-01 2027-01-31', '90 2027-01-01 null', '12 2027-02-01 null'])
  expect(await outcomesOf('import', january)).toEqual(['unchanged', 'unchanged', 'unchanged'])
})

test('next month\'s table keeps the duty on interest and the commission, unless the sheet has a column that says otherwise', async () => {
  const withDuty = (from, duty) => send('import', `${HEADER};Selo sobre juros;Comissão\n${row({ from })};${duty};1,5`, { financierId: financier.id }).expect(200)
  await withDuty('01/01/2027', '4')
  await sendRows('import', [row({ from: '01/02/2027', terms: '24;60' })]).expect(200)
  await withDuty('01/03/2027', '')
  expect((await loans()).map((table) => [table.interestDutyPercent, table.commissionPercent])).toEqual([[4, 1.5], [4, 1.5], [undefined, 1.5]])
})

test('a table that follows a pause keeps them too, however many have ended since', async () => {
  const ended = (index) => tableFor(financier.id, { minAmount: index, maxAmount: index + 1, validFrom: '2022-01-01', validTo: '2022-12-31' })
  const predecessor = tableFor(financier.id, { minAmount: 10_000, interestDutyPercent: 4, validFrom: '2021-01-01', validTo: '2021-12-31' })
  await publish(null, () => ({ rateTables: [predecessor, ...Array.from({ length: 1001 }, (_, index) => ended(index))] }))

  const { body } = await sendRows('preview', [row({ amounts: '10.000;50.000' })]).expect(200)
  expect(body.entries).toMatchObject([{ outcome: 'added', terms: { interestDutyPercent: 4 } }])
})

describe('a new table over several that differ in a column that the sheet lacks', () => {
  const commissionsOf = async (rows) => (await sendRows('preview', rows).expect(200)).body.entries
    .filter(({ outcome }) => outcome === 'added').map(({ terms }) => terms.commissionPercent)
  const CAMPAIGN = { minTermMonths: 24, maxTermMonths: 36, commissionPercent: 3 }

  test.each([['in force', null], ['ended', '2026-06-30']])('is refused while they are %s, until it has the column', async (_, validTo) => {
    await store({ maxTermMonths: 48, interestDutyPercent: 4, validTo }, { minTermMonths: 54, validFrom: '2026-02-01', validTo })
    const before = await stored()

    expect((await sendRows('preview', [row()]).expect(200)).body).toMatchObject({
      entries: [],
      problems: [{ cause: 'predecessorsDiffer', row: 2, message: expect.stringContaining('Duty on interest') }],
    })
    expect(Object.keys((await sendRows('import', [row()]).expect(400)).body.fields)).toEqual(['row 2'])
    expect(await stored()).toEqual(before)

    await send('import', `${HEADER};Selo sobre juros\n${row()};4`, { financierId: financier.id }).expect(200)
    expect((await loans()).at(-1)).toMatchObject({ validFrom: '2027-01-01', interestDutyPercent: 4 })
  })

  test('is refused however many of them agree before the one that does not', async () => {
    const band = (index) => ({ minAmount: index * 10, maxAmount: index * 10 + 9, validTo: '2026-06-30', commissionPercent: index === 0 ? 2 : 1 })
    await store(...Array.from({ length: 1001 }, (_, index) => band(index)))
    expect((await sendRows('preview', [row()])).body.problems).toMatchObject([{ cause: 'predecessorsDiffer' }])
  })

  test('follows the one with its own bands', async () => {
    await store({ commissionPercent: 1 }, { ...CAMPAIGN, validTo: '2026-12-31' })
    expect(await commissionsOf([row(), row({ terms: '24;36' })])).toEqual([1, 3])
  })

  test.each([['runs on', null], ['ended later', '2026-06-30']])('follows a standing rate that %s, and not a campaign that is over', async (_, validTo) => {
    await store({ commissionPercent: 1, validTo }, { ...CAMPAIGN, validFrom: '2026-02-01', validTo: '2026-02-14' })
    expect(await commissionsOf([row({ terms: '12;84' })])).toEqual([1])
  })
})

describe.each([
  ['for another type of customer', { customer: 'Particular', terms: '12;48' }],
  ['on a new band', { terms: '54;120' }],
])('a new table %s, in a sheet with no column for the duty or the commission', (_, scope) => {
  const OTHER = { maxTermMonths: 48, interestDutyPercent: 4, commissionPercent: 2 }

  test.each([
    ['in force', {}],
    ['that ended last', { validTo: '2026-06-30' }],
    ['yet to begin', { validFrom: '2090-01-01' }],
  ])('takes them from the product\'s tables %s', async (__, period) => {
    await store({ ...OTHER, ...period }, { ...OTHER, commissionPercent: 3, validFrom: '2025-01-01', validTo: '2025-12-31' })
    const { body } = await sendRows('import', [row(scope)]).expect(200)
    expect(body.entries).toMatchObject([{ outcome: 'added', terms: { interestDutyPercent: 4, commissionPercent: 2 } }])
  })

  test('is refused when those differ', async () => {
    await store(OTHER, { ...OTHER, customerType: 'company', interestDutyPercent: undefined })
    expect((await sendRows('preview', [row(scope)])).body).toMatchObject({ entries: [], problems: [{ cause: 'predecessorsDiffer', row: 2 }] })
  })
})

test('withdrawing an imported table reopens the one that its sheet ended', async () => {
  await sendRows('import', [row()]).expect(200)
  await sendRows('import', [row({ terms: '24;60', from: '01/02/2090' }), row({ terms: '24;60', from: '01/03/2090' })]).expect(200)
  const withdraw = async (index, validTo) => {
    const { id, version } = (await loans())[index]
    await admin.post(`/back-office/rate-tables/${id}/end`).send({ validTo, version }).expect(200)
  }

  await withdraw(1, '2090-01-31')
  expect((await periods())[0]).toBe('12 2027-01-01 2090-02-28')
  await withdraw(2, '2090-02-28')
  expect(await periods()).toEqual(['12 2027-01-01 null', '24 2090-02-01 2090-01-31', '24 2090-03-01 2090-02-28'])
})

test('a band that shares only an edge with a new one is not ended', async () => {
  await sendRows('import', [row({ amounts: '0;10.000' })]).expect(200)
  expect(await outcomesOf('import', [row({ amounts: '10.000;50.000', from: '01/02/2027' })])).toEqual(['added'])
})

test('one sheet holds two months and a campaign, and imports twice the same', async () => {
  const rows = [row({ to: '31/12/2027' }), row({ from: '01/03/2027' }), row({ terms: '24;36', from: '01/02/2027', to: '14/02/2027' })]
  await sendRows('import', rows).expect(200)
  expect(await periods()).toEqual(['12 2027-01-01 2027-02-28', '24 2027-02-01 2027-02-14', '12 2027-03-01 null'])
  expect(await outcomesOf('import', rows)).toEqual(['unchanged', 'unchanged', 'unchanged'])
})

test('a campaign added to an imported sheet lies on top of its standing rate, as in a first import', async () => {
  await sendRows('import', [row()]).expect(200)
  expect(await outcomesOf('import', [row(), row({ terms: '24;36', from: '01/02/2027', to: '14/02/2027' })])).toEqual(['unchanged', 'added'])
  expect(await periods()).toEqual(['12 2027-01-01 null', '24 2027-02-01 2027-02-14'])
})

test('an old sheet with a campaign cannot reopen the standing rate that other bands replaced', async () => {
  const january = [row(), row({ terms: '24;36', from: '01/02/2027', to: '14/02/2027' })]
  await sendRows('import', january).expect(200)
  await sendRows('import', [row({ terms: '12;84', from: '01/03/2027' })]).expect(200)

  expect(await outcomesOf('import', january)).toEqual(['unchanged', 'unchanged'])
  expect(await periods()).toContain('12 2027-01-01 2027-02-28')
})

test('a sheet corrected with other bands withdraws the mistaken table of the same day, whose lower rate would win', async () => {
  const company = await makeCompany([financier])
  const seller = await makeSeller([company.id])
  await sendRows('import', [row({ amounts: '0;50.000', tan: '3', from: '01/01/2021' })]).expect(200)

  const corrected = [row({ amounts: '0;60.000', from: '01/01/2021' })]
  const outcomes = await outcomesOf('import', corrected)
  expect((await makeSimulation(seller, company)).offers[0].monthlyPayment).toBe(386.66)
  expect(outcomes).toEqual(['added', 'ended'])
  expect(await outcomesOf('import', corrected)).toEqual(['unchanged'])
})

test('a campaign that starts with a standing rate does not withdraw it', async () => {
  await sendRows('import', [row()]).expect(200)
  expect(await outcomesOf('import', [row({ terms: '24;36', to: '14/01/2027' })])).toEqual(['added'])
})

test.each([['csv', 'pt'], ['csv', 'en'], ['xlsx', 'pt'], ['xlsx', 'en']])('an export as %s in %s imports back unchanged', async (format, language) => {
  await sendRows('import', [row({ tan: '0,0125%' }), row({ terms: '24;36', from: '01/02/2027' }), row({ product: 'Balão', amounts: '1.234,56;99.999,99' })]).expect(200)
  const exported = await admin.get('/back-office/rate-sheets/export').query({ format, language, financierId: financier.id, period: 'all' }).responseType('blob').expect(200)
  expect(exported.headers['content-disposition']).toMatch(new RegExp(`^attachment; .*\\.${format}"?$`))

  const { body } = await send('preview', exported.body).expect(200)
  expect(body.entries.map(({ outcome }) => outcome)).toEqual(Array(4).fill('unchanged'))
})

test('an export holds only the product that was asked for', async () => {
  await sendRows('import', [row()]).expect(200)
  const { text } = await admin.get('/back-office/rate-sheets/export').query({ format: 'csv', financierId: financier.id, productType: 'leasing' }).expect(200)
  expect(text.trim().split('\r\n').map((line) => line.split(',')[1])).toEqual(['Product', 'Leasing'])
})

test('a job is given up after two minutes, and the next in line is done', async () => {
  const exportSheet = () => runSheetJob('export', { format: 'csv', financierId: financier.id })
  jest.useFakeTimers({ doNotFake: ['nextTick'] })
  const [overdue, next] = [exportSheet(), exportSheet()]
  jest.advanceTimersByTime(120_000)
  jest.useRealTimers()

  await expect(overdue).rejects.toMatchObject({ code: 'unavailable' })
  expect(String(await next)).toContain('Leasing')
})

test('5 MB is taken and a byte more is refused', async () => {
  const padded = (size) => Buffer.concat([Buffer.from(`${HEADER}\n${row()}\n`), Buffer.alloc(size, ' ')], size)
  await send('preview', padded(MAX_SHEET_BYTES), { financierId: financier.id }).expect(200)
  expect((await send('preview', padded(MAX_SHEET_BYTES + 1)).expect(413)).body.code).toBe('fileTooLarge')
})
