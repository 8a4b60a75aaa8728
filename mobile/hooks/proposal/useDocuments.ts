import type { Proposal } from '@credit/types'
import { useMemo } from 'react'
import { listDocuments, useUploadStore } from '@/services/documents/uploadStore'

/** A proposal's documents, with the state of this phone's uploads. */
export const useDocuments = ({ id, documents }: Proposal) => {
  const uploads = useUploadStore((state) => state.uploads)
  return useMemo(() => listDocuments({ id, documents }, uploads), [id, documents, uploads])
}
