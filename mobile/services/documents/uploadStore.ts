import type { DocumentKind, DocumentMimeType, ErrorCode, ProposalDocument, UploadState } from '@credit/types'
import { create } from 'zustand'
import { withDocument } from '@/services/proposals/proposalCache'

/** `interrupted` is a file that the server awaits and this phone no longer has. */
export type DocumentProblem = ErrorCode | 'imageUnreadable' | 'interrupted'

export type UploadStep = 'prepare' | 'register' | 'send' | 'remove'

/** Work that this phone owes on one document. It leaves the store when the server has confirmed it. */
export interface Upload {
  id: string
  proposalId: string
  kind: DocumentKind
  fileName: string
  /** Null until the file is prepared. */
  mimeType: DocumentMimeType | null
  sizeBytes: number
  /** The temporary file. Null once it is of no more use. */
  uri: string | null
  step: UploadStep
  /** `failed` may pass on a retry, and `refused` never will. */
  status: 'waiting' | 'running' | 'backingOff' | 'failed' | 'refused'
  failures: number
  /** From 0 to 1. */
  progress: number
  problem?: DocumentProblem
  /** Whether the server may know of it, and so must be told if it is removed. */
  announced?: boolean
}

export const useUploadStore = create<{ uploads: Upload[] }>(() => ({ uploads: [] }))

export const allUploads = () => useUploadStore.getState().uploads

export const uploadOf = (id: string) => allUploads().find((upload) => upload.id === id)

export const putUpload = (upload: Upload) => useUploadStore.setState({ uploads: withDocument(allUploads(), upload) })

export const patchUpload = (id: string, patch: Partial<Upload>) =>
  useUploadStore.setState({ uploads: allUploads().map((upload) => upload.id === id ? { ...upload, ...patch } : upload) })

export const hasStopped = ({ status }: Upload) => status === 'failed' || status === 'refused'

/** A document as the seller sees it. */
export interface ListedDocument extends Pick<Upload, 'id' | 'kind' | 'fileName' | 'mimeType' | 'sizeBytes' | 'problem'> {
  uploadState: UploadState
  upload?: Upload
}

const stateOf = (upload: Upload): UploadState => {
  if (hasStopped(upload)) {
    return 'failed'
  }
  return upload.step === 'send' && upload.status === 'running' ? 'uploading' : 'pending'
}

const listSaved = (document: ProposalDocument): ListedDocument =>
  document.uploadState === 'done' ? document : { ...document, uploadState: 'failed', problem: 'interrupted' }

/** The server's documents of a proposal, under this phone's work on them. */
export const listDocuments = (proposal: { id: string, documents: ProposalDocument[] }, uploads: Upload[]) => uploads
  .filter(({ proposalId }) => proposalId === proposal.id)
  .map((upload): ListedDocument => ({ ...upload, uploadState: stateOf(upload), upload }))
  .reduce(withDocument, proposal.documents.map(listSaved))
