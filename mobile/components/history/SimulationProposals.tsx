import type { Simulation } from '@credit/types'
import { useQuery } from '@tanstack/react-query'
import Banner from '@/components/ui/Banner'
import Text from '@/components/ui/Text'
import { useLocale } from '@/hooks/useLocale'
import { proposalsOfQuery } from '@/services/history'
import RecordRow from './RecordRow'

interface SimulationProposalsProps {
  simulation: Simulation
}

/** The proposals that were made from a simulation, and nothing when there are none. */
const SimulationProposals = ({ simulation: { id, companyId, revision } }: SimulationProposalsProps) => {
  const { t } = useLocale()
  const { data: rows, isError, refetch } = useQuery({ ...proposalsOfQuery(companyId, id), enabled: revision > 0 })

  if (!rows) {
    return isError && <Banner tone="neutral" text={t('SIMULATION_PROPOSALS_UNKNOWN')} action={{ label: t('RETRY'), onPress: refetch }} />
  }
  return rows.length > 0 && (
    <>
      <Text variant="title" role="heading" aria-level={2}>{t('HOME_PROPOSALS')}</Text>
      {rows.map((row) => <RecordRow key={row.id} row={row} />)}
    </>
  )
}

export default SimulationProposals
