import type { ClientSession } from 'mongoose'
import { inTransaction, isDatabaseDown, isWriteConflict } from './database'

const MAX_BATCH = 100

interface Waiting<Item> {
  item: Item
  resolve: () => void
  reject: (error: unknown) => void
}

/**
 * Turns a write of many items into a transactional write of one. An item that comes alone is written at once; those
 * that come while a write is under way share the next, and so its commit. Each caller waits until its own item is in.
 * An item that is refused fails alone, and one that must wait for another transaction waits alone: a dead server's
 * stays open for over a minute.
 */
export const batched = <Item>(write: (items: Item[], session: ClientSession) => Promise<void>) => {
  const queue: Waiting<Item>[] = []
  let isWriting = false

  const writeWithoutWaiting = (items: Item[]) => inTransaction((session) => write(items, session).catch((error: unknown) => {
    // Wrapped, so that the driver does not try again.
    throw isWriteConflict(error) ? new Error('Another transaction holds one of the items.', { cause: error }) : error
  }))

  const settleAlone = ({ item, resolve, reject }: Waiting<Item>) => inTransaction((session) => write([item], session)).then(resolve, reject)

  const settle = async (batch: Waiting<Item>[]) => {
    try {
      await writeWithoutWaiting(batch.map(({ item }) => item))
      batch.forEach(({ resolve }) => resolve())
    } catch (error) {
      batch.forEach((waiting) => isDatabaseDown(error) ? waiting.reject(error) : void settleAlone(waiting))
    }
  }

  const drain = async () => {
    isWriting = true
    while (queue.length > 0) {
      await settle(queue.splice(0, MAX_BATCH))
    }
    isWriting = false
  }

  return (item: Item) => new Promise<void>((resolve, reject) => {
    queue.push({ item, resolve, reject })
    if (!isWriting) {
      void drain()
    }
  })
}
