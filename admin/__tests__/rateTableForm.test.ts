import { LANGUAGES } from '@credit/rules'
import { localeFor } from '@/lang/i18n'
import { describeIssue } from '@/models/issues'
import { rateTableFormSchema, typeRateTable } from '@/models/rateTableForm'

const TABLE = {
  financierId: 'farol',
  productType: 'balloon',
  customerType: 'any',
  validFrom: '2027-02-01',
  validTo: '2027-12-31',
  minTermMonths: 12,
  maxTermMonths: 120,
  minAmount: 1000,
  maxAmount: 1_234_567.05,
  maxFinancedPercent: 105,
  maxBalloonPercent: 33.333,
  tanPercent: 6.125,
  openingFee: 1250,
  monthlyFee: 2.5,
  stampDutyPercent: 1.76,
  interestDutyPercent: 0,
  commissionPercent: 0.0001,
}

test.each(LANGUAGES)('a table that is opened and saved in %s keeps every figure', (language) => {
  const bare = { ...TABLE, validTo: null, interestDutyPercent: undefined, commissionPercent: undefined }
  for (const table of [TABLE, bare]) {
    expect(rateTableFormSchema.parse(typeRateTable(table, localeFor(language)))).toEqual(table)
  }
})

test.each([
  ['financierId', '', 'Obrigatório'],
  ['openingFee', ' ', 'Obrigatório'],
  ['tanPercent', '51', 'No máximo 50'],
  ['minTermMonths', '0', 'No mínimo 1'],
  ['minTermMonths', '12,5', 'Um número inteiro'],
  ['commissionPercent', '-1', 'Não pode ser negativo'],
  ['validTo', '31/02/2027', 'Esse dia não existe'],
  ['validTo', '31/01/2027', 'É inferior ao início do intervalo'],
  ['maxAmount', '999,99', 'É inferior ao início do intervalo'],
])('%s as "%s" is refused beside its field, in the reader\'s language', (field, text, message) => {
  const locale = localeFor('pt')
  const { error } = rateTableFormSchema.safeParse({ ...typeRateTable(TABLE, locale), [field]: text }, { error: (issue) => describeIssue(issue, locale) })
  expect(error.issues[0]).toMatchObject({ path: [field], message })
})
