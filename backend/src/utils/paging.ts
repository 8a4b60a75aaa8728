import { invalidInput, PAGE_SIZE, type Page } from '@credit/types'
import type { Model, QueryFilter } from 'mongoose'
import { z } from 'zod'

/** A list's order: by one field of its documents, then by `_id`. An index should end in those two. */
export interface Order {
  field: string
  direction: 1 | -1
  holds: 'date' | 'text'
}

export const newestFirst = (field = 'createdAt'): Order => ({ field, direction: -1, holds: 'date' })

const POSITION_SCHEMAS = {
  date: z.tuple([z.iso.datetime().transform((instant) => new Date(instant)), z.string()]),
  text: z.tuple([z.string(), z.string()]),
}

const readCursor = (cursor: string, order: Order) => {
  try {
    return POSITION_SCHEMAS[order.holds].parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw invalidInput({ cursor: 'Not a cursor that this list gave' })
  }
}

/** The range stands outside the `$or`, so that the index scan starts at the cursor. */
const after = (cursor: string, order: Order) => {
  const [value, id] = readCursor(cursor, order)
  const [from, past] = order.direction === 1 ? ['$gte', '$gt'] : ['$lte', '$lt']
  return { [order.field]: { [from]: value }, $or: [{ [order.field]: { [past]: value } }, { _id: { [past]: id } }] }
}

interface PageQuery<Stored, Item> {
  filter: QueryFilter<Stored>
  cursor?: string
  order?: Order
  /** The name or keys of the index to use. */
  hint?: string | Record<string, 1 | -1>
  toItem: (stored: Stored) => Item
}

/** One page of lean documents. A record added or removed meanwhile makes no other repeat or go missing. */
export const findPage = async <Stored extends { _id: string }, Item>(
  model: Model<Stored>,
  { filter, cursor, order = newestFirst(), hint, toItem }: PageQuery<Stored, Item>,
): Promise<Page<Item>> => {
  const found = await model
    .find((cursor ? { $and: [filter, after(cursor, order)] } : filter) as QueryFilter<Stored>, null, hint ? { hint } : {})
    .sort({ [order.field]: order.direction, _id: order.direction })
    .limit(PAGE_SIZE + 1)
    .lean<Stored[]>()
  const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined
  return {
    items: found.slice(0, PAGE_SIZE).map((stored) => toItem(stored)),
    nextCursor: last ? Buffer.from(JSON.stringify([last[order.field as keyof Stored], last._id])).toString('base64url') : null,
  }
}
