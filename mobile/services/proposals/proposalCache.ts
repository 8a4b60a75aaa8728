import type { Proposal, ProposalDocument } from '@credit/types'
import { cacheWritten, queryClient } from '@/services/queryClient'
import { queryKeys } from '@/services/queryKeys'

export const cachedProposal = (id: string) => queryClient.getQueryData<Proposal>(queryKeys.proposal(id))

export const refreshProposal = (id: string) => queryClient.invalidateQueries({ queryKey: queryKeys.proposal(id) })

export const cacheProposal = (proposal: Proposal) => cacheWritten(queryKeys.proposal(proposal.id), () => proposal)

const writeDocuments = (proposalId: string, next: (documents: ProposalDocument[]) => ProposalDocument[]) =>
  cacheWritten<Proposal>(queryKeys.proposal(proposalId), (cached) => cached && { ...cached, documents: next(cached.documents) })

/** `documents` with `document` in its own place, or last if it is new. */
export const withDocument = <Document extends { id: string }>(documents: Document[], document: Document) =>
  documents.some(({ id }) => id === document.id)
    ? documents.map((held) => held.id === document.id ? document : held)
    : [...documents, document]

export const cacheDocument = (proposalId: string, document: ProposalDocument) =>
  writeDocuments(proposalId, (documents) => withDocument(documents, document))

export const uncacheDocument = (proposalId: string, documentId: string) =>
  writeDocuments(proposalId, (documents) => documents.filter(({ id }) => id !== documentId))
