import { useQuery } from '@tanstack/react-query'
import { companiesQuery } from '@/services/companies'

/** The query for the seller's companies. */
export const useCompanies = () => useQuery(companiesQuery)
