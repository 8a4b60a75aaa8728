import { ApiError, type ProposalDocument, type TransferOptions } from '@credit/types'
import { api } from '@/services/api'
import { uploadContent } from '@/services/device/temporaryFiles'
import type { Upload } from './uploadStore'

const preparedFile = ({ kind, fileName, mimeType, sizeBytes, uri }: Upload) => {
  if (!mimeType || !uri) {
    throw new ApiError('fileEmpty', 'The file is no longer on this phone.')
  }
  return { kind, fileName, mimeType, sizeBytes, uri }
}

export const register = async (upload: Upload) => {
  const { uri, ...pending } = preparedFile(upload)
  return api.registerDocument(upload.proposalId, upload.id, pending)
}

/** After a failure it first asks whether the bytes arrived and only the answer was lost. */
export const send = async (upload: Upload, options: TransferOptions, isWanted: () => boolean): Promise<ProposalDocument> => {
  if (upload.problem) {
    const known = await register(upload)
    if (known.uploadState === 'done' || !isWanted()) {
      return known
    }
  }
  const { uri, sizeBytes, ...file } = preparedFile(upload)
  return api.uploadDocument(upload.proposalId, { ...file, id: upload.id, content: uploadContent(uri) }, options)
}
