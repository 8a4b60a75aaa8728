import { createHash } from 'node:crypto'

/** Numbers in [0, 1) that depend only on `seed`. */
export const seededRandom = (seed: string) => {
  let drawn = 0
  return () => createHash('sha256').update(`${seed}/${drawn++}`).digest().readUInt32BE() / 2 ** 32
}

export type Random = ReturnType<typeof seededRandom>

/** A whole number from `low` to `high`, both included. */
export const between = (random: Random, low: number, high: number) => low + Math.floor(random() * (high - low + 1))
