import { addDays, lisbonDay } from '@credit/rules'
import { publishedRateBookSchema } from '@credit/types'
import { updateCompany } from '../../src/services/companies'
import { getRateBook } from '../../src/services/rateBook/books'
import { currentVersion } from '../../src/services/rateBook/entries'
import { publish } from '../../src/services/rateBook/publish'
import { companyInput, makeAdmin, makeCompany, makeFinancier, makeSeller, tableFor } from '../support/factories'
import { serveForTests } from '../support/testServer'

serveForTests()

test('every earlier book is rebuilt as it was, with the financiers that the company then had', async () => {
  const [first, second] = [await makeFinancier({}, 'First'), await makeFinancier({}, 'Second')]
  const company = await makeCompany([first])
  const start = await currentVersion()
  await publish(null, () => ({
    financiers: [{ ...first, name: 'Renamed' }],
    rateTables: [{ ...first.table, tanPercent: 7 }],
    removedAddOnIds: [first.addOn.id],
  }))
  await updateCompany(await makeAdmin(), company.id, { ...companyInput([second.id]), revision: 1 })

  const bookOf = ({ id, name, table, addOn }) => ({ financiers: [{ id, name, active: true }], rateTables: [table], addOns: addOn ? [addOn] : [] })
  expect(await getRateBook(company.id, start)).toEqual({ version: start, ...bookOf(first) })
  expect(await getRateBook(company.id, start + 1))
    .toEqual({ version: start + 1, ...bookOf({ ...first, name: 'Renamed', table: { ...first.table, tanPercent: 7, version: 2 }, addOn: null }) })
  expect(await getRateBook(company.id)).toEqual({ version: start + 2, ...bookOf(second) })
})

test('a batch that changes nothing, or holds one fault, leaves the version as it was', async () => {
  const { financier, id } = await makeCompany()
  const before = await getRateBook(id)
  await publish(null, () => ({ financiers: [financier], rateTables: [{ ...financier.table, commissionPercent: undefined }], addOns: [financier.addOn] }))
  await expect(publish(null, () => ({ rateTables: [tableFor(financier.id), tableFor('unknown')] }))).rejects.toMatchObject({ code: 'invalidInput' })
  expect(await getRateBook(id)).toEqual(before)
})

test('publications at once take turns, and none is lost', async () => {
  const { financier, id } = await makeCompany()
  const start = await currentVersion()
  await Promise.all([7, 8, 9, 10].map((tanPercent) => publish(null, () => ({ rateTables: [{ ...financier.table, tanPercent }] }))))
  expect(await getRateBook(id)).toMatchObject({ version: start + 4, rateTables: [{ version: 5 }] })
})

test.each(['gzip', 'identity'])('a phone gets each new version at once, without tables that no quote can use (%s)', async (encoding) => {
  const { financier, id } = await makeCompany()
  const seller = await makeSeller([id])
  const fetchBook = async () => (await seller.get(`/rate-tables?companyId=${id}`).set('Accept-Encoding', encoding).expect(200)).body
  const before = await fetchBook()

  const day = (offset) => addDays(lisbonDay(new Date()), offset)
  const [recent, coming, ...useless] = [{ validTo: day(-30) }, { validFrom: day(9) }, { validTo: day(-31) }, { validFrom: day(9), validTo: day(8) }]
    .map((period) => tableFor(financier.id, period))
  await publish(null, () => ({ rateTables: [recent, coming, ...useless] }))

  const book = publishedRateBookSchema.parse(await fetchBook())
  expect(book.version).toBe(before.version + 1)
  expect(new Set(book.rateTables)).toEqual(new Set([financier.table, recent, coming]))
})

test('a book that is already in memory follows the day, in which ended tables it holds', async () => {
  const { financier, id } = await makeCompany()
  await publish(null, () => ({ rateTables: [{ ...financier.table, validTo: '2021-03-01' }] }))
  const tablesOn = async (today) => (await getRateBook(id, undefined, today)).rateTables.length
  expect([await tablesOn('2021-04-01'), await tablesOn('2021-03-31'), await tablesOn('2021-04-01')]).toEqual([0, 1, 0])
})
