import { useMemo } from 'react'
import { useCompany } from '@/hooks/useCompany'
import { useMinute } from '@/hooks/useMinute'
import { useRateBook } from '@/hooks/useRateBook'
import { todaysRates } from '@/services/simulation/pricing'

/** The current company's rate book and today's date. Undefined until the book has been fetched once. */
export const useTodaysRates = () => {
  const { data: book } = useRateBook()
  useMinute()
  const on = todaysRates(useCompany().id)?.on

  return useMemo(() => book && on ? { book, on } : undefined, [book, on])
}
