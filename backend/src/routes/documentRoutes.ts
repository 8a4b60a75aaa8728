import { DOCUMENT_MIME_TYPES, documentSchema, pendingDocumentSchema, uploadFieldsSchema } from '@credit/types'
import * as documentController from '../controllers/documentController'
import { route } from './route'

export default [
  route({
    method: 'put',
    path: '/proposals/:id/documents/:documentId',
    access: 'seller',
    summary: 'Announce a file before its bytes go. It blocks submission until they arrive',
    body: pendingDocumentSchema,
    response: documentSchema,
    handler: documentController.register,
  }),
  route({
    method: 'post',
    path: '/proposals/:id/documents',
    access: 'seller',
    summary: 'Upload a PDF, JPG or PNG of up to 10 MB. The same id again gives the same document',
    multipart: uploadFieldsSchema,
    response: documentSchema,
    status: 201,
    handler: documentController.upload,
  }),
  route({
    method: 'get',
    path: '/documents/:id/file',
    access: 'seller',
    summary: 'A document\'s bytes, as an attachment. Each read is audited',
    produces: DOCUMENT_MIME_TYPES,
    handler: documentController.download,
  }),
  route({
    method: 'delete',
    path: '/documents/:id',
    access: 'seller',
    summary: 'Remove a document from a draft',
    handler: documentController.remove,
  }),
]
