import { randomUUID } from 'node:crypto'
import { downloadName } from '@credit/rules'
import { ApiError, MAX_DOCUMENTS, type DocumentKind, type PendingDocument } from '@credit/types'
import FileInspector, { assertFileSize } from '../../utils/files/FileInspector'
import { cleanFileName } from '../../utils/files/fileName'
import { notFound, orNotFound } from '../../utils/notFound'
import { ownedBy, type Actor, type Seller } from '../actor'
import { audit } from '../audit'
import { assertConsent, assertDraft } from '../proposals/guards'
import { changeProposal, ownProposal, requireProposal, type ProposalFilter } from '../proposals/proposalStore'
import { toDocument, type HeldDocument, type HeldProposal } from '../proposals/sealedProposal'
import { discardFiles, readFile, writeFile } from './fileStore'

const REMEMBERED_REMOVALS = 2 * MAX_DOCUMENTS

const findDocument = ({ documents }: HeldProposal, id: string) => documents.find((document) => document.id === id)

const describeDocument = (proposal: HeldProposal, id: string) => toDocument(orNotFound(findDocument(proposal, id), 'document'))

const assertRoomFor = (proposal: HeldProposal, id: string) => {
  assertDraft(proposal)
  assertConsent(proposal.customer)
  if (proposal.documents.length >= MAX_DOCUMENTS && !findDocument(proposal, id)) {
    throw new ApiError('tooManyDocuments', `A proposal holds at most ${MAX_DOCUMENTS} files.`)
  }
}

const assertUploadable = (proposal: HeldProposal, id: string) => {
  assertRoomFor(proposal, id)
  if (proposal.removedDocumentIds.includes(id)) {
    throw notFound('document')
  }
}

/** The proposal with only the documents that `keep` accepts. Their files go when it is written. */
export const keepDocuments = (proposal: HeldProposal, keep: (document: HeldDocument) => boolean): HeldProposal => {
  const removedIds = proposal.documents.filter((document) => !keep(document)).map(({ id }) => id)
  return {
    ...proposal,
    documents: proposal.documents.filter(keep),
    removedDocumentIds: [...proposal.removedDocumentIds, ...removedIds].slice(-REMEMBERED_REMOVALS),
  }
}

/** Announces a file, which blocks submission until its bytes arrive or it is removed. Sent again, it changes nothing. */
export const registerDocument = async (seller: Seller, proposalId: string, id: string, pending: PendingDocument) => {
  const registered = await changeProposal(ownProposal(seller, proposalId), (proposal) => {
    if (findDocument(proposal, id)) {
      return proposal
    }
    assertRoomFor(proposal, id)
    assertFileSize(pending.sizeBytes)
    return {
      ...proposal,
      documents: [...proposal.documents, { id, ...pending, fileName: cleanFileName(pending.fileName), file: null }],
      removedDocumentIds: proposal.removedDocumentIds.filter((removedId) => removedId !== id),
    }
  })
  return describeDocument(registered, id)
}

export interface Upload {
  id?: string
  kind: DocumentKind
  /** A registered document keeps the name that it was registered with, which no multipart encoding has touched. */
  fileName: string
  content: AsyncIterable<Buffer>
}

/**
 * Stores the bytes, then attaches them if the draft still takes them. For an id that is already done it gives that
 * document and leaves `content` unread.
 */
export const uploadDocument = async (seller: Seller, proposalId: string, { id = randomUUID(), kind, fileName, content }: Upload) => {
  const filter = ownProposal(seller, proposalId)
  const atStart = await requireProposal(filter)
  if (findDocument(atStart, id)?.file) {
    return describeDocument(atStart, id)
  }
  assertUploadable(atStart, id)

  const inspector = new FileInspector()
  const file = await writeFile(inspector.read(content))
  try {
    const arrived = { id, kind, fileName: cleanFileName(fileName), ...inspector.conclude(), file }
    const attached = await changeProposal(filter, (proposal) => {
      const registered = findDocument(proposal, id)
      if (registered?.file) {
        return proposal
      }
      assertUploadable(proposal, id)
      // Consent that was withdrawn and given again meanwhile may be someone else's.
      assertConsent({ consent: proposal.customer.consentAt === atStart.customer.consentAt })
      const documents = registered
        ? proposal.documents.map((document) => document === registered ? { ...arrived, fileName: registered.fileName } : document)
        : [...proposal.documents, arrived]
      return { ...proposal, documents }
    })
    return describeDocument(attached, id)
  } finally {
    // Does nothing to a file that was attached, also when the commit's outcome is unknown.
    await discardFiles([file.id])
  }
}

export const deleteDocument = async (seller: Seller, id: string) => {
  await changeProposal({ documentIds: id, ...ownedBy(seller) }, (proposal) => {
    assertDraft(proposal)
    return keepDocuments(proposal, (document) => document.id !== id)
  })
}

/** A document's bytes. The read is on record before any is given. */
export const readDocumentFile = async (reader: Actor, proposal: HeldProposal, { id, file }: HeldDocument) => {
  const content = readFile(orNotFound(file, 'file'))
  await audit({ action: 'documentDownloaded', actor: reader, subject: `${proposal.id}/${id}` })
  return content
}

/** A document as a download, if its proposal is `within` the reader's reach. */
export const openDocument = async (reader: Actor, id: string, within: ProposalFilter) => {
  const proposal = await requireProposal({ documentIds: id, ...within })
  const document = orNotFound(findDocument(proposal, id), 'document')
  const { mimeType, sizeBytes } = document
  return { fileName: downloadName(document), mimeType, sizeBytes, content: await readDocumentFile(reader, proposal, document) }
}

export const openOwnDocument = (seller: Seller, id: string) => openDocument(seller, id, ownedBy(seller))
