import { ApiError, type Proposal } from '@credit/types'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { api } from '@/services/api'
import { refreshListsBehind } from '@/services/history'
import { isCreated, isUnsaved, useDraftStore, withChanges } from '@/services/proposals/draftStore'
import { queryKeys } from '@/services/queryKeys'

export const useDraft = (id: string) => useDraftStore((drafts) => drafts[id])

/** The proposal with this phone's unsaved changes. It is read again on opening, on reconnecting and in the foreground. */
export const useProposal = (id: string) => {
  const draft = useDraft(id)
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.proposal(id),
    queryFn: async () => {
      const read = await api.getProposal(id)
      refreshListsBehind(read)
      return read
    },
    enabled: !draft || isCreated(draft),
  })
  // Deleted elsewhere. Unsaved edits stay on screen until the seller gives them up.
  const isGone = error instanceof ApiError && error.code === 'notFound' && !isUnsaved(draft)
  const proposal = useMemo<Proposal | undefined>(() => isGone ? undefined : withChanges(data, draft), [isGone, data, draft])
  return { proposal, error, refetch }
}
