import { formatDay } from '@credit/rules'
import { rateTableSchema, type Day } from '@credit/types'
import { rateTableTermsSchema, type SheetTerms } from '@credit/types/back-office'
import { z } from 'zod'
import type { Locale } from '@/lang/i18n'
import { textIssue } from './issues'
import { orEmpty, typedCount, typedDay, typedMoney, typedPercent } from './typed'

const { shape } = rateTableSchema

const optionalPercent = (limits: z.ZodOptional<z.ZodNumber>) => orEmpty(typedPercent.pipe(limits.unwrap())).transform((percent) => percent ?? undefined)

/** Each field is held to its limits as it is read, so that all of a form's faults show at once. */
export const rateTableFormSchema = z.object({
  financierId: shape.financierId,
  productType: shape.productType,
  customerType: shape.customerType,
  validFrom: typedDay,
  validTo: orEmpty(typedDay),
  minTermMonths: typedCount.pipe(shape.minTermMonths),
  maxTermMonths: typedCount.pipe(shape.maxTermMonths),
  minAmount: typedMoney,
  maxAmount: typedMoney,
  maxFinancedPercent: typedPercent.pipe(shape.maxFinancedPercent),
  maxBalloonPercent: typedPercent.pipe(shape.maxBalloonPercent),
  tanPercent: typedPercent.pipe(shape.tanPercent),
  openingFee: typedMoney.pipe(shape.openingFee),
  monthlyFee: typedMoney.pipe(shape.monthlyFee),
  stampDutyPercent: typedPercent.pipe(shape.stampDutyPercent),
  interestDutyPercent: optionalPercent(shape.interestDutyPercent),
  commissionPercent: optionalPercent(shape.commissionPercent),
}).transform((terms, context): SheetTerms => {
  // Only a range that ends before it starts is left to fail.
  rateTableTermsSchema.safeParse(terms).error?.issues.forEach(({ path }) => context.addIssue(textIssue('FIELD_RANGE', path.map(String))))
  return terms
})

export type TypedRateTable = z.input<typeof rateTableFormSchema>

/** Prices start empty: a default would be a figure that no financier quoted. */
export const blankRateTable = (today: Day, financierId = ''): TypedRateTable => ({
  financierId,
  productType: 'loan',
  customerType: 'any',
  validFrom: formatDay(today),
  validTo: '',
  minTermMonths: '',
  maxTermMonths: '',
  minAmount: '',
  maxAmount: '',
  maxFinancedPercent: '100',
  maxBalloonPercent: '0',
  tanPercent: '',
  openingFee: '',
  monthlyFee: '',
  stampDutyPercent: '',
  interestDutyPercent: '',
  commissionPercent: '',
})

export const typeRateTable = (table: SheetTerms, { amount, barePercent }: Locale): TypedRateTable => {
  const optional = (percent?: number) => percent === undefined ? '' : barePercent(percent)
  return {
    financierId: table.financierId,
    productType: table.productType,
    customerType: table.customerType,
    validFrom: formatDay(table.validFrom),
    validTo: table.validTo ? formatDay(table.validTo) : '',
    minTermMonths: String(table.minTermMonths),
    maxTermMonths: String(table.maxTermMonths),
    minAmount: amount(table.minAmount),
    maxAmount: amount(table.maxAmount),
    maxFinancedPercent: barePercent(table.maxFinancedPercent),
    maxBalloonPercent: barePercent(table.maxBalloonPercent),
    tanPercent: barePercent(table.tanPercent),
    openingFee: amount(table.openingFee),
    monthlyFee: amount(table.monthlyFee),
    stampDutyPercent: barePercent(table.stampDutyPercent),
    interestDutyPercent: optional(table.interestDutyPercent),
    commissionPercent: optional(table.commissionPercent),
  }
}
