import { CommonActions, StackActions, useNavigation } from '@react-navigation/native'
import type { Proposal, Simulation } from '@credit/types'
import { useStartSimulation } from '@/hooks/simulation/useStartSimulation'
import { useConfirm } from '@/hooks/useConfirm'
import { useLocale } from '@/hooks/useLocale'
import { changeOffer, resumeOrStartDraft, startDuplicate } from '@/services/proposals/draftEdits'
import { currentProposal } from '@/services/proposals/draftStore'
import type { RouteName } from '@/utils/routes'

const SALE_ROUTES: RouteName[] = ['SimulationForm', 'Comparison', 'ProposalForm', 'ProposalDetail']

const idOf = ({ params }: { params?: object }) => (params as { id?: string } | undefined)?.id

/** The ways into and out of a proposal's screens. */
export const useProposalNavigation = () => {
  const navigation = useNavigation()
  const startSimulation = useStartSimulation()
  const confirm = useConfirm()
  const { t, money } = useLocale()
  const routes = () => navigation.getState()?.routes ?? []

  const askToUpdate = ({ customer, vehicleDescription, offer }: Proposal) => confirm({
    title: t('PROPOSAL_BEGUN_TITLE'),
    message: [customer.fullName, vehicleDescription, `${money(offer.monthlyPayment)}${t('OFFER_PER_MONTH')}`].filter(Boolean).join(' · '),
    confirmLabel: t('PROPOSAL_BEGUN_UPDATE'),
    cancelLabel: t('PROPOSAL_BEGUN_NEW'),
  })

  /** A simulation opened over a draft's form changes that draft, and one opened over a detail duplicates it. */
  const findOrigin = () => {
    const route = routes().findLast(({ name }) => name === 'ProposalForm' || name === 'ProposalDetail')
    const proposal = route && currentProposal(idOf(route) ?? '')
    return proposal && { proposal, purpose: route.name === 'ProposalForm' && proposal.status === 'draft' ? 'change' as const : 'duplicate' as const }
  }

  return {
    findOrigin,

    /** Opens the proposal's deal as a new simulation, whose chosen offer comes back through `takeOffer`. */
    chooseOffer: ({ deal, vehicleDescription, offer }: Proposal) =>
      startSimulation({ ...deal, vehicleDescription, addOnIds: offer.addOnIds, selectedFinancierId: offer.financierId }),

    takeOffer: async (simulation: Simulation) => {
      const origin = findOrigin()
      if (origin?.purpose === 'change') {
        changeOffer(origin.proposal.id, simulation)
        navigation.dispatch(StackActions.popTo('ProposalForm', { id: origin.proposal.id }))
      } else {
        navigation.navigate('ProposalForm', { id: origin ? startDuplicate(origin.proposal, simulation) : await resumeOrStartDraft(simulation, askToUpdate) })
      }
    },

    /** Ends on the detail, from which Back leads to where the sale began and not through its forms. */
    showDetail: (id: string) => {
      const start = routes().findIndex(({ name }) => SALE_ROUTES.includes(name as RouteName))
      const kept = routes().slice(0, start)
      const detail = routes().find((route) => route.name === 'ProposalDetail' && idOf(route) === id)
      const last = detail ?? { key: `ProposalDetail-${id}`, name: 'ProposalDetail', params: { id } }
      // The same stack, shortened: for a new one, a browser would keep the closed forms in its history.
      navigation.dispatch((state) => CommonActions.reset({ ...state, index: kept.length, routes: [...kept, last] }))
    },
  }
}
