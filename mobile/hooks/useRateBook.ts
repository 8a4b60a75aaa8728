import { useQuery } from '@tanstack/react-query'
import { rateBookQuery } from '@/services/companies'
import { useCompany } from './useCompany'

/** The query for the current company's rate book. Offline it keeps its `data`, and `dataUpdatedAt` tells its age. */
export const useRateBook = () => useQuery(rateBookQuery(useCompany().id))
