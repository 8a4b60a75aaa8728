import { use } from 'react'
import { CompanyContext } from '@/context/CompanyContext'

export const useCompanyChoice = () => {
  const choice = use(CompanyContext)
  if (!choice) {
    throw new Error('No company is chosen outside the CompanyGate.')
  }
  return choice
}

/** The company that the seller is working for. */
export const useCompany = () => useCompanyChoice().company
