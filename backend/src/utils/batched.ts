import { isDatabaseDown } from './database'

const MAX_BATCH = 100

interface Waiting<Item> {
  item: Item
  resolve: () => void
  reject: (error: unknown) => void
}

/**
 * Turns an all-or-nothing write of many items into a write of one. An item that comes alone is written at once; those
 * that come while a write is under way share the next, and so its commit. Each caller waits until its own item is in,
 * and an item that is refused fails alone.
 */
export const batched = <Item>(write: (items: Item[]) => Promise<void>) => {
  const queue: Waiting<Item>[] = []
  let isWriting = false

  const settle = async (batch: Waiting<Item>[]) => {
    try {
      await write(batch.map(({ item }) => item))
      batch.forEach(({ resolve }) => resolve())
    } catch (error) {
      if (batch.length === 1 || isDatabaseDown(error)) {
        batch.forEach(({ reject }) => reject(error))
      } else {
        await Promise.all(batch.map((waiting) => settle([waiting])))
      }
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
