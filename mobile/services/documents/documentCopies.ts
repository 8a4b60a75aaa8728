import type { DocumentMimeType } from '@credit/types'
import mime from 'mime'
import { api } from '@/services/api'
import { drawThumbnail, type ImageType } from '@/services/device/images'
import { deleteTemporaryFile, readTemporaryFile, writeTemporaryFile } from '@/services/device/temporaryFiles'
import { queryClient } from '@/services/queryClient'
import { queryKeys } from '@/services/queryKeys'
import { uploadOf } from './uploadStore'

/** A temporary copy for the caller to delete: from the phone while the file is still here, else from the server. */
export const copyDocument = async (id: string, mimeType: DocumentMimeType) => {
  const uri = uploadOf(id)?.uri
  const bytes = uri ? await readTemporaryFile(uri) : new Uint8Array(await api.downloadDocument(id))
  return writeTemporaryFile(bytes, `document.${mime.getExtension(mimeType)}`)
}

export const rememberThumbnail = (id: string, thumbnail?: string) => queryClient.setQueryData(queryKeys.thumbnail(id), thumbnail)

let lastFetch: Promise<unknown> = Promise.resolve()

/** One at a time, so that opening a proposal with 30 photos neither fills the memory nor starves an upload. */
export const fetchThumbnail = (id: string, type: ImageType, signal: AbortSignal) => {
  const thumbnail = lastFetch.then(async () => {
    if (signal.aborted) {
      throw new Error('The thumbnail is no longer wanted')
    }
    const uri = await copyDocument(id, type)
    return drawThumbnail(uri, type).finally(() => deleteTemporaryFile(uri))
  })
  lastFetch = Promise.allSettled([thumbnail])
  return thumbnail
}
