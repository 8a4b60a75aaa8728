import { DOCUMENT_MIME_TYPES, pageSchema } from '@credit/types'
import { deskProposalSchema, deskRowSchema, deskSearchSchema, statusMoveSchema } from '@credit/types/back-office'
import * as deskController from '../../controllers/backOffice/deskController'
import { route } from '../route'

export default [
  route({
    method: 'post',
    path: '/back-office/proposals/search',
    access: 'admin',
    summary: 'Proposals that were submitted, the latest first',
    body: deskSearchSchema,
    response: pageSchema(deskRowSchema),
    handler: deskController.search,
  }),
  route({
    method: 'get',
    path: '/back-office/proposals/:id',
    access: 'admin',
    summary: 'A submitted proposal with the customer\'s details. Each view is audited',
    response: deskProposalSchema,
    handler: deskController.read,
  }),
  route({
    method: 'post',
    path: '/back-office/proposals/:id/status',
    access: 'admin',
    summary: 'Take a proposal under review, or approve or reject it, with a note for the seller',
    body: statusMoveSchema,
    response: deskProposalSchema,
    handler: deskController.move,
  }),
  route({
    method: 'get',
    path: '/back-office/documents/:id/file',
    access: 'admin',
    summary: 'A document of a submitted proposal, as an attachment. Each read is audited',
    produces: DOCUMENT_MIME_TYPES,
    handler: deskController.download,
  }),
]
