import { z } from 'zod'
import { daySchema, eurosSchema, idSchema, instantSchema, percentSchema } from './primitives'

export const PRODUCT_TYPES = ['loan', 'balloon', 'leasing'] as const
export type ProductType = typeof PRODUCT_TYPES[number]

export const CUSTOMER_TYPES = ['private', 'company'] as const
export type CustomerType = typeof CUSTOMER_TYPES[number]

export const financierSchema = z.object({
  id: idSchema,
  name: z.string(),
  active: z.boolean(),
})
export type Financier = z.infer<typeof financierSchema>

/**
 * The bounds on fees and stamp duty keep the net amount of the smallest deal above zero,
 * so that every table gives every deal a TAEG.
 */
export const rateTableSchema = z.object({
  /** Stays the same from one version of the table to the next. */
  id: idSchema,
  financierId: idSchema,
  productType: z.enum(PRODUCT_TYPES),
  customerType: z.enum([...CUSTOMER_TYPES, 'any']),
  minTermMonths: z.int().min(1).max(120),
  maxTermMonths: z.int().min(1).max(120),
  minAmount: eurosSchema,
  maxAmount: eurosSchema,
  tanPercent: percentSchema(50),
  openingFee: eurosSchema.max(5000),
  monthlyFee: eurosSchema.max(100),
  stampDutyPercent: percentSchema(5),
  interestDutyPercent: percentSchema(25).optional(),
  /** Seller-only. It changes no customer figure. */
  commissionPercent: percentSchema(25).optional(),
  maxFinancedPercent: percentSchema(200),
  maxBalloonPercent: percentSchema(100),
  validFrom: daySchema,
  validTo: daySchema.nullable(),
  version: z.int().min(1),
})
export type RateTable = z.infer<typeof rateTableSchema>

export const ADD_ON_PRICINGS = ['monthlyFixed', 'percentOfFinanced'] as const

export const addOnSchema = z.object({
  id: idSchema,
  financierId: idSchema,
  name: z.string(),
  pricing: z.enum(ADD_ON_PRICINGS),
  /** Euros a month, or the percentage of the financed amount that is charged each month. */
  value: z.number(),
})
export type AddOn = z.infer<typeof addOnSchema>

export const rateBookSchema = z.object({
  financiers: z.array(financierSchema),
  rateTables: z.array(rateTableSchema),
  addOns: z.array(addOnSchema),
})
export type RateBook = z.infer<typeof rateBookSchema>

/** One company's rate book, as `GET /rate-tables` gives it. */
export const publishedRateBookSchema = rateBookSchema.extend({
  version: z.int(),
  cachedAt: instantSchema,
})
export type PublishedRateBook = z.infer<typeof publishedRateBookSchema>
