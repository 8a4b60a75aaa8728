import { PROPOSAL_STATUSES } from '@credit/types'
import {
  applyCustomerChange, canMove, effortPercent, EMPTY_CUSTOMER, findHints, findObstacles, findPasswordProblem, incomeProofFor, isValidTaxId,
  maskTaxId, REQUIRED_DOCUMENT_KINDS,
} from '../src'

const TODAY = '2027-01-06'
const STAMP = { at: '2027-01-06T10:00:00.000Z', noticeVersion: 3 }

const customer = {
  ...EMPTY_CUSTOMER,
  consent: true,
  fullName: 'Cliente Inventado',
  taxId: '123456789',
  idNumber: '000000000ZZ4',
  birthDate: '2009-01-06',
  address: 'Rua Inventada 1',
  monthlyIncome: 1500,
  employment: 'employed',
}
const documents = REQUIRED_DOCUMENT_KINDS.map((kind) => ({ kind, uploadState: 'done' }))
const complete = { deal: { customerType: 'private' }, customer, documents }

describe('tax ID', () => {
  test.each(['123456789', '123 456 789', '123.456.789', 'PT123456789', ' pt 123\u00a0456\u00a0789 '])('%j is valid', (text) => {
    expect([isValidTaxId(text), maskTaxId(text)]).toEqual([true, '••••••789'])
  })

  test.each(['123456780', '000000000', '012345679', '12345678', '1234567890', 'ES123456789', ''])('%j is not', (text) => {
    expect(isValidTaxId(text)).toBe(false)
  })

  test('a half-typed one shows no digit', () => {
    expect(maskTaxId('12345')).toBe('•••••••••')
  })
})

describe('obstacles to submission', () => {
  test('there are none on the customer\'s eighteenth birthday, and one the day before', () => {
    expect(findObstacles(complete, TODAY)).toEqual({})
    expect(findObstacles(complete, '2027-01-05')).toEqual({ 'customer.birthDate': 'underAge' })
  })

  test('an empty draft lists them all, in the order of the form', () => {
    expect(Object.keys(findObstacles({ ...complete, customer: EMPTY_CUSTOMER, documents: [] }, TODAY))).toEqual([
      ...['consent', 'fullName', 'taxId', 'idNumber', 'birthDate', 'address', 'employment', 'monthlyIncome'].map((field) => `customer.${field}`),
      ...REQUIRED_DOCUMENT_KINDS.map((kind) => `documents.${kind}`),
    ])
  })

  test('a company needs a representative, and no employment', () => {
    const company = { deal: { customerType: 'company' }, customer: { ...customer, employment: null }, documents }
    expect(findObstacles(company, TODAY)).toEqual({ 'customer.representativeName': 'required' })
  })

  test.each([['payslip', 'pending'], ['payslip', 'failed'], ['other', 'uploading']])('one %s page that is %s blocks', (kind, uploadState) => {
    expect(findObstacles({ ...complete, documents: [...documents, { kind, uploadState }] }, TODAY))
      .toEqual({ [`documents.${kind}`]: 'documentNotUploaded' })
  })

  test('a hint blocks nothing', () => {
    const doubtful = { ...customer, taxId: '501964843', idNumber: '00000000 0 ZZ5' }
    expect(findHints(doubtful, 'private')).toEqual({ taxId: 'taxIdNotPersonal', idNumber: 'citizenCardCheckDigit' })
    expect(findObstacles({ ...complete, customer: doubtful }, TODAY)).toEqual({})
    expect(findHints(customer, 'private')).toEqual({})
    expect(findHints({ ...doubtful, idNumber: 'CA123456' }, 'company')).toEqual({})
  })
})

describe('consent', () => {
  test('details before it are refused', () => {
    expect(() => applyCustomerChange(EMPTY_CUSTOMER, { fullName: 'A' }, STAMP)).toThrow(expect.objectContaining({ code: 'consentRequired' }))
    expect(applyCustomerChange(EMPTY_CUSTOMER, { fullName: '', birthDate: null }, STAMP)).toEqual(EMPTY_CUSTOMER)
  })

  test('it is stamped once, and withdrawing it leaves nothing', () => {
    const given = applyCustomerChange(EMPTY_CUSTOMER, { consent: true, taxId: 'PT 123 456 789' }, STAMP)
    const edited = applyCustomerChange(given, { consent: true, fullName: 'A', taxId: undefined }, { at: '2027-02-01T00:00:00.000Z', noticeVersion: 4 })
    expect(edited).toEqual({ ...EMPTY_CUSTOMER, consent: true, consentAt: STAMP.at, noticeVersion: 3, taxId: '123456789', fullName: 'A' })
    expect(applyCustomerChange(edited, { consent: false, fullName: 'A' }, STAMP)).toEqual(EMPTY_CUSTOMER)
  })
})

test('of every pair of statuses, six are moves', () => {
  const movesOf = (mover) => PROPOSAL_STATUSES.flatMap((from) => PROPOSAL_STATUSES.filter((to) => canMove(from, to, mover)).map((to) => `${from} ${to}`))
  expect(movesOf('seller')).toEqual(['draft submitted', 'draft cancelled', 'submitted cancelled'])
  expect(movesOf('backOffice')).toEqual(['submitted underReview', 'underReview approved', 'underReview rejected'])
})

test('the proof of income is worded for the customer', () => {
  expect([null, 'selfEmployed', 'retired'].map((employment) => incomeProofFor('private', employment))).toEqual(['payslip', 'taxReturn', 'pensionStatement'])
  expect(incomeProofFor('company', 'retired')).toBe('annualAccounts')
})

test('the effort rate needs an income', () => {
  expect([effortPercent(386.66, 1500), effortPercent(386.66, 0), effortPercent(386.66, null)]).toEqual([25.8, null, null])
})

test('a password is measured in bytes where bcrypt would cut it', () => {
  expect(['123456789', 'a'.repeat(72), 'ã'.repeat(37)].map((password) => findPasswordProblem(password))).toEqual(['passwordTooShort', null, 'passwordTooLong'])
  expect(findPasswordProblem('the same password', 'the same password')).toBe('passwordUnchanged')
})
