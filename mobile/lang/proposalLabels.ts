import { type IncomeProof, incomeProofFor, type Obstacle, type ObstaclePath, type Submittable } from '@credit/rules'
import type { CustomerDetails, CustomerType, DocumentKind, Employment, ProposalStatus } from '@credit/types'
import type { TextKey } from './i18n'

export const STATUS_KEYS: Record<ProposalStatus, TextKey> = {
  draft: 'STATUS_DRAFT',
  submitted: 'STATUS_SUBMITTED',
  underReview: 'STATUS_UNDER_REVIEW',
  approved: 'STATUS_APPROVED',
  rejected: 'STATUS_REJECTED',
  cancelled: 'STATUS_CANCELLED',
}

export const EMPLOYMENT_KEYS: Record<Employment, TextKey> = {
  employed: 'EMPLOYMENT_EMPLOYED',
  selfEmployed: 'EMPLOYMENT_SELF_EMPLOYED',
  retired: 'EMPLOYMENT_RETIRED',
  other: 'EMPLOYMENT_OTHER',
}

export const OBSTACLE_KEYS: Record<Obstacle, TextKey> = {
  consentMissing: 'OBSTACLE_CONSENT',
  required: 'OBSTACLE_REQUIRED',
  invalidTaxId: 'OBSTACLE_TAX_ID',
  underAge: 'OBSTACLE_UNDER_AGE',
  documentMissing: 'OBSTACLE_DOCUMENT_MISSING',
  documentNotUploaded: 'OBSTACLE_DOCUMENT_NOT_UPLOADED',
}

export type CustomerField = keyof CustomerDetails

/** The fields that each type of customer has, in the order of the form. */
const FIELD_KEYS: Record<CustomerType, Partial<Record<CustomerField, TextKey>>> = {
  private: {
    fullName: 'CUSTOMER_FULL_NAME',
    taxId: 'CUSTOMER_TAX_ID',
    idNumber: 'CUSTOMER_ID_NUMBER',
    birthDate: 'CUSTOMER_BIRTH_DATE',
    address: 'CUSTOMER_ADDRESS',
    employment: 'CUSTOMER_EMPLOYMENT',
    monthlyIncome: 'CUSTOMER_INCOME',
  },
  company: {
    fullName: 'CUSTOMER_COMPANY_NAME',
    taxId: 'CUSTOMER_COMPANY_TAX_ID',
    representativeName: 'CUSTOMER_REPRESENTATIVE',
    idNumber: 'CUSTOMER_REPRESENTATIVE_ID',
    birthDate: 'CUSTOMER_REPRESENTATIVE_BIRTH_DATE',
    address: 'CUSTOMER_COMPANY_ADDRESS',
    monthlyIncome: 'CUSTOMER_INCOME',
  },
}

export const customerFields = (customerType: CustomerType) => Object.entries(FIELD_KEYS[customerType]) as [CustomerField, TextKey][]

const INCOME_PROOF_KEYS: Record<IncomeProof, TextKey> = {
  payslip: 'DOCUMENT_PAYSLIP',
  taxReturn: 'DOCUMENT_TAX_RETURN',
  pensionStatement: 'DOCUMENT_PENSION_STATEMENT',
  annualAccounts: 'DOCUMENT_ANNUAL_ACCOUNTS',
}

type Applicant = Pick<Submittable, 'deal' | 'customer'>

/** The checklist's items, worded for this customer. */
export const documentKeys = ({ deal: { customerType }, customer }: Applicant): Record<DocumentKind, TextKey> => ({
  idCard: customerType === 'company' ? 'DOCUMENT_REPRESENTATIVE_ID_CARD' : 'DOCUMENT_ID_CARD',
  proofOfAddress: 'DOCUMENT_PROOF_OF_ADDRESS',
  payslip: INCOME_PROOF_KEYS[incomeProofFor(customerType, customer.employment)],
  bankStatement: 'DOCUMENT_BANK_STATEMENT',
  other: 'DOCUMENT_OTHER',
})

/** What the form calls the field or checklist item at that path. */
export const obstacleSubjectKey = (path: ObstaclePath, applicant: Applicant): TextKey => {
  const [section, name] = path.split('.')
  return section === 'documents'
    ? documentKeys(applicant)[name as DocumentKind]
    : FIELD_KEYS[applicant.deal.customerType][name as CustomerField] ?? 'CONSENT_TITLE'
}
