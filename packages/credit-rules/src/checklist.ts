import type { CustomerDetails, CustomerType, Day, DocumentKind, Employment, ProposalDocument } from '@credit/types'
import { ageOn } from './calendar'
import { isMistypedCitizenCard, isPersonalTaxId, isValidTaxId } from './identity'

export const REQUIRED_DOCUMENT_KINDS: readonly DocumentKind[] = ['idCard', 'proofOfAddress', 'payslip', 'bankStatement']

const ADULT_AGE = 18

export type Obstacle = 'consentMissing' | 'required' | 'invalidTaxId' | 'underAge' | 'documentMissing' | 'documentNotUploaded'
export type ObstaclePath = `customer.${keyof CustomerDetails | 'consent'}` | `documents.${DocumentKind}`
export type Obstacles = Partial<Record<ObstaclePath, Obstacle>>

type ChecklistFile = Pick<ProposalDocument, 'kind' | 'uploadState'>

/** The parts of a proposal that decide whether it can be submitted. */
export interface Submittable {
  deal: { customerType: CustomerType }
  customer: CustomerDetails & { consent: boolean }
  documents: readonly ChecklistFile[]
}

/** What keeps one checklist item from being complete. An optional item blocks only with an unfinished file. */
export const findDocumentObstacle = (kind: DocumentKind, documents: readonly ChecklistFile[]): Obstacle | null => {
  const files = documents.filter((document) => document.kind === kind)
  if (files.length === 0) {
    return REQUIRED_DOCUMENT_KINDS.includes(kind) ? 'documentMissing' : null
  }
  return files.every((file) => file.uploadState === 'done') ? null : 'documentNotUploaded'
}

const required = (value: string | number | null) => value === null || String(value).trim() === '' ? 'required' : null

/** Everything that blocks submission on that Lisbon day, in the order of the form. Empty when nothing does. */
export const findObstacles = ({ deal, customer, documents }: Submittable, on: Day): Obstacles => {
  const isCompany = deal.customerType === 'company'
  const checks: Record<ObstaclePath, Obstacle | null> = {
    'customer.consent': customer.consent ? null : 'consentMissing',
    'customer.fullName': required(customer.fullName),
    'customer.taxId': required(customer.taxId) ?? (isValidTaxId(customer.taxId) ? null : 'invalidTaxId'),
    'customer.representativeName': isCompany ? required(customer.representativeName) : null,
    'customer.idNumber': required(customer.idNumber),
    'customer.birthDate': customer.birthDate && ageOn(customer.birthDate, on) < ADULT_AGE ? 'underAge' : required(customer.birthDate),
    'customer.address': required(customer.address),
    'customer.employment': isCompany ? null : required(customer.employment),
    'customer.monthlyIncome': required(customer.monthlyIncome),
    'documents.idCard': findDocumentObstacle('idCard', documents),
    'documents.proofOfAddress': findDocumentObstacle('proofOfAddress', documents),
    'documents.payslip': findDocumentObstacle('payslip', documents),
    'documents.bankStatement': findDocumentObstacle('bankStatement', documents),
    'documents.other': findDocumentObstacle('other', documents),
  }
  return Object.fromEntries(Object.entries(checks).filter(([, obstacle]) => obstacle))
}

export interface Hints {
  taxId?: 'taxIdNotPersonal'
  idNumber?: 'citizenCardCheckDigit'
}

/** Likely slips, which block nothing. */
export const findHints = (customer: Pick<CustomerDetails, 'taxId' | 'idNumber'>, customerType: CustomerType): Hints => ({
  ...(customerType === 'private' && isValidTaxId(customer.taxId) && !isPersonalTaxId(customer.taxId) && { taxId: 'taxIdNotPersonal' }),
  ...(isMistypedCitizenCard(customer.idNumber) && { idNumber: 'citizenCardCheckDigit' }),
})

export type IncomeProof = 'payslip' | 'taxReturn' | 'pensionStatement' | 'annualAccounts'

const PERSONAL_INCOME_PROOFS: Record<Employment, IncomeProof> = {
  employed: 'payslip',
  selfEmployed: 'taxReturn',
  retired: 'pensionStatement',
  other: 'payslip',
}

/** The paper that this customer brings for the `payslip` item. */
export const incomeProofFor = (customerType: CustomerType, employment: Employment | null): IncomeProof =>
  customerType === 'company' ? 'annualAccounts' : PERSONAL_INCOME_PROOFS[employment ?? 'employed']
