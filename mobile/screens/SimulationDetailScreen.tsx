import { useMutation } from '@tanstack/react-query'
import Commissions from '@/components/comparison/Commissions'
import OfferList from '@/components/comparison/OfferList'
import SimulationNotices from '@/components/offline/SimulationNotices'
import DealSummary from '@/components/simulation/DealSummary'
import Banner from '@/components/ui/Banner'
import ErrorState from '@/components/ui/ErrorState'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import { useSimulation } from '@/hooks/simulation/useSimulation'
import { useLocale } from '@/hooks/useLocale'
import { saveSimulation } from '@/services/simulation/simulations'
import type { ScreenProps } from '@/utils/routes'

const SimulationDetailScreen = ({ route }: ScreenProps<'SimulationDetail'>) => {
  const { t, errorText } = useLocale()
  const { simulation, error, refetch } = useSimulation(route.params.id)
  const save = useMutation({ mutationFn: saveSimulation })

  if (!simulation) {
    return <Screen title={t('SIMULATION_DETAIL_TITLE')}>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Screen>
  }
  return (
    <Screen title={t('SIMULATION_DETAIL_TITLE')} banner={save.isError && <Banner tone="danger" text={errorText(save.error)} />}>
      <SimulationNotices simulation={simulation} />
      <DealSummary deal={simulation} />
      <OfferList simulation={simulation} onSelect={(selectedFinancierId) => save.mutate({ ...simulation, selectedFinancierId })} />
      <Commissions offers={simulation.offers} />
    </Screen>
  )
}

export default SimulationDetailScreen
