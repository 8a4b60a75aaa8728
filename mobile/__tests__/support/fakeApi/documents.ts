import { randomUUID } from 'node:crypto'
import { isCutOff } from '@credit/rules'
import {
  ApiError, MAX_DOCUMENT_BYTES, MAX_DOCUMENTS, parseInput, pendingDocumentSchema,
  type DocumentMimeType, type DocumentUpload, type PendingDocument, type ProposalDocument, type User,
} from '@credit/types'
import { fakeBackend } from './backend'
import { asDraft, assertConsent, getProposal, removeFiles } from './proposals'
import { found, visibleTo } from './records'

const FIRST_BYTES: Record<DocumentMimeType, number[]> = {
  'application/pdf': [0x25, 0x50, 0x44, 0x46],
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47],
}

const assertFits = (sizeBytes: number) => {
  if (sizeBytes === 0) {
    throw new ApiError('fileEmpty', 'The file is empty.')
  }
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    throw new ApiError('fileTooLarge', 'The file is over 10 MB.')
  }
}

const typeOf = (content: ArrayBuffer) => {
  const bytes = new Uint8Array(content)
  const match = Object.entries(FIRST_BYTES).find(([, start]) => start.every((byte, index) => bytes[index] === byte))
  if (!match) {
    throw new ApiError('fileTypeRefused', 'The file is not a PDF, JPG or PNG.')
  }
  return match[0] as DocumentMimeType
}

export const registerDocument = (user: User, proposalId: string, id: string, body: PendingDocument) => {
  const pending = parseInput(pendingDocumentSchema, body)
  const proposal = getProposal(user, proposalId)
  const existing = proposal.documents.find((document) => document.id === id)
  if (existing) {
    return existing
  }
  assertConsent(asDraft(proposal).customer)
  assertFits(pending.sizeBytes)
  if (proposal.documents.length >= MAX_DOCUMENTS) {
    throw new ApiError('tooManyDocuments', `A proposal holds at most ${MAX_DOCUMENTS} files.`)
  }
  const document: ProposalDocument = { ...pending, id, storagePath: `/documents/${id}/file`, uploadState: 'pending' }
  proposal.documents.push(document)
  return document
}

/** A phone's file is only a URI here, so it is taken to be the smallest file of its stated type. */
const readContent = async ({ content, mimeType }: DocumentUpload) =>
  typeof content === 'string' ? Uint8Array.from(FIRST_BYTES[mimeType as DocumentMimeType] ?? [0]).buffer : content.arrayBuffer()

export const uploadDocument = async (user: User, proposalId: string, upload: DocumentUpload) => {
  const bytes = await readContent(upload)
  assertFits(bytes.byteLength)
  const facts = { kind: upload.kind, fileName: upload.fileName, mimeType: typeOf(bytes), sizeBytes: bytes.byteLength }
  if (typeof upload.content !== 'string' && isCutOff(new Uint8Array(bytes), facts.mimeType)) {
    throw new ApiError('fileCutOff', 'The file is cut off.')
  }
  const document = registerDocument(user, proposalId, upload.id ?? randomUUID(), facts)
  if (document.uploadState !== 'done') {
    asDraft(getProposal(user, proposalId))
    Object.assign(document, typeof upload.content === 'string' ? {} : facts, { uploadState: 'done' })
    fakeBackend.files[document.id] = bytes
  }
  return document
}

const holderOf = (user: User, documentId: string) =>
  visibleTo(user, fakeBackend.proposals).find(({ documents }) => documents.some(({ id }) => id === documentId))

export const downloadDocument = (user: User, id: string) => found(holderOf(user, id) && fakeBackend.files[id])

export const deleteDocument = (user: User, id: string) => {
  const proposal = holderOf(user, id)
  if (proposal) {
    removeFiles(asDraft(proposal), proposal.documents.filter((document) => document.id === id))
  }
}
