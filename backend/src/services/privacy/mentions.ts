import { matchesSearch, normalizeTaxId } from '@credit/rules'
import type { mongo } from 'mongoose'
import Proposals from '../../models/Proposal'
import Simulations from '../../models/Simulation'
import { rawCollection } from '../../utils/database'
import { mentionsWords } from '../../utils/wordSearch'

/** What a seller types freely in a record, and so may name a customer in. */
export interface Mention {
  _id: string
  vehicleDescription: string
  sellerNotes?: string | null
}

const projection = { vehicleDescription: 1, sellerNotes: 1 }

const takeMatching = async (candidates: mongo.FindCursor<Mention>, text: string, limit: number) => {
  const found: Mention[] = []
  for await (const candidate of candidates) {
    // The index also finds "Ana Silva" in "Mariana Silva".
    if (matchesSearch(`${candidate.vehicleDescription} ${candidate.sellerNotes ?? ''}`, text) && found.push(candidate) === limit) {
      break
    }
  }
  return found
}

/** Up to `limit` simulations and as many proposals whose vehicle or notes hold the words typed, or that tax ID as nine plain digits. */
export const findMentions = async (typed: string, limit: number) => {
  const text = /^\d{9}$/.test(normalizeTaxId(typed)) ? normalizeTaxId(typed) : typed
  const filter = mentionsWords(text)
  if (!filter) {
    return []
  }
  const options = { projection, batchSize: limit }
  const candidates = [rawCollection(Simulations).find<Mention>(filter, options), rawCollection(Proposals).find<Mention>(filter, options)]
  return (await Promise.all(candidates.map((cursor) => takeMatching(cursor, text, limit)))).flat()
}
