import { ApiError } from '@credit/types'
import { useQuery } from '@tanstack/react-query'
import { useUnsent } from '@/hooks/useUnsentSimulations'
import { simulationQuery } from '@/services/simulation/simulations'

/** A saved simulation with its own figures: from the queue while it waits there, and otherwise from the server. */
export const useSimulation = (id: string) => {
  const unsent = useUnsent(id)
  const { data, error, refetch } = useQuery({ ...simulationQuery(id), enabled: !unsent })
  const isGone = error instanceof ApiError && error.code === 'notFound'

  return { simulation: unsent?.simulation ?? (isGone ? undefined : data), error, refetch }
}
