import { z } from 'zod'
import { companyQuerySchema } from './company'
import { offerSchema } from './offer'
import { cursorSchema, daySchema, eurosSchema, idSchema, instantSchema, revisedSchema, textSchema, uuidSchema } from './primitives'
import { CUSTOMER_TYPES, PRODUCT_TYPES } from './rateBook'

/** How many days back a simulation may be dated, which is how long an offline quote stays good. */
export const MAX_QUOTE_AGE_DAYS = 30
export const MAX_NAME_LENGTH = 120
export const MAX_NOTES_LENGTH = 2000

/** The shape alone: the engine's `checkDeal` holds the limits. */
export const dealSchema = z.object({
  price: eurosSchema,
  downPayment: eurosSchema,
  termMonths: z.int(),
  balloon: eurosSchema,
  customerType: z.enum(CUSTOMER_TYPES),
  productType: z.enum(PRODUCT_TYPES),
})
export type Deal = z.infer<typeof dealSchema>

const optionalText = (maxLength: number) => textSchema(maxLength).nullable().transform((text) => text || null)

const simulationFieldsSchema = dealSchema.extend({
  customerName: optionalText(MAX_NAME_LENGTH),
  vehicleDescription: textSchema(MAX_NAME_LENGTH).min(1),
  addOnIds: z.array(idSchema).max(200),
  selectedFinancierId: idSchema.nullable(),
  sellerNotes: optionalText(MAX_NOTES_LENGTH),
  rateBookVersion: z.int().min(0),
  quotedOn: daySchema,
})

const { shape } = simulationFieldsSchema

/** Without `rateBookVersion` and `quotedOn`, the server prices on the current book and today. */
export const newSimulationSchema = simulationFieldsSchema.extend({
  id: uuidSchema.optional(),
  companyId: idSchema,
  customerName: shape.customerName.default(null),
  balloon: shape.balloon.default(0),
  addOnIds: shape.addOnIds.default([]),
  selectedFinancierId: shape.selectedFinancierId.default(null),
  sellerNotes: shape.sellerNotes.default(null),
  rateBookVersion: shape.rateBookVersion.optional(),
  quotedOn: shape.quotedOn.optional(),
})
export type NewSimulation = z.input<typeof newSimulationSchema>

/**
 * A field that is left out keeps its value. The offers are priced again only when the deal, the add-ons,
 * `rateBookVersion` or `quotedOn` change, and then on the simulation's own book and day unless others are named.
 */
export const simulationChangeSchema = simulationFieldsSchema.partial().extend(revisedSchema.shape)
export type SimulationChange = z.input<typeof simulationChangeSchema>

/** A simulation's inputs as they stood when the seller took its offer. */
export const shownQuoteSchema = simulationFieldsSchema.omit({ customerName: true, sellerNotes: true }).extend({ companyId: idSchema })
export type ShownQuote = z.infer<typeof shownQuoteSchema>

export const simulationSchema = dealSchema.extend({
  id: uuidSchema,
  ownerId: idSchema,
  companyId: idSchema,
  customerName: z.string().nullable(),
  vehicleDescription: z.string(),
  addOnIds: z.array(idSchema),
  offers: z.array(offerSchema),
  selectedFinancierId: idSchema.nullable(),
  /** Seller-only. */
  sellerNotes: z.string().nullable(),
  /** The version of each table behind an eligible offer, by table id. */
  tableVersions: z.record(z.string(), z.int()),
  rateBookVersion: z.int(),
  quotedOn: daySchema,
  revision: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
})
export type Simulation = z.infer<typeof simulationSchema>

export const simulationQuerySchema = companyQuerySchema.extend({ cursor: cursorSchema.optional() })
export type SimulationQuery = z.infer<typeof simulationQuerySchema>
