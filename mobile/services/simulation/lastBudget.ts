import { onSessionEnd } from '../session/sessionEnd'

let last: { quoteId: string, text: string } | undefined

/** Kept in memory, so that the seller can try one answer and come back for another without typing it again. */
export const rememberBudget = (quoteId: string, text: string) => {
  last = { quoteId, text }
}

export const recallBudget = (quoteId: string) => last?.quoteId === quoteId ? last.text : ''

onSessionEnd(() => {
  last = undefined
})
