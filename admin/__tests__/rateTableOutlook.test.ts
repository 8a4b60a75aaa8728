import { outlookOf } from '@/models/rateTableOutlook'

const TODAY = '2027-01-06'
const STANDING = {
  id: 'standing',
  financierId: 'farol',
  productType: 'loan',
  customerType: 'any',
  minTermMonths: 12,
  maxTermMonths: 84,
  minAmount: 0,
  maxAmount: 50_000,
  validFrom: '2026-01-01',
  validTo: null,
  version: 1,
}
const february = (terms = {}) => ({ ...STANDING, id: 'new', validFrom: '2027-02-01', ...terms })

test('a new table shows the earlier one that it will end, and no overlap with it', () => {
  expect(outlookOf(february(), [STANDING], TODAY)).toMatchObject({ ended: [{ id: 'standing', validTo: '2027-01-31' }], problems: [] })
})

test('one that covers only part of an earlier table ends nothing, and overlaps it', () => {
  expect(outlookOf(february({ maxTermMonths: 36 }), [STANDING], TODAY)).toMatchObject({ ended: [], problems: [{ kind: 'overlap' }] })
})

test('one that a later table covers is cut short', () => {
  const march = february({ id: 'march', validFrom: '2027-03-01' })
  expect(outlookOf(february(), [march], TODAY)).toMatchObject({ table: { validTo: '2027-02-28' }, problems: [] })
})

test('a new version ends nothing, and is not compared with the version before it', () => {
  const saved = [STANDING, february({ id: 'edited' })]
  const { ended, problems } = outlookOf(february({ id: 'edited', version: 2 }), saved, TODAY)
  expect(ended).toEqual([])
  expect(problems.map(({ tables }) => tables.map(({ id }) => id).sort())).toEqual([['edited', 'standing']])
})
