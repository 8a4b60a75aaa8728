import { isCutOff } from '@credit/rules'
import { ApiError, type DocumentMimeType, MAX_DOCUMENT_BYTES, MAX_FILE_NAME_LENGTH } from '@credit/types'
import mime from 'mime'
import type { LocalFile } from '@/services/device/filePicker'
import { drawThumbnail, type ImageType, prepareImage } from '@/services/device/images'
import { deleteTemporaryFile, readTemporaryFile, temporaryFileSize } from '@/services/device/temporaryFiles'
import type { DocumentProblem } from './uploadStore'

/** More than any phone's photo. A larger file is refused before it is read into memory. */
const MAX_ORIGINAL_BYTES = 50 * 1024 * 1024
const HEAD_BYTES = 1024

const SIGNATURES: [DocumentMimeType, RegExp][] = [['application/pdf', /^\s*%PDF-/], ['image/jpeg', /^\xff\xd8\xff/], ['image/png', /^\x89PNG/]]

type Prepared
  = | { uri: string, fileName: string, mimeType: DocumentMimeType, sizeBytes: number, thumbnail?: string }
    | { uri: null, problem: DocumentProblem, thumbnail?: undefined }

const stemOf = (name: string) => name.replace(/\.[a-z\d]{2,4}$/i, '')

/** The name, with an extension that tells the truth. */
const nameFor = (name: string, mimeType: DocumentMimeType) => {
  const extension = mimeType === 'image/jpeg' ? 'jpg' : mime.getExtension(mimeType)
  const stem = mime.getType(name) ? stemOf(name) : name
  return (mime.getType(name) === mimeType ? name : `${stem}.${extension}`).slice(-MAX_FILE_NAME_LENGTH)
}

const assertFits = (uri: string, limit: number) => {
  const sizeBytes = temporaryFileSize(uri)
  if (sizeBytes === 0 || sizeBytes > limit) {
    throw new ApiError(sizeBytes === 0 ? 'fileEmpty' : 'fileTooLarge', 'The file is empty or too large.')
  }
  return sizeBytes
}

/** The type that the file is sent as. Its bytes decide, so a photo named `.pdf` loses its location too. */
const judge = async ({ uri, name }: LocalFile): Promise<DocumentMimeType> => {
  assertFits(uri, MAX_ORIGINAL_BYTES)
  const bytes = await readTemporaryFile(uri)
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES))
  const found = SIGNATURES.find(([, signature]) => signature.test(head))?.[0]
  // Redrawing would give half a photo a proper end, and hide it from the server.
  if (found && isCutOff(bytes, found)) {
    throw new ApiError('fileCutOff', 'The file is cut off.')
  }
  // Any other image, such as HEIC, becomes a JPEG if the device can decode it.
  if (!found && !mime.getType(name)?.startsWith('image/')) {
    throw new ApiError('fileTypeRefused', 'The file is not a PDF or an image.')
  }
  return found ?? 'image/jpeg'
}

const redraw = (uri: string, type: ImageType) => prepareImage(uri, type).finally(() => deleteTemporaryFile(uri))

/** Takes over a temporary file, and gives either one that is fit to upload or the reason why not. A PDF is never altered. */
export const prepareDocument = async (file: LocalFile): Promise<Prepared> => {
  let { uri } = file
  try {
    const mimeType = await judge(file)
    const isPdf = mimeType === 'application/pdf'
    uri = isPdf ? uri : await redraw(uri, mimeType)
    const sizeBytes = assertFits(uri, MAX_DOCUMENT_BYTES)
    return { uri, fileName: nameFor(file.name, mimeType), mimeType, sizeBytes, thumbnail: isPdf ? undefined : await drawThumbnail(uri, mimeType) }
  } catch (error) {
    deleteTemporaryFile(uri)
    return { uri: null, problem: error instanceof ApiError ? error.code : 'imageUnreadable' }
  }
}
