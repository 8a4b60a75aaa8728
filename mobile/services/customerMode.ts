import { chosenAddOns, isEligible } from '@credit/engine'
import { dealOf } from '@credit/rules'
import type { Company, Deal, EligibleOffer, Simulation } from '@credit/types'
import { create } from 'zustand'
import { getBiometricSupport } from './device/biometrics'
import { onSessionEnd } from './session/sessionEnd'
import { useSessionStore } from './session/sessionStore'

export type Presentable = Deal & Pick<Simulation, 'vehicleDescription' | 'offers' | 'selectedFinancierId' | 'quotedOn'>

// Field by field, so that the commission and whatever is added to an offer later stay behind.
const presentOffer = (offer: EligibleOffer) => ({
  financierId: offer.financierId,
  financierName: offer.financierName,
  monthlyPayment: offer.monthlyPayment,
  instalment: offer.instalment,
  financedAmount: offer.financedAmount,
  tanPercent: offer.tanPercent,
  taegPercent: offer.taegPercent,
  totalDue: offer.totalDue,
  openingFee: offer.openingFee,
  monthlyFee: offer.monthlyFee,
  stampDuty: offer.stampDuty,
  addOns: chosenAddOns(offer),
})
export type PresentedOffer = ReturnType<typeof presentOffer>

/** All that customer mode is given: the selected offer, or else every eligible one, and nothing that is the seller's. */
export const toPresentation = (simulation: Presentable, { name, logoUrl }: Company) => {
  const eligible = simulation.offers.filter(isEligible)
  const selected = eligible.filter(({ financierId }) => financierId === simulation.selectedFinancierId)

  return {
    company: { name, logoUrl },
    vehicleDescription: simulation.vehicleDescription,
    quotedOn: simulation.quotedOn,
    deal: dealOf(simulation),
    offers: (selected.length > 0 ? selected : eligible).map(presentOffer),
  }
}
export type Presentation = ReturnType<typeof toPresentation>

/** Outside React, so that customer mode outlives a crash. */
export const useCustomerMode = create<{ presentation: Presentation | null }>(() => ({ presentation: null }))

export const enterCustomerMode = (presentation: Presentation) => useCustomerMode.setState({ presentation })

/** For a seller who has just proved who they are. */
export const leaveCustomerMode = () => useCustomerMode.setState({ presentation: null })

/** Whether the seller could leave customer mode without a network. */
export const canLeaveOffline = async () => {
  const { pin, biometrics } = useSessionStore.getState().quickAccess
  return pin !== null || (biometrics !== null && await getBiometricSupport() === 'ready')
}

onSessionEnd(leaveCustomerMode)
