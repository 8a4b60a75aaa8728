import type { DocumentKind } from '@credit/types'
import { useMutation } from '@tanstack/react-query'
import { pickFiles } from '@/services/device/filePicker'
import { addDocuments } from '@/services/documents/uploadQueue'

/** Opens the picker and queues what is chosen. It resolves to the number of files. */
export const useFilePicking = (proposalId: string, kind: DocumentKind) => useMutation({
  mutationFn: async () => {
    const files = await pickFiles()
    addDocuments(proposalId, kind, files)
    return files.length
  },
})
