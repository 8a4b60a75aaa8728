import { companyQuerySchema, historyRowSchema, historySearchSchema, homeSummarySchema, pageSchema } from '@credit/types'
import * as historyController from '../controllers/historyController'
import { route } from './route'

export default [
  route({
    method: 'post',
    path: '/history/search',
    access: 'seller',
    summary: 'The seller\'s simulations and proposals together, filtered, newest first',
    body: historySearchSchema,
    response: pageSchema(historyRowSchema),
    handler: historyController.search,
  }),
  route({
    method: 'get',
    path: '/home',
    access: 'seller',
    summary: 'The seller\'s latest records, and how many proposals are in each status',
    query: companyQuerySchema,
    response: homeSummarySchema,
    handler: historyController.home,
  }),
]
