import { z } from 'zod'
import { idSchema } from './primitives'

/** In the order in which they are reported. */
export const INELIGIBILITY_REASONS = [
  'noTable',
  'termTooShort',
  'termTooLong',
  'amountTooLow',
  'amountTooHigh',
  'financedShareTooHigh',
  'balloonTooHigh',
] as const
export type IneligibilityReason = typeof INELIGIBILITY_REASONS[number]

const pricedAddOnSchema = z.object({
  id: idSchema,
  name: z.string(),
  monthlyPrice: z.number(),
})

/** Holds all that is needed to show, explain and print it, so that a saved offer never needs its table. */
export const eligibleOfferSchema = z.object({
  financierId: idSchema,
  financierName: z.string(),
  eligible: z.literal(true),
  reason: z.null(),
  reasonLimit: z.null(),
  tableId: idSchema,
  tableVersion: z.int(),
  financedAmount: z.number(),
  /** The monthly payment without add-ons. It includes the monthly fee. */
  instalment: z.number(),
  monthlyPayment: z.number(),
  tanPercent: z.number(),
  taegPercent: z.number(),
  totalDue: z.number(),
  openingFee: z.number(),
  monthlyFee: z.number(),
  stampDuty: z.number(),
  interestDutyPercent: z.number(),
  /** Seller-only, in euros. Null when the table pays none. */
  commission: z.number().nullable(),
  /** Every add-on that the financier sells; `addOnIds` are the chosen ones. */
  addOns: z.array(pricedAddOnSchema),
  addOnIds: z.array(idSchema),
})
export type EligibleOffer = z.infer<typeof eligibleOfferSchema>

export const ineligibleOfferSchema = z.object({
  financierId: idSchema,
  financierName: z.string(),
  eligible: z.literal(false),
  reason: z.enum(INELIGIBILITY_REASONS),
  /** Months, euros or percent, as the reason says. Null for `noTable`. */
  reasonLimit: z.number().nullable(),
  financedAmount: z.literal(0),
  monthlyPayment: z.literal(0),
  tanPercent: z.literal(0),
  taegPercent: z.literal(0),
  totalDue: z.literal(0),
  addOnIds: z.array(idSchema),
})
export type IneligibleOffer = z.infer<typeof ineligibleOfferSchema>

export const offerSchema = z.discriminatedUnion('eligible', [eligibleOfferSchema, ineligibleOfferSchema])
export type Offer = z.infer<typeof offerSchema>
