import { ApiError, type CustomerChange, type CustomerData, type CustomerDetails, type Deal, type Instant } from '@credit/types'
import { isValidTaxId, normalizeTaxId } from './identity'

const EMPTY_DETAILS: CustomerDetails = {
  fullName: '',
  representativeName: '',
  taxId: '',
  idNumber: '',
  birthDate: null,
  address: '',
  monthlyIncome: null,
  employment: null,
}

export const EMPTY_CUSTOMER: CustomerData = { ...EMPTY_DETAILS, consent: false, consentAt: null, noticeVersion: null }

/** What is recorded if this change is the one that gives consent. */
export interface ConsentStamp {
  at: Instant
  noticeVersion: number
}

/**
 * The customer after a change. Withdrawn consent leaves nothing, and the caller then removes the files.
 * Throws `consentRequired` for details that come before consent.
 */
export const applyCustomerChange = (current: CustomerData, change: CustomerChange, stamp: ConsentStamp): CustomerData => {
  const { consent = current.consent, ...rest } = change
  const details = Object.entries(rest).filter(([, value]) => value !== undefined)

  if (!consent) {
    if (!current.consent && details.some(([, value]) => value !== '' && value !== null)) {
      throw new ApiError('consentRequired', 'Customer details are taken only with the customer\'s consent.')
    }
    return EMPTY_CUSTOMER
  }

  const consented = current.consent ? current : { ...current, consent, consentAt: stamp.at, noticeVersion: stamp.noticeVersion }
  const customer: CustomerData = { ...consented, ...Object.fromEntries(details) }
  return isValidTaxId(customer.taxId) ? { ...customer, taxId: normalizeTaxId(customer.taxId) } : customer
}

/** A private customer's form does not show a representative, so one from an earlier deal must not stay on unseen. */
export const customerOfType = (customer: CustomerData, { customerType }: Deal): CustomerData =>
  customerType === 'company' ? customer : { ...customer, representativeName: '' }

/** The details alone, without the consent that belongs to one proposal. */
export const detailsOf = ({ consent, consentAt, noticeVersion, ...details }: CustomerData): CustomerDetails => details

/** The monthly payment as a percentage of income, to 1 decimal. Null without an income. It blocks nothing. */
export const effortPercent = (monthlyPayment: number, monthlyIncome: number | null) =>
  monthlyIncome ? Math.round(Math.round(monthlyPayment * 100) * 1000 / Math.round(monthlyIncome * 100)) / 10 : null
