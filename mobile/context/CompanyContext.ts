import type { Company } from '@credit/types'
import { createContext } from 'react'

export interface CompanyChoice {
  company: Company
  chooseCompany: (companyId: string) => void
}

export const CompanyContext = createContext<CompanyChoice | null>(null)
