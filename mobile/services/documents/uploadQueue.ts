import { ApiError, type DocumentKind, type ProposalDocument } from '@credit/types'
import { api } from '@/services/api'
import { isVerdict } from '@/services/api/isVerdict'
import { isOnline, onReconnect } from '@/services/connectivity'
import type { LocalFile } from '@/services/device/filePicker'
import { deleteTemporaryFile, wipeTemporaryFiles } from '@/services/device/temporaryFiles'
import { newId } from '@/services/ids'
import { backOffMillis } from '@/services/proposals/backOff'
import { currentProposal, takesDocuments, useDraftStore } from '@/services/proposals/draftStore'
import { cacheDocument, refreshProposal, uncacheDocument } from '@/services/proposals/proposalCache'
import { onSessionEnd, trackUnsentWork } from '@/services/session/sessionEnd'
import { prepareDocument } from './prepareDocument'
import { rememberThumbnail } from './documentCopies'
import { register, send } from './uploadSteps'
import { allUploads, hasStopped, listDocuments, patchUpload, putUpload, type Upload, uploadOf, type UploadStep, useUploadStore } from './uploadStore'

export const RETRIES = 3

/** One image in memory at a time; pages registered in their order; two files sharing the line. */
const AT_ONCE: Record<UploadStep, number> = { prepare: 1, register: 1, send: 2, remove: 2 }

const FRESH = { status: 'waiting', failures: 0, progress: 0 } as const

/** The step that is under way for each document. It can outlast the upload, which must then wait for it. */
const underWay = new Map<string, UploadStep>()
/** Stops a document's transfer or its pause. */
const stoppers = new Map<string, () => void>()

const documentsOf = (proposalId: string) =>
  listDocuments(currentProposal(proposalId) ?? { id: proposalId, documents: [] }, allUploads())

const release = ({ id, uri }: Upload) => {
  stoppers.get(id)?.()
  stoppers.delete(id)
  if (uri) {
    deleteTemporaryFile(uri)
  }
}

const drop = (upload: Upload) => {
  release(upload)
  useUploadStore.setState({ uploads: allUploads().filter(({ id }) => id !== upload.id) })
}

/** False once the seller has removed the document, or everything was wiped. */
const isStillAt = ({ id, step }: Upload) => uploadOf(id)?.step === step

const complete = (upload: Upload, document: ProposalDocument) => {
  if (isStillAt(upload)) {
    cacheDocument(upload.proposalId, document)
    drop(upload)
  }
}

/** A name alone proves nothing: scanners give every page the same one. */
const removeInterruptedCopy = ({ proposalId, kind, fileName, sizeBytes }: Upload) => {
  const copy = documentsOf(proposalId).find((other) =>
    other.problem === 'interrupted' && other.kind === kind && other.fileName === fileName && other.sizeBytes === sizeBytes)
  if (copy) {
    removeDocument(proposalId, copy.id)
  }
}

const STEPS: Record<UploadStep, (upload: Upload) => Promise<void>> = {
  prepare: async (upload) => {
    const { thumbnail, ...prepared } = await prepareDocument({ uri: upload.uri ?? '', name: upload.fileName })
    if (!isStillAt(upload)) {
      release({ ...upload, ...prepared })
    } else if ('problem' in prepared) {
      patchUpload(upload.id, { ...prepared, status: 'refused' })
    } else {
      rememberThumbnail(upload.id, thumbnail)
      patchUpload(upload.id, { ...prepared, ...FRESH, step: 'register' })
    }
  },
  register: async (upload) => {
    patchUpload(upload.id, { announced: true })
    const document = await register(upload)
    if (isStillAt(upload)) {
      cacheDocument(upload.proposalId, document)
      patchUpload(upload.id, { ...FRESH, step: 'send', problem: undefined })
      removeInterruptedCopy(upload)
    }
  },
  send: async (upload) => {
    const document = await send(upload, {
      onProgress: (progress) => patchUpload(upload.id, { progress }),
      onStart: (cancel) => stoppers.set(upload.id, cancel),
    }, () => isStillAt(upload))
    complete(upload, document)
  },
  remove: async (upload) => {
    await api.deleteDocument(upload.id)
    uncacheDocument(upload.proposalId, upload.id)
    drop(upload)
  },
}

const wake = (id: string, patch: Partial<Upload>) => {
  stoppers.get(id)?.()
  patchUpload(id, patch)
  advance()
}

/** The last try may have lost only its answer, and no retry is left to find that out. */
const completeIfStored = async (upload: Upload) => {
  const proposal = await api.getProposal(upload.proposalId).catch(() => undefined)
  const document = proposal?.documents.find(({ id }) => id === upload.id)
  if (document?.uploadState === 'done' && upload.step === 'send') {
    complete(upload, document)
  }
}

const handleFailure = (upload: Upload, error: ApiError) => {
  const { id, failures } = upload
  const problem = error.code
  if (isVerdict(error)) {
    release(upload)
    void refreshProposal(upload.proposalId)
    if (upload.step === 'remove') {
      drop(upload)
    } else {
      patchUpload(id, { status: 'refused', problem, uri: null })
    }
  } else if (!isOnline()) {
    patchUpload(id, { status: 'waiting', problem })
  } else if (failures >= RETRIES) {
    patchUpload(id, { status: 'failed', problem })
    void completeIfStored(upload)
  } else {
    patchUpload(id, { status: 'backingOff', problem, failures: failures + 1 })
    const pause = setTimeout(() => wake(id, { status: 'waiting' }), backOffMillis(failures + 1, error))
    stoppers.set(id, () => clearTimeout(pause))
  }
}

const run = async (upload: Upload) => {
  underWay.set(upload.id, upload.step)
  patchUpload(upload.id, { status: 'running', progress: 0 })
  try {
    await STEPS[upload.step](upload)
  } catch (error) {
    if (isStillAt(upload)) {
      handleFailure(upload, error instanceof ApiError ? error : new ApiError('internal', 'The file could not be read.'))
    }
  }
  underWay.delete(upload.id)
  advance()
}

const isUnregistered = (upload: Upload) => (upload.step === 'prepare' || upload.step === 'register') && !hasStopped(upload)

const mayStart = (upload: Upload) => {
  const { id, step, status, proposalId } = upload
  if (status !== 'waiting' || underWay.has(id) || [...underWay.values()].filter((busy) => busy === step).length >= AT_ONCE[step]) {
    return false
  }
  if (step === 'prepare') {
    return true
  }
  // No bytes go until every page is registered, so that the server knows of those that a killed app never sends.
  const firstUnregistered = allUploads().find((other) => other.proposalId === proposalId && isUnregistered(other))
  return isOnline() && takesDocuments(proposalId) && (step === 'remove' || (firstUnregistered?.id ?? id) === id)
}

const advance = () => {
  for (let next = allUploads().find(mayStart); next; next = allUploads().find(mayStart)) {
    void run(next)
  }
}

/** Takes over the temporary files. */
export const addDocuments = (proposalId: string, kind: DocumentKind, files: LocalFile[]) => {
  if (!currentProposal(proposalId)?.customer.consent) {
    files.forEach(({ uri }) => deleteTemporaryFile(uri))
    return
  }
  for (const { uri, name } of files) {
    putUpload({ ...FRESH, id: newId(), proposalId, kind, fileName: name, mimeType: null, sizeBytes: 0, uri, step: 'prepare' })
  }
  advance()
}

/** The name for an item's next photo. A page that failed keeps its number, since the next photo may be of another page. */
export const nextPhotoName = (proposalId: string, kind: DocumentKind, title: string) => {
  const taken = documentsOf(proposalId).filter((document) => document.kind === kind)
  let page = 1
  while (taken.some(({ fileName }) => fileName === `${title} ${page}.jpg`)) {
    page++
  }
  return `${title} ${page}.jpg`
}

/** Starts afresh on a file that has failed or is between retries. A second tap does nothing. */
export const retryUpload = (id: string) => {
  const status = uploadOf(id)?.status
  if (status === 'failed' || status === 'backingOff') {
    wake(id, FRESH)
  }
}

/** Stops the document's upload, and removes it from the server as soon as that can be reached. */
export const removeDocument = (proposalId: string, id: string) => {
  const document = documentsOf(proposalId).find((listed) => listed.id === id)
  if (!document) {
    return
  }
  const { upload, kind, fileName, mimeType, sizeBytes } = document
  if (upload && !upload.announced) {
    drop(upload)
  } else {
    putUpload({ ...FRESH, id, proposalId, kind, fileName, mimeType, sizeBytes, uri: null, step: 'remove', announced: true })
    if (upload) {
      release(upload)
    }
  }
  advance()
}

/** Ends all work on a proposal's files, when the server is about to erase them or takes no more. */
export const dropUploads = (proposalId: string) => allUploads().filter((upload) => upload.proposalId === proposalId).forEach(drop)

// Retries may have been spent before the phone noticed that it was offline.
onReconnect(() => {
  allUploads().forEach(({ id }) => retryUpload(id))
  advance()
})
useDraftStore.subscribe(advance)
trackUnsentWork(() => allUploads().filter(({ status }) => status !== 'refused').length)
onSessionEnd(() => allUploads().forEach(drop))
onSessionEnd(wipeTemporaryFiles)
