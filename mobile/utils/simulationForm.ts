import { allowsBalloon, checkDeal, type DealField } from '@credit/engine'
import { parseMoney } from '@credit/rules'
import type { CustomerType, Deal, ProductType } from '@credit/types'
import type { Resolver } from 'react-hook-form'
import type { Locale } from '@/lang/i18n'
import { TYPED_PROBLEM_KEYS } from '@/lang/labels'
import type { QuoteInput } from '@/services/simulation/pricing'
import { dealProblemText } from './dealText'

const DEFAULT_TERM_MONTHS = 60

/** Long enough that "2" on the way to "20000" is not called too low. */
export const ERROR_DELAY_MS = 800

/** A deal as it is typed. */
export interface TypedDeal extends Record<DealField, string> {
  customerType: CustomerType
  productType: ProductType
}

export interface SimulationFormValues extends TypedDeal {
  vehicleDescription: string
  customerName: string
}

export type SimulationFormResult = Deal & Pick<QuoteInput, 'vehicleDescription' | 'customerName'>

export const toFormValues = (input: Partial<QuoteInput>, { amount }: Locale): SimulationFormValues => ({
  vehicleDescription: input.vehicleDescription ?? '',
  price: input.price ? amount(input.price) : '',
  downPayment: input.downPayment ? amount(input.downPayment) : '',
  termMonths: String(input.termMonths ?? DEFAULT_TERM_MONTHS),
  productType: input.productType ?? 'loan',
  balloon: input.balloon ? amount(input.balloon) : '',
  customerType: input.customerType ?? 'private',
  customerName: input.customerName ?? '',
})

/** The deal, with NaN for what cannot be read, and a message for each field at fault. A blank down payment or balloon is 0. */
export const readDeal = (typed: TypedDeal, locale: Locale) => {
  const unreadable: Partial<Record<DealField, string>> = {}

  const readMoney = (field: DealField, text: string) => {
    const euros = parseMoney(text)
    if (euros.ok) {
      return euros.value
    }
    if (euros.problem === 'empty' && field !== 'price') {
      return 0
    }
    unreadable[field] = locale.t(euros.problem === 'empty' ? 'SIMULATION_FORM_PRICE_MISSING' : TYPED_PROBLEM_KEYS[euros.problem])
    return Number.NaN
  }

  const deal: Deal = {
    price: readMoney('price', typed.price),
    downPayment: readMoney('downPayment', typed.downPayment),
    termMonths: Number(/^\s*(\d+)\s*(m|meses|months)?\s*$/i.exec(typed.termMonths)?.[1]),
    // The field is hidden for a standard loan, and keeps its text in case the seller switches back.
    balloon: allowsBalloon(typed.productType) ? readMoney('balloon', typed.balloon) : 0,
    customerType: typed.customerType,
    productType: typed.productType,
  }
  const outOfLimits = Object.entries(checkDeal(deal)).map(([field, problem]) => [field, dealProblemText(field as DealField, problem, locale)])
  const errors: typeof unreadable = { ...Object.fromEntries(outOfLimits), ...unreadable }

  return { deal, errors, isValid: Object.keys(errors).length === 0 }
}

export const simulationResolver = (locale: Locale): Resolver<SimulationFormValues, unknown, SimulationFormResult> => (values) => {
  const { deal, errors } = readDeal(values, locale)
  const vehicleDescription = values.vehicleDescription.trim()
  const messages = Object.entries({ ...errors, ...!vehicleDescription && { vehicleDescription: locale.t('SIMULATION_FORM_VEHICLE_MISSING') } })

  return messages.length > 0
    ? { values: {}, errors: Object.fromEntries(messages.map(([field, message]) => [field, { type: 'validate', message }])) }
    : { values: { ...deal, vehicleDescription, customerName: values.customerName.trim() || null }, errors: {} }
}
