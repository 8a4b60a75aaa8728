import { findObstacles, lisbonDay, type Obstacles } from '@credit/rules'
import type { Proposal } from '@credit/types'
import { useShallow } from 'zustand/react/shallow'
import { listDocuments, useUploadStore } from '@/services/documents/uploadStore'

/** What blocks submission today, by the server's own rules. An upload's progress alone causes no render. */
export const useObstacles = (proposal: Proposal): Obstacles => useUploadStore(useShallow(({ uploads }) =>
  findObstacles({ ...proposal, documents: listDocuments(proposal, uploads) }, lisbonDay(new Date()))))
