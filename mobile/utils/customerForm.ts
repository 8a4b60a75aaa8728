import { findObstacles, isValidTaxId, normalizeTaxId, parseDay, parseMoney } from '@credit/rules'
import type { CustomerDetails, CustomerType, Day, Employment } from '@credit/types'
import type { FieldErrors } from 'react-hook-form'
import type { Locale } from '@/lang/i18n'
import { TYPED_PROBLEM_KEYS } from '@/lang/labels'
import { type CustomerField, customerFields, EMPLOYMENT_KEYS, OBSTACLE_KEYS } from '@/lang/proposalLabels'

/** The details as they stand in the form's fields. */
export type TypedCustomer = Record<CustomerField, string>

/** The details as the draft keeps them. A date or an amount that cannot be read counts as missing. */
export const readCustomer = (typed: TypedCustomer): CustomerDetails => {
  const birthDate = parseDay(typed.birthDate)
  const income = parseMoney(typed.monthlyIncome)
  return {
    fullName: typed.fullName.trim(),
    representativeName: typed.representativeName.trim(),
    taxId: isValidTaxId(typed.taxId) ? normalizeTaxId(typed.taxId) : typed.taxId.trim(),
    idNumber: typed.idNumber.trim(),
    birthDate: birthDate.ok ? birthDate.value : null,
    address: typed.address.trim(),
    monthlyIncome: income.ok ? income.value : null,
    employment: typed.employment as Employment || null,
  }
}

export const typeCustomer = (customer: CustomerDetails, { day, amount }: Locale): TypedCustomer => ({
  fullName: customer.fullName,
  representativeName: customer.representativeName,
  taxId: customer.taxId,
  idNumber: customer.idNumber,
  birthDate: customer.birthDate ? day(customer.birthDate) : '',
  address: customer.address,
  monthlyIncome: customer.monthlyIncome === null ? '' : amount(customer.monthlyIncome),
  employment: customer.employment ?? '',
})

/** The details for reading, with a dash for what is missing. */
export const showCustomerField = (customer: CustomerDetails, field: CustomerField, locale: Locale) => {
  if (field === 'employment' && customer.employment) {
    return locale.t(EMPLOYMENT_KEYS[customer.employment])
  }
  if (field === 'monthlyIncome' && customer.monthlyIncome !== null) {
    return locale.money(customer.monthlyIncome)
  }
  return typeCustomer(customer, locale)[field] || '–'
}

/** Why a field's text cannot be read, and so cannot be kept in the draft. */
const findTypedProblem = (typed: TypedCustomer, field: CustomerField) => {
  const parsed = field === 'birthDate' ? parseDay(typed[field]) : field === 'monthlyIncome' && parseMoney(typed[field])
  return parsed && !parsed.ok && parsed.problem !== 'empty' ? parsed.problem : undefined
}

export const findUnreadableFields = (typed: TypedCustomer) =>
  (Object.keys(typed) as CustomerField[]).filter((field) => findTypedProblem(typed, field))

/** Each field's error as a text key: why it cannot be read, or else the rule for submission that it breaks. */
export const findFieldErrors = (typed: TypedCustomer, customerType: CustomerType, today: Day) => {
  const obstacles = findObstacles({ deal: { customerType }, customer: { ...readCustomer(typed), consent: true }, documents: [] }, today)
  const errors: FieldErrors<TypedCustomer> = {}
  for (const [field] of customerFields(customerType)) {
    const obstacle = obstacles[`customer.${field}`]
    const problem = findTypedProblem(typed, field)
    if (problem) {
      errors[field] = { type: problem, message: TYPED_PROBLEM_KEYS[problem] }
    } else if (obstacle) {
      errors[field] = { type: obstacle, message: OBSTACLE_KEYS[obstacle] }
    }
  }
  return errors
}
