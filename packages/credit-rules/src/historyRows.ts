import type { EligibleOffer, HistoryRow, HistorySearch, Proposal, Simulation } from '@credit/types'
import { lisbonDay } from './calendar'
import { matchesSearch } from './search'

/** The selected offer, or else the lowest payment. */
const leadingOffer = ({ offers, selectedFinancierId }: Pick<Simulation, 'offers' | 'selectedFinancierId'>) => {
  const eligible = offers.filter((offer) => offer.eligible)
  return eligible.find((offer) => offer.financierId === selectedFinancierId)
    ?? eligible.sort((a, b) => a.monthlyPayment - b.monthlyPayment)[0]
}

const offerColumns = (offer?: EligibleOffer) => ({
  financierId: offer?.financierId ?? null,
  financierName: offer?.financierName ?? null,
  monthlyPayment: offer?.monthlyPayment ?? null,
})

type ListedSimulation = Pick<
  Simulation,
  'id' | 'customerName' | 'vehicleDescription' | 'price' | 'termMonths' | 'offers' | 'selectedFinancierId' | 'createdAt'
>

export const simulationRow = (simulation: ListedSimulation): HistoryRow => ({
  id: simulation.id,
  type: 'simulation',
  status: null,
  customerName: simulation.customerName,
  vehicleDescription: simulation.vehicleDescription,
  price: simulation.price,
  termMonths: simulation.termMonths,
  ...offerColumns(leadingOffer(simulation)),
  createdAt: simulation.createdAt,
})

type ListedProposal = Pick<Proposal, 'id' | 'status' | 'vehicleDescription' | 'deal' | 'offer' | 'createdAt'> & {
  customer: { fullName: string }
}

export const proposalRow = (proposal: ListedProposal): HistoryRow => ({
  id: proposal.id,
  type: 'proposal',
  status: proposal.status,
  customerName: proposal.customer.fullName || null,
  vehicleDescription: proposal.vehicleDescription,
  price: proposal.deal.price,
  termMonths: proposal.deal.termMonths,
  ...offerColumns(proposal.offer),
  createdAt: proposal.createdAt,
})

/** The text that a search reads. */
export const searchableText = (row: HistoryRow) => `${row.customerName ?? ''} ${row.vehicleDescription}`

export type HistoryFilters = Omit<HistorySearch, 'companyId' | 'cursor'>

/** History's filters, for rows that are already in memory. */
export const matchesFilters = (row: HistoryRow, filters: HistoryFilters) => {
  const { type, status, financierId, from, to, text } = filters
  return (!type || row.type === type)
    && (!status || row.status === status)
    && (!financierId || row.financierId === financierId)
    && (!from || lisbonDay(row.createdAt) >= from)
    && (!to || lisbonDay(row.createdAt) <= to)
    && (!text || matchesSearch(searchableText(row), text))
}
