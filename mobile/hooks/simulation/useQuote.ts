import { useQuotes } from '@/services/simulation/quotes'

/** The quote that the seller is working on. Undefined once its form has been closed. */
export const useQuote = (id: string | undefined) => useQuotes((quotes) => id === undefined ? undefined : quotes[id])
