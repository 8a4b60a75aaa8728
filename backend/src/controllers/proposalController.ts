import type { NewProposal, ProposalChange, ProposalQuery, Submission } from '@credit/types'
import { getPrivacyNotice } from '../services/privacy/groupSettings'
import * as drafts from '../services/proposals/drafts'
import { cancelProposal, submitProposal } from '../services/proposals/statusChanges'
import type { ById, SellerCall } from './call'

export const readPrivacyNotice = () => getPrivacyNotice()

export const list = ({ seller, query }: SellerCall<{ query: ProposalQuery }>) => drafts.listProposals(seller, query)

export const create = ({ seller, body }: SellerCall<{ body: NewProposal }>) => drafts.createProposal(seller, body)

export const read = ({ seller, params }: SellerCall<ById>) => drafts.getProposal(seller, params.id)

export const update = ({ seller, params, body }: SellerCall<ById & { body: ProposalChange }>) => drafts.updateProposal(seller, params.id, body)

export const remove = ({ seller, params }: SellerCall<ById>) => drafts.deleteProposal(seller, params.id)

export const submit = ({ seller, params, body }: SellerCall<ById & { body: Submission }>) => submitProposal(seller, params.id, body)

export const cancel = ({ seller, params }: SellerCall<ById>) => cancelProposal(seller, params.id)
