import {
  newProposalSchema, pageSchema, privacyNoticeSchema, proposalChangeSchema, proposalQuerySchema, proposalSchema, submissionSchema,
} from '@credit/types'
import * as proposalController from '../controllers/proposalController'
import { route } from './route'

export default [
  route({
    method: 'get',
    path: '/privacy-notice',
    access: 'seller',
    summary: 'Who answers for customers\' data, and the version that a consent records',
    response: privacyNoticeSchema,
    handler: proposalController.readPrivacyNotice,
  }),
  route({
    method: 'get',
    path: '/proposals',
    access: 'seller',
    summary: 'The seller\'s proposals in one company, newest first',
    query: proposalQuerySchema,
    response: pageSchema(proposalSchema),
    handler: proposalController.list,
  }),
  route({
    method: 'post',
    path: '/proposals',
    access: 'seller',
    summary: 'Start a draft from a simulation\'s selected offer. The same id again gives the same proposal',
    body: newProposalSchema,
    response: proposalSchema,
    status: 201,
    handler: proposalController.create,
  }),
  route({
    method: 'get',
    path: '/proposals/:id',
    access: 'seller',
    summary: 'A proposal',
    response: proposalSchema,
    handler: proposalController.read,
  }),
  route({
    method: 'put',
    path: '/proposals/:id',
    access: 'seller',
    summary: 'Change a draft. Withdrawing consent erases its details and files',
    body: proposalChangeSchema,
    response: proposalSchema,
    handler: proposalController.update,
  }),
  route({
    method: 'delete',
    path: '/proposals/:id',
    access: 'seller',
    summary: 'Delete a draft and its files',
    handler: proposalController.remove,
  }),
  route({
    method: 'post',
    path: '/proposals/:id/submit',
    access: 'seller',
    summary: 'Submit a draft. An incomplete one is refused with every obstacle',
    body: submissionSchema,
    response: proposalSchema,
    handler: proposalController.submit,
  }),
  route({
    method: 'post',
    path: '/proposals/:id/cancel',
    access: 'seller',
    summary: 'Cancel a draft, or a proposal that is not yet under review',
    response: proposalSchema,
    handler: proposalController.cancel,
  }),
]
