import { z } from 'zod'

/** No amount in the product comes near this, and its cents are far inside a double's exact range. */
export const MAX_EUROS = 10_000_000

const hasDecimals = (decimals: number) => (value: number) => Number(value.toFixed(decimals)) === value

/** Euros, to the cent. */
export const eurosSchema = z.number().min(0).max(MAX_EUROS).refine(hasDecimals(2), 'At most 2 decimals')

/** A percentage from 0 to `max`, with up to 4 decimals. */
export const percentSchema = (max: number) => z.number().min(0).max(max).refine(hasDecimals(4), 'At most 4 decimals')

/** The id of a record that a client may create, so that a retry makes no second one. */
export const uuidSchema = z.uuid().toLowerCase()

/** The id of anything that the back office maintains. */
export const idSchema = z.string().min(1).max(64)

/** A calendar day in Lisbon, YYYY-MM-DD. Days sort as text. */
export const daySchema = z.iso.date()
export type Day = string

const DAY_MS = 24 * 60 * 60 * 1000

export const addDays = (day: Day, days: number): Day => new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10)

/** A moment in UTC, as `Date.toISOString` writes it. */
export const instantSchema = z.iso.datetime()
export type Instant = string

/** Text that a person typed, without the spaces around it. */
export const textSchema = (maxLength: number) => z.string().trim().max(maxLength)

/** Why a typed amount, percentage or date cannot be read. */
export const TYPED_PROBLEMS = [
  'empty',
  'negative',
  'notANumber',
  'misplacedSeparator',
  'tooManyDecimals',
  'tooLarge',
  'notADate',
  'shortYear',
  'noSuchDay',
] as const
export type TypedProblem = typeof TYPED_PROBLEMS[number]

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email())

/** What a `PUT` carries, so that it neither overwrites a newer edit nor conflicts with its own retry. */
export const revisedSchema = z.object({
  revision: z.int().min(1),
  mutationId: uuidSchema,
})

export const PAGE_SIZE = 20

export const cursorSchema = z.string().max(200)

/** One page of a list, newest first. */
export const pageSchema = <Item extends z.ZodType>(item: Item) => z.object({
  items: z.array(item),
  nextCursor: cursorSchema.nullable(),
})

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}
