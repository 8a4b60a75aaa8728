import { findObstacles, type Obstacles } from '@credit/rules'
import type { Proposal } from '@credit/types'
import { useShallow } from 'zustand/react/shallow'
import { listDocuments, useUploadStore } from '@/services/documents/uploadStore'
import { todayAt } from '@/services/simulation/pricing'

/** What blocks submission today, by the server's own rules. An upload's progress alone causes no render. */
export const useObstacles = (proposal: Proposal): Obstacles => useUploadStore(useShallow(({ uploads }) =>
  findObstacles({ ...proposal, documents: listDocuments(proposal, uploads) }, todayAt(proposal.companyId))))
