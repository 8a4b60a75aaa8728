import {
  customerMatchesSchema, customerSearchSchema, customerSelectionSchema, erasureSchema,
  groupSettingsSchema, retentionPreviewQuerySchema, retentionPreviewSchema, retentionSchema,
} from '@credit/types/back-office'
import * as privacyController from '../../controllers/backOffice/privacyController'
import { route } from '../route'

export default [
  route({
    method: 'post',
    path: '/back-office/customers/search',
    access: 'admin',
    summary: 'Find a customer\'s records by tax ID or name, drafts and simulations too',
    body: customerSearchSchema,
    response: customerMatchesSchema,
    handler: privacyController.search,
  }),
  route({
    method: 'post',
    path: '/back-office/customers/export',
    access: 'admin',
    summary: 'The chosen records and their documents, as a ZIP',
    body: customerSelectionSchema,
    produces: ['application/zip'],
    handler: privacyController.download,
  }),
  route({
    method: 'post',
    path: '/back-office/customers/erase',
    access: 'admin',
    summary: 'Erase the chosen records and their files',
    body: customerSelectionSchema,
    response: erasureSchema,
    handler: privacyController.erase,
  }),
  route({
    method: 'get',
    path: '/back-office/settings',
    access: 'admin',
    summary: 'The group\'s name, privacy contact and retention periods',
    response: groupSettingsSchema,
    handler: privacyController.readSettings,
  }),
  route({
    method: 'put',
    path: '/back-office/settings',
    access: 'admin',
    summary: 'Change them. A new name or contact is a new version of the privacy notice',
    body: groupSettingsSchema,
    response: groupSettingsSchema,
    handler: privacyController.updateSettings,
  }),
  route({
    method: 'post',
    path: '/back-office/retention/preview',
    access: 'admin',
    summary: 'How many records those periods would remove. Removes nothing',
    query: retentionPreviewQuerySchema,
    body: retentionSchema,
    response: retentionPreviewSchema,
    handler: privacyController.preview,
  }),
]
