import { compareOffers } from '@credit/engine'
import { addDays, isWithdrawn, lisbonDay, placeTable } from '@credit/rules'
import fc from 'fast-check'
import { publish } from '../../src/services/rateBook/publish'
import { writeCsv } from '../../src/services/rateSheet/writeSheet'
import { makeAdmin, makeFinancier, tableFor } from '../support/factories'
import { serveForTests } from '../support/testServer'

serveForTests()

const TODAY = lisbonDay(new Date())
const day = (days) => days === null ? null : addDays(TODAY, days)

let admin
let financier
beforeAll(async () => {
  admin = await makeAdmin()
})

/** A new financier, whose standing rate is 3% with no end. */
const standing = async (terms = {}) => {
  financier = await makeFinancier({ tanPercent: 3, ...terms })
  return financier.table
}
const table = (tanPercent, [from, to = null]: number[], [minTermMonths, maxTermMonths] = [12, 120]) =>
  tableFor(financier.id, { tanPercent, validFrom: day(from), validTo: day(to), minTermMonths, maxTermMonths })

const stored = async () => (await admin.get('/back-office/rate-tables').query({ financierId: financier.id, period: 'all' })).body
const at = async (tan) => (await stored()).find(({ tanPercent }) => tanPercent === tan)
const create = (terms) => admin.post('/back-office/rate-tables').send(terms).expect(201)
const importSheet = async (...tables) =>
  (await admin.post('/back-office/rate-sheets/import').attach('file', writeCsv(tables, [financier], 'en'), 'rates.csv').expect(200)).body.entries
const edit = async (tan, terms) => {
  const { id, version, ...before } = await at(tan)
  await admin.put(`/back-office/rate-tables/${id}`).send({ ...before, ...terms, version }).expect(200)
}
const end = async (tan, lastDay = undefined) => {
  const { id, version, validFrom } = await at(tan)
  await admin.post(`/back-office/rate-tables/${id}/end`).send({ validTo: lastDay ?? addDays(validFrom, -1), version }).expect(200)
}
const withdraw = (tan) => end(tan)

/** The TAN that is offered for that term on each of those days, or why none is. */
const offered = async (termMonths, ...days) => {
  const book = { financiers: [financier], rateTables: await stored(), addOns: [] }
  const deal = { price: 20_000, downPayment: 0, termMonths, balloon: 0, customerType: 'private', productType: 'loan' } as const
  return days.flatMap((on) => compareOffers(deal, book, { on: day(on) })).map((offer) => offer.eligible ? offer.tanPercent : offer.reason)
}

test.each<[string, (rate) => Promise<unknown>]>([
  ['typed by hand', () => create(table(6, [30, 59]))],
  ['listed in one sheet with the old ones', (rate) => importSheet(rate, table(6, [30, 59]))],
  ['given their last day afterwards', () => create(table(6, [30])).then(() => end(6, day(59)))],
])('old rates do not come back after a month\'s rates that were %s', async (_, publishMonth) => {
  await publishMonth(await standing())
  expect(await offered(60, 29, 30, 59, 60)).toEqual([3, 6, 6, 'noTable'])
})

describe('the standing rate returns after a campaign', () => {
  const campaign = () => table(1, [10, 24], [12, 60])

  test.each<[string, (rate) => Promise<unknown>]>([
    ['typed by hand', () => create(campaign())],
    ['listed in one sheet with it', (rate) => importSheet(rate, campaign())],
    ['imported alone, and then with it', (rate) => importSheet(campaign()).then(() => importSheet(rate, campaign()))],
    ['imported alone, once its own last day is cleared by hand', () => importSheet(campaign()).then(() => edit(3, { validTo: null }))],
    ['on all its bands, when it is listed again from the day after', () => importSheet(table(1, [10, 24]), table(3, [25]))],
  ])('%s', async (_, publishCampaign) => {
    await publishCampaign(await standing())
    expect(await offered(60, 9, 10, 24, 25)).toEqual([3, 1, 1, 3])
  })

  test('and still gives way to the sheet that follows', async () => {
    await standing()
    await importSheet(campaign())
    await importSheet(table(7, [40], [12, 48]), table(8, [40], [54, 84]))
    await edit(3, { validTo: null })
    expect(await offered(96, 39, 40)).toEqual([3, 'termTooLong'])
  })
})

test('a mistake stays withdrawn when its correction is given a last day', async () => {
  await standing()
  await importSheet(table(0.6, [30]))
  await importSheet(table(6, [30], [12, 84]))
  await end(6, day(200))
  expect(await offered(60, 35, 201)).toEqual([6, 'noTable'])
})

test.each<[string, () => Promise<unknown>]>([
  ['a later sheet', () => importSheet(table(7, [10], [12, 84]))],
  ['its own last day', () => end(3, day(9))],
])('a table that release 1.0.0 left open under a campaign runs until %s', async (_, endIt) => {
  await standing()
  await publish(null, () => ({ rateTables: [table(1, [-5, 3])] }))
  await endIt()
  expect((await at(3)).validTo).toBe(day(9))
})

test('the editor foresees what an edit of an imported table does', async () => {
  await standing()
  await importSheet(table(6, [30], [12, 84]))
  const { ended } = placeTable({ ...await at(6), validFrom: day(5) }, await stored(), TODAY)
  await edit(6, { validFrom: day(5) })
  expect([ended.map(({ validTo }) => validTo), (await at(3)).validTo]).toEqual([[day(4)], day(4)])
})

test('a reopened table stops where a later sheet with other bands would have ended it', async () => {
  await standing()
  await importSheet(table(6, [30, 59]))
  expect(await importSheet(table(7, [60, 89], [12, 48]), table(8, [60, 89], [54, 84]))).toHaveLength(2)
  expect(await at(3)).toMatchObject({ validTo: day(29), statedValidTo: null, version: 2 })

  await withdraw(6)
  expect(await offered(60, 59, 60, 100)).toEqual([3, 8, 'noTable'])
  expect(await offered(96, 70)).toEqual(['termTooLong'])
})

test.each([['ended', -100], ['withdrew', 30]])('a corrected sheet reopens the table that the mistaken one %s', async (_, firstDay) => {
  await standing({ minTermMonths: 54, validFrom: day(firstDay) })
  await importSheet(table(6, [30], [12, 84]))
  expect(await offered(96, 31)).toEqual(['termTooLong'])

  const entries = await importSheet(table(7, [30], [12, 48]))
  expect(entries.map(({ terms, outcome }) => [terms.tanPercent, outcome]).sort()).toEqual([[3, 'changed'], [6, 'ended'], [7, 'added']])
  expect(await offered(60, 31)).toEqual([3])
})

test.each([['typed', create], ['imported', importSheet]])('a table that is %s, brought forward and withdrawn leaves nothing ended', async (_, add) => {
  await standing()
  await add(table(6, [30]))
  await edit(6, { validFrom: day(20) })
  expect((await at(3)).validTo).toBe(day(19))
  await withdraw(6)
  expect((await at(3)).validTo).toBeNull()
})

test('a table that was ended by hand, on the day that a later one had ended it, stays ended', async () => {
  await standing()
  await create(table(6, [30]))
  await end(3, day(29))
  await withdraw(6)
  expect(await offered(60, 29, 30)).toEqual([3, 'noTable'])
})

test('tables stored with no record of what ended them keep their last days through an edit and their old sheet', async () => {
  const rate = await standing({ validTo: day(29) })
  await publish(null, () => ({ rateTables: [table(6, [30], [12, 60]), table(7, [60])] }))
  await edit(7, { openingFee: 100 })
  await importSheet({ ...rate, validTo: null })
  expect((await stored()).map(({ validTo }) => validTo)).toEqual([day(29), null, null])
})

test('whatever came before, publishing a coming table, moving it and withdrawing it leaves the others as they were', async () => {
  const shape = fc.record({
    from: fc.constantFrom(0, 10, 20, 30),
    length: fc.constantFrom(null, null, 4, 9, 25),
    terms: fc.constantFrom<[number, number][]>([12, 120], [12, 84], [12, 48], [54, 120]),
  })
  const step = fc.record({ add: fc.constantFrom(create, importSheet), isMoved: fc.boolean(), isWithdrawnLater: fc.constantFrom(false, false, true) })
  const STEPS = 5
  const shapes = fc.uniqueArray(shape, { minLength: 2 * STEPS, maxLength: 2 * STEPS, selector: ({ from, terms }) => `${from} ${terms}` })
  const periods = async () => (await stored()).filter((one) => !isWithdrawn(one)).map((one) => `${one.tanPercent}% ${one.validFrom} ${one.validTo}`).sort()

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: STEPS, maxLength: STEPS }), shapes, async (steps, drawn) => {
    const unused = [...drawn]
    const nextTable = (tan, { from, length, terms } = unused.pop()) => table(tan, [from, length && from + length], terms)
    const take = async ({ add, isMoved, tan }) => {
      await add(nextTable(tan))
      if (isMoved) {
        await edit(tan, nextTable(tan))
      }
    }
    const [last, ...earlier] = steps.map((one, index) => ({ ...one, tan: 4 + index }))
    await standing()
    for (const one of earlier) {
      await take(one)
    }
    for (const { tan } of earlier.filter(({ isWithdrawnLater }) => isWithdrawnLater)) {
      await withdraw(tan)
    }

    const before = await periods()
    await take(last)
    await withdraw(last.tan)
    expect(await periods()).toEqual(before)
  }), { seed: 2027, numRuns: 12, endOnFailure: true })
})
