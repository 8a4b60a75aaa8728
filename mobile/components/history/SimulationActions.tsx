import type { Simulation } from '@credit/types'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import { SPACE } from '@/config/theme'
import { useEditSimulation, useStartSimulation } from '@/hooks/simulation/useStartSimulation'
import { useTodaysRates } from '@/hooks/simulation/useTodaysRates'
import { useConfirm } from '@/hooks/useConfirm'
import { useLocale } from '@/hooks/useLocale'
import { useUnsent } from '@/hooks/useUnsentSimulations'
import { haveRatesChanged } from '@/services/simulation/pricing'

interface SimulationActionsProps {
  simulation: Simulation
}

const SimulationActions = ({ simulation }: SimulationActionsProps) => {
  const { t } = useLocale()
  const confirm = useConfirm()
  const rates = useTodaysRates()
  const unsent = useUnsent(simulation.id)
  const duplicate = useStartSimulation()
  const openForEditing = useEditSimulation()

  const edit = async () => {
    const question = { title: t('REQUOTE_CHANGED_TITLE'), message: t('SIMULATION_EDIT_REQUOTES'), confirmLabel: t('CONTINUE') }
    if (rates && (!haveRatesChanged(simulation, rates) || await confirm(question))) {
      openForEditing({ simulation, rates })
    }
  }

  return (
    <View style={styles.row}>
      <Button label={t('SIMULATION_EDIT')} icon="edit" variant="secondary" compact disabled={!rates || unsent?.lacksPersonal} onPress={edit} style={styles.action} />
      <Button label={t('SIMULATION_DUPLICATE')} icon="content-copy" variant="secondary" compact onPress={() => duplicate(simulation)} style={styles.action} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
})

export default SimulationActions
