import { parseInput, uploadFieldsSchema, uuidSchema, type PendingDocument } from '@credit/types'
import { z } from 'zod'
import * as documents from '../services/documents/documents'
import { streamUpload } from '../utils/files/multipartUpload'
import { sendFile } from '../utils/files/sendFile'
import type { ById, SellerCall } from './call'

const newDocumentSchema = z.object({ documentId: uuidSchema })

export const register = ({ seller, params, body }: SellerCall<{ params: { id: string, documentId: string }, body: PendingDocument }>) =>
  documents.registerDocument(seller, params.id, parseInput(newDocumentSchema, params).documentId, body)

export const upload = ({ seller, params, req, res }: SellerCall<ById>) =>
  streamUpload(req, res, ({ fields, ...file }) => documents.uploadDocument(seller, params.id, { ...parseInput(uploadFieldsSchema, fields), ...file }))

export const download = async ({ seller, params, res }: SellerCall<ById>) => sendFile(res, await documents.openOwnDocument(seller, params.id))

export const remove = ({ seller, params }: SellerCall<ById>) => documents.deleteDocument(seller, params.id)
