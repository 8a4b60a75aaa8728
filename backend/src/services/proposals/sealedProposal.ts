import { createHmac } from 'node:crypto'
import { normalizeTaxId, searchWords } from '@credit/rules'
import type { PendingDocument, Proposal, ProposalDocument } from '@credit/types'
import { getSettings } from '../../config/settings'
import type { StoredProposal } from '../../models/Proposal'
import { openText, sealText } from '../../utils/cipher'
import type { MasterKey } from '../../utils/keyring'
import type { FileRef } from '../documents/fileStore'

export interface HeldDocument extends PendingDocument {
  id: string
  /** Null until its bytes have arrived. */
  file: FileRef | null
}

/** A proposal as the services work on it: decrypted, and with what never leaves the server. */
export interface HeldProposal extends Omit<Proposal, 'documents'>, Pick<StoredProposal, 'mutationIds' | 'removedDocumentIds'> {
  documents: HeldDocument[]
}

type Secrets = Pick<HeldProposal, 'customer' | 'documents' | 'statusHistory'>

/** Sealed fields that are copied to another record, or whose record changes hands, do not open. */
const contextOf = (id: string, ownerId: string) => `proposal/${id}/${ownerId}`

const hashTaxId = (key: MasterKey, taxId: string) => createHmac('sha256', key.hashing).update(normalizeTaxId(taxId)).digest('base64')

/** One hash for each key, since records are not all on the same key during a rotation. */
export const taxIdHashes = (taxId: string) => getSettings().encryptionKeys.map((key) => hashTaxId(key, taxId))

/** The stored form, under the current key. */
export const sealProposal = (proposal: HeldProposal): StoredProposal => {
  const { id, customer, documents, statusHistory, createdAt, updatedAt, submittedAt, ...open } = proposal
  const [key] = getSettings().encryptionKeys
  const secrets: Secrets = { customer, documents, statusHistory }
  return {
    _id: id,
    ...open,
    sealed: sealText(key.sealing, JSON.stringify(secrets), contextOf(id, open.ownerId)),
    keyId: key.id,
    ...customer.taxId && { taxIdHash: hashTaxId(key, customer.taxId) },
    ...documents.length > 0 && { documentIds: documents.map((document) => document.id) },
    ...submittedAt && { submittedAt: new Date(submittedAt), deskWords: searchWords(`${customer.fullName} ${open.vehicleDescription}`) },
    createdAt: new Date(createdAt),
    updatedAt: new Date(updatedAt),
  }
}

/** Throws if its key is not among the settings, or its sealed fields were tampered with. */
export const openProposal = (stored: StoredProposal): HeldProposal => {
  const { _id, sealed, keyId, taxIdHash, deskWords, documentIds, createdAt, updatedAt, submittedAt, ...open } = stored
  const key = getSettings().encryptionKeys.find(({ id }) => id === keyId)
  if (!key) {
    throw new Error(`ENCRYPTION_KEYS lacks the key ${keyId}`)
  }
  return {
    id: _id,
    ...open,
    ...JSON.parse(openText(key.sealing, sealed, contextOf(_id, open.ownerId))) as Secrets,
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
    submittedAt: submittedAt?.toISOString() ?? null,
  }
}

/** What a client may see of a document. */
export const toDocument = ({ file, ...document }: HeldDocument): ProposalDocument =>
  ({ ...document, storagePath: `/documents/${document.id}/file`, uploadState: file ? 'done' : 'pending' })

/** What a client may see of a proposal. */
export const toProposal = ({ mutationIds, removedDocumentIds, documents, ...proposal }: HeldProposal): Proposal =>
  ({ ...proposal, documents: documents.map(toDocument) })
