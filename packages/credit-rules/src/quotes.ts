import { ApiError, invalidInput, MAX_QUOTE_AGE_DAYS, type Day, type Deal, type ShownQuote, type Simulation } from '@credit/types'
import { addDays } from './calendar'

/** The deal alone, out of anything that holds one. */
export const dealOf = ({ price, downPayment, termMonths, balloon, customerType, productType }: Deal): Deal =>
  ({ price, downPayment, termMonths, balloon, customerType, productType })

/** A proposal's own copy of a simulation's deal and selected offer. Throws `noOfferSelected` without one. */
export const proposalQuoteOf = (simulation: ShownQuote & Pick<Simulation, 'id' | 'offers'>) => {
  const { id, companyId, vehicleDescription, offers, selectedFinancierId, rateBookVersion, quotedOn } = simulation
  const offer = offers.find(({ financierId }) => financierId === selectedFinancierId)
  if (!offer?.eligible) {
    throw new ApiError('noOfferSelected', 'Select one of the simulation\'s offers first.')
  }
  return { simulationId: id, companyId, vehicleDescription, deal: dealOf(simulation), offer, rateBookVersion, quotedOn }
}

type PricingInputs = Deal & Pick<Simulation, 'addOnIds' | 'rateBookVersion' | 'quotedOn'>

/** Whether an edit calls for new figures. A name, a note or a selection does not. */
export const changesPricing = (saved: PricingInputs, change: Partial<PricingInputs>) => {
  const fields = [...Object.keys(dealOf(saved)), 'rateBookVersion', 'quotedOn'] as (keyof PricingInputs)[]
  const addOnIds = new Set(change.addOnIds ?? saved.addOnIds)
  return fields.some((field) => change[field] !== undefined && change[field] !== saved[field])
    || addOnIds.size !== saved.addOnIds.length
    || saved.addOnIds.some((id) => !addOnIds.has(id))
}

/** Whether a simulation still holds the figures that were shown, so that they can be copied at any age. */
export const isPricedAsShown = (simulation: ShownQuote, shown: ShownQuote) => simulation.companyId === shown.companyId && !changesPricing(simulation, shown)

export const isQuoteTooOld = (quotedOn: Day, today: Day) => quotedOn < addDays(today, -MAX_QUOTE_AGE_DAYS)

/** Throws unless a simulation may be dated that day. */
export const assertQuoteDay = (quotedOn: Day, today: Day) => {
  if (quotedOn > today) {
    throw invalidInput({ quotedOn: `Later than today in Lisbon, ${today}` })
  }
  if (isQuoteTooOld(quotedOn, today)) {
    const cause = `More than ${MAX_QUOTE_AGE_DAYS} days ago`
    throw new ApiError('quoteTooOld', `quotedOn: ${cause}. Quote again on today's rates.`, { fields: { quotedOn: cause } })
  }
}
