import { type OfferOrder, rankOffers } from '@credit/engine'
import type { Simulation } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import Commissions from '@/components/comparison/Commissions'
import NotesPanel from '@/components/comparison/NotesPanel'
import OfferList from '@/components/comparison/OfferList'
import CustomerModeButton from '@/components/customerMode/CustomerModeButton'
import SimulationActions from '@/components/history/SimulationActions'
import SimulationProposals from '@/components/history/SimulationProposals'
import RatesBanner from '@/components/offline/RatesBanner'
import SimulationNotices from '@/components/offline/SimulationNotices'
import PdfButton from '@/components/pdf/PdfButton'
import ProposalButton from '@/components/proposal/ProposalButton'
import DealSummary from '@/components/simulation/DealSummary'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import ErrorState from '@/components/ui/ErrorState'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { useSimulation } from '@/hooks/simulation/useSimulation'
import { useConfirm } from '@/hooks/useConfirm'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useLocale } from '@/hooks/useLocale'
import { useUnsent } from '@/hooks/useUnsentSimulations'
import { findUnsent } from '@/services/offline/outboxStore'
import { deleteSimulation, saveSimulation } from '@/services/simulation/simulations'
import { toast } from '@/services/toast'
import type { ScreenProps } from '@/utils/routes'

interface DetailProps {
  simulation: Simulation
}

const Detail = ({ simulation }: DetailProps) => {
  const { t, day, errorText } = useLocale()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const unsent = useUnsent(simulation.id)
  const [order, setOrder] = useState<OfferOrder>('monthlyPayment')
  const [typedNotes, setTypedNotes] = useState<string>()
  const sellerNotes = typedNotes === undefined ? simulation.sellerNotes : typedNotes.trim() || null
  const hasNewNotes = sellerNotes !== simulation.sellerNotes
  const leave = useLeaveGuard(hasNewNotes)
  const asShown = { ...simulation, offers: rankOffers(simulation.offers, order).map(({ offer }) => offer) }

  const save = useMutation({ mutationFn: (change: Partial<Simulation>) => saveSimulation({ ...simulation, ...change }) })
  const remove = useMutation({
    mutationFn: () => deleteSimulation(simulation.id),
    onSuccess: () => {
      toast(t('SIMULATION_DELETED'))
      leave(() => navigation.isFocused() && navigation.goBack())
    },
  })
  const failure = remove.error ?? save.error

  const saveNotes = () => {
    setTypedNotes(undefined)
    save.mutate({ sellerNotes }, { onSuccess: () => toast(t(findUnsent(simulation.id) ? 'SIMULATION_SAVED_ON_PHONE' : 'SIMULATION_SAVED')) })
  }

  const askToDelete = async () => {
    if (await confirm({ title: t('SIMULATION_DELETE_TITLE'), message: t('SIMULATION_DELETE_MESSAGE'), confirmLabel: t('DELETE'), destructive: true })) {
      remove.mutate()
    }
  }

  return (
    <Screen
      testID="simulation-detail"
      title={t('RECORD_SIMULATION')}
      actions={(
        <>
          <CustomerModeButton as="icon" simulation={asShown} />
          <PdfButton as="icon" record={asShown} />
        </>
      )}
      banner={failure && <Banner tone="danger" text={errorText(failure)} />}
      footer={<ProposalButton save={() => saveSimulation(simulation)} disabled={!simulation.selectedFinancierId} />}
    >
      <RatesBanner />
      <SimulationNotices simulation={simulation} />
      <DealSummary deal={simulation}>
        <Text variant="label" color="muted">{`${t('SIMULATION_QUOTED_ON')} ${day(simulation.quotedOn)}`}</Text>
        <SimulationActions simulation={simulation} />
      </DealSummary>
      <SimulationProposals simulation={simulation} />
      <OfferList simulation={simulation} onSelect={(selectedFinancierId) => save.mutate({ selectedFinancierId })} order={order} onSort={setOrder} />
      {!unsent?.lacksPersonal && (
        <NotesPanel notes={typedNotes ?? simulation.sellerNotes} onChange={setTypedNotes}>
          {hasNewNotes && <Button label={t('SIMULATION_SAVE_NOTES')} variant="secondary" compact onPress={saveNotes} />}
        </NotesPanel>
      )}
      <Commissions offers={simulation.offers} />
      <Button label={t('DELETE')} icon="delete-outline" variant="danger" compact loading={remove.isPending} onPress={askToDelete} />
    </Screen>
  )
}

const SimulationDetailScreen = ({ route }: ScreenProps<'SimulationDetail'>) => {
  const { t } = useLocale()
  const { simulation, error, refetch } = useSimulation(route.params.id)

  return simulation
    ? <Detail simulation={simulation} />
    : <Screen title={t('RECORD_SIMULATION')}>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Screen>
}

export default SimulationDetailScreen
